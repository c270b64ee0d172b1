import { remembered } from '@intray/core/remembered';
import { QueryClient, useQueryClient } from '@tanstack/react-query';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { useSyncExternalStore } from 'react';

const getStore = remembered<
  QueryClient,
  { texts: Map<string, string | undefined>; emitter: Emitter<{ change: () => void }> }
>(() => ({ texts: new Map(), emitter: createNanoEvents() }));

/** Text that is still there after a look at another item. It goes with the cache, on signing out. */
export function useUnsentText(
  key: string,
): [string | undefined, (text: string | undefined) => void] {
  const { texts, emitter } = getStore(useQueryClient());

  function subscribe(listener: () => void): () => void {
    return emitter.on('change', listener);
  }

  function setText(typed: string | undefined): void {
    texts.set(key, typed);
    emitter.emit('change');
  }

  return [useSyncExternalStore(subscribe, () => texts.get(key)), setText];
}
