import { flushPromises } from '@/test/support/flushPromises';

const BROADCAST_ID = null;

/** Mirrors AudioEventHandlerRegistry.cpp: events are asynchronous, and a handler's exception is swallowed. */
export function createEventRegistry(violations: Set<string>) {
  const handlers = new Map<string, { name: string; handler: (payload: object) => void }>();
  const pendingEvents: { name: string; payload: object; listenerId: string | null }[] = [];
  let lastListenerId = 0;

  function invokeHandlers({ name, payload, listenerId }) {
    const entries = listenerId === BROADCAST_ID ? [...handlers.values()] : [handlers.get(listenerId)];
    for (const entry of entries) {
      if (entry === undefined || entry.name !== name) continue;
      try {
        entry.handler(payload);
      } catch (error) {
        violations.add(`The ${name} handler threw, which the library swallows: ${error}`);
      }
    }
  }

  return {
    addAudioEventListener(name, handler) {
      const listenerId = String(++lastListenerId);
      handlers.set(listenerId, { name, handler });
      return listenerId;
    },
    removeAudioEventListener: (_name, listenerId) => handlers.delete(listenerId),
    dispatch(name, payload = {}, listenerId: string | null = BROADCAST_ID) {
      pendingEvents.push({ name, payload, listenerId });
    },
    /** Runs JavaScript until no event and no promise is pending. */
    async deliverEvents() {
      do {
        for (const event of pendingEvents.splice(0)) invokeHandlers(event);
        await flushPromises();
      } while (pendingEvents.length > 0);
    },
    getListenerCount: () => handlers.size,
  };
}
