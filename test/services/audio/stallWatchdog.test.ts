import { createManualClock } from '@/dev/standIns/manualClock';
import { createStallWatchdog } from '@/services/audio/stallWatchdog';

describe('createStallWatchdog', () => {
  it('reports a stall after 2 s without a tick', () => {
    const clock = createManualClock(0);
    const onStall = jest.fn();
    createStallWatchdog(clock, onStall);

    clock.advance(2000);

    expect(onStall).toHaveBeenCalledTimes(1);
  });

  it('ignores a late timer that runs before the queued ticks', () => {
    const clock = createManualClock(0);
    const onStall = jest.fn();
    const watchdog = createStallWatchdog(clock, onStall);
    clock.setTimersFrozen(true);
    clock.advance(8000);
    clock.setTimersFrozen(false);

    clock.advance(0);
    watchdog.recordTick();
    clock.advance(1000);

    expect(onStall).not.toHaveBeenCalled();
  });
});
