import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { BLOCK_SAMPLE_COUNT } from '@/types/audioFormat';

import { expectWithin, getClickDb, getRmsDb, getTimes, sliceSeconds } from './measurements';
import { startRecordedOutput } from './recordingContext';
import { createLift, renderNoise } from './renderNoise';
import { createSine } from './testSignals';

describe('the queue', () => {
  it('starts with 1 s, grows to 10 s and stays there', () => {
    const { play, record } = startRecordedOutput();
    expect(record.queuedBlockCount).toBe(4);

    play(3);
    expect(record.queuedBlockCount).toBe(40);

    play(600);
    expect(record.queuedBlockCount).toBe(40);
  });

  it('is refilled even if the tick handler throws', () => {
    const onTick = () => {
      throw new Error('Tick handler failed');
    };
    const { play, record } = startRecordedOutput({ onTick });

    expect(() => play(0.25)).toThrow('Tick handler failed');
    expect(record.queuedBlockCount).toBeGreaterThanOrEqual(4);
  });

  it.each([
    [8, 13],
    [25, 15],
  ])(
    'after a JavaScript stall of %i s at 5 s is full again, with %i s rendered',
    (stallSeconds, renderedSeconds) => {
      const { output, play, record, stallJavaScript } = startRecordedOutput();
      play(5);

      stallJavaScript(stallSeconds);

      expect(record.queuedBlockCount).toBe(40);
      expect(output.getRenderedSeconds()).toBe(renderedSeconds);
    },
  );

  it('has no gap between blocks', async () => {
    const { samples } = await renderNoise({ durationSeconds: 15, getRandom: createSine(211) });

    expect(getClickDb(sliceSeconds(samples, 2.1), 211)).toBeLessThan(-90);
  });
});

describe('the source blocks', () => {
  it('are available from 2 s in the past to the end of the queue', () => {
    const { output, play } = startRecordedOutput();
    play(20);

    const availableIndices = getTimes(-1, 130, 1).filter((index) => output.getSourceBlock(index));

    expect(availableIndices).toEqual(getTimes(72, 119, 1));
  });

  it('hold one fresh random value per sample, whatever the lift and the sound', () => {
    const { output, play } = startRecordedOutput({ getRandom: createSeededRandom(3) });
    const getExpectedRandom = createSeededRandom(3);
    output.setLift(createLift(6));
    output.setColour('fan');

    for (let blockIndex = 0; blockIndex < 100; blockIndex++) {
      play(0.25);
      const block = output.getSourceBlock(blockIndex);
      expect(block).toHaveLength(BLOCK_SAMPLE_COUNT);
      expect(block?.every((sample) => sample === Math.fround(2 * getExpectedRandom() - 1))).toBe(true);
    }
  });
});

describe('five minutes of Brown', () => {
  let samples;
  beforeAll(async () => {
    ({ samples } = await renderNoise({ durationSeconds: 302, sound: { colour: 'brown', tone: 100 } }));
  });

  const getWindows = (windowSeconds) =>
    getTimes(2, 302 - windowSeconds, windowSeconds).map((seconds) =>
      sliceSeconds(samples, seconds, seconds + windowSeconds),
    );

  it('keep their level within 0.25 dB', () => {
    for (const window of getWindows(30)) expectWithin(getRmsDb(window), -15, 0.25);
  });

  it('build up no DC', () => {
    for (const window of getWindows(30)) {
      expectWithin(window.reduce((sum, sample) => sum + sample, 0) / window.length, 0, 1e-4);
    }
  });

  it('have no dropout', () => {
    expect(Math.min(...getWindows(0.125).map(getRmsDb))).toBeGreaterThan(-20);
  });

  it('repeat no block', () => {
    const blockEndings = getWindows(0.25).map((block) =>
      Array.from(block.subarray(-8), (sample: number) => sample.toFixed(3)).join(),
    );

    expect(new Set(blockEndings).size).toBe(1200);
  });
});
