import { type AdaptationStatus, useAdaptationStatus } from '@/components/soundShape/useAdaptationStatus';
import { useSession, useSettings } from '@/hooks/appServices';

interface MaskingStatus {
  kind: 'off' | 'waiting' | Exclude<AdaptationStatus['kind'], 'steady'>;
  liftDb: number;
}

/** Returns the state of Adaptive Masking. The caller renders when the lift changes, so it should be a caption. */
export function useMaskingStatus(): MaskingStatus {
  const status = useAdaptationStatus();
  const isOn = useSettings((settings) => settings.adaptiveOn);
  const isAwaitingPermission = useSession((session) => session.micPrompt === 'system');

  if (isAwaitingPermission) return { kind: 'waiting', liftDb: 0 };
  if (!isOn || status.kind === 'steady') return { kind: 'off', liftDb: 0 };
  return { kind: status.kind, liftDb: status.kind === 'lifting' ? status.liftDb : 0 };
}
