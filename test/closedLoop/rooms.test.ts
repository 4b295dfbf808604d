import { runScenario } from './runScenario';

const ALL_BANDS_HZ = [40, 7000];
const HUM_RANGE_HZ = [400, 1000];
const FAN_FROM_START = { kind: 'hum', startSeconds: 0, endSeconds: 60, levelDb: 10 } as const;

it.each([
  ['headphones', 'pink', 'all'],
  ['bluetooth', 'deepBrown', 'changes'],
  ['phone', 'fan', 'changes'],
  ['phone', 'pink', 'all'],
] as const)(
  'neither lifts nor shows a silent room on %s with %s in %s mode',
  async (route, colour, adaptiveMode) => {
    const settings = { colour, adaptiveMode, response: 'fast' } as const;

    const recording = await runScenario({ route, settings, durationSeconds: 25 });

    expect(recording.getFrames().at(-1)?.estimatorState).toBe('ready');
    expect(recording.getPeakLiftDb()).toBe(0);
    expect(recording.getRoomCoverage(0, 25, ALL_BANDS_HZ)).toBe(0);
  },
);

it('does not take its own setting changes for room sound', async () => {
  const changes = { 6: { volume: 0.8 }, 12: { colour: 'white' }, 18: { tone: 100, volume: 0.4 } };

  const recording = await runScenario({
    route: 'phone',
    durationSeconds: 25,
    onBlock: (endSeconds, { services }) =>
      services.stores.settings.getState().updateSettings(changes[endSeconds]),
  });

  expect(recording.getFrames().at(-1)?.isCancellingEcho).toBe(true);
  expect(recording.getPeakLiftDb()).toBe(0);
});

describe("snoring, with the noise 20 dB louder at the phone's microphone than at the ear", () => {
  let recording: Awaited<ReturnType<typeof runScenario>>;

  beforeAll(async () => {
    const sound = { kind: 'snoring', startSeconds: 6, endSeconds: 26, levelDb: 3 } as const;
    recording = await runScenario({ route: 'phone', sound, durationSeconds: 58 });
  });

  it('keeps the lift up between snores', () => {
    const liftsDb = recording.getFrames(16, 26).map(({ gainDb }) => Math.max(...gainDb));

    expect(Math.min(...liftsDb)).toBeGreaterThan(9);
  });

  it('does not lift the bass that the speaker cannot play', () => {
    expect(recording.getMeanLiftDb(16, 26, [40, 150])).toBeLessThan(0.5);
  });

  it('falls back after the last snore', () => {
    expect(recording.getPeakLiftDb(56)).toBeLessThan(1);
  });
});

it('shows a fan that was running before Play, and does not lift it in Changes mode', async () => {
  const recording = await runScenario({ route: 'bluetooth', sound: FAN_FROM_START, durationSeconds: 12 });

  expect(recording.getRoomCoverage(6, 12, HUM_RANGE_HZ)).toBeGreaterThan(0.8);
  expect(recording.getPeakLiftDb()).toBe(0);
});

it('lifts a fan that was running before Play in All sound mode, after one probe', async () => {
  const settings = { adaptiveMode: 'all', maxLiftDb: 6 } as const;

  const recording = await runScenario({
    route: 'phone',
    settings,
    sound: FAN_FROM_START,
    durationSeconds: 20,
  });

  expect(recording.getMeanLiftDb(18, 20, HUM_RANGE_HZ)).toBeGreaterThan(4);
  expect(recording.getProbeCount()).toBe(1);
});

it('only falls in level when the timer expires in a loud room', async () => {
  const fadeStartSeconds = 6;

  const recording = await runScenario({
    route: 'bluetooth',
    settings: { colour: 'white', response: 'fast', timerMinutes: 5 },
    sound: { kind: 'voices', startSeconds: fadeStartSeconds + 1, endSeconds: 70, levelDb: 20 },
    durationSeconds: fadeStartSeconds + 62,
    onBlock(endSeconds, { adapters }) {
      // As on a locked Android phone; otherwise the jump would look like a stalled output.
      adapters.clock.setTimersFrozen(true);
      if (endSeconds === fadeStartSeconds) adapters.clock.advance(1000 * (5 * 60 - 60 - fadeStartSeconds));
    },
  });

  const levelsDb = recording.outputLevelsDb.slice(4 * fadeStartSeconds);
  const risesDb = levelsDb.map((levelDb, index) => levelDb - Math.min(...levelsDb.slice(0, index + 1)));
  expect(recording.getRoomCoverage(10, 60, [400, 2000])).toBeGreaterThan(0.3);
  // The level of 250 ms of white noise varies by about 0.1 dB.
  expect(Math.max(...risesDb)).toBeLessThan(0.4);
  expect(levelsDb.at(-1)).toBeLessThan(-120);
});
