import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { VolumePanel } from '@/components/player/VolumePanel';
import { createTestApp } from '@/test/fakes/createTestApp';
import { pressControl } from '@/test/support/interactions';
import { actAsync, mountRoutes, renderApp } from '@/test/support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@/components/player/VolumePanel', () => ({ VolumePanel: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(VolumePanel).mockImplementation(() => <></>);
});

describe('launch', () => {
  it('keeps the splash screen, and shows no defaults, while the settings load', async () => {
    const { services } = createTestApp();

    await mountRoutes({ ...services, ready: new Promise(() => {}) }, '/');

    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(screen.queryByText('Pink')).not.toBeOnTheScreen();
  });

  it('hides the splash screen when the Player is shown', async () => {
    await renderApp();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('leads from an unknown route to the Player', async () => {
    const { getPathname } = await renderApp('/missing');

    await pressControl('Go to the Player');

    expect(getPathname()).toBe('/');
  });
});

it.each([
  [false, 'default'],
  [true, 'fade'],
])('with reduced motion %s, opens a screen with the %s transition', async (isReduced, expectedAnimation) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);

  await renderApp('/sound');

  const nativeScreens = screen.UNSAFE_root.findAll(({ props }) => props.stackAnimation !== undefined);
  expect(nativeScreens.at(-1).props.stackAnimation).toBe(expectedAnimation);
});

describe('notices', () => {
  it('offers another attempt when the output cannot start', async () => {
    const { engine } = await renderApp();
    engine.start.mockRejectedValueOnce(new Error('No output device'));
    await pressControl('Play');

    await pressControl('Try again');

    expect(screen.getByText('Playing')).toBeOnTheScreen();
    expect(screen.queryByText('The sound could not play')).not.toBeOnTheScreen();
  });

  it('reports a failed read of the stored settings', async () => {
    await renderApp('/', {
      prepareAdapters: ({ storage }) => jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O')),
    });

    expect(screen.getByText('Your settings could not be loaded')).toBeOnTheScreen();
  });

  it('reveals the earlier notice when the newest is dismissed', async () => {
    const { stores } = await renderApp('/sound');
    await actAsync(() => {
      stores.notices.getState().showNotice('storageWriteFailed');
      stores.notices.getState().showNotice('micUnavailable');
    });

    await pressControl('Dismiss');

    expect(screen.queryByText('The microphone is not available')).not.toBeOnTheScreen();
    expect(screen.getByText('Your last change was not saved')).toBeOnTheScreen();
  });

  it('announces a notice once, although the covered Player is still mounted', async () => {
    const { stores } = await renderApp('/sound');

    await actAsync(() => stores.notices.getState().showNotice('micUnavailable'));

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['The microphone is not available'],
    ]);
  });

  it('does not announce a notice while the phone is locked', async () => {
    const { stores, adapters } = await renderApp();
    await actAsync(() => adapters.system.setStatus({ isForeground: false }));

    await actAsync(() => stores.notices.getState().showNotice('micUnavailable'));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('a render error', () => {
  const renderError = new Error('Render failed');

  async function renderFailingApp() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.mocked(VolumePanel).mockImplementation(() => {
      throw renderError;
    });
    return renderApp();
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported', async () => {
    const { adapters } = await renderFailingApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(adapters.reportedErrors).toEqual([renderError]);
  });

  it('leaves a way to stop the noise', async () => {
    const { services, engine } = await renderFailingApp();
    await actAsync(services.playback.play);

    await pressControl('Stop the noise');

    expect(engine.stop).toHaveBeenCalledTimes(1);
  });

  it('returns to the Player after Try again', async () => {
    await renderFailingApp();
    jest.mocked(VolumePanel).mockImplementation(() => <></>);

    await pressControl('Try again');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });
});
