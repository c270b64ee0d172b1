/** The case page's script: brings to life what the frame's loader has fetched. */
import { correctionOf } from '@intray/core/amending/openings';
import { createApi } from '@intray/core/api/client';
import { hasCode } from '@intray/core/api/problems';
import { dayIn } from '@intray/core/calendar/time-zones';
import { directionOf } from '@intray/core/languages/choose-language';
import { saveFile } from '@intray/device/save-file';
import { httpTransport } from '@intray/device/transport';
import { hydrate, render } from 'preact';
import { v4 as uuid } from 'uuid';
import type { CaseData, CaseServices } from '../case/case-data';
import { CasePage } from '../case/case-page';
import { DATA_ID, ROOT_ID } from '../page-data';
import { loadPatternEngine } from './checker';

declare const caseLoaded: Promise<unknown>;

const api = createApi(httpTransport(), location.hash.slice(1));

/** The request was withdrawn, or an earlier try got through. The page then shows how the case stands. */
function reloadIfOutdated(error: unknown): never {
  if (hasCode(error, 'nothing_asked')) {
    window.onbeforeunload = null;
    location.reload();
  }
  throw error;
}

function caseServices({ form: { id, definition, organisation } }: CaseData): CaseServices {
  return {
    download: (key) =>
      api('GET /public/forms/{id}/case/documents/{key}', { params: { id, key } }).then(saveFile),
    async startCorrection({ request, values = {} }, voice) {
      const [{ createAmendingSession }, matchesPattern] = await Promise.all([
        import('@intray/core/amending/session'),
        loadPatternEngine(definition),
      ]);
      const today = dayIn(organisation.timeZone, new Date());
      const session = createAmendingSession(correctionOf(definition, request?.keys), values, {
        voice,
        today,
        matchesPattern,
        newId: uuid,
      });
      session.subscribe(() => (window.onbeforeunload = (event) => event.preventDefault()));
      return session;
    },
    async sendCorrection(session) {
      await session.upload((fileId, body) =>
        api('PUT /public/forms/{id}/files/{fileId}', { params: { id, fileId }, body }),
      );
      const body = { values: session.changes() };
      const corrected = await api('POST /public/forms/{id}/case/correction', {
        params: { id },
        body,
      }).catch(reloadIfOutdated);
      window.onbeforeunload = null;
      return corrected;
    },
  };
}

function start(): void {
  const json = document.getElementById(DATA_ID)?.textContent;
  if (!json) return;
  const data = JSON.parse(json) as CaseData;
  Object.assign(document.documentElement, { lang: data.language, dir: directionOf(data.language) });
  const root = document.getElementById(ROOT_ID) as HTMLElement;
  hydrate(<CasePage data={data} />, root);
  render(<CasePage data={data} services={caseServices(data)} />, root);
}

addEventListener('hashchange', () => location.reload());
void caseLoaded.then(start);
