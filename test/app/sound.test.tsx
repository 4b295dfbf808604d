import { fireEvent, screen } from 'expo-router/testing-library';

import { dragSlider, performAccessibilityAction, pressControl, tapSlider } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';

it('offers the six colours, with the present one selected', async () => {
  await renderApp('/sound');

  const names = screen.getAllByRole('radio').map((tile) => tile.props.accessibilityLabel);

  expect(names).toEqual(['White', 'Pink', 'Warm Pink', 'Brown', 'Deep Brown', 'Fan']);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Pink');
});

it('acceptance check 2: selecting Brown changes the playing sound without a restart', async () => {
  const { engine } = await renderApp('/sound');
  await pressControl('Play');

  await pressControl('Brown');

  expect(engine.setColour).toHaveBeenLastCalledWith('brown');
  expect(engine.start).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Brown');
});

it('shows the new sound on the Player after going back', async () => {
  await renderApp('/sound');
  await pressControl('Deep Brown');
  await tapSlider('Tone', 0.8);

  await pressControl('Back');

  expect(screen.getByLabelText('Deep Brown, Dark · tone 80')).toBeOnTheScreen();
});

it('goes back once for a double tap on Back', async () => {
  const { getPathname, navigate } = await renderApp('/adaptive');
  await navigate('/sound');
  const backButton = screen.getByLabelText('Back');

  await actAsync(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(getPathname()).toBe('/adaptive');
});

it('applies a drag of the tone slider to the engine', async () => {
  const { engine } = await renderApp('/sound');

  await dragSlider('Tone', 0.12);

  expect(engine.setTone).toHaveBeenLastCalledWith(62);
  expect(screen.getByLabelText('Tone')).toHaveAccessibilityValue({ text: '62, Warm' });
});

it.each([
  [50, 'increment', 55],
  [50, 'decrement', 45],
  [98, 'increment', 100],
  [2, 'decrement', 0],
])('from tone %d, the %s action gives %d', async (tone, actionName, expectedTone) => {
  await renderApp('/sound', { settings: { tone } });

  await performAccessibilityAction('Tone', actionName);

  expect(screen.getByLabelText('Tone')).toHaveAccessibilityValue({ now: expectedTone });
});

it('says in the now-playing pill that a call has paused the noise', async () => {
  const { engine } = await renderApp('/sound');
  await pressControl('Play');

  await actAsync(() => engine.emit('interrupted'));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('keeps the stop time in view', async () => {
  await renderApp('/sound', { settings: { timerMinutes: 30 } });

  expect(screen.getByText('Stops at 23:30')).toBeOnTheScreen();
});
