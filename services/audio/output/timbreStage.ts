import { convertTiltToTone, getTiltFilters, SUBSONIC_FILTER } from '@/dsp/synthesis/noiseFilters';
import { getTransitionCurves, type Timbre } from '@/dsp/synthesis/timbreTransition';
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
  const [, highShelf] = shelves;

  const branches = new Map<NoiseColour, ColourBranch>();
  let target = initialTimbre;

  function getBranch(colour: NoiseColour): ColourBranch {
    const branch =
      branches.get(colour) ?? createColourBranch(context, colour, { input, output: subsonicFilter });
    branches.set(colour, branch);
    return branch;
  }

  function transitionTo(timbre: Timbre, durationSeconds: number, now: number): void {
    target = timbre;
    getBranch(target.colour).connect();
    const activeBranches = [...branches].filter(
      ([colour, { gain }]) => colour === target.colour || gain.getValue(now) > 0 || gain.getTarget() > 0,
    );
    const presentMix = {
      branches: activeBranches.map(([colour, branch]) => ({ colour, gain: branch.gain.getValue(now) })),
      tone: convertTiltToTone(highShelf.gain.getValue(now)),
    };
    getTransitionCurves(presentMix, target, durationSeconds).forEach((curve, index) => {
      const [, branch] = activeBranches[index];
      branch.scheduleWobble(now);
      branch.gain.followCurve(curve, now);
    });
    getTiltFilters(target.tone).forEach(({ gain }, index) =>
      shelves[index].gain.rampTo(gain, durationSeconds, now),
    );
  }

  transitionTo(initialTimbre, 0, context.getCurrentTime());

  return {
    output: highShelf.node,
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
