// The subset of Web Audio that the engine uses. `connect` has method syntax, so that the nodes of
// react-native-audio-api, the DOM and node-web-audio-api are all assignable without casts.

export interface GraphParam {
  setValueAtTime(value: number, timeSeconds: number): unknown;
  linearRampToValueAtTime(value: number, timeSeconds: number): unknown;
  cancelAndHoldAtTime(timeSeconds: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode | GraphParam): unknown;
  disconnect(destination?: GraphNode | GraphParam): void;
}

export interface GainGraphNode extends GraphNode {
  readonly gain: GraphParam;
}

export interface ChannelOptions {
  channelCount: 1;
  channelCountMode: 'explicit';
}

export interface BiquadOptions {
  type: 'lowpass' | 'highpass' | 'lowshelf' | 'highshelf' | 'peaking';
  frequency: number;
  Q?: number;
  gain?: number;
}

/** A gapless source that plays blocks of BLOCK_SAMPLE_COUNT mono samples in order. */
export interface SampleQueue {
  readonly node: GraphNode;
  /** Copies `samples`, which must span its whole ArrayBuffer. */
  enqueue(samples: Float32Array<ArrayBuffer>): void;
  start(): void;
}

/** One audio context at SAMPLE_RATE_HZ. It serves one playback run and is never suspended. */
export interface OutputContext {
  readonly destination: GraphNode;
  getCurrentTime(): number;
  createGain(options: ChannelOptions & { gain: number }): GainGraphNode;
  createBiquad(options: ChannelOptions & BiquadOptions): GainGraphNode;
  createIirFilter(options: ChannelOptions & { feedforward: number[]; feedback: number[] }): GraphNode;
  createWaveShaper(options: ChannelOptions & { curve: Float32Array<ArrayBuffer> }): GraphNode;
  /** `onBlockEnded` is called once for each block that has finished playing. */
  createSampleQueue(onBlockEnded: () => void): SampleQueue;
  /** Starts rendering. Rejects if the output cannot start. */
  resume(): Promise<void>;
  /** Silences the output at once, and removes the queue's listeners. */
  close(): Promise<void>;
}
