export function reportError(error: unknown): void {
  console.error(error);
}

/** Wraps an event handler for react-native-audio-api 0.13.6, which discards a handler's exceptions. */
export function guardHandler<Event>(handler: (event: Event) => void): (event: Event) => void {
  return (event) => {
    try {
      handler(event);
    } catch (error) {
      reportError(error);
    }
  };
}
