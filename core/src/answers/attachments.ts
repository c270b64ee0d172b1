import { answersTo } from '../conditions/scope';
import { allQuestions } from '../forms/fields';
import type { Definition } from '../forms/schema';
import { remembered } from '../remembered';
import type { Answers, Attachment } from './answers';

export const fileKeysOf = remembered((definition: Definition) =>
  allQuestions(definition).flatMap(({ field }) => (field.type === 'file' ? field.key : [])),
);

/** Every file among some answers, with its field's key. */
export function attachmentsIn(
  definition: Definition,
  values: Answers,
): (Attachment & { key: string })[] {
  return fileKeysOf(definition).flatMap((key) => {
    const files = answersTo(key, { definition, values }) as (Attachment[] | undefined)[];
    return files.flatMap((inRow) => inRow ?? []).map((file) => ({ ...file, key }));
  });
}

/** The kinds of picture that every screen can show, and that carry no script. */
export function isPicture({ type }: Pick<Attachment, 'type'>): boolean {
  return /^image\/(png|jpeg|gif|webp)$/.test(type);
}
