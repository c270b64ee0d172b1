/** People as they are pasted: from a mail's recipients, a spreadsheet, or one to a line. */
import { isEmailAddress } from '../answers/email-address';

export interface Addressee {
  email: string;
  name?: string;
}

const ADDRESS = /([^\s,;<>"()[\]]*@[^\s,;<>"()[\]]*)/;
const ADDRESS_WITHOUT_AT = /[\w-]{2,}(\.[a-z][\w-]+)+/g;
const NAME_IN_BRACKETS = /([^\s,;]+@[^\s,;]+) \(([^)]*)\)/g;

function nameIn(text = ''): string | undefined {
  return (
    text
      .replace(/[\s;<>"()[\]]+/g, ' ')
      .replace(/^[ ,]+|[ ,]+$/g, '')
      .replace(/,(?! )/g, ' ') || undefined
  );
}

/** A line without an @ is taken for a title or header, and is listed in `skipped`. */
export function parseAddressList(pasted: string): {
  people: Addressee[];
  invalid: string[];
  skipped: string[];
} {
  const people = new Map<string, Addressee>();
  const invalid: string[] = [];
  const skipped: string[] = [];

  for (const line of pasted.split(/[\r\n]+/)) {
    // Text and addresses alternate, starting and ending with text.
    const parts = line
      .replace(NAME_IN_BRACKETS, '$2 $1')
      .replace(/^\s*\d+[.\t,;]/, '')
      .split(ADDRESS);
    invalid.push(
      ...parts.flatMap((text, index) => (index % 2 === 0 && text.match(ADDRESS_WITHOUT_AT)) || []),
    );
    if (parts.length === 1 && nameIn(line)) skipped.push(line.trim());
    for (let index = 1; index < parts.length; index += 2) {
      const email = (parts[index] ?? '').toLowerCase().replace(/^mailto:|^'|['.]$/g, '');
      const name = nameIn(parts[index - 1]) ?? (parts.length === 3 ? nameIn(parts[2]) : undefined);
      if (!isEmailAddress(email)) invalid.push(email);
      else if (!people.has(email)) people.set(email, { email, name });
    }
  }
  return { people: [...people.values()], invalid, skipped };
}
