import { createNanoEvents } from 'nanoevents';

import type { AudioSession, AudioSessionEvents } from '@/types/adapters';

export interface SimulatedAudioSession extends AudioSession {
  isActive(): boolean;
  /** Starts a call or an alarm. `activate` rejects until it ends. */
  beginInterruption(): void;
  /** `null` ends it with no event, which both systems sometimes do. */
  endInterruption(shouldResume: boolean | null): void;
  disconnectHeadphones(): void;
  changeOutputPath(): void;
}

/** With `isRoutePollingRequired` it reports routes as Android does; without, as iOS does. */
export function createSimulatedAudioSession(isRoutePollingRequired = false): SimulatedAudioSession {
  const emitter = createNanoEvents<AudioSessionEvents>();
  let isActive = false;
  let isInterrupted = false;
  let hasUnreportedRouteLoss = false;

  function reportRouteLoss(): void {
    if (!hasUnreportedRouteLoss) return;
    hasUnreportedRouteLoss = false;
    emitter.emit('routeLost');
  }

  return {
    isRoutePollingRequired,
    on: (name, listener) => emitter.on(name, listener),
    async activate() {
      if (isInterrupted)
        throw new Error('Simulated audio session: activation refused during an interruption');
      isActive = true;
    },
    async deactivate() {
      isActive = false;
      hasUnreportedRouteLoss = false;
    },
    refreshRoute: async () => reportRouteLoss(),
    isActive: () => isActive,
    beginInterruption() {
      isInterrupted = true;
      if (isActive) emitter.emit('interruptionBegan');
    },
    endInterruption(shouldResume) {
      if (!isInterrupted) return;
      isInterrupted = false;
      if (isActive && shouldResume !== null) emitter.emit('interruptionEnded', shouldResume);
    },
    disconnectHeadphones() {
      hasUnreportedRouteLoss = isActive;
      // iOS suspends an interrupted app, which then misses the route event.
      if (!isRoutePollingRequired && !isInterrupted) reportRouteLoss();
    },
    changeOutputPath() {
      if (isActive) emitter.emit('outputPathChanged');
    },
  };
}
