import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { pressControl } from '@/test/support/interactions';
import { actAsync, renderApp } from '@/test/support/renderApp';

async function renderPlayingApp() {
  const app = await renderApp();
  await actAsync(app.services.playback.play);
  return app;
}

describe('a fresh install', () => {
  it('shows Pink at tone 50 with no timer', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Pink, Soft · tone 50' })).toBeOnTheScreen();
    expect(screen.getByText('No timer')).toBeOnTheScreen();
  });

  it('shows Adaptive Masking off, with its mode', async () => {
    await renderApp();

    expect(screen.getByLabelText('Adaptive Masking')).not.toBeChecked();
    expect(screen.getByText('Off · Changes')).toBeOnTheScreen();
  });
});

describe('play and stop', () => {
  it('starts the engine with the chosen sound', async () => {
    const { engine } = await renderApp('/', { settings: { colour: 'fan', tone: 80 } });

    await pressControl('Play');

    expect(engine.start).toHaveBeenCalledWith(expect.objectContaining({ colour: 'fan', tone: 80 }));
    expect(screen.getByText('Playing')).toBeOnTheScreen();
  });

  it('shows Starting until the engine confirms', async () => {
    const { engine } = await renderApp();
    engine.start.mockReturnValue(new Promise(() => {}));

    await pressControl('Play');

    expect(screen.getByText('Starting')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop')).toBeBusy();
  });

  it('offers Play again during the stop fade', async () => {
    const { engine } = await renderPlayingApp();
    engine.stop.mockReturnValue(new Promise(() => {}));

    await pressControl('Stop');

    expect(screen.getByText('Fading out')).toBeOnTheScreen();
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  });

  it('is ready again after a stop by the user', async () => {
    await renderPlayingApp();

    await pressControl('Stop');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(screen.queryByText(/Stopped at/)).not.toBeOnTheScreen();
  });

  it.each([
    [200, 'playing'],
    [600, 'stopped'],
    [-3_600_000, 'stopped'],
  ])('a second press %d ms after Play leaves the session %s', async (elapsedMs, expectedState) => {
    const { adapters, stores } = await renderApp();
    await pressControl('Play');
    adapters.clock.advance(elapsedMs);

    await pressControl('Stop');

    expect(stores.session.getState().state).toBe(expectedState);
  });
});

describe('stops that the user did not ask for', () => {
  it('says when the headphones disconnected', async () => {
    const { engine, adapters } = await renderPlayingApp();

    await actAsync(() => {
      adapters.clock.advance((4 * 60 + 12) * 60_000);
      engine.emit('routeLost');
    });

    expect(screen.getByText('Stopped at 03:12: headphones disconnected')).toBeOnTheScreen();
  });

  it('clears the reason at the next Play', async () => {
    const { engine } = await renderPlayingApp();
    await actAsync(() => engine.emit('routeLost'));

    await pressControl('Play');

    expect(screen.queryByText(/Stopped at/)).not.toBeOnTheScreen();
  });

  it('announces the reason only once the phone is unlocked', async () => {
    const { engine, adapters } = await renderPlayingApp();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await actAsync(() => adapters.system.setStatus({ isForeground: false }));

    await actAsync(() => engine.emit('routeLost'));
    expect(announce).not.toHaveBeenCalled();

    await actAsync(() => adapters.system.setStatus({ isForeground: true }));
    expect(announce.mock.calls).toEqual([['Stopped at 23:00: headphones disconnected']]);
  });

  it('offers both Resume and Stop during an interruption', async () => {
    const { engine } = await renderPlayingApp();

    await actAsync(() => engine.emit('interrupted'));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
  });

  it('plays again after Resume', async () => {
    const { engine } = await renderPlayingApp();
    await actAsync(() => engine.emit('interrupted'));

    await pressControl('Resume');

    expect(screen.getByText('Playing')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it.each([
    [/^Sound Shape\./, '/sound-shape'],
    [/^Pink,/, '/sound'],
    [/^Adaptive settings/, '/adaptive'],
    ['No timer', '/timer'],
    ['Night screen', '/night'],
  ])('%s opens %s', async (label, path) => {
    const { getPathname } = await renderApp();

    await pressControl(label);

    expect(getPathname()).toBe(path);
  });

  it.each([
    ['Presets', '/presets'],
    ['Sound Shape', '/sound-shape'],
    ['About & Privacy', '/about'],
  ])('the menu item %s closes the menu and opens %s', async (label, path) => {
    const { getPathname } = await renderApp();
    await pressControl('Menu');

    await pressControl(label);

    expect(getPathname()).toBe(path);
    expect(screen.queryByText('Your saved sounds')).not.toBeOnTheScreen();
  });

  it('opens a screen once for a double tap', async () => {
    const { getPathname } = await renderApp();
    const link = screen.getByLabelText(/^Pink,/);
    await actAsync(() => {
      fireEvent.press(link);
      fireEvent.press(link);
    });

    await pressControl('Back');

    expect(getPathname()).toBe('/');
  });
});
