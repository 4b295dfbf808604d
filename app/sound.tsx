import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScaffold } from '@/components/layout/ScreenScaffold';
import { SavePresetButton } from '@/components/presets/SavePresetButton';
import { ColourGrid } from '@/components/sound/ColourGrid';
import { TonePanel } from '@/components/sound/TonePanel';

export default function SoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScaffold title={t('sound.title')}>
      <ColourGrid />
      <TonePanel />
      <SavePresetButton />
    </ScreenScaffold>
  );
}
