/**
 * The shape of a form's definition. It admits unfinished drafts; `publishing/` decides whether one
 * is ready. Unknown properties are refused, because ignoring a misspelt rule would drop it silently.
 */
import { z } from 'zod';
import { condition } from '../conditions/schema';
import { languageTag, storableString, text } from '../languages/schema';
import { limits } from '../limits';
import { KEY_PATTERN } from './identifiers';

export const key = z.string().regex(KEY_PATTERN);

const count = z.int().nonnegative();

const dateLimit = z.union([z.iso.date(), z.literal('today'), z.strictObject({ fieldKey: key })]);

const anyField = z.strictObject({
  key,
  label: text.optional(),
  help: text.optional(),
  required: z.boolean().optional(),
  fromRespondent: z.enum(['name', 'email']).optional(),
  readable: z.boolean().optional(),
  prefill: z.boolean().optional(),
  visibleIf: condition.optional(),
  width: z.enum(['full', 'half', 'third']).optional(),
});

const textField = anyField.extend({
  type: z.literal('text'),
  multiline: z.boolean().optional(),
  min: count.optional(),
  max: count.optional(),
  pattern: storableString.max(limits.patternLength).optional(),
  patternMessage: text.optional(),
  default: storableString.optional(),
  autocomplete: storableString.optional(),
});

const emailField = anyField.extend({
  type: z.literal('email'),
  autocomplete: storableString.optional(),
});

const numberField = anyField.extend({
  type: z.literal('number'),
  default: z.number().optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  decimals: count.max(limits.decimals).optional(),
  unit: storableString.optional(),
});

const dateField = anyField.extend({
  type: z.literal('date'),
  default: z.union([z.iso.date(), z.literal('today')]).optional(),
  min: dateLimit.optional(),
  max: dateLimit.optional(),
});

const option = z.strictObject({
  value: storableString.min(1),
  label: text,
  amount: z.number().optional(),
});

const choiceField = anyField.extend({
  type: z.literal('choice'),
  options: z.array(option),
  default: z.union([storableString, z.array(storableString)]).optional(),
  multiple: z.boolean().optional(),
  display: z.enum(['list', 'dropdown']).optional(),
});

const checkboxField = anyField.extend({
  type: z.literal('checkbox'),
  default: z.boolean().optional(),
});

const fileField = anyField.extend({
  type: z.literal('file'),
  max: count.optional(),
  accept: z.array(storableString).optional(),
});

const signatureField = anyField.extend({ type: z.literal('signature') });

const calculatedField = anyField.extend({
  type: z.literal('calculated'),
  formula: storableString.max(limits.formulaLength),
  decimals: numberField.shape.decimals,
  unit: numberField.shape.unit,
});

const note = anyField.extend({ type: z.literal('note') });

const emptySection = anyField.extend({
  type: z.literal('section'),
  repeat: z.strictObject({ min: count.optional(), max: count.optional() }).optional(),
});

const questions = [
  textField,
  emailField,
  numberField,
  dateField,
  choiceField,
  checkboxField,
  fileField,
  signatureField,
  calculatedField,
] as const;

/** A field that takes an answer. */
export type Question = z.infer<(typeof questions)[number]>;
export type Note = z.infer<typeof note>;
export type Section = z.infer<typeof emptySection> & { fields: Field[] };
export type Field = Question | Note | Section;
export type FieldOf<Type extends Field['type']> = Extract<Field, { type: Type }>;
export type Option = z.infer<typeof option>;
export type DateLimit = z.infer<typeof dateLimit>;

const field: z.ZodType<Field, Field> = z
  .discriminatedUnion('type', [
    ...questions,
    note,
    emptySection.extend({ fields: z.array(z.lazy(() => field)) }),
  ])
  .meta({ id: 'Field' });

const page = z.strictObject({
  key,
  label: text.optional(),
  visibleIf: condition.optional(),
  fields: z.array(field),
});

export const definition = z
  .strictObject({
    defaultLanguage: languageTag,
    languages: z.array(languageTag).min(1).max(limits.languages),
    title: text,
    confirmation: text.optional(),
    encrypted: z.boolean().optional(),
    texts: z
      .record(key, text)
      .optional()
      .describe("The form's own wording of built-in texts, by name"),
    pages: z.array(page).min(1).max(limits.fields),
    officeFields: z
      .array(field)
      .optional()
      .describe('Filled in by staff, and never sent to respondents'),
  })
  .refine(({ languages, defaultLanguage }) => languages.includes(defaultLanguage), {
    path: ['languages'],
    error: 'Must include the default language',
  })
  .refine(({ languages }) => new Set(languages).size === languages.length, {
    path: ['languages'],
    error: 'Names a language twice',
  })
  .meta({ id: 'Definition' });

export type Page = z.infer<typeof page>;
export type Definition = z.infer<typeof definition>;
