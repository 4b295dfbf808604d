import { router } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { AppServicesContext } from '@/hooks/appServices';
import type { AppServices } from '@/services/playback/appServices';
import { createTestApp } from '@/test/fakes/createTestApp';
import type { Settings } from '@/types/settings';

interface RenderAppOptions {
  /** Runs before the app launches. */
  prepareAdapters?: Parameters<typeof createTestApp>[0];
  /** Applied after the stored document has loaded and before the first render. */
  settings?: Partial<Settings>;
}

/** Runs `action`, then lets the promises and renders that it causes complete. */
export async function actAsync(action: () => unknown = () => {}) {
  await act(async () => {
    action();
  });
}

/** Mounts the real routes at `path` on `services`. */
export async function mountRoutes(services: AppServices, path: string) {
  const { getPathname } = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppServicesContext value={services}>{children}</AppServicesContext>,
  });
  await actAsync();
  return { getPathname, navigate: (href: string) => actAsync(() => router.navigate(href)) };
}

/** Mounts the real routes at `path`, on the fake engine and the simulated adapters. */
export async function renderApp(path = '/', { prepareAdapters, settings }: RenderAppOptions = {}) {
  const app = createTestApp(prepareAdapters);
  await app.services.ready;
  if (settings) app.stores.settings.getState().updateSettings(settings);
  return { ...app, ...(await mountRoutes(app.services, path)) };
}
