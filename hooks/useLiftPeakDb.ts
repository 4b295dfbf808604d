import { useAppServices } from './appServices';
import { useStoreWhileVisible } from './useStoreWhileVisible';

/** Returns the largest lift of any band, rounded to whole decibels, or 0 while the room is not analysed. */
export function useLiftPeakDb(): number {
  return useStoreWhileVisible(useAppServices().stores.frame, ({ frame }) =>
    frame === null ? 0 : Math.round(Math.max(0, ...frame.gainDb)),
  );
}
