import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let isReachable = true;

/** A device can have a network and still not reach the server. */
export function noteReachable(is: boolean): void {
  isReachable = is;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  const stop = onlineManager.subscribe(listener);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    stop();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => isReachable && onlineManager.isOnline());
}
