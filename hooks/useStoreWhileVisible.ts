import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Like zustand's `useStore`, except that a change causes no render until the screen is visible again. */
export function useStoreWhileVisible<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (onChange: () => void) => (isVisible ? store.subscribe(onChange) : () => undefined),
    [store, isVisible],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
