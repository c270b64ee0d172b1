import { localDay } from '@intray/core/calendar/days';
import type { FillingServices } from '@intray/core/filling/session';
import { createOutbox, RESEND_INTERVAL_MS } from '@intray/core/outbox/outbox';
import type { LoadCipher } from '@intray/core/outbox/sealing';
import { browserOutboxStore } from '@intray/device/browser-outbox';
import { waitForSendTimeout } from '@intray/device/transport';
import { lastingStorage, tabStorage } from '@intray/device/web-storage';
import { v4 as uuid } from 'uuid';
import { textsIn, type PageData } from '../page-data';
import { apiWith, passTo } from './door';
import { pageDraft } from './draft';
import { loadValidator } from './validator';

export const cipher: LoadCipher = async () => (await import('./cipher')).cipher;
const outbox = createOutbox(browserOutboxStore('intray form page'), apiWith, {
  waitForSendTimeout,
  cipher,
});
const flush = (): void => void outbox.flush();
addEventListener('online', flush);
setInterval(flush, RESEND_INTERVAL_MS);
outbox.sweep(tabStorage, lastingStorage).catch(() => undefined);
outbox.watch((entries) => {
  window.onbeforeunload = entries.some(({ state }) => state === 'queued')
    ? (event) => event.preventDefault()
    : null;
});
flush();

export function browserServices(data: PageData): FillingServices {
  const validator = loadValidator(data.form.definition);
  return {
    outbox,
    pass: passTo(data.form.id),
    prefill: Object.fromEntries(new URLSearchParams(location.search)),
    draft: pageDraft(`intray draft ${data.form.id} ${data.form.respondent?.email ?? ''}`),
    textsIn: (language) => textsIn(data, language),
    loadValidator: () => validator,
    today: () => localDay(new Date()),
    // Browsers offer `crypto.randomUUID` over HTTPS only, and intranets still use plain HTTP.
    newId: uuid,
  };
}
