const formats = new Map<string, Intl.DateTimeFormat>();

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Newer engines also take offsets such as +01:00, which know nothing of clock changes.
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

/** The calendar day, as `YYYY-MM-DD`, on which an instant falls in a time zone. */
export function dayIn(timeZone: string, instant: Date): string {
  let format = formats.get(timeZone);
  if (!format) {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    format = new Intl.DateTimeFormat('en-US', { timeZone, ...digits });
    formats.set(timeZone, format);
  }
  return format.format(instant).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}
