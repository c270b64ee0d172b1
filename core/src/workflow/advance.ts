/** The workflow as one pure function. The server stores the item and carries out the effects. */
import type { Design } from '../forms/form-file';
import { pendingRuns } from './buttons';
import {
  handleCorrection,
  handleCorrectionRequest,
  handleOfficeValues,
  handleResponseValues,
  handleStatusOverride,
  handleUpgrade,
} from './casework';
import { listMatchingTimers } from './deadlines';
import { hasFailed, type EventOfKind, type Item, type Outcome, type WorkflowEvent } from './item';
import { Turn } from './turn';

const RETRY_MINUTES = [1, 5, 15];

/** An attempt can be reported twice, as after a crash. Only the first report counts. */
function handleOutcome(
  turn: Turn,
  { result: { filled, ...result }, ...attempt }: EventOfKind<'outcome'>,
): void {
  const run = turn.progress.runs.find(({ id }) => id === attempt.run);
  const call = run?.calls.find(
    (open) => open.action === attempt.action && open.attempt === attempt.attempt && !open.hasFailed,
  );
  const action = run && turn.getActions(run)[attempt.action];
  if (!run || !call || !action) return;

  const ok = result.failure === undefined;
  // A reply that lacks the value to keep still means that the other side took the call.
  const retryInMinutes =
    ok || result.failure === 'bad_reply' ? undefined : RETRY_MINUTES[call.retriesUsed++];
  const { triggerId } = run;
  turn.record({
    ...result,
    event: 'called',
    triggerId,
    action: call.action,
    type: action.type,
    ok,
    retryInMinutes,
  });
  Object.assign(turn.progress.kept, result.kept);
  if (filled) handleResponseValues(turn, filled);
  if (ok) run.calls = run.calls.filter((open) => open !== call);
  else if (retryInMinutes) turn.attempt(run, call, retryInMinutes);
  else call.hasFailed = true;
  if (call.hasFailed) turn.effects.push({ kind: 'alert' });

  if (run.waitingFor !== call.action) return;
  turn.changes = run.changes;
  if (ok || !action.stopOnError) turn.proceed(run);
  else if (call.hasFailed && run.next < turn.getActions(run).length)
    turn.record({ event: 'restSkipped', triggerId });
}

function handleTimer(turn: Turn, { triggerId, visit }: EventOfKind<'timer'>): void {
  const { progress } = turn;
  if (visit !== progress.visit || progress.firedTimers.includes(triggerId)) return;
  for (const timer of listMatchingTimers(turn.design, turn.item).filter(
    ({ id }) => id === triggerId,
  )) {
    progress.firedTimers.push(triggerId);
    turn.record({ event: 'timerFired', triggerId });
    turn.fire(timer);
  }
}

/** Tries the failed calls again from the start of their schedule, or gives them up. */
function clearFailures(turn: Turn, retries: boolean, actorId: string): void {
  if (!hasFailed(turn.progress)) return;
  turn.record({ event: retries ? 'retried' : 'dismissed' }, actorId);
  turn.progress.wasLooping = undefined;
  for (const run of turn.progress.runs) {
    const failed = run.calls.filter((call) => call.hasFailed);
    if (!retries) run.calls = run.calls.filter((call) => !call.hasFailed);
    for (const call of retries ? failed : [])
      turn.attempt(run, Object.assign(call, { hasFailed: false, retriesUsed: 0 }));
  }
}

function handlePress(
  turn: Turn,
  { triggerId, actorId, comment, change }: EventOfKind<'press'>,
): void {
  turn.record({ event: 'buttonPressed', triggerId, comment }, actorId);
  turn.recordPress(triggerId, actorId);
  if (change) handleOfficeValues(turn, change, actorId);

  const button = turn.design.workflow.triggers.find(({ id }) => id === triggerId);
  if (button) turn.fire(button, { actorId, comment });
}

function handleEvent(turn: Turn, event: WorkflowEvent): void {
  switch (event.kind) {
    case 'submit':
      turn.record({ event: 'submitted', version: event.version }, event.actorId);
      return turn
        .matching(({ kind }) => kind === 'submit')
        .forEach((trigger) => turn.fire(trigger));
    case 'press':
      return handlePress(turn, event);
    case 'office':
      return handleOfficeValues(turn, event.change, event.actorId);
    case 'correct':
      return handleCorrection(turn, event);
    case 'ask':
      return handleCorrectionRequest(turn, event);
    case 'withdraw':
      return turn.withdrawRequest(event.actorId);
    case 'acknowledge':
      if (turn.progress.needsRecheck) turn.record({ event: 'acknowledged' }, event.actorId);
      turn.progress.needsRecheck = undefined;
      return;
    case 'status':
      return handleStatusOverride(turn, event);
    case 'upgrade':
      return handleUpgrade(turn, event);
    case 'reschedule':
      turn.needsTimers = true;
      return;
    case 'timer':
      return handleTimer(turn, event);
    case 'outcome':
      return handleOutcome(turn, event);
    case 'assign':
      return turn.assign(event.assigneeId, event.actorId);
    case 'record':
      turn.record(event.event, event.actorId);
      return turn.sendNotification(event.notification);
    case 'move':
      return turn.move(event.inboxId, event.actorId);
    case 'retry':
    case 'dismiss':
      return clearFailures(turn, event.kind === 'retry', event.actorId);
    case 'cancel':
      for (const run of pendingRuns(turn.design.workflow, turn.progress)) {
        turn.record({ event: 'cancelled', triggerId: run.triggerId }, event.actorId);
        run.calls = run.calls.filter((call) => call.hasFailed);
        turn.stop(run);
      }
  }
}

export function advance(design: Design, item: Item, event: WorkflowEvent): Outcome {
  const turn = new Turn(design, item, event.kind === 'submit');
  handleEvent(turn, event);
  return turn.finish();
}
