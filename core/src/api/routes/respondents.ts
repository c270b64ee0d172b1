import { z } from 'zod';
import { definition } from '../../forms/schema';
import { languageTag } from '../../languages/schema';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { byId, id, serial } from '../shapes';

/** All that a respondent may know of a form. The workflow is not part of it. */
const publicForm = z.object({
  id,
  version: z.int(),
  definition,
  closed: z.enum(['trial_expired']).optional().describe('Why it takes no submissions now'),
  organisation: z.object({ name: z.string(), defaultLanguage: z.string() }),
});

const newSubmission = z.object({
  id: id.describe('A UUID that the client picks, so that sending twice stores once'),
  version: serial,
  language: languageTag,
  values: z.record(z.string(), z.unknown()),
  filledOn: z.iso.date().optional().describe("The respondent's date, for limits set to today"),
});

export type PublicForm = z.infer<typeof publicForm>;
export type NewSubmission = z.infer<typeof newSubmission>;

export const respondentRoutes = {
  'GET /public/forms/{id}': {
    summary: 'Read the current version of a published form',
    access: 'anyone',
    params: byId,
    reply: publicForm,
  },
  'POST /public/forms/{id}/submissions': {
    summary: 'Submit answers',
    access: 'anyone',
    params: byId,
    body: newSubmission,
    bodyLimit: limits.answersBytes,
    reply: z.object({ reference: z.string() }),
    creates: true,
  },
} as const satisfies RouteGroup;
