import { screen } from 'expo-router/testing-library';

import { dragSlider, performAccessibilityAction, pressControl, tapSlider } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const getVolume = ({ stores }) => stores.settings.getState().settings.volume;
const getChangeFromHalfDb = (app) => 40 * Math.log10(getVolume(app) / 0.5);

it('moves the volume by the distance of a drag, wherever the drag starts', async () => {
  const { engine } = await renderApp();

  await dragSlider('Volume', -0.2);

  expect(engine.setVolume.mock.calls).toEqual([[0.3, 'direct']]);
  expect(screen.getByText('30%')).toBeOnTheScreen();
});

it('ignores a tap on the track', async () => {
  const app = await renderApp();

  await tapSlider('Volume', 1);

  expect(getVolume(app)).toBe(0.5);
});

it('says Silent after a drag past the left end', async () => {
  const app = await renderApp();

  await dragSlider('Volume', -2);

  expect(getVolume(app)).toBe(0);
  expect(screen.getByLabelText('Volume')).toHaveAccessibilityValue({ text: 'Silent' });
});

it('does not call a barely audible volume silent', async () => {
  await renderApp('/', { settings: { volume: 0.002 } });

  expect(screen.getByText('1%')).toBeOnTheScreen();
});

it.each([
  ['Louder', 1.5],
  ['Quieter', -1.5],
])('%s changes the level by %d dB', async (label, expectedChangeDb) => {
  const app = await renderApp();

  await pressControl(label);

  expect(getChangeFromHalfDb(app)).toBeCloseTo(expectedChangeDb);
});

describe('with a screen reader alone', () => {
  it('finds the volume as an adjustable control with its value', async () => {
    await renderApp();

    expect(screen.getByRole('adjustable', { name: 'Volume' })).toHaveAccessibilityValue({ text: '50%' });
  });

  it.each([
    ['increment', 1.5],
    ['decrement', -1.5],
  ])('the %s action changes the level by %d dB', async (actionName, expectedChangeDb) => {
    const app = await renderApp();

    await performAccessibilityAction('Volume', actionName);

    expect(getChangeFromHalfDb(app)).toBeCloseTo(expectedChangeDb);
  });

  it('finds a button that is named Play, and Stop once it has been activated', async () => {
    await renderApp();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();

    await pressControl('Play');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});
