import type { Adapters } from '@/types/adapters';
import type { OutputContext } from '@/types/audioOutput';
import type { NoiseOutput } from '@/types/noiseOutput';
import type { SoundSettings } from '@/types/settings';

import { createNoiseOutput } from './output/noiseOutput';
import { createStallWatchdog } from './stallWatchdog';

/** One audio context and the noise on it, from Play to the next stop, interruption or stall. */
export interface PlaybackRun {
  readonly context: OutputContext;
  readonly output: NoiseOutput;
  /** Resolves when the output is silent, or when `fadeIn` or `mute` ends the fade early. */
  fadeOut(): Promise<void>;
  fadeIn(): void;
  checkForStall(): void;
  /** Silences the run and ends its callbacks at once; closing the context is queued. */
  mute(): void;
}

interface PlaybackRunOptions extends Pick<Adapters, 'clock' | 'getRandom'> {
  context: OutputContext;
  sound: SoundSettings;
  onTick: () => void;
  onStall: () => void;
}

export function createPlaybackRun(options: PlaybackRunOptions): PlaybackRun {
  const { context, sound, clock, getRandom, onTick, onStall } = options;
  const output = createNoiseOutput({ context, sound, getRandom, onTick: handleTick });
  const watchdog = createStallWatchdog(clock, onStall);
  let resolveFadeOut: (() => void) | null = null;
  let isMuted = false;

  function endFadeOut(): void {
    resolveFadeOut?.();
    resolveFadeOut = null;
  }

  function handleTick(): void {
    if (isMuted) return;
    watchdog.recordTick();
    if (output.hasFadedOut()) endFadeOut();
    onTick();
  }

  return {
    context,
    output,
    fadeOut() {
      if (resolveFadeOut === null) output.fadeOut();
      endFadeOut();
      return new Promise((resolve) => {
        resolveFadeOut = resolve;
      });
    },
    fadeIn() {
      output.fadeIn();
      endFadeOut();
    },
    checkForStall: watchdog.checkIfDue,
    mute() {
      isMuted = true;
      watchdog.dispose();
      output.setVolume(0, 'direct');
      endFadeOut();
    },
  };
}
