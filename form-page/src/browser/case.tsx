/** The case page's script: brings to life what the frame's loader has fetched. */
import { correctionOf } from '@intray/core/amending/openings';
import { createApi } from '@intray/core/api/client';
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
      return createAmendingSession(correctionOf(definition, request?.keys), values, {
        voice,
        today,
        matchesPattern,
        newId: uuid,
      });
    },
    async sendCorrection(session) {
      await session.upload((fileId, body) =>
        api('PUT /public/forms/{id}/files/{fileId}', { params: { id, fileId }, body }),
      );
      const body = { values: session.changes() };
      return api('POST /public/forms/{id}/case/correction', { params: { id }, body });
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
