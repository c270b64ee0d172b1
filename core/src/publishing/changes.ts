/** What differs between two designs, as data. The screens put it into words. */
import { dequal } from 'dequal';
import { allFields, type Placed } from '../forms/fields';
import type { Design } from '../forms/form-file';
import type { Field } from '../forms/schema';
import type { Text } from '../languages/text';

export type ChangeKind =
  | 'added'
  | 'removed'
  | 'renamed'
  | 'translated'
  | 'moved'
  | 'nowRequired'
  | 'nowOptional'
  | 'condition'
  | 'encryption'
  | 'formula'
  | 'limits'
  | 'help'
  | 'confirmation'
  | 'actions'
  | 'rules'
  | 'appearance';

export interface Change {
  kind: ChangeKind;
  of: 'form' | 'language' | 'page' | 'question' | 'layout' | 'option' | 'state' | 'trigger';
  label: Text | undefined;
  /** What it is called where it has no label. */
  key: string;
  /** For `renamed`. */
  formerLabel?: Text;
  /** For an option: its field's label. */
  within?: Text;
}

const KINDS: Record<string, ChangeKind> = {
  visibleIf: 'condition',
  condition: 'condition',
  encrypted: 'encryption',
  readable: 'encryption',
  formula: 'formula',
  min: 'limits',
  max: 'limits',
  pattern: 'limits',
  help: 'help',
  confirmation: 'confirmation',
  actions: 'actions',
  ...Object.fromEntries(
    [
      'width',
      'display',
      'multiline',
      'autocomplete',
      'colour',
      'publicLabel',
      'patternMessage',
      'texts',
    ].map((name) => [name, 'appearance']),
  ),
};

const COMPARED_APART = ['key', 'label', 'fields', 'options', 'required'];

type Part = { key: string; label?: Text; required?: boolean } & Record<string, unknown>;

/** As stored, a property that is undefined is one that is absent. */
export function differ(one: unknown, other: unknown): boolean {
  const stored = (value: unknown): unknown =>
    JSON.parse(JSON.stringify(value === false ? null : (value ?? null)));
  return one !== other && !dequal(stored(one), stored(other));
}

function kindsBetween(before: Part, after: Part, language: string): ChangeKind[] {
  const names = Object.keys({ ...before, ...after }).filter(
    (name) => !COMPARED_APART.includes(name),
  );
  const kinds = names.flatMap((name) =>
    differ(before[name], after[name]) ? (KINDS[name] ?? 'rules') : [],
  );
  if (differ(before.required, after.required))
    kinds.unshift(after.required ? 'nowRequired' : 'nowOptional');
  if (differ(before.label, after.label))
    kinds.unshift(before.label?.[language] === after.label?.[language] ? 'translated' : 'renamed');
  return [...new Set(kinds)];
}

/** The fewest keys whose moving explains the new order: all but a longest run that kept its own. */
function movedKeys(before: string[], after: string[]): Set<string> {
  const rank = new Map(before.map((key, index) => [key, index]));
  const runs: { rank: number; key: string; previous?: (typeof runs)[number] }[] = [];
  for (const key of after) {
    const own = rank.get(key);
    if (own === undefined) continue;
    const length = (runs.findIndex((end) => end.rank > own) + 1 || runs.length + 1) - 1;
    runs[length] = { rank: own, key, previous: runs[length - 1] };
  }
  const moved = new Set(after.filter((key) => rank.has(key)));
  for (let kept = runs.pop(); kept; kept = kept.previous) moved.delete(kept.key);
  return moved;
}

export function changesBetween(before: Design, after: Design): Change[] {
  function compare<Kind extends Part>(
    olds: Kind[],
    news: Kind[],
    of: (part: Kind) => Change['of'],
  ): Change[] {
    const oldByKey = new Map(olds.map((part) => [part.key, part]));
    const newKeys = new Set(news.map(({ key }) => key));
    const moved = movedKeys([...oldByKey.keys()], [...newKeys]);
    const change = (kind: ChangeKind, part: Kind): Change => ({
      kind,
      of: of(part),
      key: part.key,
      label: part.label,
      formerLabel: oldByKey.get(part.key)?.label,
    });
    const kindsOf = (part: Kind): ChangeKind[] => {
      const old = oldByKey.get(part.key);
      if (!old) return ['added'];
      const kinds = kindsBetween(
        { ...old, parent: undefined },
        { ...part, parent: undefined },
        after.definition.defaultLanguage,
      );
      return moved.has(part.key) || old.parent !== part.parent ? [...kinds, 'moved'] : kinds;
    };
    return [
      ...news.flatMap((part) => kindsOf(part).map((kind) => change(kind, part))),
      ...olds.filter(({ key }) => !newKeys.has(key)).map((part) => change('removed', part)),
    ];
  }

  function between<Kind extends Part>(
    partsOf: (design: Design) => Kind[],
    of: Change['of'] | ((part: Kind) => Change['of']),
  ): Change[] {
    return compare(partsOf(before), partsOf(after), typeof of === 'string' ? () => of : of);
  }

  const optionsOf = (field: Field | undefined): Part[] =>
    field?.type === 'choice'
      ? field.options.map((option) => ({ ...option, key: option.value }))
      : [];
  const oldFields = new Map(allFields(before.definition).map(({ field }) => [field.key, field]));
  const optionChanges = ({ field }: Placed): Change[] =>
    oldFields.has(field.key)
      ? compare(optionsOf(oldFields.get(field.key)), optionsOf(field), () => 'option').map(
          (one) => ({ ...one, within: field.label }),
        )
      : [];

  return [
    ...between(
      ({ definition }) => [
        {
          ...definition,
          key: '',
          label: definition.title,
          title: null,
          pages: null,
          officeFields: null,
          languages: null,
        },
      ],
      'form',
    ),
    ...between(({ definition }) => definition.languages.map((key) => ({ key })), 'language'),
    ...between(({ definition }) => definition.pages, 'page'),
    ...between(
      ({ definition }) =>
        allFields(definition).map(({ field, parent }) => ({ ...field, parent: parent.key })),
      ({ type }) => (type === 'note' || type === 'section' ? 'layout' : 'question'),
    ),
    ...allFields(after.definition).flatMap(optionChanges),
    ...between(({ workflow }) => workflow.states, 'state'),
    ...between(
      ({ workflow }) => workflow.triggers.map((trigger) => ({ ...trigger, key: trigger.id })),
      'trigger',
    ),
  ];
}
