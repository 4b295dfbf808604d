import type { ReactElement } from 'react';

import { LargeClockTime } from '@/components/timer/LargeClockTime';
import { useCurrentTime } from '@/hooks/useCurrentTime';

export function NightClock(): ReactElement {
  return <LargeClockTime timestamp={useCurrentTime()} variant="nightClock" colour="nightText" />;
}
