import type { Api } from '@intray/core/api/client';
import type { BulkCommand } from '@intray/core/api/commands';
import type { Match } from '@intray/core/api/routes/desk';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useApi } from '../../sign-in/session';
import { useItemsRefresh } from '../queries';

const AT_ONCE = 25;

export type BulkResult = Match & { refusal: string | null };

interface BulkRun {
  /** Unknown until the items have been named. */
  items: Match[] | undefined;
  results: BulkResult[];
  isRunning: boolean;
  error: Error | null;
  start: (command: BulkCommand) => void;
  stop: () => void;
}

/**
 * Does one command to many items, a few at a time, so that it shows progress and can be stopped. The items
 * are named once, with their revisions, so that starting again after a lost reply does nothing twice.
 */
export function useBulkRun(
  itemsOf: (api: Api) => Promise<Match[]>,
  onFlawless: (count: number) => void,
): BulkRun {
  const api = useApi();
  const refresh = useItemsRefresh();
  const naming = useQuery({
    queryKey: ['bulk', useId()],
    queryFn: () => itemsOf(api),
    staleTime: 'static',
    gcTime: 0,
  });
  const [results, setResults] = useState<BulkResult[]>([]);
  const isStopped = useRef(false);
  const { mutate, isPending, error } = useMutation({
    async mutationFn(command: BulkCommand) {
      const [all = [], done] = [naming.data, [...results]];
      isStopped.current = false;
      while (done.length < all.length && !isStopped.current) {
        const some = all.slice(done.length, done.length + AT_ONCE);
        const reply = await api('POST /submissions/bulk', {
          body: { command, items: some.map(({ id, revision }) => ({ id, revision })) },
        });
        done.push(
          ...some.map((item, index) => ({ ...item, refusal: reply.items[index]?.refusal ?? null })),
        );
        setResults([...done]);
      }
      if (done.filter(({ refusal }) => !refusal).length === all.length) onFlawless(all.length);
    },
    onSettled: refresh,
  });
  return {
    items: naming.data,
    results,
    isRunning: isPending,
    error: error ?? naming.error,
    start: mutate,
    stop: () => (isStopped.current = true),
  };
}
