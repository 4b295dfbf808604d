import { sampleCurve } from '@/dsp/synthesis/gainCurves';
import { COLOUR_DESCRIPTIONS, WOBBLE_FREQUENCY_HZ } from '@/dsp/synthesis/noiseFilters';
import type { GraphNode, OutputContext } from '@/types/audioOutput';
import type { NoiseColour } from '@/types/settings';

import { createAutomatedGain, MONO } from './monoNodes';
import { createSwitchedBranch, type SwitchedBranch } from './switchedBranch';

// The wobble is scheduled as ramps, so the room analysis knows its value. The oscillator of
// react-native-audio-api 0.13.6 sums its phase in float32, and at 0.3 Hz it drifts away from the clock.
const WOBBLE_SCHEDULE_SECONDS = 6;
const WOBBLE_SEGMENT_COUNT = 24;
const WOBBLE_RENEWAL_SECONDS = 2;

export interface ColourBranch extends SwitchedBranch {
  /** Extends the wobble's schedule if it is about to end. */
  scheduleWobble(now: number): void;
  getWobbleGain(now: number): number;
}

export function createColourBranch(
  context: OutputContext,
  colour: NoiseColour,
  { input, output }: { input: GraphNode; output: GraphNode },
): ColourBranch {
  const { slopeFilter, biquads, wobbleDepth } = COLOUR_DESCRIPTIONS[colour];
  const wobble = wobbleDepth > 0 ? createAutomatedGain(context, 1) : undefined;
  const filters = [
    ...(slopeFilter ? [context.createIirFilter({ ...MONO, ...slopeFilter })] : []),
    ...biquads.map((options) => context.createBiquad({ ...MONO, ...options })),
    ...(wobble ? [wobble.node] : []),
  ];
  const branch = createSwitchedBranch(context, { input, filters, output });

  return {
    ...branch,
    scheduleWobble(now) {
      if (!wobble || !branch.isConnected() || wobble.gain.getEndTime() - now > WOBBLE_RENEWAL_SECONDS) return;
      const getGain = (progress: number): number =>
        1 +
        wobbleDepth *
          Math.sin(2 * Math.PI * WOBBLE_FREQUENCY_HZ * (now + progress * WOBBLE_SCHEDULE_SECONDS));
      wobble.gain.followCurve(sampleCurve(WOBBLE_SCHEDULE_SECONDS, WOBBLE_SEGMENT_COUNT, getGain), now);
    },
    getWobbleGain: (now) => wobble?.gain.getValue(now) ?? 1,
  };
}
