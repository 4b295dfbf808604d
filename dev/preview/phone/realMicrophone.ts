import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

/** Opens the computer's microphone without voice processing. Resolves to the function that closes it. */
export async function openRealMicrophone(
  onSamples: (samples: Float32Array) => void,
): Promise<() => Promise<void>> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule('/captureProcessor.js');
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  captureNode.port.onmessage = (event: MessageEvent<Float32Array>) => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(captureNode);

  return () => {
    stream.getTracks().forEach((track) => track.stop());
    return context.close();
  };
}
