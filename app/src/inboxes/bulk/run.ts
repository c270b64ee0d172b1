import type { Api } from '@intray/core/api/client';
import type { Match } from '@intray/core/api/routes/desk';
import type { Deed } from '@intray/core/api/routes/submissions';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useApi } from '../../sign-in/session';
import { useItemsRefresh } from '../queries';

const AT_ONCE = 25;

export type BulkResult = Match & { refusal: string | null };

interface BulkRun {
  total: number;
  results: BulkResult[];
  isRunning: boolean;
  error: Error | null;
  start: (deed: Deed) => void;
  stop: () => void;
}

/** Does one deed to many items, a few at a time, so that it shows progress and can be stopped. */
export function useBulkRun(
  itemsOf: (api: Api) => Promise<Match[]>,
  onFlawless: (count: number) => void,
): BulkRun {
  const api = useApi();
  const refresh = useItemsRefresh();
  const [progress, setProgress] = useState({ total: 0, results: [] as BulkResult[] });
  const isStopped = useRef(false);
  const { mutate, isPending, error } = useMutation({
    async mutationFn(deed: Deed) {
      const all = await itemsOf(api);
      const results: BulkResult[] = [];
      while (results.length < all.length && !isStopped.current) {
        const some = all.slice(results.length, results.length + AT_ONCE);
        const reply = await api('POST /submissions/bulk', {
          body: { deed, items: some.map(({ id, revision }) => ({ id, revision })) },
        });
        results.push(
          ...some.map((item, index) => ({ ...item, refusal: reply.items[index]?.refusal ?? null })),
        );
        setProgress({ total: all.length, results: [...results] });
      }
      if (results.filter(({ refusal }) => !refusal).length === all.length) onFlawless(all.length);
    },
    onSettled: refresh,
  });
  return {
    ...progress,
    isRunning: isPending,
    error,
    start: mutate,
    stop: () => (isStopped.current = true),
  };
}
