import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScaffold } from '@/components/layout/ScreenScaffold';
import { OverlayToggles } from '@/components/soundShape/OverlayToggles';
import { SoundShapeCaption } from '@/components/soundShape/SoundShapeCaption';
import { SoundShapeExplanation } from '@/components/soundShape/SoundShapeExplanation';
import { SoundShapePanel } from '@/components/soundShape/SoundShapePanel';

export default function SoundShapeRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScaffold title={t('soundShape.title')}>
      <SoundShapeCaption />
      <SoundShapePanel />
      <OverlayToggles />
      <SoundShapeExplanation />
    </ScreenScaffold>
  );
}
