import { useMemo } from 'react';

import { getVolumePercent } from '@/utils/volumePercent';
import { getDecreasedVolume, getIncreasedVolume } from '@/utils/volumeSteps';

import { useAppServices, useSettings } from './appServices';

interface VolumeControl {
  /** From 0 to 100. It is 0 only in silence. */
  percent: number;
  setPercent: (percent: number) => void;
  /** One step of 1.5 dB. */
  increaseVolume: () => void;
  decreaseVolume: () => void;
}

/** The caller renders at each volume change, so it should be a small component. */
export function useVolumeControl(): VolumeControl {
  const { getState } = useAppServices().stores.settings;
  const percent = useSettings(({ volume }) => getVolumePercent(volume));

  // Stable callbacks keep the volume buttons from rendering during a drag.
  const actions = useMemo(() => {
    const { setVolume } = getState();
    return {
      setPercent: (nextPercent: number) => setVolume(nextPercent / 100),
      increaseVolume: () => setVolume(getIncreasedVolume(getState().settings.volume)),
      decreaseVolume: () => setVolume(getDecreasedVolume(getState().settings.volume)),
    };
  }, [getState]);

  return { percent, ...actions };
}
