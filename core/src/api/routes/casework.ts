import { z } from 'zod';
import { key } from '../../forms/schema';
import { text } from '../../languages/schema';
import { limits } from '../../limits';
import { callResult } from '../../workflow/history';
import { amendment, commandBodies, statusMapping } from '../commands';
import type { RouteGroup } from '../route';
import { id, listOf } from '../shapes';
import { commandRoute } from './submissions';
import { preview } from './workflows';

const fields = z.array(z.object({ key: z.string(), label: text }));

const upgradePlan = z.object({
  formId: id,
  name: z.string(),
  version: z.int().describe('The latest published version'),
  states: z.array(z.object({ key, label: text })),
  upToDate: z.int().describe('Number of items already on `version`'),
  missing: fields.describe('Fields that the new triggers read and some items do not have'),
  emptied: fields.describe('Office fields whose values are invalid in `version`'),
  expiredTimerCount: z
    .int()
    .describe('Number of items with a timer that has elapsed but not fired'),
  groups: z.array(
    z.object({
      from: key,
      label: text,
      to: key
        .optional()
        .describe('The status from `mapping`; defaults to the status with the same key'),
      count: z.int(),
      overdue: z.int().describe('Number of items that would become overdue immediately'),
    }),
  ),
});

export type UpgradePlan = z.infer<typeof upgradePlan>;

const amendmentRoute = {
  ...commandRoute,
  body: commandRoute.body.extend(amendment.shape),
  bodyLimit: limits.answersBytes,
};

export const caseworkRoutes = {
  'POST /submissions/{id}/office': { ...amendmentRoute, summary: 'Fill in office fields' },
  'POST /submissions/{id}/correct': {
    ...amendmentRoute,
    summary: 'Correct answers. The history keeps the originals',
  },
  'POST /submissions/{id}/preview': {
    ...amendmentRoute,
    summary:
      'Show the letters and mails that a button, or the rules for a change of status, would send',
    body: commandBodies.press
      .pick({ triggerId: true, comment: true, values: true })
      .or(commandBodies.status.pick({ status: true })),
    reply: listOf(
      preview.extend({
        isShared: z.boolean().optional(),
        result: callResult.optional().describe('Present if the action would fail or be skipped'),
      }),
    ),
  },
  'POST /submissions/{id}/ask': {
    ...commandRoute,
    summary: 'Ask the respondent to correct some answers',
    body: commandRoute.body.extend(commandBodies.ask.shape),
  },
  'POST /submissions/{id}/withdraw': {
    ...commandRoute,
    summary: 'Withdraw the request for a correction',
  },
  'POST /submissions/{id}/acknowledge': {
    ...commandRoute,
    summary: 'Clear `needsRecheck`',
  },
  'POST /submissions/{id}/message': {
    ...commandRoute,
    summary: 'Add a message to the case page',
    body: commandBodies.message,
  },
  'POST /submissions/{id}/share': {
    ...commandRoute,
    summary: 'Set `isShared` on a document',
    body: commandBodies.share,
  },
  'POST /submissions/{id}/revoke-link': {
    ...commandRoute,
    summary: 'Revoke the link to the case page',
  },
  'POST /submissions/{id}/renew-link': {
    ...commandRoute,
    summary: 'Replace the link to the case page',
  },
  'POST /submissions/{id}/status': {
    ...commandRoute,
    summary: 'Set any status, with a reason',
    access: 'administer',
    body: commandRoute.body.extend(commandBodies.status.shape),
  },
  'POST /submissions/upgrade-plan': {
    summary:
      'Say what moving items to their forms’ current workflows would do. The bulk command `upgrade` moves them',
    access: 'administer',
    body: z.object({ ids: z.array(id).max(limits.counted), mapping: statusMapping.default([]) }),
    bodyLimit: limits.answersBytes,
    reply: listOf(upgradePlan),
  },
} as const satisfies RouteGroup;
