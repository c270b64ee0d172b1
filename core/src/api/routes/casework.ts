import { z } from 'zod';
import { key } from '../../forms/schema';
import { text } from '../../languages/schema';
import { limits } from '../../limits';
import { callResult } from '../../workflow/history';
import { amendment, deeds, statusMapping } from '../deeds';
import type { RouteGroup } from '../route';
import { id, listOf } from '../shapes';
import { itemDeed } from './submissions';
import { preview } from './workflows';

const fields = z.array(z.object({ key: z.string(), label: text }));

const upgradePlan = z.object({
  formId: id,
  name: z.string(),
  version: z.int().describe('The current one'),
  states: z.array(z.object({ key, label: text })),
  upToDate: z.int().describe('How many follow it already'),
  missing: fields.describe('Fields that its rules read, and some items lack'),
  emptied: fields.describe('Office fields whose values do not fit it'),
  withPassedTimers: z
    .int()
    .describe('How many have a timer in it that has run out, and has not fired'),
  groups: z.array(
    z.object({
      from: key,
      label: text,
      to: key.optional().describe('As mapped, else the status with the same key'),
      count: z.int(),
      overdue: z.int().describe('How many of them would be overdue at once'),
    }),
  ),
});

export type UpgradePlan = z.infer<typeof upgradePlan>;

const amending = {
  ...itemDeed,
  body: itemDeed.body.extend(amendment.shape),
  bodyLimit: limits.answersBytes,
};

export const caseworkRoutes = {
  'POST /submissions/{id}/office': { ...amending, summary: 'Fill in office fields' },
  'POST /submissions/{id}/correct': {
    ...amending,
    summary: 'Correct answers. The history keeps the originals',
  },
  'POST /submissions/{id}/preview': {
    ...amending,
    summary:
      'Show the letters and mails that a button, or the rules for a change of status, would send',
    body: deeds.press
      .pick({ triggerId: true, comment: true, values: true })
      .or(deeds.status.pick({ status: true })),
    reply: listOf(
      preview.extend({
        isShared: z.boolean().optional(),
        result: callResult.optional().describe('Why it would fail, or be skipped'),
      }),
    ),
  },
  'POST /submissions/{id}/ask': {
    ...itemDeed,
    summary: 'Ask the respondent to correct some answers',
    body: itemDeed.body.extend(deeds.ask.shape),
  },
  'POST /submissions/{id}/withdraw': {
    ...itemDeed,
    summary: 'Withdraw the request for a correction',
  },
  'POST /submissions/{id}/acknowledge': {
    ...itemDeed,
    summary: 'Clear the flag that a correction has set',
  },
  'POST /submissions/{id}/message': {
    ...itemDeed,
    summary: 'Put a message on the case page',
    body: deeds.message,
  },
  'POST /submissions/{id}/share': {
    ...itemDeed,
    summary: 'Put a document on the case page, or take it off',
    body: deeds.share,
  },
  'POST /submissions/{id}/revoke-link': {
    ...itemDeed,
    summary: 'Revoke the link to the case page',
  },
  'POST /submissions/{id}/renew-link': {
    ...itemDeed,
    summary: 'Replace the link to the case page',
  },
  'POST /submissions/{id}/status': {
    ...itemDeed,
    summary: 'Set any status, with a reason',
    access: 'administer',
    body: itemDeed.body.extend(deeds.status.shape),
  },
  'POST /submissions/upgrade-plan': {
    summary:
      'Say what moving items to their forms’ current workflows would do. The bulk deed `upgrade` moves them',
    access: 'administer',
    body: z.object({ ids: z.array(id).max(limits.counted), mapping: statusMapping.default([]) }),
    bodyLimit: limits.answersBytes,
    reply: listOf(upgradePlan),
  },
} as const satisfies RouteGroup;
