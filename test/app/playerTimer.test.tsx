import { screen } from 'expo-router/testing-library';

import { pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';

/** Starts playback at 23:00 with a timer of `timerMinutes`, then lets `elapsedSeconds` pass. */
async function playWithTimer(timerMinutes, elapsedSeconds = 0) {
  const app = await renderApp('/', { settings: { timerMinutes } });
  await pressControl('Play');
  await actAsync(() => {
    app.adapters.clock.advance(elapsedSeconds * 1000);
    app.engine.emit('tick');
  });
  return app;
}

it('shows the stop time in the chip', async () => {
  await playWithTimer(450);

  expect(screen.getByLabelText('Stops at 06:30')).toBeOnTheScreen();
});

it('changes the chip when the 24-hour switch is turned off', async () => {
  const { adapters } = await playWithTimer(450);

  await actAsync(() => adapters.system.setStatus({ is24HourClock: false }));

  expect(screen.getByLabelText(/^Stops at 6:30\sAM$/i)).toBeOnTheScreen();
});

it.each([
  [480, 48 * 60, '7:12', 'Hours left'],
  [60, 0, '1:00', 'Hours left'],
  [60, 60, '59', 'Minutes left'],
  [15, 14 * 60 + 18, '42', 'Seconds left'],
  [15, 14 * 60 + 59, '1', 'Second left'],
])('counts a %d min timer down after %d s to "%s %s"', async (timerMinutes, elapsedSeconds, count, unit) => {
  await playWithTimer(timerMinutes, elapsedSeconds);

  expect(screen.getByText(count)).toBeOnTheScreen();
  expect(screen.getByText(unit)).toBeOnTheScreen();
});

it('restarts the timer when Keep playing is pressed during the final fade', async () => {
  await playWithTimer(15, 14 * 60);

  await pressControl('Keep playing');

  expect(screen.getByLabelText('Stops at 23:29')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Keep playing')).not.toBeOnTheScreen();
});

it('says that the timer ended the playback', async () => {
  await playWithTimer(15, 15 * 60);

  expect(screen.getByText('Stopped at 23:15: the timer ended')).toBeOnTheScreen();
});
