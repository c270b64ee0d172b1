import { z } from 'zod';
import { daysBetween } from '../../calendar/days';
import { text } from '../../languages/schema';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { byId, day, listOf, named } from '../shapes';

const counted = z.object({ key: z.string(), label: text, count: z.int() });
const status = counted.extend({ colour: z.string() });

const analysis = z.object({
  total: z.int(),
  days: z.array(z.object({ day: z.string(), count: z.int() })).describe('Every day of the range'),
  statuses: z.array(status),
  stays: z
    .array(status.extend({ meanSeconds: z.number() }))
    .describe('Stays in a status that have ended'),
  choices: z.array(z.object({ key: z.string(), label: text, options: z.array(counted) })),
  numbers: z.array(
    counted.extend({
      unit: z.string().optional(),
      decimals: z.int().optional(),
      sum: z.number(),
      mean: z.number(),
    }),
  ),
  inboxes: z
    .array(named)
    .describe('Those that hold items of the form, and that the caller may read'),
  isPartial: z.boolean().describe('Some items are still being counted'),
});

export type Analysis = z.infer<typeof analysis>;

export const analysisRoutes = {
  'GET /analysis': {
    summary: 'List the forms that have had submissions, the busiest first',
    access: 'analyse',
    reply: listOf(named),
  },
  'GET /analysis/{id}': {
    summary: 'Sum up the items that a form received in a range of days, over all its versions',
    access: 'analyse',
    params: byId,
    query: z
      .object({ from: day, to: day })
      .refine(
        ({ from, to }) => from <= to && daysBetween(from, to) < limits.analysedDays,
        'The range must run forwards, for ten years at most',
      ),
    reply: analysis,
  },
} as const satisfies RouteGroup;
