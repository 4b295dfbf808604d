import { screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';

import { BAND_CENTERS_HZ } from '@/dsp/bands';
import { createAnalysisFrame } from '@/test/fakes/fakeAudioEngine';
import type { Settings } from '@/types/settings';

import { actAsync, renderApp } from './renderApp';

/** Opens `path`, plays with Adaptive Masking on, and delivers the frame of a silent room. */
export async function renderListeningApp(path: string, settings: Partial<Settings> = {}) {
  const app = await renderApp(path, { settings: { adaptiveOn: true, micExplained: true, ...settings } });
  await actAsync(() => app.services.playback.play());
  await actAsync(() => app.engine.emit('micState', 'granted'));
  await actAsync(() => app.engine.emit('frame', createAnalysisFrame()));
  return app;
}

/** Returns a frame with `liftDb` in the bands from `fromHz` to `toHz`, and no lift elsewhere. */
export function createLiftFrame(liftDb: number, fromHz = 250, toHz = 500) {
  const gainDb = Float64Array.from(BAND_CENTERS_HZ, (hz) => (hz >= fromHz && hz <= toHz ? liftDb : 0));
  return createAnalysisFrame({ gainDb });
}

export function queryOverlay(name: 'noise' | 'change' | 'room') {
  const paths = screen.queryAllByTestId(`sound-shape-${name}`, { includeHiddenElements: true });
  // The Player stays mounted below the other screens, so the last path belongs to the top screen.
  return paths.at(-1) ?? null;
}

/** Returns the length of each bar that an overlay draws, in path units. */
export function getBarLengths(name: 'noise' | 'change') {
  // Reanimated's mock passes `animatedProps` to the Path component, which leaves it off the host element.
  const elements = screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.testID === `sound-shape-${name}`);
  const path: string = elements.at(-1)?.props.animatedProps.d;
  return [...path.matchAll(/M(\d+) (\d+)L(\d+) (\d+)/g)].map(([, x1, y1, x2, y2]) =>
    Math.hypot(Number(x2) - Number(x1), Number(y2) - Number(y1)),
  );
}

/** Returns the host elements that `action` rendered again: each render gives an element a new props object. */
export async function findRenderedElements(action: () => unknown) {
  const findHostElements = () => screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
  const previousProps = new Set(findHostElements().map((element) => element.props));
  await actAsync(action);
  return findHostElements().filter((element) => !previousProps.has(element.props));
}
