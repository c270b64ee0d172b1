/** Brings two people's changes to one draft together. */
import { dequal } from 'dequal';
import { allFields, findField } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { duplicatesIn } from '../publishing/problems';
import { referencedKeys } from './uses';

class Clash extends Error {}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A list of pages, fields, options, statuses or rules by what identifies each; else nothing. */
function byIdentity(list: unknown): Map<unknown, unknown> | undefined {
  if (!Array.isArray(list) || !list.every(isRecord)) return undefined;
  const parts = new Map(
    list.map((part) => [part.key ?? part.id ?? (part.label && part.value), part]),
  );
  return parts.size === list.length && !parts.has(undefined) ? parts : undefined;
}

/** The order of whichever side reordered, with the other's new parts after their own predecessors. */
function mergeOrder(base: unknown[], mine: unknown[], theirs: unknown[]): unknown[] {
  const [inBase, inMine, inTheirs] = [new Set(base), new Set(mine), new Set(theirs)];
  const common = (ids: unknown[]): unknown[] =>
    ids.filter((id) => inBase.has(id) && inMine.has(id) && inTheirs.has(id));
  const leads = mergeValue(common(base), common(mine), common(theirs));
  const [order, other] = dequal(leads, common(mine)) ? [[...mine], theirs] : [[...theirs], mine];
  for (const [index, id] of other.entries()) {
    if (!order.includes(id)) order.splice(order.indexOf(other[index - 1]) + 1, 0, id);
  }
  return order;
}

function mergeValue(base: unknown, mine: unknown, theirs: unknown): unknown {
  if (dequal(mine, base) || dequal(mine, theirs)) return theirs;
  if (dequal(theirs, base)) return mine;

  if (isRecord(mine) && isRecord(theirs) && !('fieldKey' in mine || 'fieldKey' in theirs)) {
    const names = Object.keys({ ...mine, ...theirs });
    const merged = names.map((name) => [
      name,
      mergeValue(isRecord(base) ? base[name] : undefined, mine[name], theirs[name]),
    ]);
    return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
  }

  const [old, own, other] = [base, mine, theirs].map(byIdentity);
  if (!old || !own || !other) throw new Clash();
  // A key follows its label, so a part that both sides lack may live on under a new key.
  const hasLost = [...old.keys()].some((id) => !own.has(id) && !other.has(id));
  if (hasLost && [...own.keys(), ...other.keys()].some((id) => !old.has(id))) throw new Clash();
  const order = mergeOrder([...old.keys()], [...own.keys()], [...other.keys()]);
  return order.flatMap((id) => mergeValue(old.get(id), own.get(id), other.get(id)) ?? []);
}

/** Both sets of changes to `base`, or nothing if they changed the same thing in different ways. */
export function merge<Value>(base: Value, mine: Value, theirs: Value): Value | undefined {
  // As stored, a property that is undefined is one that is absent.
  const stored = (value: Value): unknown => JSON.parse(JSON.stringify(value));
  try {
    return mergeValue(stored(base), stored(mine), stored(theirs)) as Value;
  } catch (error) {
    if (error instanceof Clash) return undefined;
    throw error;
  }
}

function brokenKeys(design: Design): string[] {
  const keys = allFields(design.definition).map(({ field }) => field.key);
  return [
    ...duplicatesIn(keys),
    ...referencedKeys(design).filter((key) => !findField(design.definition, key)),
  ];
}

/** Changes to different parts clash too if together they leave a key doubled, or a reference to nothing. */
export function mergeDesigns<Whole extends Design>(
  base: Whole,
  mine: Whole,
  theirs: Whole,
): Whole | undefined {
  const merged = merge(base, mine, theirs);
  const brokenBefore = new Set([mine, theirs].flatMap(brokenKeys));
  return merged && brokenKeys(merged).every((key) => brokenBefore.has(key)) ? merged : undefined;
}
