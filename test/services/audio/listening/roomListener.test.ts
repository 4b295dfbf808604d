import { BAND_COUNT } from '@/dsp/bands';
import { createRoomListener } from '@/services/audio/listening/roomListener';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import { createNoise } from '@/test/support/signals';
import type { AnalysisFrame } from '@/types/analysisFrame';

const SOURCE = Float32Array.from(createNoise(8 * 48_000, 1));
const ECHO_DELAY_SAMPLE_COUNT = 4800;

/** Returns a listener whose microphone hears the source 100 ms late. */
function createListener(settings = {}) {
  const frames: AnalysisFrame[] = [];
  const liftDb = new Float64Array(BAND_COUNT);
  let sampleCount = 0;
  const output = {
    getRenderedSeconds: () => sampleCount / 48_000,
    getSourceBlock: (index) =>
      index < 0 ? undefined : SOURCE.subarray(12_000 * index, 12_000 * (index + 1)),
    getUnliftedBandPowers: () => new Float64Array(BAND_COUNT).fill(1e-5),
    getLiftDb: () => liftDb,
    isFadingOut: () => false,
    setProbeGainDb: jest.fn(),
  };
  const onFrame = (frame) => frames.push(frame);
  const listener = createRoomListener({ output, settings: { ...DEFAULT_SETTINGS, ...settings }, onFrame });

  function feedMicrophone(durationSeconds, chunkLength = 12_000) {
    for (const endCount = sampleCount + 48_000 * durationSeconds; sampleCount < endCount;) {
      const startIndex = sampleCount - ECHO_DELAY_SAMPLE_COUNT;
      sampleCount += chunkLength;
      listener.processSamples(
        new Float32Array(chunkLength).map((_, index) => SOURCE[startIndex + index] ?? 0),
      );
    }
    return frames.at(-1)!;
  }

  return { listener, output, frames, liftDb, feedMicrophone };
}

it.each([480, 4096, 12_000, 16_000])(
  'emits 4 frames a second and locks, with chunks of %d',
  (chunkLength) => {
    const { frames, feedMicrophone } = createListener();

    expect(feedMicrophone(4, chunkLength)).toMatchObject({ estimatorState: 'ready', isCancellingEcho: true });
    expect(frames).toHaveLength(16);
  },
);

it('emits nothing before the output starts', () => {
  const { listener, frames } = createListener();

  listener.processSamples(SOURCE.subarray(0, 48_000));

  expect(frames).toEqual([]);
});

it('gives each frame 96 finite values in each array, with no room sound while it is settling', () => {
  const frame = createListener().feedMicrophone(1);

  for (const values of [frame.roomBandsDb, frame.noiseBandsDb, frame.gainDb, frame.baselineDb]) {
    expect(values.filter(Number.isFinite)).toHaveLength(96);
  }
  expect(frame.roomBandsDb[40]).toBeLessThan(frame.noiseBandsDb[40] - 60);
});

it('copies the lift into the frame', () => {
  const { liftDb, feedMicrophone } = createListener();
  liftDb.fill(3);

  const frame = feedMicrophone(1);
  liftDb.fill(0);

  expect(frame.gainDb[40]).toBe(3);
});

it.each(['handleSoundChange', 'handlePathChange'] as const)('settles for 2 s after %s', (method) => {
  const { listener, feedMicrophone } = createListener();
  feedMicrophone(4);

  listener[method]();

  expect([feedMicrophone(1.75).estimatorState, feedMicrophone(0.25).estimatorState]).toEqual([
    'settling',
    'ready',
  ]);
});

describe('dispose', () => {
  it('ends a probe', () => {
    const { listener, output } = createListener({ adaptiveMode: 'all' });

    listener.dispose();

    expect(output.setProbeGainDb.mock.calls.map(([gainDb]) => gainDb)).toEqual([-6, 0]);
  });

  it('ends the frames', () => {
    const { listener, frames, feedMicrophone } = createListener();

    listener.dispose();
    feedMicrophone(1);

    expect(frames).toEqual([]);
  });

  it('zeroes every buffer that is longer than a row of bands', () => {
    const arrays: Float64Array<ArrayBuffer>[] = [];
    const OriginalArray = Float64Array;
    const constructorSpy = jest.spyOn(globalThis, 'Float64Array').mockImplementation((...argumentList) => {
      arrays.push(new OriginalArray(...argumentList));
      return arrays.at(-1)!;
    });
    const { listener, feedMicrophone } = createListener();
    feedMicrophone(2);
    constructorSpy.mockRestore();
    const countUsedBuffers = () =>
      arrays.filter((array) => array.length > BAND_COUNT && array.some(Boolean)).length;
    expect(countUsedBuffers()).toBeGreaterThan(10);

    listener.dispose();

    expect(countUsedBuffers()).toBe(0);
  });
});
