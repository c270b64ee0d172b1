import { browserIdentity } from '@intray/device/browser-identity';
import { browserOutboxStore } from '@intray/device/browser-outbox';
import { keepForOffline } from '@intray/device/offline';
import { providersAnswerIn } from '@intray/device/openid';
import { lastingStorage, tabStorage } from '@intray/device/web-storage';
import { clear, createStore, del, get, set } from 'idb-keyval';
import { validate as isUuid, v4 as uuid } from 'uuid';
import { browserFiles } from './browser-files';
import { servicesEverywhere } from './everywhere';
import type { Services } from './services';

/** Reads the link's own parameters, and takes them out of the address bar. */
function takeArrival(): Services['arrival'] {
  const url = new URL(location.href);
  const { org = '', email, ticket, organisation: slug } = Object.fromEntries(url.searchParams);
  for (const name of ['org', 'email', 'ticket', 'organisation']) url.searchParams.delete(name);
  const providersAnswer = providersAnswerIn(url.href);
  url.hash = '';
  history.replaceState(history.state, '', url);
  return { email, ticket, slug, providersAnswer, organisationId: isUuid(org) ? org : undefined };
}

function watchKeys(listener: (key: string) => boolean): () => void {
  const watching = new AbortController();
  addEventListener(
    'keydown',
    (event) => {
      const isTaken =
        (event.target as Element).matches('input, textarea') ||
        document.querySelector('[aria-modal]');
      // A key that is held down only steps through the list. It must not decide one item after another.
      const isStray =
        event.ctrlKey ||
        event.metaKey ||
        event.altKey ||
        (event.repeat && !'jk'.includes(event.key));
      if (!isTaken && !isStray && listener(event.key)) event.preventDefault();
    },
    { signal: watching.signal },
  );
  return () => watching.abort();
}

export function browserServices(): Services {
  const copies = createStore('intray copies', 'texts');
  keepForOffline('/');
  return {
    arrival: takeArrival(),
    lasting: lastingStorage,
    copies: {
      getItem: (key) => get(key, copies),
      setItem: (key, value) => set(key, value, copies),
      removeItem: (key) => del(key, copies),
      clear: () => clear(copies),
    },
    visitProvider: (url) => Promise.resolve(void location.assign(url)),
    deviceKeyOf: browserIdentity,
    print(srcdoc) {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc, hidden: true });
      frame.onload = () => {
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
      };
      document.body.append(frame);
    },
    tellHost: (message, origin) => parent.postMessage(message, origin),
    ...servicesEverywhere(location.origin),
    storage: tabStorage,
    outboxOf: (userId) => browserOutboxStore(`intray ${userId}`),
    watchConnection(listener) {
      if (!navigator.onLine) listener(false);
      const watching = new AbortController();
      for (const event of ['online', 'offline']) {
        addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
      }
      return () => watching.abort();
    },
    watchKeys,
    ...browserFiles,
    declareLanguage: (language) => document.documentElement.setAttribute('lang', language),
    warnOnLeaving(hasUnsavedWork) {
      window.onbeforeunload = hasUnsavedWork ? (event) => event.preventDefault() : null;
    },
    forgetAddress: () => history.replaceState(null, '', '/'),
    markStep: () => history.pushState(history.state, ''),
    newId: uuid,
  };
}
