import { getTiltFilters, SUBSONIC_FILTER } from '@/dsp/synthesis/noiseFilters';
import {
  getTransitionCurves,
  interpolateTimbre,
  type Timbre,
  type TimbreMix,
} from '@/dsp/synthesis/timbreTransition';
import type { GraphNode, OutputContext } from '@/types/audioOutput';
import type { NoiseColour } from '@/types/settings';

import { type ColourBranch, createColourBranch } from './colourBranch';
import { connectInSeries, createAutomatedBiquad, MONO } from './monoNodes';

/** Turns white noise into one colour and tone, at the level of volume 1. */
export interface TimbreStage {
  readonly output: GraphNode;
  /** Starts from the present mix, so it may interrupt a transition. */
  transitionTo(timbre: Timbre, durationSeconds: number, now: number): void;
  handleTick(now: number): void;
  getWobbleGain(now: number): number;
}

export function createTimbreStage(
  context: OutputContext,
  input: GraphNode,
  initialTimbre: Timbre,
): TimbreStage {
  const subsonicFilter = context.createBiquad({ ...MONO, ...SUBSONIC_FILTER });
  const shelves = getTiltFilters(initialTimbre.tone).map((options) =>
    createAutomatedBiquad(context, options),
  );
  connectInSeries([subsonicFilter, ...shelves.map(({ node }) => node)]);

  const branches = new Map<NoiseColour, ColourBranch>();
  let startMix: TimbreMix = {
    shares: [{ colour: initialTimbre.colour, share: 1 }],
    tone: initialTimbre.tone,
  };
  let target = initialTimbre;
  let startTime = 0;
  let endTime = 0;

  function getBranch(colour: NoiseColour): ColourBranch {
    const branch =
      branches.get(colour) ?? createColourBranch(context, colour, { input, output: subsonicFilter });
    branches.set(colour, branch);
    return branch;
  }

  function transitionTo(timbre: Timbre, durationSeconds: number, now: number): void {
    startMix = interpolateTimbre(
      startMix,
      target,
      now < endTime ? (now - startTime) / (endTime - startTime) : 1,
    );
    target = timbre;
    startTime = now;
    endTime = now + durationSeconds;
    for (const { colour, curve } of getTransitionCurves(startMix, target, durationSeconds)) {
      const branch = getBranch(colour);
      branch.connect();
      branch.scheduleWobble(now);
      branch.gain.followCurve(curve, now);
    }
    getTiltFilters(target.tone).forEach(({ gain }, index) =>
      shelves[index].gain.rampTo(gain, durationSeconds, now),
    );
  }

  transitionTo(initialTimbre, 0, context.getCurrentTime());

  return {
    output: shelves[shelves.length - 1].node,
    transitionTo,
    handleTick(now) {
      branches.forEach((branch) => {
        branch.disconnectIfSilent(now);
        branch.scheduleWobble(now);
      });
    },
    getWobbleGain: (now) => getBranch(target.colour).getWobbleGain(now),
  };
}
