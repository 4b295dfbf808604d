/** Owns every buffer that holds microphone samples or their transform, so that one call erases them all. */
export interface BufferPool {
  allocate(length: number): Float64Array;
  clear(): void;
}

export function createBufferPool(): BufferPool {
  const buffers: Float64Array[] = [];
  return {
    allocate(length) {
      const buffer = new Float64Array(length);
      buffers.push(buffer);
      return buffer;
    },
    clear() {
      buffers.forEach((buffer) => buffer.fill(0));
    },
  };
}
