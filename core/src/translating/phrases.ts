/** Every text of a design as one row, for the translations grid and the translator's sheet. */
import type { Design } from '../forms/form-file';
import type { Field } from '../forms/schema';
import { chooseLanguage } from '../languages/choose-language';
import { interfaceLanguages } from '../languages/interface-languages';
import { isWritten, type Text } from '../languages/text';
import { builtInIn } from '../respondent-texts/catalogue';
import { en, type RespondentTexts } from '../respondent-texts/en';
import { getActionTexts, listActionTemplates, type ActionTextName } from '../workflow/action-types';

type Path = (string | number)[];

export type PhraseKind =
  | 'title'
  | 'confirmation'
  | 'page'
  | 'label'
  | 'help'
  | 'patternMessage'
  | 'option'
  | 'status'
  | 'publicStatus'
  | 'button'
  | ActionTextName
  | 'builtIn';

export interface Phrase {
  /** Names the text in a translator's sheet, as in `option.claimType.theft`. */
  id: string;
  kind: PhraseKind;
  text: Text;
  /** What the product itself says where `text` has nothing. */
  builtIn?: Text;
  path: Path;
  /** True if the text appears on no respondent page and in no template. */
  isStaffOnly?: boolean;
}

/** A text that nobody has written in any language is not there to be translated. */
function phrase(kind: PhraseKind, owner: string[], text: Text | undefined, path: Path): Phrase[] {
  const exists = text && Object.keys(text).length > 0;
  return exists ? [{ id: [kind, ...owner].join('.'), kind, text, path }] : [];
}

function fieldPhrases(field: Field, path: Path): Phrase[] {
  const owner = [field.key];
  const options = field.type === 'choice' ? field.options : [];
  const contents = field.type === 'section' ? field.fields : [];
  return [
    ...phrase('label', owner, field.label, [...path, 'label']),
    ...phrase('help', owner, field.help, [...path, 'help']),
    ...(field.type === 'text'
      ? phrase('patternMessage', owner, field.patternMessage, [...path, 'patternMessage'])
      : []),
    ...options.flatMap(({ value, label }, index) =>
      phrase('option', [field.key, value], label, [...path, 'options', index, 'label']),
    ),
    ...contents.flatMap((inner, index) => fieldPhrases(inner, [...path, 'fields', index])),
  ];
}

function markStaffOnly(phrases: Phrase[], isStaffOnly = true): Phrase[] {
  return phrases.map((entry) => ({ ...entry, isStaffOnly }));
}

export function phrasesOf({ definition, workflow }: Design): Phrase[] {
  const builtIns = (Object.keys(en) as (keyof RespondentTexts)[]).map((name): Phrase => ({
    id: `builtIn.${name}`,
    kind: 'builtIn',
    text: definition.texts?.[name] ?? {},
    builtIn: builtInIn(['en', ...definition.languages], name),
    path: ['definition', 'texts', name],
  }));
  const templates = workflow.triggers.flatMap(({ actions }) =>
    actions.flatMap(listActionTemplates),
  );
  const rendersStatus = templates.some((template) => /\{\{-?\s*status\b/.test(template));
  return [
    ...phrase('title', [], definition.title, ['definition', 'title']),
    ...definition.pages.flatMap(({ key, label, fields }, page) => [
      ...phrase('page', [key], label, ['definition', 'pages', page, 'label']),
      ...fields.flatMap((field, index) =>
        fieldPhrases(field, ['definition', 'pages', page, 'fields', index]),
      ),
    ]),
    ...phrase('confirmation', [], definition.confirmation, ['definition', 'confirmation']),
    ...(definition.officeFields ?? [])
      .flatMap((field, index) => fieldPhrases(field, ['definition', 'officeFields', index]))
      // Option labels can be rendered into a letter in the respondent's language.
      .map((entry) => ({ ...entry, isStaffOnly: entry.kind !== 'option' })),
    ...workflow.states.flatMap(({ key, label, publicLabel }, index) => [
      ...markStaffOnly(
        phrase('status', [key], label, ['workflow', 'states', index, 'label']),
        !rendersStatus,
      ),
      ...phrase('publicStatus', [key], publicLabel, ['workflow', 'states', index, 'publicLabel']),
    ]),
    ...workflow.triggers.flatMap(({ id, label, actions }, index) => [
      ...markStaffOnly(phrase('button', [id], label, ['workflow', 'triggers', index, 'label'])),
      ...actions.flatMap((action, position) =>
        Object.entries(getActionTexts(action)).flatMap(([name, text]) =>
          phrase(name as ActionTextName, [id, String(position + 1)], text, [
            'workflow',
            'triggers',
            index,
            'actions',
            position,
            'params',
            name,
          ]),
        ),
      ),
    ]),
    ...builtIns,
  ];
}

export function isMissing({ text, builtIn, isStaffOnly }: Phrase, language: string): boolean {
  if (isStaffOnly && !chooseLanguage(interfaceLanguages, [language])) return false;
  const isUsed = builtIn !== undefined || Object.keys(text).some((tag) => isWritten(text, tag));
  return isUsed && !isWritten(text, language) && !isWritten(builtIn, language);
}

function withValueAt(holder: unknown, [step, ...rest]: Path, value: string): unknown {
  if (step === undefined) return value;
  if (Array.isArray(holder))
    return holder.map((part: unknown, index) =>
      index === step ? withValueAt(part, rest, value) : part,
    );
  const parts = holder as Record<string, unknown> | undefined;
  return { ...parts, [step]: withValueAt(parts?.[step], rest, value) };
}

export function withWording<Whole extends Design>(
  design: Whole,
  { path }: Pick<Phrase, 'path'>,
  language: string,
  wording: string,
): Whole {
  return withValueAt(design, [...path, language], wording) as Whole;
}
