import { createProbeControl } from '@/services/audio/listening/probeControl';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import { fillBands } from '@/test/support/signals';

const ALL_SOUND = { ...DEFAULT_SETTINGS, adaptiveMode: 'all' } as const;

function createControl(settings = {}) {
  const output = { isFadingOut: jest.fn(() => false), setProbeGainDb: jest.fn() };
  const control = createProbeControl(output, { ...ALL_SOUND, ...settings });
  const getGainsDb = () => output.setProbeGainDb.mock.calls.map(([gainDb]) => gainDb);
  let isProbed = false;

  return {
    ...control,
    output,
    getGainsDb,
    getProbeCount: () => getGainsDb().filter((gainDb) => gainDb < 0).length,
    /** The noise power is 1. */
    listen(durationSeconds, steadyPower = 0, overrides = {}) {
      const levels = { baselinePowers: fillBands(steadyPower, overrides), noisePowers: fillBands(1) };
      for (let index = 0; index < 4 * durationSeconds; index++) {
        const use = control.advanceSchedule(true);
        isProbed ||= use === 'probeHigh';
        if (use === 'history') control.review({ ...levels, isProbed });
      }
    },
    changeSound() {
      isProbed = false;
      control.postpone();
    },
    changePath(isReported) {
      isProbed = false;
      control.handlePathChange(isReported);
    },
  };
}

it('lowers the level before the output starts, and restores it', () => {
  const control = createControl();
  expect(control.getGainsDb()).toEqual([-6]);

  control.listen(10);

  expect(control.getGainsDb()).toEqual([-6, 0]);
});

it('reports the gain along its 1 s ramp', () => {
  const { advanceGainDb } = createControl();

  expect(Array.from({ length: 5 }, advanceGainDb)).toEqual([-1.5, -3, -4.5, -6, -6]);
});

it.each([{ adaptiveMode: 'changes' }, { maxLiftDb: 0 }])('never probes with %j', (settings) => {
  const control = createControl(settings);

  control.listen(100, 10);

  expect(control.getProbeCount()).toBe(0);
});

it('probes when All sound is selected during playback, and ends the probe when it is deselected', () => {
  const control = createControl({ adaptiveMode: 'changes' });

  control.setSettings(ALL_SOUND);
  control.listen(1);
  control.setSettings(DEFAULT_SETTINGS);

  expect(control.getGainsDb()).toEqual([-6, 0]);
});

it.each([
  ['a silent room', 0, 0, {}, 1],
  ['an unchanged fan', 10, 12, {}, 1],
  ['a fan that stops', 10, 0, {}, 1],
  ['an inaudible hum that starts', 0, 0.9, {}, 1],
  ['a fan that starts', 0, 10, {}, 2],
  ['a fan that stops but leaves one band, which may be our own noise', 10, 0, { 40: 10 }, 2],
])(
  'probes only as often as needed with %s',
  (_, firstPower, laterPower, laterOverrides, expectedProbeCount) => {
    const control = createControl();

    control.listen(20, firstPower);
    control.listen(600, laterPower, laterOverrides);

    expect(control.getProbeCount()).toBe(expectedProbeCount);
  },
);

it.each([
  ['again after a reported path change', true, 0, 2],
  ['again after an unreported path change with a fan running', false, 10, 2],
  ['no more after an unreported path change in a silent room', false, 0, 1],
])('probes %s', (_, isReported, steadyPower, expectedProbeCount) => {
  const control = createControl();
  control.listen(20, steadyPower);

  control.changePath(isReported);
  control.listen(600);

  expect(control.getProbeCount()).toBe(expectedProbeCount);
});

it.each([
  ['again after a sound change with a fan running', 10, 2],
  ['no more after a sound change in a silent room', 0, 1],
])('probes %s', (_, steadyPower, expectedProbeCount) => {
  const control = createControl();
  control.listen(20, steadyPower);

  control.changeSound();
  control.listen(600, steadyPower);

  expect(control.getProbeCount()).toBe(expectedProbeCount);
});

it('does not raise the level during a fade-out, but does when the fade is reversed', () => {
  const control = createControl();

  control.output.isFadingOut.mockReturnValue(true);
  control.listen(30);
  expect(control.getGainsDb()).toEqual([-6]);

  control.output.isFadingOut.mockReturnValue(false);
  control.listen(1);
  expect(control.getGainsDb()).toEqual([-6, 0]);
});
