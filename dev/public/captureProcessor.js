/** Posts each render quantum of the first input channel to the main thread. */
class CaptureProcessor extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples !== undefined) this.port.postMessage(samples);
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
