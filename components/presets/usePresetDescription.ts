import { useTranslation } from 'react-i18next';

import type { PresetSettings } from '@/types/settings';
import { getToneName } from '@/utils/toneName';
import { getVolumePercent } from '@/utils/volumePercent';

interface PresetDescription {
  sound: string;
  volume: string;
  adaptive: string;
  /** The other three as one phrase, for a screen reader. */
  spoken: string;
}

export function usePresetDescription(settings: PresetSettings): PresetDescription {
  const { t } = useTranslation();
  const sound = t('presets.summary.sound', {
    colour: t(`common.colours.${settings.colour}`),
    tone: t(`common.tones.${getToneName(settings.tone)}`),
  });
  const volume = t('common.volume.percent', { percent: getVolumePercent(settings.volume) });
  const adaptive = settings.adaptiveOn
    ? t('presets.summary.adaptiveOn', { maxLiftDb: settings.maxLiftDb })
    : t('presets.summary.adaptiveOff');

  return { sound, volume, adaptive, spoken: t('presets.summary.spoken', { sound, volume, adaptive }) };
}
