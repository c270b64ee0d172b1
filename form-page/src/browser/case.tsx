/** Entry point of the case page. Hydrates the HTML that `CASE_LOADER_SCRIPT` fetched. */
import { createCorrectionScope } from '@intray/core/amending/scopes';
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
import { loadPatternEngine } from './validator';

declare const caseLoaded: Promise<unknown>;

const api = createApi(httpTransport(), location.hash.slice(1));

/** On `nothing_asked` the request was withdrawn or already answered, so the page is stale. */
function reloadIfStale(error: unknown): never {
  if (hasCode(error, 'nothing_asked')) {
    window.onbeforeunload = null;
    location.reload();
  }
  throw error;
}

function createCaseServices({ form: { id, definition, organisation } }: CaseData): CaseServices {
  return {
    downloadDocument: (key) =>
      api('GET /public/forms/{id}/case/documents/{key}', { params: { id, key } }).then(saveFile),
    async startCorrection({ request, values = {} }, voice) {
      const [{ createAmendingSession }, matchesPattern] = await Promise.all([
        import('@intray/core/amending/session'),
        loadPatternEngine(definition),
      ]);
      const today = dayIn(organisation.timeZone, new Date());
      const session = createAmendingSession(
        createCorrectionScope(definition, request?.keys),
        values,
        {
          voice,
          today,
          matchesPattern,
          newId: uuid,
        },
      );
      session.subscribe(() => (window.onbeforeunload = (event) => event.preventDefault()));
      return session;
    },
    async sendCorrection(session) {
      await session.uploadFiles((fileId, body) =>
        api('PUT /public/forms/{id}/files/{fileId}', { params: { id, fileId }, body }),
      );
      const body = { values: session.getPatch() };
      const updatedCase = await api('POST /public/forms/{id}/case/correction', {
        params: { id },
        body,
      }).catch(reloadIfStale);
      window.onbeforeunload = null;
      return updatedCase;
    },
  };
}

function hydratePage(): void {
  const json = document.getElementById(DATA_ID)?.textContent;
  if (!json) return;
  const data = JSON.parse(json) as CaseData;
  Object.assign(document.documentElement, { lang: data.language, dir: directionOf(data.language) });
  const root = document.getElementById(ROOT_ID) as HTMLElement;
  hydrate(<CasePage data={data} />, root);
  render(<CasePage data={data} services={createCaseServices(data)} />, root);
}

addEventListener('hashchange', () => location.reload());
void caseLoaded.then(hydratePage);
