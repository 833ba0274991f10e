import type { Unsubscribe } from './subscription';

/** Keeps the latest event that had no listener for the next one, such as a tap that launched the app. */
export function createBufferedEmitter<TEvent>() {
  const listeners = new Set<(event: TEvent) => void>();
  let pendingEvents: TEvent[] = [];
  return {
    emitEvent: (event: TEvent): void => {
      if (listeners.size === 0) pendingEvents = [event];
      listeners.forEach((listener) => listener(event));
    },
    addListener: (listener: (event: TEvent) => void): Unsubscribe => {
      listeners.add(listener);
      for (const event of pendingEvents.splice(0)) listener(event);
      return () => void listeners.delete(listener);
    },
  };
}
