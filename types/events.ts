export type Unsubscribe = () => void;

/** The subscribing half of an event emitter. `Events` maps each event name to its listener type. */
export interface Subscribable<Events> {
  on<Name extends keyof Events>(name: Name, listener: Events[Name]): Unsubscribe;
}
