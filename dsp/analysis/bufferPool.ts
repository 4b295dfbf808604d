/** Owns every buffer that holds microphone samples or their transform, so that one call erases them all. */
export interface BufferPool {
  /** Returns zeros in a plain array, which Hermes indexes about twice as fast as a typed array. */
  allocate(length: number): number[];
  clear(): void;
}

export function createBufferPool(): BufferPool {
  const buffers: number[][] = [];
  return {
    allocate(length) {
      const buffer = new Array<number>(length).fill(0);
      buffers.push(buffer);
      return buffer;
    },
    clear() {
      buffers.forEach((buffer) => buffer.fill(0));
    },
  };
}
