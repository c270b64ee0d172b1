/** The events by which people step in: changed values, requests to the respondent, and repairs. */
import { changedKeys, differences } from '../amending/differences';
import type { Answers } from '../answers/answers';
import { settleOffice } from '../forms/office';
import { actionsOf, type Amendment, type EventOf } from './item';
import type { Trigger } from './schema';
import { Turn } from './turn';

export function takeOfficeValues(
  turn: Turn,
  { values, ciphertext }: Amendment,
  actorId: string | null,
): void {
  const changes = differences(turn.item.values, values);
  if (!ciphertext && changedKeys(changes).length === 0) return;
  turn.setValues(values);
  turn.record({ event: 'officeFilled', ...changes, ciphertext }, actorId);
}

export function takeReplyValues(turn: Turn, filled: Answers): void {
  const { definition } = turn.design;
  const values = { ...turn.item.values, ...filled };
  takeOfficeValues(
    turn,
    { values: definition.encrypted ? values : settleOffice(definition, values) },
    null,
  );
}

/** Without an actor, it is the respondent's answer to a request. That counts even if nothing changed. */
export function takeCorrection(
  turn: Turn,
  { change: { values, ciphertext }, actorId }: EventOf<'correct'>,
): void {
  const changes = differences(turn.item.values, values);
  if (actorId && !ciphertext && changedKeys(changes).length === 0) return;

  const submitRules = (): Trigger[] => turn.matching(({ kind }) => kind === 'submit');
  const before = submitRules();
  turn.setValues(values);
  const after = submitRules();
  turn.record({ event: 'corrected', ...changes, ciphertext }, actorId);
  for (const rule of [...before, ...after]) {
    if (before.includes(rule) && after.includes(rule)) continue;
    turn.progress.needsRecheck = true;
    turn.record({ event: 'outcomeDiffers', triggerId: rule.id });
  }

  if (!actorId) turn.progress.request = undefined;
  turn.fireAll('correction');
}

export function takeRequest(turn: Turn, { request, actorId, notice }: EventOf<'ask'>): void {
  turn.progress.request = request;
  turn.record({ event: 'correctionAsked', ...request }, actorId);
  turn.notify(notice);
  turn.fireAll('correctionRequest', request.text);
}

export function takeStatus(
  turn: Turn,
  { status: to, reason, runsRules, actorId }: EventOf<'status'>,
): void {
  const from = turn.item.status;
  if (from === to) return;
  turn.record({ event: 'statusChanged', from, to, reason }, actorId);
  turn.enter(to);
  if (runsRules) turn.followChange(from);
}

/** No rule of the new workflow fires, and calls that are under way end as they were set up. */
export function takeUpgrade(
  turn: Turn,
  { former, status, values, passedTimers, versions, actorId }: EventOf<'upgrade'>,
): void {
  const { item, progress } = turn;
  for (const run of progress.runs) run.actions = actionsOf(former, run);
  const fired = new Set([...progress.firedTimers, ...passedTimers]);
  turn.record({ event: 'upgraded', ...versions, from: item.status, to: status }, actorId);
  takeOfficeValues(turn, { values }, null);
  turn.enter(status);
  progress.firedTimers = [...fired];
}
