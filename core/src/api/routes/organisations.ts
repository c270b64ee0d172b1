import { z } from 'zod';
import { auditActions, auditKinds } from '../../access/audit';
import { isTimeZone } from '../../calendar/time-zones';
import { languageTag } from '../../languages/schema';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { bytes, day, id, instant, name, pageOf, paging, search } from '../shapes';

const timeZone = z.string().refine(isTimeZone, 'Not an IANA time zone');

const founding = z.object({ name, defaultLanguage: languageTag, timeZone });
const particulars = founding.extend({
  languages: z.array(languageTag).max(limits.languages),
  colour: z
    .string()
    .regex(/^#[\da-f]{6}$/i)
    .nullable()
    .optional(),
});

const calendar = z.object({
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .describe('ISO weekdays: 1 is Monday, 7 is Sunday'),
  closedDates: z.array(day).max(limits.closedDates),
});

export const branding = z.object({
  accent: z
    .object({ light: z.string(), dark: z.string() })
    .optional()
    .describe('The colour, made readable'),
  logoPath: z.string().optional(),
});

export const organisation = particulars.extend({
  ...branding.shape,
  calendar,
  id,
  slug: z.string(),
  plan: z.enum(['trial', 'paid', 'expired']).nullable().describe('Null in the self-hosted edition'),
  trial: z.object({ endsAt: instant, daysLeft: z.int() }).nullable(),
  designerOrigins: z.array(z.string()),
  upgradeRequestedAt: instant.nullable(),
});

const firstSteps = z.object({
  form: z
    .object({ id, isPublished: z.boolean() })
    .nullable()
    .describe('The one that is furthest along'),
  hasColleagues: z.boolean(),
  hasSubmissions: z.boolean(),
});

const auditEntry = z.object({
  id: z.string(),
  at: instant,
  actor: z.string().nullable().describe('Null for the operator'),
  action: z.enum(Object.values(auditActions).flat()),
  subject: z.string(),
  details: z
    .array(z.string())
    .describe('What the subject had afterwards, such as roles and groups'),
});

export type Branding = z.infer<typeof branding>;
export type Organisation = z.infer<typeof organisation>;
export type FirstSteps = z.infer<typeof firstSteps>;
export type AuditEntry = z.infer<typeof auditEntry>;

export const organisationRoutes = {
  'POST /organisations': {
    summary: 'Create an organisation and become its Administrator',
    access: 'account',
    body: founding,
    reply: z.object({ id, slug: z.string(), token: z.string() }),
    creates: true,
  },
  'PUT /organisation': {
    summary: "Change the organisation's name, languages and time zone",
    access: 'administer',
    body: particulars,
  },
  'PUT /organisation/calendar': {
    summary: 'Set the working calendar, and reschedule running timers',
    access: 'administer',
    body: calendar,
  },
  'PUT /organisation/logo': {
    summary: 'Set the logo: PNG or JPEG',
    access: 'administer',
    body: bytes,
    bodyLimit: limits.logoBytes,
  },
  'DELETE /organisation/logo': { summary: 'Remove the logo', access: 'administer' },
  'POST /organisation/upgrade-request': {
    summary: 'Ask the operator for a paid plan',
    access: 'administer',
  },
  'GET /organisation/first-steps': {
    summary: 'How far the organisation is on the way to its first live form',
    access: 'design',
    reply: firstSteps,
  },
  'GET /audit-log': {
    summary: 'Read the audit log, newest first',
    access: 'administer',
    query: paging.extend({ kind: z.enum(auditKinds).optional(), q: search.optional() }),
    reply: pageOf(auditEntry),
  },
} as const satisfies RouteGroup;
