import { runScenario } from './runScenario';

const VOICE_RANGE_HZ = [400, 2000];
const HUM_RANGE_HZ = [400, 1000];
const NEAR_VOICE = { kind: 'voices', startSeconds: 8, endSeconds: 12, levelDb: 10 } as const;

it.each(['headphones', 'bluetooth', 'phone'] as const)(
  'acceptance check 6: on %s, a voice lifts its bands within about 1 s and never past 6 dB',
  async (route) => {
    const settings = { response: 'fast', maxLiftDb: 6 } as const;

    const recording = await runScenario({ route, settings, sound: NEAR_VOICE, durationSeconds: 14 });

    expect(recording.getPeakLiftDb(0, 8)).toBe(0);
    expect(recording.getMeanLiftDb(9, 9.5, VOICE_RANGE_HZ)).toBeGreaterThan(2);
    expect(recording.getPeakLiftDb()).toBeLessThanOrEqual(6 + 1e-9);
  },
);

describe('a fan that starts in Changes mode', () => {
  let recording: Awaited<ReturnType<typeof runScenario>>;

  beforeAll(async () => {
    const sound = { kind: 'hum', startSeconds: 8, endSeconds: 70, levelDb: 8 } as const;
    recording = await runScenario({
      route: 'bluetooth',
      settings: { maxLiftDb: 6 },
      sound,
      durationSeconds: 70,
    });
  });

  it('acceptance check 7: is lifted at first, and no longer after 60 s', () => {
    expect(recording.getMeanLiftDb(14, 18, HUM_RANGE_HZ)).toBeGreaterThan(3);
    expect(recording.getPeakLiftDb(68)).toBeLessThan(0.5);
  });

  it('stays in the room overlay after the baseline has settled', () => {
    expect(recording.getRoomCoverage(60, 70, HUM_RANGE_HZ)).toBe(1);
  });
});

it('acceptance check 8: at max lift 0 a loud voice is shown but the change overlay stays flat', async () => {
  const settings = { adaptiveMode: 'all', maxLiftDb: 0 } as const;

  const recording = await runScenario({ route: 'phone', settings, sound: NEAR_VOICE, durationSeconds: 12 });

  expect(recording.getRoomCoverage(9, 12, VOICE_RANGE_HZ)).toBeGreaterThan(0.3);
  expect(recording.getPeakLiftDb()).toBe(0);
  expect(recording.getProbeCount()).toBe(0);
});
