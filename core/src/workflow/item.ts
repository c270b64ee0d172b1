import type { Answers } from '../answers/answers';
import type { Design } from '../forms/form-file';
import type { CallResult, CorrectionRequest, HistoryEvent } from './history';
import type { Action, Workflow } from './schema';
import { initialStatus } from './states';

/** A call that has not worked yet. */
export interface OpenCall {
  action: number;
  /** Counts on through retries by hand, so that no two attempts have one number. */
  attempt: number;
  retriesUsed: number;
  hasFailed?: boolean;
}

/** One firing of a trigger. It stays for as long as it has something left to do. */
export interface Run {
  id: number;
  triggerId: string;
  actorId: string | null;
  comment?: string;
  /** Set if `triggerId` is not in the item's workflow: for notifications, and after an upgrade. */
  actions?: Action[];
  /** The stay in a status that it belongs to. */
  visit: number;
  /** The first action that has not started. */
  next: number;
  /** The call that the later actions wait for. */
  waitingFor?: number;
  calls: OpenCall[];
  /** Automatic status changes since the event that started it all. */
  changes: number;
}

export interface Progress {
  /** Counts the item's stays in a status. */
  visit: number;
  firedTimers: string[];
  lastRun: number;
  /** The runs up to this one made their inbox moves at once, on submit. */
  lastRunOfSubmit?: number;
  runs: Run[];
  wasLooping?: boolean;
  /** Values from replies, by name. */
  kept: Record<string, string>;
  /** The id of the last user to press each button, by trigger id. */
  pressedBy?: Record<string, string>;
  request?: CorrectionRequest;
  /** A correction changed which submit triggers match. */
  needsRecheck?: true;
}

export interface Item {
  status: string;
  inboxId: string;
  assigneeId: string | null;
  values: Answers;
  progress: Progress;
}

export interface Attempt {
  run: number;
  action: number;
  attempt: number;
}

/** The item's complete values after a change. For an encrypted item, only the readable ones. */
export interface Amendment {
  values: Answers;
  ciphertext?: string;
}

export type WorkflowEvent =
  | { kind: 'submit'; version: number; actorId?: string }
  | { kind: 'timer'; triggerId: string; visit: number }
  | ({ kind: 'outcome'; result: CallResult } & Attempt)
  | { kind: 'press'; actorId: string; triggerId: string; comment?: string; change?: Amendment }
  | { kind: 'office'; actorId: string; change: Amendment }
  | { kind: 'correct'; actorId: string | null; change: Amendment }
  | { kind: 'ask'; actorId: string; request: CorrectionRequest; notification?: Action }
  | { kind: 'status'; actorId: string; status: string; reason: string; runsRules?: boolean }
  | {
      kind: 'upgrade';
      actorId: string;
      status: string;
      values: Answers;
      previousWorkflow: Workflow;
      versions: { previousVersion: number; version: number };
      expiredTimers: string[];
    }
  | { kind: 'reschedule' }
  | { kind: 'assign'; actorId: string | null; assigneeId: string | null }
  | { kind: 'record'; actorId: string; event: HistoryEvent; notification?: Action }
  | { kind: 'move'; actorId: string; inboxId: string }
  | { kind: 'retry' | 'dismiss' | 'cancel' | 'withdraw' | 'acknowledge'; actorId: string };

export type EventOfKind<Kind> = Extract<WorkflowEvent, { kind: Kind }>;

export type Effect =
  | { kind: 'record'; event: HistoryEvent; actorId: string | null }
  | { kind: 'timer'; triggerId: string; visit: number }
  | ({ kind: 'call'; delayMinutes: number } & Attempt)
  | { kind: 'alert' };

export interface Outcome {
  item: Item;
  effects: Effect[];
}

export function newItem({ workflow }: Design, values: Answers, inboxId = ''): Item {
  const progress = { visit: 1, firedTimers: [], lastRun: 0, runs: [], kept: {} };
  return { status: initialStatus(workflow), inboxId, assigneeId: null, values, progress };
}

export function hasFailed({ runs, wasLooping = false }: Progress): boolean {
  return wasLooping || runs.some(({ calls }) => calls.some((call) => call.hasFailed));
}

export function getRunActions({ triggers }: Workflow, { actions, triggerId }: Run): Action[] {
  return actions ?? triggers.find(({ id }) => id === triggerId)?.actions ?? [];
}
