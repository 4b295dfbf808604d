import { createNativeParam, type NativeParam } from './nativeParam';

export interface NativeNode {
  kind: string;
  /** Whether the node has its own buffer. Any other processing node overwrites the buffer of its input. */
  isBufferOwned: boolean;
  params: Record<string, NativeParam>;
  inputs: Set<NativeNode>;
  outputs: Set<NativeNode>;
}

/** The topology and automation of one context. It computes no samples. */
export function createNativeGraph(getTime: () => number, violations: Set<string>) {
  const nodes: NativeNode[] = [];
  let renderedParams: NativeParam[] | null = null;

  function createNode(kind: string, options, paramDefaults: Record<string, number> = {}) {
    const params = Object.fromEntries(
      Object.entries(paramDefaults).map(([name, defaultValue]) => [
        name,
        createNativeParam(options[name] ?? defaultValue, getTime, violations),
      ]),
    );
    const isExplicitMono = options.channelCountMode === 'explicit' && options.channelCount === 1;
    const node = {
      ...params,
      kind,
      params,
      isBufferOwned: isExplicitMono || kind === 'queue',
      inputs: new Set<NativeNode>(),
      outputs: new Set<NativeNode>(),
      connect(target) {
        node.outputs.add(target);
        target.inputs.add(node);
        renderedParams = null;
      },
      disconnect(target) {
        for (const output of target ? [target] : [...node.outputs]) {
          node.outputs.delete(output);
          output.inputs.delete(node);
        }
        renderedParams = null;
      },
    };
    nodes.push(node);
    return node;
  }

  const destination = createNode('destination', { channelCount: 1, channelCountMode: 'explicit' });

  /** As in AudioNode.cpp, the destination pulls its inputs, and a node with no source upstream is disabled. */
  function findRenderedNodes() {
    const isEnabled = (node) => node.kind === 'queue' || [...node.inputs].some(isEnabled);
    const renderedNodes = new Set<NativeNode>([destination]);
    for (const node of renderedNodes) {
      for (const input of [...node.inputs].filter(isEnabled)) renderedNodes.add(input);
    }
    return [...renderedNodes];
  }

  function checkFanOut(node: NativeNode) {
    const isOnFanOut = [node, ...node.inputs].some(({ outputs }) => outputs.size > 1);
    if (isOnFanOut && !node.isBufferOwned) {
      violations.add(`A ${node.kind} node on a fan-out has no explicit mono channel mode`);
    }
  }

  function getPathGain(node: NativeNode): number {
    if (node.kind === 'queue') return 1;
    const inputGain = [...node.inputs].reduce((sum, input) => sum + getPathGain(input), 0);
    return node.kind === 'gain' ? inputGain * node.params.gain.value : inputGain;
  }

  return {
    destination,
    nodes,
    createNode,
    render() {
      if (renderedParams === null) {
        const renderedNodes = findRenderedNodes();
        renderedNodes.forEach(checkFanOut);
        renderedParams = renderedNodes.flatMap((node) => Object.values(node.params));
      }
      for (const param of renderedParams) param.render(getTime());
    },
    /** Returns the gain from the queue to the destination, counting each filter as 1. */
    getGain: () => getPathGain(destination),
  };
}
