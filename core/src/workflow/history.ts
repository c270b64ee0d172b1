/** What happened to an item, as data. It is worded when shown, in the reader's language. */
import { z } from 'zod';
import { storedAnswers } from '../api/shapes';

export const callResult = z.object({
  /** Absent if it worked. */
  failure: z
    .enum([
      'unreachable',
      'timeout',
      'address_refused',
      'certificate',
      'credentials',
      'rejected',
      'mail_cap',
      'bad_template',
      'bad_address',
      'no_base_dn',
      'bad_layout',
      'no_document',
      'bad_reply',
      'plugin',
      'gone',
    ])
    .optional(),
  isSkipped: z.boolean().optional(),
  /** The other side's own words, a plug-in's log, or whom a mail went to. */
  detail: z.string().optional(),
  kept: z.record(z.string(), z.string()).optional(),
  /** Office field values extracted from the response. */
  filled: storedAnswers.optional(),
});

export const correctionRequest = z.object({ keys: z.array(z.string()), text: z.string() });

const triggerId = z.string();
const byRule = { triggerId: triggerId.optional() };

export const historyEvent = z.discriminatedUnion('event', [
  z.object({ event: z.literal('submitted'), version: z.int() }),
  z.object({
    event: z.literal(['claimed', 'released', 'retried', 'dismissed', 'cancelled', 'acknowledged']),
    ...byRule,
  }),
  z.object({ event: z.literal('noted'), text: z.string(), ciphertext: z.string().optional() }),
  z.object({ event: z.literal('assigned'), userId: z.string(), ...byRule }),
  z.object({ event: z.literal('moved'), inboxId: z.string(), ...byRule }),
  z.object({ event: z.literal('buttonPressed'), triggerId, comment: z.string().optional() }),
  z.object({
    event: z.literal(['timerFired', 'restSkipped', 'loopStopped', 'outcomeDiffers']),
    triggerId,
  }),
  z.object({
    event: z.literal(['corrected', 'officeFilled']),
    before: storedAnswers,
    after: storedAnswers,
    ciphertext: z.string().optional(),
  }),
  correctionRequest.extend({ event: z.literal('correctionAsked') }),
  z.object({ event: z.literal('messaged'), text: z.string() }),
  z.object({ event: z.literal(['shared', 'unshared']), document: z.string() }),
  z.object({ event: z.literal(['requestWithdrawn', 'linkRevoked', 'linkRenewed']) }),
  z.object({
    event: z.literal('upgraded'),
    previousVersion: z.int(),
    version: z.int(),
    from: z.string(),
    to: z.string(),
  }),
  z.object({
    event: z.literal(['statusChanged', 'changeDropped']),
    ...byRule,
    from: z.string(),
    to: z.string(),
    /** Set for a status override by an Administrator. */
    reason: z.string().optional(),
  }),
  callResult.omit({ filled: true }).extend({
    event: z.literal('called'),
    triggerId,
    action: z.int(),
    type: z.string(),
    ok: z.boolean(),
    retryInMinutes: z.int().optional(),
  }),
]);

export type CorrectionRequest = z.infer<typeof correctionRequest>;
export type CallResult = z.infer<typeof callResult>;
export type Failure = NonNullable<CallResult['failure']>;
export type HistoryEvent = z.infer<typeof historyEvent>;
