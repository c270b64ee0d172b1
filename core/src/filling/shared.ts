/** `next`, with each part that equals one of `previous` replaced by that one, so that views can skip it. */
export function sharedWith<Value>(previous: unknown, next: Value): Value {
  const areAlike = typeof previous === 'object' && typeof next === 'object' && previous && next;
  if (previous === next || !areAlike || Array.isArray(previous) !== Array.isArray(next))
    return next;

  const before = previous as Record<string, unknown>;
  const after = (Array.isArray(next) ? [...(next as unknown[])] : { ...next }) as Record<
    string,
    unknown
  >;
  const names = Object.keys(after);
  let isSame = names.length === Object.keys(before).length;
  for (const name of names) {
    // These are known by their identity, which a copy would lose.
    if (name !== 'field' && name !== 'voice') after[name] = sharedWith(before[name], after[name]);
    isSame &&= after[name] === before[name];
  }
  return (isSame ? previous : after) as Value;
}
