import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemedText } from '@/components/ui/ThemedText';
import { useSettings } from '@/hooks/appServices';

export function SoundShapeExplanation(): ReactElement {
  const { t } = useTranslation();
  const isAdaptiveOn = useSettings((settings) => settings.adaptiveOn);
  return (
    <ThemedText variant="footnote" colour="softText">
      {t(isAdaptiveOn ? 'soundShape.explanations.adaptiveOn' : 'soundShape.explanations.adaptiveOff')}
    </ThemedText>
  );
}
