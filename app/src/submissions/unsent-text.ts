import { remembered } from '@intray/core/remembered';
import { QueryClient, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getStore = remembered<
  QueryClient,
  { texts: Map<string, string | undefined>; listeners: Set<() => void> }
>(() => ({ texts: new Map(), listeners: new Set() }));

/** Text that is still there after a look at another item. It goes with the cache, on signing out. */
export function useUnsentText(
  key: string,
): [string | undefined, (text: string | undefined) => void] {
  const { texts, listeners } = getStore(useQueryClient());

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setText(typed: string | undefined): void {
    texts.set(key, typed);
    for (const listener of listeners) listener();
  }

  return [useSyncExternalStore(subscribe, () => texts.get(key)), setText];
}
