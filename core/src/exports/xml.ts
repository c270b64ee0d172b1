/** An item as XML. docs/submission.xsd describes the shape. */
import type { Answers, Attachment, Signature } from '../answers/answers';
import { decide, type Shown, type ShownQuestion } from '../answers/decide';
import { formLocaliser } from '../forms/form-language';
import { appendOfficePage } from '../forms/office';
import type { Definition } from '../forms/schema';
import type { Localise } from '../languages/text';
import { typedNumber } from '../notation/numbers';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export interface ExportedItem {
  id: string;
  reference: string;
  formId: string;
  version: number;
  language: string;
  status: string;
  submittedAt: string;
  values: Answers;
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** For content and attributes alike. What XML cannot hold at all is dropped. */
export function escapeXml(text: string): string {
  return text.replace(
    // eslint-disable-next-line no-control-regex -- these are the characters that XML forbids
    /[&<>"'\u0000-\u001f\ufffe\uffff]/g,
    (character) => ENTITIES[character] ?? '',
  );
}

function element(
  name: string,
  attributes: Record<string, string | number | undefined>,
  content = '',
): string {
  let start = name;
  for (const key in attributes)
    if (attributes[key] !== undefined) start += ` ${key}="${escapeXml(String(attributes[key]))}"`;
  return content ? `<${start}>${content}</${name}>` : `<${start}/>`;
}

function contentOf({ field, value }: ShownQuestion, localise: Localise): string {
  if (value === undefined) return '';
  switch (field.type) {
    case 'choice':
      return field.options
        .filter(
          (option) =>
            option.value === value ||
            (Array.isArray(value) && (value as string[]).includes(option.value)),
        )
        .map((option) =>
          element('option', { label: localise(option.label) }, escapeXml(option.value)),
        )
        .join('');
    case 'file':
      return (value as Attachment[]).map((file) => element('file', { ...file })).join('');
    case 'signature':
      return element('signature', { ...(value as Signature) });
    default:
      return typeof value === 'number'
        ? typedNumber(value, { decimalMark: '.' })
        : escapeXml(typeof value === 'string' ? value : JSON.stringify(value));
  }
}

function fieldsXml(fields: Shown[], localise: Localise): string {
  return fields.reduce((xml, shown) => {
    if (shown.kind === 'note') return xml;
    if (shown.kind === 'section') return xml + fieldsXml(shown.fields, localise);
    const { key, type } = shown.field;
    const label = localise(shown.field.label);
    if (shown.kind === 'question')
      return `${xml}\n${element('field', { key, type, label }, contentOf(shown, localise))}`;
    const rows = shown.rows.map((row) => element('row', {}, fieldsXml(row.fields, localise)));
    return `${xml}\n${element('repeat', { key, label }, rows.join(''))}`;
  }, '');
}

export function submissionXml(definition: Definition, item: ExportedItem): string {
  const { id, reference, formId, version, language, status, submittedAt } = item;
  const localise = formLocaliser(definition, language);
  const fields = decide(appendOfficePage(definition), item.values).pages.flatMap(
    (page) => page.fields,
  );
  const attributes = {
    id,
    reference,
    formId,
    version,
    title: localise(definition.title),
    language,
    status,
    submittedAt,
  };
  return `${element('submission', attributes, `${fieldsXml(fields, localise)}\n`)}\n`;
}
