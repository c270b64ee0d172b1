/** What a designer types into an action, besides its placeholders. */
import { isEmailAddress } from '../answers/email-address';

const HEADER_LINE = /^\s*([\w-]+)\s*:(.*)$/;

export function partsOfAddressList(list = ''): string[] {
  return list.match(/(?:\{\{.*?\}\}|\{%.*?%\}|[^,;\s])+/g) ?? [];
}

export function isAddressList(list: string | undefined): boolean {
  return partsOfAddressList(list).every((part) => part.includes('{') || isEmailAddress(part));
}

export function parseHeaders(lines: string): Record<string, string> {
  const found = lines
    .split('\n')
    .map((line) => HEADER_LINE.exec(line))
    .filter((match) => match !== null);
  return Object.fromEntries(
    found.map(([, name = '', value = '']) => [name.toLowerCase(), value.trim()]),
  );
}

export function areHeaders(lines = ''): boolean {
  return lines
    .replace(/\{%.*?%\}/g, '')
    .split('\n')
    .every((line) => !line.trim() || HEADER_LINE.test(line));
}

export function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** One with loops or conditions can only be judged once it is filled in. */
export function mayGiveJson(template = ''): boolean {
  return template.includes('{%') || isJson(template.replace(/\{\{.*?\}\}/g, '"text"'));
}
