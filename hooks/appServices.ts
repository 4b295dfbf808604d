import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/playback/appServices';
import type { SystemStatus } from '@/types/adapters';
import type { Session } from '@/types/session';
import type { Settings } from '@/types/settings';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (services === null) throw new Error('useAppServices was called outside AppServicesContext');
  return services;
}

export function useSettings<Selection>(select: (settings: Settings) => Selection): Selection {
  return useStore(useAppServices().stores.settings, (state) => select(state.settings));
}

export function useSession<Selection>(select: (session: Session) => Selection): Selection {
  return useStore(useAppServices().stores.session, select);
}

export function useSystemStatus<Selection>(select: (status: SystemStatus) => Selection): Selection {
  return useStore(useAppServices().stores.system, select);
}
