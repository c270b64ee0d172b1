import { z } from 'zod';
import { languageTag } from '../../languages/schema';
import { limits } from '../../limits';
import { callResult } from '../../workflow/history';
import { action } from '../../workflow/schema';
import type { RouteGroup } from '../route';
import { byId, id } from '../shapes';

export const preview = z.object({
  heading: z.string(),
  recipients: z.array(z.string()).optional(),
  lines: z.array(z.string()),
  body: z.string(),
  file: z
    .object({ type: z.string(), content: z.string(), picture: z.string().optional() })
    .optional()
    .describe('A document, and a PNG of it, in Base64'),
});

const difference = z.object({
  kind: z.enum(['status', 'inbox', 'user', 'action']),
  key: z.string(),
  direction: z.enum(['more', 'fewer']),
  count: z.int(),
  examples: z
    .array(z.object({ id, inboxId: id, reference: z.string() }))
    .describe('Only items that the caller may open'),
});

export type Preview = z.infer<typeof preview>;
export type Difference = z.infer<typeof difference>;

export const workflowRoutes = {
  'POST /forms/{id}/test-run': {
    summary: 'Show what an action would send for a sample of the draft, and send it only if asked',
    access: 'design',
    params: byId,
    body: z.object({
      action,
      language: languageTag,
      values: z.record(z.string(), z.unknown()),
      status: z
        .string()
        .optional()
        .describe('Status of the sample. Defaults to the initial status'),
      send: z.boolean().optional(),
    }),
    bodyLimit: limits.answersBytes,
    reply: z.object({ preview: preview.optional(), result: callResult.optional() }),
  },
  'POST /forms/{id}/replay': {
    summary: "Compare the draft's submit rules with the live ones over the last 1,000 submissions",
    access: 'design',
    params: byId,
    reply: z.object({ total: z.int(), differences: z.array(difference) }),
  },
} as const satisfies RouteGroup;
