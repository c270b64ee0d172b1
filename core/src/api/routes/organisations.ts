import { z } from 'zod';
import { isTimeZone } from '../../calendar/time-zones';
import { languageTag } from '../../languages/schema';
import type { RouteGroup } from '../route';
import { id, instant, name } from '../shapes';

const timeZone = z.string().refine(isTimeZone, 'Not an IANA time zone');

export const organisation = z.object({
  id,
  name: z.string(),
  slug: z.string(),
  defaultLanguage: z.string(),
  languages: z.array(z.string()),
  timeZone: z.string(),
  trial: z.object({ endsAt: instant, daysLeft: z.int() }).nullable(),
});

export const organisationRoutes = {
  'POST /organisations': {
    summary: 'Create an organisation and become its Administrator',
    access: 'account',
    body: z.object({ name, defaultLanguage: languageTag, timeZone }),
    reply: z.object({ id, slug: z.string(), token: z.string() }),
    creates: true,
  },
} as const satisfies RouteGroup;
