import type { Attachment } from '../answers/answers';
import { cleanText } from '../answers/clean-text';
import { faulty, type Fault } from '../answers/faults';
import type { FieldOf } from '../forms/schema';
import { limits, MEGABYTE } from '../limits';
import { PRESENCE_ONLY, type QuestionType } from './question-type';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const MEDIA_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;

export function mostFiles({ max }: FieldOf<'file'>): number {
  return Math.min(max || Infinity, limits.filesPerField);
}

/** `accept` holds what an HTML file input takes: `image/*`, `application/pdf` or `.pdf`. */
function isAccepted(
  { name, type }: Omit<Attachment, 'id'>,
  { accept = [] }: FieldOf<'file'>,
): boolean {
  const fits = (kind: string): boolean =>
    kind.startsWith('.')
      ? name.toLowerCase().endsWith(kind)
      : [type, type.replace(/\/.*/, '/*')].includes(kind);
  return accept.length === 0 || accept.some((kind) => fits(kind.toLowerCase()));
}

/** Why a file cannot be the `count`th of a field. */
export function fileFault(
  file: Omit<Attachment, 'id'>,
  count: number,
  field: FieldOf<'file'>,
): Fault | undefined {
  if (count > mostFiles(field)) return { code: 'too_many_files', limit: mostFiles(field) };
  if (file.size > limits.fileBytes)
    return { code: 'file_too_large', limit: limits.fileBytes / MEGABYTE };
  if (file.size <= 0) return { code: 'file_empty' };
  return isAccepted(file, field) ? undefined : { code: 'file_type' };
}

function attachmentFrom(sent: unknown): Attachment | undefined {
  const { id, name, size, type } = (sent ?? {}) as Record<string, unknown>;
  if (
    typeof id !== 'string' ||
    !UUID.test(id) ||
    typeof name !== 'string' ||
    typeof size !== 'number'
  )
    return undefined;
  return {
    id: id.toLowerCase(),
    name: cleanText(name.replace(/[\\/\t\r\n]/g, '_').slice(-limits.nameLength)) || 'file',
    size,
    type:
      typeof type === 'string' && MEDIA_TYPE.test(type)
        ? type.toLowerCase()
        : 'application/octet-stream',
  };
}

export const file: QuestionType<FieldOf<'file'>, Attachment[]> = {
  ...PRESENCE_ONLY,
  accept(sent, field) {
    const files = Array.isArray(sent) ? sent.map(attachmentFrom) : [undefined];
    if (!files.every((one) => one !== undefined)) return faulty('wrong_type');
    const fault = files.map((one, index) => fileFault(one, index + 1, field)).find(Boolean);
    return fault ? { fault } : { value: files.length > 0 ? files : undefined };
  },
  display: (files) => files.map(({ name }) => name).join('\n'),
};
