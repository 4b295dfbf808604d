import { launchPlayingApp } from './launchApp';

import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { MAX_PENDING_EVENT_COUNT } from './nativeLayer/nativeParam';

const NIGHT_MINUTES = 12 * 60;
const FRAMES_PER_MINUTE = 60 * 4;
const TEST_TIMEOUT_MS = 30 * 60_000;

/** Under 12 bytes for each of the night's 172,800 ticks: less than one retained object per tick. */
const MAX_MEMORY_GROWTH_BYTES = 2_000_000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function measureRetainedBytes() {
  // Array buffers are freed by the collection after the one that finds them unreachable.
  collectGarbage();
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

// The native stand-in fails the test on an underrun, a dropped param event or a swallowed exception.
it(
  'masks snoring for 12 h with frozen timers and bounded resources, until its timer stops it',
  async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    // The first snore creates the lift filters.
    await app.advanceSeconds(60);
    const [context] = app.contexts;
    const params = context.graph.nodes.flatMap((node) => Object.values(node.params));
    const getResourceCounts = () => ({
      contexts: app.contexts.length,
      nodes: context.graph.nodes.length,
      queuedBlocks: context.getQueuedBlockCount(),
      listeners: app.phone.events.getListenerCount(),
      timers: app.clock.getTimerCount(),
    });
    const initialResourceCounts = getResourceCounts();
    let peakLiftsDb: number[] = [];
    app.engine.on('frame', (frame) => peakLiftsDb.push(Math.max(...frame.gainDb)));
    app.playback.setTimer({ timerMinutes: NIGHT_MINUTES, timerClockTime: null });
    await app.setLocked(true);
    let firstHourBytes = 0;

    for (let minute = 1; minute < NIGHT_MINUTES; minute++) {
      peakLiftsDb = [];
      await app.advanceSeconds(60);

      expect(peakLiftsDb).toHaveLength(FRAMES_PER_MINUTE);
      // Each minute holds 30 s of snoring and 30 s of quiet.
      expect(Math.max(...peakLiftsDb)).toBeGreaterThan(3);
      expect(Math.min(...peakLiftsDb)).toBeLessThan(1);
      expect(getResourceCounts()).toEqual(initialResourceCounts);
      const pendingEventCounts = params.map((param) => param.getPendingEventCount());
      expect(Math.max(...pendingEventCounts)).toBeLessThan(MAX_PENDING_EVENT_COUNT);
      if (minute === 60) firstHourBytes = measureRetainedBytes();
    }
    expect(measureRetainedBytes() - firstHourBytes).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);

    await app.advanceSeconds(60);
    expect(app.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'timer' } });
    expect(app.getHeldResources()).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
