/** Holds the bearer token in memory, and renews it when the server asks. */
import { createApi, type Api } from '@intray/core/api/client';
import { hasCode } from '@intray/core/api/problems';
import type { Reply } from '@intray/core/api/routes';
import type { Credentials } from '@intray/core/api/routes/directory';
import type { Me } from '@intray/core/api/routes/sign-in';
import type { TextStorage } from '@intray/core/filling/draft';
import { createNanoEvents } from 'nanoevents';
import type { Services } from '../platform/services';
import { noteReachable } from '../server/connection';
import { requiredContext } from '../ui/required-context';

const ORGANISATION = 'intray organisation';

const IDENTITY = 'intray identity';

const FLOW = 'intray flow';

interface SessionState {
  /** Why the sign-in that the browser has just returned from did not work. */
  refusal?: Error;
  /** The server could not be asked, so this is whoever was signed in last. */
  beganOffline?: boolean;
  /** Set inside another system's frame, where only forms can be designed. */
  frame?: { origin: string; me: Me };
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
  signInByDirectory: (credentials: Credentials & { organisation: string }) => Promise<void>;
  signInByOpenId: (organisation: string) => Promise<void>;
  enter: (organisationId: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Clears local state without a request, for a session that the server has already ended. */
  clearSession: () => Promise<void>;
}

export const [SessionProvider, useSession] = requiredContext<Session>('Session');

export function useApi(): Api {
  return useSession().api;
}

function note(storage: TextStorage, key: string, value: string): void {
  try {
    storage.setItem(key, value);
  } catch {
    // A full disk must not keep anyone from signing in and sending what fills it.
  }
}

export function createSession({
  transport,
  storage,
  lasting,
  copies,
  refreshToken: keeper,
  arrival,
  forgetAddress,
  visitProvider,
}: Services): Session {
  if (arrival?.organisationId) storage.setItem(ORGANISATION, arrival.organisationId);
  const signedOutApi = createApi(transport);
  const refreshBy = keeper ? 'token' : 'cookie';
  const emitter = createNanoEvents<{ change: () => void }>();
  let state: SessionState = { status: 'starting' };
  let token: string | undefined;
  let renewal: Promise<void> | undefined;

  function become(next: SessionState): void {
    if (next.status === state.status && next.identity === state.identity) return;
    if (state.identity && next.identity) forgetAddress?.();
    state = next;
    emitter.emit('change');
  }

  async function adopt(issued: Reply<'POST /auth/verify'>): Promise<void> {
    await keeper?.save(issued.refreshToken ?? null);
    token = issued.token;
    if (issued.organisationId) note(storage, ORGANISATION, issued.organisationId);
    const identity = `${issued.accountId} ${issued.organisationId ?? ''}`;
    note(lasting, IDENTITY, identity);
    become({ status: 'signedIn', identity });
  }

  async function clearSession(): Promise<void> {
    const known = lasting.getItem(IDENTITY);
    await keeper?.save(null);
    token = undefined;
    storage.removeItem(ORGANISATION);
    lasting.removeItem(IDENTITY);
    become({ status: 'signedOut' });
    if (known) await copies.clear().catch(() => undefined);
  }

  function goOnOffline(): void {
    const identity = lasting.getItem(IDENTITY);
    const organisationId = identity?.split(' ')[1];
    if (!identity || !organisationId) return become({ status: 'unavailable' });
    note(storage, ORGANISATION, organisationId);
    noteReachable(false);
    become({ status: 'signedIn', identity, beganOffline: true });
  }

  async function finishOpenId(query: string): Promise<void> {
    await adopt(
      await signedOutApi('POST /auth/openid/finish', {
        body: { flow: storage.getItem(FLOW) ?? '', query, refreshBy },
      }),
    );
  }

  async function enterFrame(ticket: string): Promise<void> {
    const { token: granted, ...frame } = await signedOutApi('POST /auth/designer-link', {
      body: { ticket },
    });
    token = granted;
    become({ status: 'signedIn', identity: ticket, frame });
  }

  async function refresh(
    organisationId = storage.getItem(ORGANISATION) ?? undefined,
  ): Promise<void> {
    const refreshToken = await keeper?.load();
    if (refreshToken === null) return clearSession();
    try {
      await adopt(
        await signedOutApi('POST /auth/refresh', { body: { refreshToken, organisationId } }),
      );
    } catch (error) {
      if (!hasCode(error, 'not_signed_in')) throw error;
      await clearSession();
    }
  }

  const api: Api = async (name, ...input) => {
    const { identity } = state;
    try {
      const reply = await createApi(transport, token)(name, ...input);
      noteReachable(true);
      return reply;
    } catch (error) {
      // A frame must never fall back on a session that this browser has besides.
      if (!hasCode(error, 'not_signed_in') || state.frame) throw error;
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
      return emitter.on('change', listener);
    },
    async restore() {
      become({ status: 'starting' });
      if (arrival?.ticket)
        await enterFrame(arrival.ticket).catch(() => become({ status: 'unavailable' }));
      else if (arrival?.providersAnswer)
        await finishOpenId(arrival.providersAnswer).catch((refusal: Error) =>
          become({ status: 'signedOut', refusal }),
        );
      else await refresh().catch(goOnOffline);
    },
    async signIn(email, code) {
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
    signInByDirectory: async (credentials) =>
      adopt(await signedOutApi('POST /auth/directory', { body: { ...credentials, refreshBy } })),
    async signInByOpenId(organisation) {
      const { url, flow } = await signedOutApi('POST /auth/openid/start', {
        body: { organisation, client: keeper ? 'app' : 'site' },
      });
      storage.setItem(FLOW, flow);
      const query = await visitProvider(url);
      if (query) await finishOpenId(query);
    },
    enter: refresh,
    clearSession,
    async signOut() {
      await api('POST /auth/sign-out');
      await clearSession();
    },
  };
}
