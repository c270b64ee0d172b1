/** Undo and redo, over any value. */

const MOST_STEPS = 200;

export interface Timeline<Value> {
  past: Value[];
  present: Value;
  future: Value[];
  /** What the last change was about. Changes with one topic in a row, such as typing, undo as one. */
  topic?: string;
}

export function startTimeline<Value>(present: Value): Timeline<Value> {
  return { past: [], present, future: [] };
}

export function record<Value>(
  timeline: Timeline<Value>,
  next: Value,
  topic?: string,
): Timeline<Value> {
  const continues = topic !== undefined && topic === timeline.topic;
  const past = continues ? timeline.past : [...timeline.past, timeline.present].slice(-MOST_STEPS);
  return { past, present: next, future: [], topic };
}

export function undo<Value>(timeline: Timeline<Value>): Timeline<Value> {
  const { past, present, future } = timeline;
  const previous = past[past.length - 1];
  if (previous === undefined) return timeline;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redo<Value>(timeline: Timeline<Value>): Timeline<Value> {
  const [next, ...future] = timeline.future;
  if (next === undefined) return timeline;
  return { past: [...timeline.past, timeline.present], present: next, future };
}
