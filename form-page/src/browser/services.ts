import type { Circumstances } from '@intray/core/answers/check';
import { createApi, timeoutFor } from '@intray/core/api/client';
import { localDay } from '@intray/core/calendar/days';
import { draftIn } from '@intray/core/filling/draft';
import type { FillingServices } from '@intray/core/filling/session';
import { allQuestions } from '@intray/core/forms/fields';
import type { Definition } from '@intray/core/forms/schema';
import {
  createOutbox,
  RESEND_INTERVAL_MS,
  type Outbox,
  type OutboxEntry,
} from '@intray/core/outbox/outbox';
import { createStore, del, set, values } from 'idb-keyval';
import { v4 as uuid } from 'uuid';
import { textsIn, type PageData } from '../page-data';

function browserOutbox(): Outbox {
  const store = createStore('intray-form-page', 'outbox');
  const outbox = createOutbox(
    {
      all: () => values<OutboxEntry>(store),
      put: (entry) => set(entry.id, entry, store),
      remove: (id) => del(id, store),
    },
    createApi((path, request) =>
      fetch(path, { ...request, signal: AbortSignal.timeout(timeoutFor(request.body)) }),
    ),
  );
  const flush = (): void => void outbox.flush();
  addEventListener('online', flush);
  setInterval(flush, RESEND_INTERVAL_MS);
  flush();
  return outbox;
}

/** If the engine cannot be fetched, patterns are left to the server, which checks them anyway. */
async function loadPatternEngine(definition: Definition): Promise<Circumstances['matchesPattern']> {
  const hasPatterns = allQuestions(definition).some(
    ({ field }) => field.type === 'text' && field.pattern,
  );
  const engine = hasPatterns
    ? await import('@intray/core/answers/patterns').catch(() => undefined)
    : undefined;
  return engine?.matchesPattern ?? (() => true);
}

export function browserServices(data: PageData): FillingServices {
  const patternEngine = loadPatternEngine(data.form.definition);
  return {
    outbox: browserOutbox(),
    // The computer may be shared, so a draft lasts as long as its tab.
    draft: draftIn(() => sessionStorage, `intray draft ${data.form.id}`),
    textsIn: (language) => textsIn(data, language),
    circumstances: async () => ({
      today: localDay(new Date()),
      matchesPattern: await patternEngine,
    }),
    // Browsers offer `crypto.randomUUID` over HTTPS only, and intranets still use plain HTTP.
    newId: uuid,
  };
}
