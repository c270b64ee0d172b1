/** The work of one event on a copy of the item. `advance` is its only user. */
import type { Answers } from '../answers/answers';
import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import { limits } from '../limits';
import { listFirstApprovals } from './buttons';
import { listMatchingTimers } from './deadlines';
import type { HistoryEvent } from './history';
import {
  getRunActions,
  type Effect,
  type Item,
  type OpenCall,
  type Outcome,
  type Progress,
  type Run,
} from './item';
import type { Action, Trigger } from './schema';
import { isFinal, matchesStatus } from './states';

type Cause = Pick<Run, 'actorId' | 'comment' | 'actions'> & { visit?: number };

export class Turn {
  readonly item: Item;
  readonly progress: Progress;
  readonly effects: Effect[] = [];
  changes = 0;
  /** If true, `finish` schedules every matching timer that has not fired. */
  needsTimers: boolean;
  readonly design: Design;
  private readonly isSubmit: boolean;
  private readonly followers: (() => void)[] = [];

  constructor(design: Design, item: Item, isSubmit: boolean) {
    this.design = design;
    this.isSubmit = isSubmit;
    this.progress = JSON.parse(JSON.stringify(item.progress)) as Progress;
    this.item = { ...item, progress: this.progress };
    this.needsTimers = isSubmit;
  }

  record(event: HistoryEvent, actorId: string | null = null): void {
    this.effects.push({ kind: 'record', event, actorId });
  }

  /** The triggers that `fits` picks and whose condition holds, in the order listed. */
  matching(fits: (trigger: Trigger) => boolean): Trigger[] {
    const scope = { definition: this.design.definition, values: this.item.values };
    return this.design.workflow.triggers.filter(
      (trigger) => fits(trigger) && holds(trigger.condition, scope),
    );
  }

  getActions(run: Run): Action[] {
    return getRunActions(this.design.workflow, run);
  }

  /** Fires the triggers of `kind` that match the item's status. */
  fireTriggers(kind: Trigger['kind'], comment?: string): void {
    const cause = { actorId: null, comment, visit: this.progress.visit };
    const matchesTrigger = (trigger: Trigger): boolean =>
      trigger.kind === kind && matchesStatus(this.design.workflow, trigger, this.item.status);
    for (const trigger of this.matching(matchesTrigger)) this.fire(trigger, cause);
  }

  /** Runs `mail` without a trigger, with the usual retries. */
  sendNotification(mail: Action | undefined): void {
    if (mail) this.fire({ id: '', actions: [mail] }, { actorId: null, actions: [mail] });
  }

  fire(
    { id: triggerId, actions }: Pick<Trigger, 'id' | 'actions'>,
    cause: Cause = { actorId: null },
  ): void {
    const { progress } = this;
    const run = {
      ...cause,
      id: ++progress.lastRun,
      triggerId,
      visit: cause.visit ?? progress.visit,
      next: 0,
      calls: [],
      changes: 0,
    };
    progress.runs.push(run);
    // A new item must never show in an inbox that it is about to leave.
    for (const action of this.isSubmit ? actions : []) {
      if (action.type === 'inbox') this.move(action.params.inboxId, null, triggerId);
    }
    this.proceed(run);
  }

  /** Carries out a run's actions up to its next call. */
  proceed(run: Run): void {
    run.waitingFor = undefined;
    const actions = this.getActions(run);
    for (
      let action = actions[run.next];
      action && run.waitingFor === undefined;
      action = actions[run.next]
    ) {
      const index = run.next++;
      if (action.type === 'setStatus') this.setStatus(run, action.params.state);
      else if (action.type === 'assign')
        this.assign(action.params.userId ?? null, null, run.triggerId);
      else if (action.type !== 'inbox') this.startCall(run, index);
      else if (run.id > (this.progress.lastRunOfSubmit ?? 0) && !this.isSubmit)
        this.move(action.params.inboxId, null, run.triggerId);
    }
    run.changes = this.changes;
  }

  stop(run: Run): void {
    run.next = limits.actions;
    run.waitingFor = undefined;
  }

  attempt(run: Run, call: OpenCall, delayMinutes = 0): void {
    this.effects.push({
      kind: 'call',
      run: run.id,
      action: call.action,
      attempt: ++call.attempt,
      delayMinutes,
    });
  }

