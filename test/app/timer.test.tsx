import { screen } from 'expo-router/testing-library';

import { pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';
import { MS_PER_MINUTE } from '@/utils/timeUnits';

// The simulated clock starts at 23:00.

async function advanceMinutes({ adapters, engine }, minutes) {
  await actAsync(() => {
    adapters.clock.advance(minutes * MS_PER_MINUTE);
    engine.emit('tick');
  });
}

async function renderPlayingTimer(settings = {}) {
  const app = await renderApp('/timer', { settings });
  await pressControl('Play');
  return app;
}

it('acceptance check 3: a 15 min timer shows its clock time, and the sound fades and stops then', async () => {
  const app = await renderApp('/');
  await pressControl('Play');
  await pressControl(/No timer/);
  await pressControl('15 minutes');
  await pressControl('Back');
  expect(screen.getByText('Stops at 23:15')).toBeOnTheScreen();

  await advanceMinutes(app, 14);
  expect(app.engine.setTimerFade).toHaveBeenLastCalledWith(60);
  await advanceMinutes(app, 1);

  expect(app.engine.stopImmediately).toHaveBeenCalled();
  expect(screen.getByText('Stopped at 23:15: the timer ended')).toBeOnTheScreen();
});

it('starts with the timer off', async () => {
  await renderApp('/timer');

  expect(screen.getByLabelText('Timer off')).toBeChecked();
  expect(screen.getByText('Plays until you stop it')).toBeOnTheScreen();
});

it.each([
  ['15 minutes', '23:15'],
  ['30 minutes', '23:30'],
  ['45 minutes', '23:45'],
  ['60 minutes', '00:00'],
  ['90 minutes', '00:30'],
  ['2 hours', '01:00'],
  ['4 hours', '03:00'],
  ['8 hours', '07:00'],
])('shows the stop time of the %s preset', async (label, stopTime) => {
  await renderPlayingTimer();

  await pressControl(label);

  expect(screen.getByText(stopTime)).toBeOnTheScreen();
});

it('moves the stop time with the clock until playback starts', async () => {
  const { adapters } = await renderApp('/timer', { settings: { timerMinutes: 30 } });

  await actAsync(() => adapters.clock.advance(10 * MS_PER_MINUTE));

  expect(screen.getByText('23:40')).toBeOnTheScreen();
  expect(screen.getByText('In 30 min, if you press play now')).toBeOnTheScreen();
});

it('counts down while playing', async () => {
  const app = await renderPlayingTimer({ timerMinutes: 480 });

  await advanceMinutes(app, 48);

  expect(screen.getByText('In 7 h 12 min · fades over the last minute')).toBeOnTheScreen();
});

it('says when the final fade has begun', async () => {
  const app = await renderPlayingTimer({ timerMinutes: 15 });

  await advanceMinutes(app, 14);

  expect(screen.getByText('Fading out now')).toBeOnTheScreen();
});

it('clears a running timer with Off', async () => {
  const { stores } = await renderPlayingTimer({ timerMinutes: 15 });

  await pressControl('Timer off');

  expect(stores.session.getState()).toMatchObject({ state: 'playing', stopAt: null });
});

describe('+15 min', () => {
  it('moves the stop time', async () => {
    await renderPlayingTimer({ timerMinutes: 30 });

    await pressControl('Add 15 minutes');

    expect(screen.getByText('23:45')).toBeOnTheScreen();
  });

  it('is disabled while stopped', async () => {
    await renderApp('/timer', { settings: { timerMinutes: 30 } });

    expect(screen.getByLabelText('Add 15 minutes')).toBeDisabled();
  });

  it('is disabled until it would leave at most 12 h', async () => {
    const app = await renderPlayingTimer({ timerMinutes: 720 });
    await advanceMinutes(app, 14);
    expect(screen.getByLabelText('Add 15 minutes')).toBeDisabled();

    await advanceMinutes(app, 1);

    expect(screen.getByLabelText('Add 15 minutes')).toBeEnabled();
  });
});
