/** Hooks for routes that need no caching rules of their own. */
import type { Api } from '@intray/core/api/client';
import type { Input, Reply, RouteName } from '@intray/core/api/routes';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../platform/services';
import { useApi } from '../sign-in/session';

type ReadRoute = Extract<RouteName, `GET ${string}`>;
type PagedRoute = {
  [Name in ReadRoute]: Reply<Name> extends { next: unknown } ? Name : never;
}[ReadRoute];
type ItemOf<Name extends RouteName> = Reply<Name> extends { items: (infer Item)[] } ? Item : never;

export function useRead<Name extends ReadRoute>(
  name: Name,
  ...input: keyof Input<Name> extends never ? [] : [input: Input<Name>]
): UseQueryResult<Reply<Name>> {
  const api = useApi();
  return useQuery({ queryKey: [name, ...input], queryFn: () => api(name, ...input) });
}

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

export function usePages<Name extends PagedRoute>(
  name: Name,
  input: Input<Name> & { query: object },
): Pages<ItemOf<Name>> {
  const read = useApi() as (name: Name, input: object) => Promise<unknown>;
  return useInfiniteQuery({
    queryKey: [name, 'pages', input],
    queryFn: async ({ pageParam: cursor }) =>
      (await read(name, { ...input, query: { ...input.query, cursor } })) as {
        items: ItemOf<Name>[];
        next: string | null;
      },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}

export function loadMore({ hasNextPage, isFetching, fetchNextPage }: UseInfiniteQueryResult): void {
  if (hasNextPage && !isFetching) void fetchNextPage();
}

/** A change to the settings. It may touch anything, so all that can go stale is read again. */
export function useChange<Variables = void, Result = unknown>(
  change: (api: Api, variables: Variables) => Promise<Result>,
  outcome: {
    toast?: string;
    then?: (result: Result) => void;
    onError?: (error: Error) => void;
  } = {},
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const cache = useQueryClient();
  const services = useServices();
  return useMutation({
    mutationFn: (variables: Variables) => change(api, variables),
    async onSuccess(result) {
      await cache.invalidateQueries({ predicate: (query) => query.isStale() });
      if (outcome.toast) services.toast(outcome.toast);
      outcome.then?.(result);
    },
    onError: outcome.onError,
  });
}
