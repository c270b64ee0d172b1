/** The events by which people step in: changed values, requests to the respondent, and repairs. */
import { changedKeys, differences } from '../amending/differences';
import type { Answers } from '../answers/answers';
import { settleOffice } from '../forms/office';
import { firstApprovals } from './buttons';
import { actionsOf, type Amendment, type EventOf } from './item';
import type { Trigger } from './schema';
import { findState } from './states';
import { statusesSetBy } from './transitions';
import { Turn } from './turn';

function givenApprovals({ design, progress: { pressedBy = {} } }: Turn): Trigger[] {
  return firstApprovals(design.workflow).filter(({ id }) => Object.hasOwn(pressedBy, id));
}

/** Whoever changes a value that has had its first approval takes that approval over. */
export function takeOfficeValues(
  turn: Turn,
  { values, ciphertext }: Amendment,
  actorId: string | null,
): void {
  const changes = differences(turn.item.values, values);
  if (!ciphertext && changedKeys(changes).length === 0) return;
  turn.setValues(values);
  turn.record({ event: 'officeFilled', ...changes, ciphertext }, actorId);
  for (const { id, asks } of givenApprovals(turn)) {
    if (actorId && changedKeys(changes).some((key) => asks?.includes(key)))
      turn.notePress(id, actorId);
  }
}

/** A reply may come late, and must not overwrite what someone has approved since. */
export function takeReplyValues(turn: Turn, filled: Answers): void {
  const { definition } = turn.design;
  const approved = givenApprovals(turn).flatMap(({ asks = [] }) => asks);
  const taken = Object.entries(filled).filter(([key]) => !approved.includes(key));
  const values = { ...turn.item.values, ...Object.fromEntries(taken) };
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
  const { visit } = progress;
  const fired = new Set([...progress.firedTimers, ...passedTimers]);
  turn.record({ event: 'upgraded', ...versions, from: item.status, to: status }, actorId);
  takeOfficeValues(turn, { values }, null);
  turn.enter(status);
  progress.firedTimers = [...fired];
  for (const run of progress.runs) {
    run.actions = actionsOf(former, run);
    const stillFits = statusesSetBy(run.actions.slice(run.next)).every((key) =>
      findState(turn.design.workflow, key),
    );
    if (run.visit === visit && stillFits) run.visit = progress.visit;
  }
}
