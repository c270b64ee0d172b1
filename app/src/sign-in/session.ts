/** Holds the bearer token in memory, and renews it when the server asks. */
import { createApi, type Api } from '@intray/core/api/client';
import { hasCode } from '@intray/core/api/problems';
import type { Reply } from '@intray/core/api/routes';
import type { Services } from '../platform/services';
import { requiredContext } from '../ui/required-context';

const ORGANISATION = 'intray organisation';

interface SessionState {
  status: 'starting' | 'unavailable' | 'signedOut' | 'signedIn';
  /** Differs for each person and organisation. */
  identity?: string;
}

export interface Session {
  api: Api;
  state: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  /** Takes up the session that this device has, if any. */
  restore: () => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  enter: (organisationId: string) => Promise<void>;
  signOut: () => Promise<void>;
}

export const [SessionProvider, useSession] = requiredContext<Session>('Session');

export function useApi(): Api {
  return useSession().api;
}

export function createSession({
  transport,
  storage,
  refreshToken: keeper,
  arrival,
  forgetAddress,
}: Services): Session {
  if (arrival?.organisationId) storage.setItem(ORGANISATION, arrival.organisationId);
  const signedOutApi = createApi(transport);
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'starting' };
  let token: string | undefined;
  let renewal: Promise<void> | undefined;

  function become(next: SessionState): void {
    if (next.status === state.status && next.identity === state.identity) return;
    if (state.identity && next.identity) forgetAddress?.();
    state = next;
    for (const listener of listeners) listener();
  }

  async function adopt(issued: Reply<'POST /auth/verify'>): Promise<void> {
    await keeper?.save(issued.refreshToken ?? null);
    token = issued.token;
    if (issued.organisationId) storage.setItem(ORGANISATION, issued.organisationId);
    become({ status: 'signedIn', identity: `${issued.accountId} ${issued.organisationId ?? ''}` });
  }

  async function forget(): Promise<void> {
    await keeper?.save(null);
    token = undefined;
    storage.removeItem(ORGANISATION);
    become({ status: 'signedOut' });
  }

  async function refresh(
    organisationId = storage.getItem(ORGANISATION) ?? undefined,
  ): Promise<void> {
    const refreshToken = await keeper?.load();
    if (refreshToken === null) return forget();
    try {
      await adopt(
        await signedOutApi('POST /auth/refresh', { body: { refreshToken, organisationId } }),
      );
    } catch (error) {
      if (!hasCode(error, 'not_signed_in')) throw error;
      await forget();
    }
  }

  const api: Api = async (name, ...input) => {
    const { identity } = state;
    try {
      return await createApi(transport, token)(name, ...input);
    } catch (error) {
      if (!hasCode(error, 'not_signed_in')) throw error;
      renewal ??= refresh().finally(() => (renewal = undefined));
      await renewal;
      // What was meant for one organisation must never be done in another.
      if (state.identity !== identity) throw error;
      return createApi(transport, token)(name, ...input);
    }
  };

  return {
    api,
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restore() {
      become({ status: 'starting' });
      await refresh().catch(() => become({ status: 'unavailable' }));
    },
    async signIn(email, code) {
      const refreshBy = keeper ? 'token' : 'cookie';
      await adopt(
        await signedOutApi('POST /auth/verify', {
          body: {
            email,
            code,
            refreshBy,
            organisationId: storage.getItem(ORGANISATION) ?? undefined,
          },
        }),
      );
    },
    enter: refresh,
    async signOut() {
      await api('POST /auth/sign-out');
      await forget();
    },
  };
}
