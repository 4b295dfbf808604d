import type { ReactElement } from 'react';

import { formatClockTime } from '@/utils/clockTime';

import type { PreviewPhone } from '../phone/previewPhone';
import { usePhoneStatus } from './usePhoneStatus';

/** Shows what the app passed to the media session, and sends its controls back. */
export function LockScreen({ phone }: { phone: PreviewPhone }): ReactElement {
  const { timeText, nowPlaying, isCapturing } = usePhoneStatus(phone);
  const { pressControl } = phone.adapters.mediaSession;

  return (
    <section className="lock-screen" aria-label="Lock screen">
      <time>{timeText}</time>
      {nowPlaying && (
        <div className="lock-screen-card">
          <div>
            <strong>Evenhush</strong>
            {nowPlaying.stopAt === null
              ? 'No timer'
              : `Stops at ${formatClockTime(nowPlaying.stopAt, nowPlaying.is24HourClock)}`}
          </div>
          <button onClick={() => pressControl(nowPlaying.isPlaying ? 'stop' : 'play')}>
            {nowPlaying.isPlaying ? 'Stop' : 'Play'}
          </button>
        </div>
      )}
      {isCapturing && (
        <div className="lock-screen-card">
          <div>Listening to the room</div>
          <button onClick={() => pressControl('stopListening')}>Stop listening</button>
        </div>
      )}
      <button onClick={() => phone.conditions.setState({ isLocked: false })}>Unlock</button>
    </section>
  );
}
