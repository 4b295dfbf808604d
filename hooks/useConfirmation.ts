import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppServices } from './appServices';

const CONFIRMATION_DURATION_MS = 5000;

/** Returns a short-lived message, and the function that shows it and has the screen reader say it. */
export function useConfirmation(): [message: string | undefined, showMessage: (message: string) => void] {
  const { clock } = useAppServices();
  // An object, so that repeating a message restarts its timeout.
  const [confirmation, setConfirmation] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!confirmation) return undefined;
    AccessibilityInfo.announceForAccessibility(confirmation.message);
    const cancelTimer = clock.setTimer(() => setConfirmation(null), CONFIRMATION_DURATION_MS);
    return () => void cancelTimer();
  }, [clock, confirmation]);

  return [confirmation?.message, (message) => setConfirmation({ message })];
}
