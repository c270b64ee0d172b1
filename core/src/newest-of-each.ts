/** Each thing once. Given newest first, each keeps the place and wording of its newest version. */
export function newestOfEach<Thing>(things: Thing[], keyOf: (thing: Thing) => string): Thing[] {
  const seen = new Set<string>();
  return things.filter((thing) => !seen.has(keyOf(thing)) && seen.add(keyOf(thing)));
}
