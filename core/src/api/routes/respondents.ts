import { z } from 'zod';
import { definition } from '../../forms/schema';
import { languageTag } from '../../languages/schema';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { byId, bytes, emailAddress, id, sealedText, serial } from '../shapes';
import { branding } from './organisations';

export const respondent = z.object({ email: z.string(), name: z.string().optional() });

/** All that a respondent may know of a form. The workflow is not part of it. */
const publicForm = z.object({
  id,
  version: z.int(),
  definition: definition.describe('Without its fields while `signIn` is set'),
  closed: z
    .enum(['trial_expired', 'not_open_yet', 'form_closed', 'form_full'])
    .optional()
    .describe('Why it takes no submissions now'),
  recipient: z.string().optional().describe('The age public key, if the form is encrypted'),
  opensAt: z.string().optional(),
  signIn: z.enum(['email', 'members']).optional().describe('How the caller must sign in first'),
  directory: z.enum(['ldap', 'oidc']).nullish().describe('A further way for members'),
  hasWindowsSignIn: z.boolean().optional(),
  respondent: respondent.optional(),
  organisation: branding.extend({
    name: z.string(),
    defaultLanguage: z.string(),
    timeZone: z.string(),
  }),
});

const newSubmission = z.object({
  id: id.describe('A UUID that the client picks, so that sending twice stores once'),
  version: serial,
  language: languageTag,
  values: z.record(z.string(), z.unknown()).default({}),
  ciphertext: sealedText
    .optional()
    .describe(
      'This same object, encrypted. `values` then holds only what is readable for routing.',
    ),
  fileIds: z.array(id).max(1_000).optional().describe('With a ciphertext, the files that it names'),
  filledOn: z.iso.date().optional().describe("The respondent's date, for limits set to today"),
  onBehalf: z
    .boolean()
    .optional()
    .describe(
      'A clerk enters it for someone, with their own token. `filledOn` is then the date of receipt, and `values._scan` the scan',
    ),
});

export type Respondent = z.infer<typeof respondent>;
export type PublicForm = z.infer<typeof publicForm>;
export type NewSubmission = z.infer<typeof newSubmission>;

export const respondentRoutes = {
  'GET /public/forms/{id}': {
    summary: 'Read the current version of a published form',
    access: 'anyone',
    params: byId,
    reply: publicForm,
  },
  'GET /public/forms/{id}/key': {
    summary: 'Say whether a form is encrypted now, and to which key',
    access: 'anyone',
    params: byId,
    reply: publicForm.pick({ recipient: true }),
  },
  'POST /public/forms/{id}/sign-in': {
    summary: 'Trade a code from /auth/code for a token that is good for this form only',
    access: 'anyone',
    params: byId,
    body: z.object({ email: emailAddress, code: z.string().max(32) }),
    reply: z.object({ token: z.string() }),
  },
  'PUT /public/forms/{id}/files/{fileId}': {
    summary: 'Upload a file ahead of its submission, under a UUID that the client picks',
    access: 'anyone',
    params: z.object({ id, fileId: id }),
    body: bytes,
    bodyLimit: limits.fileBytes + limits.sealBytes,
  },
  'POST /public/forms/{id}/submissions': {
    summary: 'Submit answers',
    access: 'anyone',
    params: byId,
    body: newSubmission,
    bodyLimit: limits.answersBytes,
    reply: z.object({
      reference: z.string(),
      caseLink: z.string().describe('The private link to the case page'),
    }),
    creates: true,
  },
} as const satisfies RouteGroup;
