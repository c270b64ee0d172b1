/** Decides between signing in, founding an organisation, and the office itself. */
import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { useEffect, useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { keepPublishedForms } from '../filling/kept-forms';
import { OutboxProvider } from '../filling/outbox';
import { useForms } from '../forms/queries';
import { useServices } from '../platform/services';
import { DirectorySignIn } from '../sign-in/directory-sign-in';
import { FirstOrganisation } from '../sign-in/new-organisation';
import { MeProvider, useMeQuery, useSignOut } from '../sign-in/queries';
import { useApi, useSession } from '../sign-in/session';
import { SignInScreen, SignInUnavailable } from '../sign-in/sign-in-screen';
import { Loading } from '../ui/empty-state';
import { GuestNavigator } from './guest-navigator';
import { Navigator } from './navigator';
import { OwnCache } from './own-cache';

function KeepForms({ owner }: { owner: string }): ReactNode {
  const api = useApi();
  const services = useServices();
  const forms = useForms().data;
  useEffect(
    () => void keepPublishedForms(api, services, owner, forms ?? []).catch(() => undefined),
    [api, services, owner, forms],
  );
  return null;
}

/** In a browser, respondents have the form page. */
function SignedOut(): ReactNode {
  return Platform.OS === 'web' ? (
    <SignInScreen />
  ) : (
    <OutboxProvider owner="guest">
      <GuestNavigator />
    </OutboxProvider>
  );
}

function SignedIn(): ReactNode {
  const { i18n } = useTranslation();
  const { languages } = useServices();
  const signOut = useSignOut();
  const { data: me, isFetching, refetch } = useMeQuery();

  const language =
    me &&
    interfaceLanguageFor([me.language, ...languages, me.member?.organisation.defaultLanguage]);
  useLayoutEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  if (!me) return isFetching ? <Loading /> : <SignInUnavailable onRetry={() => void refetch()} />;
  if (!me.member && me.byDirectoryIn?.[0])
    return <DirectorySignIn known={me.byDirectoryIn[0]} onBack={() => signOut.mutate()} />;
  if (!me.member) return <FirstOrganisation {...me} />;
  return (
    <MeProvider value={me}>
      <OutboxProvider owner={me.member.id}>
        <KeepForms owner={me.member.id} />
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
      {status === 'signedOut' && <SignedOut />}
      {status === 'signedIn' && <SignedIn />}
      {/* What was queued before signing in still goes out. */}
      {status === 'signedIn' && Platform.OS !== 'web' && <OutboxProvider owner="guest" />}
    </OwnCache>
  );
}
