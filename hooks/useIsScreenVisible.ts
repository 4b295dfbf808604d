import { useIsFocused } from 'expo-router';

import { useSystemStatus } from './appServices';

/** Returns whether the calling screen is on top of the stack and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useSystemStatus((status) => status.isForeground);
  return isFocused && isForeground;
}
