import { onlineManager } from '@tanstack/react-query';
import { createNanoEvents } from 'nanoevents';
import { useSyncExternalStore } from 'react';

const emitter = createNanoEvents<{ change: () => void }>();
let isReachable = true;

/** A device can have a network and still not reach the server. */
export function noteReachable(is: boolean): void {
  isReachable = is;
  emitter.emit('change');
}

function subscribe(listener: () => void): () => void {
  const unsubscribeNetwork = onlineManager.subscribe(listener);
  const unsubscribeServer = emitter.on('change', listener);
  return () => {
    unsubscribeNetwork();
    unsubscribeServer();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => isReachable && onlineManager.isOnline());
}
