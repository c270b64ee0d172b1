/** Decides between signing in, founding an organisation, and the office itself. */
import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDrafts } from '../drafting/unsaved';
import { OutboxProvider } from '../filling/outbox';
import { useServices } from '../platform/services';
import { createCache } from '../server/cache';
import { FirstOrganisation } from '../sign-in/new-organisation';
import { MeProvider, useMeQuery } from '../sign-in/queries';
import { useSession } from '../sign-in/session';
import { SignInScreen, SignInUnavailable } from '../sign-in/sign-in-screen';
import { Loading } from '../ui/empty-state';
import { Navigator } from './navigator';

/** Whatever was read goes with this component: on signing out, and on changing organisation. */
function OwnCache({ children }: { children: ReactNode }): ReactNode {
  const [cache] = useState(createCache);
  const services = useServices();
  useEffect(() => () => cache.clear(), [cache]);
  useEffect(
    () => services.watchConnection((isOnline) => isOnline && void saveDrafts(cache)),
    [services, cache],
  );
  return <QueryClientProvider client={cache}>{children}</QueryClientProvider>;
}

function SignedIn(): ReactNode {
  const { i18n } = useTranslation();
  const { languages } = useServices();
  const { data: me, isFetching, refetch } = useMeQuery();

  const language =
    me &&
    interfaceLanguageFor([me.language, ...languages, me.member?.organisation.defaultLanguage]);
  useLayoutEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  if (!me) return isFetching ? <Loading /> : <SignInUnavailable onRetry={() => void refetch()} />;
  if (!me.member) return <FirstOrganisation {...me} />;
  return (
    <MeProvider value={me}>
      <OutboxProvider>
        <Navigator />
      </OutboxProvider>
    </MeProvider>
  );
}

export function Gate(): ReactNode {
  const session = useSession();
  const { status, identity } = useSyncExternalStore(session.subscribe, session.state);
  useEffect(() => void session.restore(), [session]);

  return (
    <OwnCache key={identity}>
      {status === 'starting' && <Loading />}
      {status === 'unavailable' && <SignInUnavailable onRetry={() => void session.restore()} />}
      {status === 'signedOut' && <SignInScreen />}
      {status === 'signedIn' && <SignedIn />}
    </OwnCache>
  );
}
