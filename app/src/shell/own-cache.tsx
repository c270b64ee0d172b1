import { isRefusal } from '@intray/core/api/problems';
import { DAY_MS } from '@intray/core/calendar/days';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { saveDrafts } from '../drafting/unsaved';
import { useServices, type Services } from '../platform/services';
import { createCache, KEPT_OFFLINE } from '../server/cache';
import { useSession, type Session } from '../sign-in/session';
import { Loading } from '../ui/empty-state';

const KEPT_DAYS = 14;

function keeping(
  queryClient: QueryClient,
  { copies }: Services,
  session: Session,
): PersistQueryClientOptions {
  const { identity } = session.state();
  // Writing is put off a little, and must not happen once its owner has signed out.
  const setItem = (key: string, value: string): unknown =>
    session.state().identity === identity && copies.setItem(key, value);
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      key: `reads ${identity}`,
      storage: { ...copies, setItem },
    }),
    maxAge: KEPT_DAYS * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state, meta }) =>
        !meta?.isSearch &&
        state.data !== undefined &&
        !isRefusal(state.error) &&
        KEPT_OFFLINE.includes(queryKey[0] as string),
    },
  };
}

/** Whatever was read goes with this component: on signing out, and on changing organisation. */
export function OwnCache({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const session = useSession();
  const [cache] = useState(createCache);
  const [isRestoring, setIsRestoring] = useState(session.state().beganOffline);

  useEffect(
    () => services.watchConnection((isOnline) => isOnline && void saveDrafts(cache)),
    [services, cache],
  );
  useEffect(() => {
    const { identity, frame } = session.state();
    if (!identity || frame) return undefined;
    const options = keeping(cache, services, session);
    if (!isRestoring) return persistQueryClientSubscribe(options);
    void persistQueryClientRestore(options)
      .catch(() => undefined)
      .then(() => setIsRestoring(false));
    return undefined;
  }, [cache, services, session, isRestoring]);
  // After the effect above, so that the emptied cache is not what gets kept.
  useEffect(() => () => cache.clear(), [cache]);

  return (
    <QueryClientProvider client={cache}>{isRestoring ? <Loading /> : children}</QueryClientProvider>
  );
}
