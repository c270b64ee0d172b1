/** Event handlers for amendments, correction requests, status overrides and workflow upgrades. */
import { diffAnswers, getChangedKeys } from '../amending/diff';
import type { Answers } from '../answers/answers';
import { recomputeOfficeValues } from '../forms/office';
import { listFirstApprovals } from './buttons';
import { getRunActions, type Amendment, type EventOfKind } from './item';
import type { Trigger } from './schema';
import { findState } from './states';
import { statusesSetBy } from './transitions';
import { Turn } from './turn';

function listGrantedApprovals({ design, progress: { pressedBy = {} } }: Turn): Trigger[] {
  return listFirstApprovals(design.workflow).filter(({ id }) => Object.hasOwn(pressedBy, id));
}

/** If a value changes after its first approval, `actorId` becomes the first approver. */
export function handleOfficeValues(
  turn: Turn,
  { values, ciphertext }: Amendment,
  actorId: string | null,
): void {
  const diff = diffAnswers(turn.item.values, values);
  if (!ciphertext && getChangedKeys(diff).length === 0) return;
  turn.setValues(values);
  turn.record({ event: 'officeFilled', ...diff, ciphertext }, actorId);
  for (const { id, asks } of listGrantedApprovals(turn)) {
    if (actorId && getChangedKeys(diff).some((key) => asks?.includes(key)))
      turn.recordPress(id, actorId);
  }
}

/** Ignores approved fields, so that a delayed response cannot overwrite them. */
export function handleResponseValues(turn: Turn, filled: Answers): void {
  const { definition } = turn.design;
  const approvedKeys = listGrantedApprovals(turn).flatMap(({ asks = [] }) => asks);
  const acceptedEntries = Object.entries(filled).filter(([key]) => !approvedKeys.includes(key));
  const values = { ...turn.item.values, ...Object.fromEntries(acceptedEntries) };
  handleOfficeValues(
    turn,
    { values: definition.encrypted ? values : recomputeOfficeValues(definition, values) },
    null,
  );
}

/** A null `actorId` means the respondent, whose correction is recorded even if no value changed. */
export function handleCorrection(
  turn: Turn,
  { change: { values, ciphertext }, actorId }: EventOfKind<'correct'>,
): void {
  const diff = diffAnswers(turn.item.values, values);
  if (actorId && !ciphertext && getChangedKeys(diff).length === 0) return;

  const matchSubmitTriggers = (): Trigger[] => turn.matching(({ kind }) => kind === 'submit');
  const before = matchSubmitTriggers();
  turn.setValues(values);
  const after = matchSubmitTriggers();
  turn.record({ event: 'corrected', ...diff, ciphertext }, actorId);
  for (const rule of [...before, ...after]) {
    if (before.includes(rule) && after.includes(rule)) continue;
    turn.progress.needsRecheck = true;
    turn.record({ event: 'outcomeDiffers', triggerId: rule.id });
  }

  if (!actorId) turn.progress.request = undefined;
  turn.fireTriggers('correction');
}

export function handleCorrectionRequest(
  turn: Turn,
  { request, actorId, notification }: EventOfKind<'ask'>,
): void {
  turn.progress.request = request;
  turn.record({ event: 'correctionAsked', ...request }, actorId);
  turn.sendNotification(notification);
  turn.fireTriggers('correctionRequest', request.text);
}

export function handleStatusOverride(
  turn: Turn,
  { status: to, reason, runsRules, actorId }: EventOfKind<'status'>,
): void {
  const from = turn.item.status;
  if (from === to) return;
  turn.record({ event: 'statusChanged', from, to, reason }, actorId);
  turn.enterStatus(to);
  if (runsRules) turn.queueStatusTriggers(from);
}

/** Fires no trigger of the new workflow. Active runs keep a copy of their original actions. */
export function handleUpgrade(
  turn: Turn,
  { previousWorkflow, status, values, expiredTimers, versions, actorId }: EventOfKind<'upgrade'>,
): void {
  const { item, progress } = turn;
  const { visit } = progress;
  const firedTimers = new Set([...progress.firedTimers, ...expiredTimers]);
  turn.record({ event: 'upgraded', ...versions, from: item.status, to: status }, actorId);
  handleOfficeValues(turn, { values }, null);
  turn.enterStatus(status);
  progress.firedTimers = [...firedTimers];
  for (const run of progress.runs) {
    run.actions = getRunActions(previousWorkflow, run);
    const targetsExist = statusesSetBy(run.actions.slice(run.next)).every((key) =>
      findState(turn.design.workflow, key),
    );
    if (run.visit === visit && targetsExist) run.visit = progress.visit;
  }
}
