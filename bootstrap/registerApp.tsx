import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AppServicesContext } from '@/hooks/appServices';
import { createAudioEngine } from '@/services/audio/audioEngine';
import type { Adapters } from '@/types/adapters';

import { createAppServices } from './createAppServices';

/** Starts the services on `adapters`, and returns the component that shows the routes in app/. */
export function createAppRoot(adapters: Adapters): ComponentType {
  const services = createAppServices(adapters, createAudioEngine(adapters));
  const routes = require.context('../app');

  return function AppRoot(): ReactElement {
    return (
      <AppServicesContext value={services}>
        <ExpoRoot context={routes} />
      </AppServicesContext>
    );
  };
}

export function registerApp(adapters: Adapters): void {
  registerRootComponent(createAppRoot(adapters));
}
