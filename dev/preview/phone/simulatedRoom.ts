import { createRoomSound } from '@/dev/rooms';
import { convertDbToAmplitude } from '@/dsp/decibels';
import { BLOCK_SAMPLE_COUNT } from '@/types/audioFormat';
import type { OutputContext } from '@/types/audioOutput';

import type { ConditionsStore } from './conditions';

/** 1.5 s of sound, so that a busy main thread causes no gap. */
const QUEUED_BLOCK_COUNT = 6;

/**
 * The listener wears headphones, so the microphone hears none of the noise. Without an echo, the analysis assumes
 * a coupling of -35 dB; the same gain on the room makes the Sound Shape agree with what is heard.
 */
const MICROPHONE_GAIN = convertDbToAmplitude(-35);

/** Returns a function that synthesises the next block of the selected room, or `null` for the real microphone. */
function createBlockSource(conditions: ConditionsStore): () => Float32Array<ArrayBuffer> | null {
  let current: { room: string; getSamples: ReturnType<typeof createRoomSound> } | undefined;
  return () => {
    const { room } = conditions.getState();
    if (room === 'realMicrophone') return null;
    if (current?.room !== room) current = { room, getSamples: createRoomSound(room, Math.random) };
    return current.getSamples(BLOCK_SAMPLE_COUNT);
  };
}

/** Plays the selected room until `context` closes, and passes each block to `onMicrophoneSamples` once heard. */
export function playSimulatedRoom(
  context: OutputContext,
  conditions: ConditionsStore,
  onMicrophoneSamples: (samples: Float32Array) => void,
): void {
  const getNextBlock = createBlockSource(conditions);
  const queuedBlocks: (Float32Array | null)[] = [];
  const queue = context.createSampleQueue(() => {
    const heardBlock = queuedBlocks.shift();
    enqueueBlock();
    if (heardBlock) onMicrophoneSamples(heardBlock.map((sample) => sample * MICROPHONE_GAIN));
  });

  function enqueueBlock(): void {
    const block = getNextBlock();
    queuedBlocks.push(block);
    queue.enqueue(block ?? new Float32Array(BLOCK_SAMPLE_COUNT));
  }

  while (queuedBlocks.length < QUEUED_BLOCK_COUNT) enqueueBlock();
  queue.node.connect(context.destination);
  queue.start();
}
