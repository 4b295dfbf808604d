import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/**
 * Announces `message` only while the calling screen is visible. A covered screen would repeat it, and a locked
 * phone would speak to a sleeper.
 */
export function useScreenAnnouncement(message: string | undefined): void {
  useAnnouncement(useIsScreenVisible() ? message : undefined);
}
