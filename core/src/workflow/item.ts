import type { Answers } from '../answers/answers';
import type { Design } from '../forms/form-file';
import type { CallResult, HistoryEvent } from './history';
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

export type WorkflowEvent =
  | { kind: 'submit'; version: number }
  | { kind: 'timer'; triggerId: string; visit: number }
  | ({ kind: 'outcome'; result: CallResult } & Attempt)
  | { kind: 'press'; actorId: string; triggerId: string; comment?: string }
  | { kind: 'assign'; actorId: string | null; assigneeId: string | null }
  | { kind: 'note'; actorId: string; text: string; ciphertext?: string }
  | { kind: 'move'; actorId: string; inboxId: string }
  | { kind: 'retry' | 'dismiss' | 'cancel'; actorId: string };

export type Effect =
  | { kind: 'record'; event: HistoryEvent; actorId: string | null }
  | { kind: 'timer'; triggerId: string; visit: number; delayMinutes: number }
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