  assign(userId: string | null, actorId: string | null, triggerId?: string): void {
    if (userId === this.item.assigneeId) return;
    this.item.assigneeId = userId;
    const isOwnDoing = userId === null || userId === actorId;
    this.record(
      isOwnDoing
        ? { event: userId ? 'claimed' : 'released', triggerId }
        : { event: 'assigned', userId, triggerId },
      actorId,
    );
  }

  move(inboxId: string, actorId: string | null, triggerId?: string): void {
    if (inboxId === this.item.inboxId) return;
    this.item.inboxId = inboxId;
    this.record({ event: 'moved', inboxId, triggerId }, actorId);
  }

  recordPress(triggerId: string, actorId: string): void {
    this.progress.pressedBy = { ...this.progress.pressedBy, [triggerId]: actorId };
    // A claim by the first approver would block the second approver.
    const isFirstApproval = listFirstApprovals(this.design.workflow).some(
      ({ id }) => id === triggerId,
    );
    if (isFirstApproval && this.item.assigneeId === actorId) this.assign(null, null);
  }

  setValues(values: Answers): void {
    this.item.values = values;
    this.needsTimers = true;
  }

  /**
   * Sets the status and resets fired timers, except those with `fromReceipt`, which fire once per
   * item.
   */
  enterStatus(status: string): void {
    const { progress } = this;
    const { workflow } = this.design;
    this.item.status = status;
    this.needsTimers = true;
    progress.visit++;
    progress.firedTimers = progress.firedTimers.filter((timerId) =>
      workflow.triggers.some(({ id, fromReceipt }) => id === timerId && fromReceipt),
    );
    if (isFinal(workflow, status)) this.withdrawRequest(null);
  }

  /** Queues the `statusChange` triggers for the transition from `from` to the current status. */
  queueStatusTriggers(from: string, comment?: string): void {
    const to = this.item.status;
    const cause = { actorId: null, comment, visit: this.progress.visit };
    const triggers = this.matching(
      ({ kind, fromState = from, toState = to }) =>
        kind === 'statusChange' && fromState === from && toState === to,
    );
    this.followers.push(...triggers.map((trigger) => () => this.fire(trigger, cause)));
  }

  withdrawRequest(actorId: string | null): void {
    if (this.progress.request) this.record({ event: 'requestWithdrawn' }, actorId);
    this.progress.request = undefined;
  }

  /** Starts the rules that follow on status changes, then the timers of the status that the item ends in. */
  finish(): Outcome {
    const { item, progress, effects } = this;
    for (let follower = this.followers.shift(); follower; follower = this.followers.shift())
      follower();
    progress.runs = progress.runs.filter(({ calls }) => calls.length > 0);
    if (this.isSubmit) progress.lastRunOfSubmit = progress.lastRun;

    for (const { id } of this.needsTimers ? listMatchingTimers(this.design, item) : []) {
      if (!progress.firedTimers.includes(id))
        effects.push({ kind: 'timer', triggerId: id, visit: progress.visit });
    }
    return { item, effects };
  }

  private startCall(run: Run, action: number): void {
    const call = { action, attempt: 0, retriesUsed: 0 };
    run.calls.push(call);
    run.waitingFor = action;
    this.attempt(run, call);
  }

  private setStatus(run: Run, to: string): void {
    const { item, progress } = this;
    const { triggerId, comment } = run;
    const from = item.status;
    const hasMovedOn = run.visit !== progress.visit;
    if (from === to && !hasMovedOn) return;
    if (hasMovedOn || ++this.changes > limits.automaticChanges) {
      progress.wasLooping ||= !hasMovedOn;
      this.record(
        hasMovedOn
          ? { event: 'changeDropped', triggerId, from, to }
          : { event: 'loopStopped', triggerId },
      );
      if (!hasMovedOn) this.effects.push({ kind: 'alert' });
      return this.stop(run);
    }

    this.record({ event: 'statusChanged', triggerId, from, to }, run.actorId);
    this.enterStatus(to);
    run.visit = progress.visit;
    this.queueStatusTriggers(from, comment);
  }
}
