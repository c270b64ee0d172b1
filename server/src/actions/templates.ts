/** Fills in placeholders. Each place that text can go has its own engine, which escapes for that place. */
import { rowsAt, type Answer, type Answers } from '@intray/core/answers/answers';
import { displayAnswer } from '@intray/core/answers/describe';
import { dayIn } from '@intray/core/calendar/time-zones';
import { getPublicStatus } from '@intray/core/cases/public-status';
import { escapeXml } from '@intray/core/exports/xml';
import { findField, isQuestion } from '@intray/core/forms/fields';
import { localiser } from '@intray/core/languages/text';
import { formatDate } from '@intray/core/notation/dates';
import type { Reader } from '@intray/core/questions/question-type';
import { remembered } from '@intray/core/remembered';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import { templateEngine, type PlaceholderName } from '@intray/core/workflow/placeholders';
import { findState } from '@intray/core/workflow/states';
import { Drop, toValue, type Liquid } from 'liquidjs';
import { getCaseLink } from '../cases/link';
import { pluginFunctions } from '../integrations/plugins';
import { CallFailure } from '../platform/outbound/failure';
import { linkTo } from '../submissions/design';
import type { CallContext } from './performer';

/** Stands where `{{ answersTable }}` did. No answer can hold it, since answers lose their control characters. */
export const TABLE_MARK = '\u0001';

/** People read its words, as in "Rented"; machines and comparisons get its value. */
class Worded extends Drop {
  readonly #value: unknown;
  readonly #words: () => string;

  constructor(value: unknown, words: () => string) {
    super();
    this.#value = value;
    this.#words = words;
  }

  get text(): string {
    return this.#words();
  }

  override valueOf(): unknown {
    return this.#value;
  }

  toJSON(): unknown {
    return this.#value;
  }
}

function plain(given: unknown): string {
  const value: unknown = toValue(given) ?? '';
  if (Array.isArray(value) && value.every((part) => typeof part === 'string'))
    return value.join(', ');
  return typeof value === 'string' ? value : JSON.stringify(value);
}

const ESCAPES = {
  words: (value: unknown) => (value instanceof Worded ? value.text : plain(value)),
  plain,
  json: (value: unknown) => JSON.stringify(toValue(value) ?? null),
  xml: (value: unknown) => escapeXml(plain(value)),
  url: (value: unknown) => encodeURIComponent(plain(value)),
  header: (value: unknown) =>
    plain(value)
      .replace(/\s+/g, ' ')
      .replace(/[^ -~]+/g, encodeURIComponent),
};

export type Place = keyof typeof ESCAPES;

export function readerFor({ design: { definition }, language }: CallContext['item']): Reader {
  return {
    ...respondentTexts(definition, language),
    language,
    localise: localiser(language, definition.defaultLanguage),
  };
}

const scopeOf = remembered(
  (context: CallContext): Record<PlaceholderName | 'values' | 'kept', unknown> => {
    const { item, callId, comment = '', now, pendingKeys = [] } = context;
    const { id, reference, language, organisation, design } = item;
    const reader = readerFor(item);

    function worded(values: Answers): Record<string, unknown> {
      const entries = Object.entries(values).map(([key, value]) => {
        const field = findField(design.definition, key)?.field;
        if (!field || !isQuestion(field)) return [key, rowsAt(values, key).map(worded)] as const;
        const words = (): string => displayAnswer(field, value as Answer, reader) ?? '';
        return [
          key,
          new Worded(value, Array.isArray(value) ? () => words().replaceAll('\n', ', ') : words),
        ] as const;
      });
      return Object.fromEntries<unknown>(entries);
    }

    function day(instant: Date): Worded {
      const value = dayIn(organisation.timeZone, instant);
      return new Worded(value, () => formatDate(value, language));
    }

    const templateValues = worded(item.values);
    for (const key of pendingKeys) {
      const label = reader.localise(findField(design.definition, key)?.field.label);
      templateValues[key] = new Worded('', () => `[${label}]`);
    }

    return {
      ...{ id, reference, language, callId, comment },
      values: templateValues,
      kept: item.progress.kept,
      answersTable: TABLE_MARK,
      link: linkTo(context, item),
      caseLink: getCaseLink(context, item) ?? '',
      signedInAs: item.respondent?.email ?? '',
      status: new Worded(item.status, () =>
        reader.localise(findState(design.workflow, item.status)?.label),
      ),
      publicStatus: getPublicStatus(design, item),
      submittedOn: day(new Date(item.submittedAt)),
      today: day(now),
      form: reader.localise(design.definition.title),
      organisation: organisation.name,
    };
  },
);

const sharedEngine = remembered(templateEngine as (escape: (value: unknown) => string) => Liquid);

export async function renderEach(
  context: CallContext,
  templates: Record<string, string>,
): Promise<Record<string, string>> {
  const entries = Object.entries(templates).map(
    async ([name, template]) => [name, await render(context, template, 'plain')] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

const MOST_FUNCTION_CALLS = 20;

/**
 * A plug-in's function answers later, while rendering must end at once to keep to its time limit. So
 * the template is rendered again with each result, until none is missing.
 */
async function renderWithPlugins(
  context: CallContext,
  template: string,
  place: Place,
): Promise<string> {
  const engine = templateEngine(ESCAPES[place]);
  const results = new Map<string, unknown>();
  const missing: (() => Promise<unknown>)[] = [];
  if (place === 'json') engine.registerFilter('json', (value: unknown) => value);
  for (const [name, call] of await pluginFunctions(context)) {
    engine.registerFilter(name, (...given: unknown[]) => {
      const key = JSON.stringify([name, given]);
      if (!results.has(key))
        missing.push(async () => results.set(key, await call(given.map(toValue))));
      return results.get(key);
    });
  }
  while (results.size <= MOST_FUNCTION_CALLS) {
    const text = engine.parseAndRenderSync(template, scopeOf(context)) as string;
    const [next] = missing.splice(0);
    if (!next) return text;
    await next();
  }
  throw new Error(`A template can call plug-in functions ${MOST_FUNCTION_CALLS} times`);
}

export async function render(
  context: CallContext,
  template: string | undefined,
  place: Place,
): Promise<string> {
  if (!template?.includes('{')) return template ?? '';
  try {
    // Other requests get their turn between templates that may loop.
    if (template.includes('{%')) await new Promise(setImmediate);
    if (template.includes('|')) return await renderWithPlugins(context, template, place);
    return sharedEngine(ESCAPES[place]).parseAndRenderSync(template, scopeOf(context)) as string;
  } catch (error) {
    throw new CallFailure('bad_template', (error as Error).message);
  }
}
