import { userEvent } from '@testing-library/react-native';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { performAccessibilityAction, pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';
import { MS_PER_MINUTE } from '@/utils/timeUnits';

// The simulated clock starts at 23:00.

async function renderPlayingNightScreen(settings = {}) {
  const app = await renderApp('/night', { settings });
  await actAsync(() => app.services.playback.play());
  return app;
}

const holdControl = (label, duration) => userEvent.longPress(screen.getByLabelText(label), { duration });

it('shows the time as it passes', async () => {
  const { adapters } = await renderPlayingNightScreen();

  await actAsync(() => adapters.clock.advance(247 * MS_PER_MINUTE));

  expect(screen.getByText('03:07')).toBeOnTheScreen();
});

it('follows the 12-hour setting', async () => {
  await renderApp('/night', { prepareAdapters: ({ system }) => system.setStatus({ is24HourClock: false }) });

  expect(screen.getByText('11:00 pm')).toBeOnTheScreen();
});

it('shows the stop time', async () => {
  await renderPlayingNightScreen({ timerClockTime: '06:30' });

  expect(screen.getByText('Stops at 06:30')).toBeOnTheScreen();
});

it('still shows the stop time during an interruption', async () => {
  const { engine } = await renderPlayingNightScreen({ timerClockTime: '06:30' });

  await actAsync(() => engine.emit('interrupted'));

  expect(screen.getByText('Paused for other audio Stops at 06:30')).toBeOnTheScreen();
});

it('keeps playing after a short press on Stop', async () => {
  const { engine } = await renderPlayingNightScreen();

  await holdControl('Stop', 600);

  expect(engine.stop).not.toHaveBeenCalled();
});

it('stops after a hold, and stays stopped however long the hold lasts', async () => {
  const { stores } = await renderPlayingNightScreen();

  await holdControl('Stop', 5000);

  expect(stores.session.getState().state).toBe('stopped');
});

it('plays after a hold', async () => {
  const { stores } = await renderApp('/night');

  await holdControl('Play', 1000);

  expect(stores.session.getState().state).toBe('playing');
});

it("stops on a screen reader's double tap", async () => {
  const { stores } = await renderPlayingNightScreen();

  if (Platform.OS === 'android') await performAccessibilityAction('Stop', 'activate');
  else await actAsync(() => fireEvent(screen.getByLabelText('Stop'), 'accessibilityTap'));

  expect(stores.session.getState().state).toBe('stopped');
});

// 1.5 dB of gain is a factor of 10 ** (1.5 / 40) = 1.09 in volume.
it.each([
  ['Louder', 'Volume 55%'],
  ['Quieter', 'Volume 46%'],
])('steps the volume with %s', async (label, expectedText) => {
  await renderPlayingNightScreen();

  await pressControl(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says when and why the sound stopped by itself', async () => {
  const { engine } = await renderPlayingNightScreen();

  await actAsync(() => engine.emit('routeLost'));

  expect(screen.getByText('Stopped at 23:00: headphones disconnected')).toBeOnTheScreen();
});

it('says that the sound could not start', async () => {
  const { engine } = await renderApp('/night', {
    prepareAdapters: (adapters) => (adapters.reportError = jest.fn()),
  });
  engine.start.mockRejectedValueOnce(new Error('The output is busy'));

  await holdControl('Play', 1000);

  expect(screen.getByText('The sound could not play')).toBeOnTheScreen();
});

it('returns to the Player', async () => {
  const { getPathname } = await renderPlayingNightScreen();

  await pressControl('Leave night screen');

  expect(getPathname()).toBe('/');
});
