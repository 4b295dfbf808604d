import { connectLiftControl } from '@/services/playback/liftControl';
import { createSessionStore } from '@/stores/sessionStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { createAnalysisFrame, createFakeAudioEngine } from '@/test/fakes/fakeAudioEngine';

const LOUD_ROOM = { roomBandsDb: new Float64Array(96).fill(-20), isBandLiftable: new Array(96).fill(true) };
const SILENT_ROOM = {};

/** The fast attack has a time constant of two frames, and the fast release one of eight. */
const FIRST_ATTACK_STEP_DB = 12 * (1 - Math.exp(-1 / 2));
const RELEASE_STEP_FACTOR = Math.exp(-1 / 8);

function createLiftControl() {
  const engine = createFakeAudioEngine();
  const stores = { settings: createSettingsStore(), session: createSessionStore() };
  const { updateSettings } = stores.settings.getState();
  updateSettings({ adaptiveOn: true, response: 'fast', maxLiftDb: 12 });
  stores.session.setState({ state: 'playing' });
  connectLiftControl(engine, stores);
  const getLiftDb = () => engine.setLift.mock.lastCall?.[0][40] ?? 0;
  let t = 0;

  /** Returns the lift after each tick. With `room`, each tick is followed by a frame. */
  function play(durationSeconds, room?) {
    return Array.from({ length: 4 * durationSeconds }, () => {
      engine.emit('tick');
      t += 250;
      if (room) engine.emit('frame', createAnalysisFrame({ ...room, t }));
      return getLiftDb();
    });
  }

  return { engine, updateSettings, setSession: stores.session.setState, getLiftDb, play };
}

function createLiftedControl() {
  const control = createLiftControl();
  control.play(10, LOUD_ROOM);
  return control;
}

/** From 12 dB to 0 in 12 ticks. */
const LINEAR_DECAY_DB = Array.from({ length: 12 }, (_, index) => expect.closeTo(11 - index, 5));

it('does not call setLift while the room is silent', () => {
  const { engine, play } = createLiftControl();

  play(5, SILENT_ROOM);
  play(5);

  expect(engine.setLift).not.toHaveBeenCalled();
});

it('stops calling setLift once a release has reached 0', () => {
  const { engine, play } = createLiftedControl();
  expect(play(15, SILENT_ROOM).at(-1)).toBe(0);
  engine.setLift.mockClear();

  play(5, SILENT_ROOM);

  expect(engine.setLift).not.toHaveBeenCalled();
});

it('sets 96 bands, with no lift above the analysed range', () => {
  const [liftDb] = createLiftedControl().engine.setLift.mock.lastCall;

  expect(Array.from(liftDb, Math.round)).toEqual([...new Array(83).fill(12), ...new Array(13).fill(0)]);
});

it('rises at the attack rate, and never past maxLiftDb', () => {
  const liftsDb = createLiftControl().play(30, LOUD_ROOM);

  expect(liftsDb[0]).toBeCloseTo(FIRST_ATTACK_STEP_DB);
  expect(Math.max(...liftsDb)).toBeLessThanOrEqual(12);
});

it('releases at once after a single sound', () => {
  expect(createLiftedControl().play(0.25, SILENT_ROOM)[0]).toBeCloseTo(12 * RELEASE_STEP_FACTOR);
});

describe('during the hold of a repeated sound', () => {
  function createHoldingControl() {
    const control = createLiftedControl();
    control.play(1, SILENT_ROOM);
    control.play(1, LOUD_ROOM);
    return control;
  }

  it('stays up', () => {
    expect(createHoldingControl().play(4, SILENT_ROOM).at(-1)).toBeCloseTo(12);
  });

  it('drops to a lowered maxLiftDb at once, and stays under it', () => {
    const { updateSettings, getLiftDb, play } = createHoldingControl();

    updateSettings({ maxLiftDb: 3 });

    expect(getLiftDb()).toBe(3);
    expect(Math.max(...play(4, SILENT_ROOM))).toBe(3);
  });

  it('releases when the estimates are reset', () => {
    const { play } = createHoldingControl();

    play(0.25, { estimatorState: 'settling' });

    expect(play(4, SILENT_ROOM).at(-1)).toBeLessThan(2);
  });
});

it('does not change during a probe', () => {
  const { play } = createLiftedControl();

  expect(play(9, { estimatorState: 'probing' }).at(-1)).toBeCloseTo(12);
});

describe.each([
  ['the stop fade', { state: 'fadingOut' }],
  ['the timer fade', { isTimerFading: true }],
] as const)('during %s', (_, session) => {
  it('does not rise', () => {
    const { play, setSession } = createLiftControl();
    play(0.25, LOUD_ROOM);

    setSession(session);

    expect(Math.max(...play(2, LOUD_ROOM))).toBeCloseTo(FIRST_ATTACK_STEP_DB);
  });

  it('still falls', () => {
    const { play, setSession } = createLiftedControl();

    setSession(session);

    expect(play(2, SILENT_ROOM).at(-1)).toBeCloseTo(12 / Math.E);
  });
});

it('holds the lift for at most 1 s without frames, and then decays', () => {
  const liftsDb = createLiftedControl().play(3.75);

  expect(liftsDb).toEqual([...new Array(3).fill(expect.closeTo(12, 5)), ...LINEAR_DECAY_DB]);
});

it.each(['unavailable', 'denied'] as const)('decays to 0 over 3 s when the microphone is %s', (micState) => {
  const { engine, play } = createLiftedControl();

  engine.emit('micState', micState);

  expect(play(3)).toEqual(LINEAR_DECAY_DB);
});

it('decays to 0 over 3 s when adaptive is switched off, even if frames still arrive', () => {
  const { updateSettings, play } = createLiftedControl();

  updateSettings({ adaptiveOn: false });

  expect(play(3, LOUD_ROOM)).toEqual(LINEAR_DECAY_DB);
});

it.each(['stopped', 'interrupted', 'idle'] as const)('starts from 0 after the session was %s', (state) => {
  const { play, setSession } = createLiftedControl();

  setSession({ state });
  setSession({ state: 'playing' });

  expect(play(0.25, LOUD_ROOM)[0]).toBeCloseTo(FIRST_ATTACK_STEP_DB);
});

it('starts from 0 after a stalled output', () => {
  const { engine, play } = createLiftedControl();

  engine.emit('stalled');

  expect(play(0.25, LOUD_ROOM)[0]).toBeCloseTo(FIRST_ATTACK_STEP_DB);
});
