import type { GraphNode, OutputContext } from '@/types/audioOutput';

import type { Automation } from './automation';
import { connectInSeries, createAutomatedGain } from './monoNodes';

/**
 * Filters followed by a gain, in the graph only while needed: behind a gain of zero they would still cost CPU.
 * The audio thread may apply connections and parameter changes in different render quanta, so the branch
 * enters and leaves only at a gain of zero, where the moment does not matter.
 */
export interface SwitchedBranch {
  /** Starts at zero. Call `connect` before writing to it or to a filter of the branch. */
  readonly gain: Automation;
  connect(): void;
  /** Disconnects the branch if its gain has settled at zero. */
  disconnectIfSilent(now: number): void;
  isConnected(): boolean;
}

export function createSwitchedBranch(
  context: OutputContext,
  { input, filters, output }: { input: GraphNode; filters: GraphNode[]; output: GraphNode },
): SwitchedBranch {
  const { node: gainNode, gain } = createAutomatedGain(context, 0);
  const nodes = [...filters, gainNode];
  let isConnected = false;
  connectInSeries(nodes);

  return {
    gain,
    connect() {
      if (isConnected) return;
      isConnected = true;
      input.connect(nodes[0]);
      gainNode.connect(output);
    },
    disconnectIfSilent(now) {
      if (!isConnected || gain.getTarget() > 0 || now < gain.getEndTime()) return;
      isConnected = false;
      gainNode.disconnect(output);
      input.disconnect(nodes[0]);
    },
    isConnected: () => isConnected,
  };
}
