import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useSoundShapeSummary } from './useSoundShapeSummary';

/** Presents the drawing inside it to a screen reader as one image with one sentence. */
export function SoundShapeImage(props: ViewProps): ReactElement {
  return <View accessible role="img" aria-label={useSoundShapeSummary()} {...props} />;
}
