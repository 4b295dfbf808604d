import type { BiquadOptions, ChannelOptions, GraphNode, OutputContext } from '@/types/audioOutput';

import { type Automation, createAutomation } from './automation';

// With its default options, a node of react-native-audio-api 0.13.6 processes its input's buffer in place,
// which corrupts the other consumers of that input. An explicit channel count gives it a buffer of its own.
export const MONO: ChannelOptions = { channelCount: 1, channelCountMode: 'explicit' };

export interface AutomatedNode {
  node: GraphNode;
  gain: Automation;
}

export function createAutomatedGain(context: OutputContext, gain: number): AutomatedNode {
  const node = context.createGain({ ...MONO, gain });
  return { node, gain: createAutomation(node.gain, gain) };
}

export function createAutomatedBiquad(context: OutputContext, options: BiquadOptions): AutomatedNode {
  const node = context.createBiquad({ ...MONO, ...options });
  return { node, gain: createAutomation(node.gain, options.gain ?? 0) };
}

export function connectInSeries(nodes: GraphNode[]): void {
  nodes.slice(1).forEach((node, index) => nodes[index].connect(node));
}
