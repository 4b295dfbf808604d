import { useSession } from '@/hooks/appServices';
import { isSessionActive } from '@/utils/sessionState';

export function useIsListening(): boolean {
  return useSession(({ state, micState }) => isSessionActive(state) && micState === 'granted');
}
