/** Routes for a respondent's case. The bearer token is the URL fragment of the case link. */
import { z } from 'zod';
import { limits } from '../../limits';
import { correctionRequest } from '../../workflow/history';
import { changedValues } from '../commands';
import type { RouteGroup } from '../route';
import { byId, download, id, storedAnswers } from '../shapes';

const publicCase = z.object({
  reference: z.string(),
  language: z.string(),
  receivedOn: z.string(),
  status: z.string().describe('The public label of the status'),
  values: storedAnswers.optional().describe('Omitted if the item is encrypted'),
  messages: z.array(z.object({ day: z.string(), text: z.string() })).describe('Newest first'),
  documents: z.array(z.object({ key: z.string(), name: z.string() })),
  request: correctionRequest.optional(),
});

export type PublicCase = z.infer<typeof publicCase>;

export const caseRoutes = {
  'GET /public/forms/{id}/case': {
    summary: 'Get a case. The bearer token is the URL fragment of `caseLink`',
    access: 'anyone',
    params: byId,
    reply: publicCase,
  },
  'GET /public/forms/{id}/case/documents/{key}': {
    summary: 'Download a document that was shared with the respondent',
    access: 'anyone',
    params: z.object({ id, key: z.string() }),
    reply: download,
  },
  'POST /public/forms/{id}/case/correction': {
    summary: 'Update the requested answers, and any fields that become visible',
    access: 'anyone',
    params: byId,
    body: z.object({ values: changedValues }),
    bodyLimit: limits.answersBytes,
    reply: publicCase,
  },
} as const satisfies RouteGroup;
