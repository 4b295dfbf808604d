import { useAppServices } from '@/hooks/appServices';
import { useStoreWhileVisible } from '@/hooks/useStoreWhileVisible';

import { findLiftRegion, type LiftRegion } from './liftRegion';

export type AdaptationStatus =
  | { kind: 'stopped' | 'interrupted' | 'steady' | 'unavailable' | 'settling' | 'noLiftAllowed' | 'holding' }
  | { kind: 'lifting'; region: LiftRegion; liftDb: number };

/** Returns what the adaptation is doing. A frame causes a render only if it changes the answer. */
export function useAdaptationStatus(): AdaptationStatus {
  const { stores } = useAppServices();
  const sessionState = useStoreWhileVisible(stores.session, (session) => session.state);
  const micState = useStoreWhileVisible(stores.session, (session) => session.micState);
  const isAdaptiveOn = useStoreWhileVisible(stores.settings, ({ settings }) => settings.adaptiveOn);
  const isLiftAllowed = useStoreWhileVisible(stores.settings, ({ settings }) => settings.maxLiftDb > 0);
  const isReady = useStoreWhileVisible(stores.frame, ({ frame }) => frame?.estimatorState === 'ready');
  const liftDb = useStoreWhileVisible(stores.frame, ({ frame }) =>
    frame === null ? 0 : Math.round(Math.max(0, ...frame.gainDb)),
  );
  const region = useStoreWhileVisible(stores.frame, ({ frame }) =>
    frame !== null && liftDb > 0 ? findLiftRegion(frame.gainDb) : null,
  );

  if (sessionState === 'interrupted') return { kind: 'interrupted' };
  if (sessionState !== 'starting' && sessionState !== 'playing') return { kind: 'stopped' };
  if (micState === 'denied' || micState === 'unavailable') return { kind: 'unavailable' };
  if (!isAdaptiveOn) return { kind: 'steady' };
  if (!isLiftAllowed) return { kind: 'noLiftAllowed' };
  if (region !== null) return { kind: 'lifting', region, liftDb };
  return { kind: isReady ? 'holding' : 'settling' };
}
