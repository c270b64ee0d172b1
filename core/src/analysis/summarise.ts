import type { Analysis } from '../api/routes/analysis';
import { allQuestions, isNumeric } from '../forms/fields';
import type { Design } from '../forms/form-file';
import type { Option } from '../forms/schema';
import type { Tally } from '../inboxes/derive';
import { newestOfEach } from '../newest-of-each';

/** The tallies of many items, added up. */
export interface Total extends Required<Omit<Tally, 'amount'>> {
  count: number;
  sum: number;
}

/** `designs` are the form's versions, newest first. */
export function summarise(
  designs: Design[],
  totals: Total[],
): Pick<Analysis, 'statuses' | 'stays' | 'choices' | 'numbers'> {
  const byName = new Map(
    totals.map((total) => [`${total.kind} ${total.key} ${total.option}`, total]),
  );
  function totalOf(
    kind: Tally['kind'],
    key: string,
    option = '',
  ): { count: number; sum: number; mean: number } {
    const { count = 0, sum = 0 } = byName.get(`${kind} ${key} ${option}`) ?? {};
    return { count, sum, mean: count && sum / count };
  }

  const states = newestOfEach(
    designs.flatMap(({ workflow }) => workflow.states),
    ({ key }) => key,
  );
  const everyVersion = designs
    .filter(({ definition }) => !definition.encrypted)
    .flatMap(({ definition }) =>
      allQuestions(definition).map(({ field }) => ({ label: {}, ...field })),
    );
  const fields = newestOfEach(everyVersion, ({ key }) => key);
  const optionsOf = (key: string): Option[] =>
    newestOfEach(
      everyVersion.flatMap((field) =>
        field.key === key && field.type === 'choice' ? field.options : [],
      ),
      ({ value }) => value,
    );

  return {
    statuses: states.map((state) => ({ ...state, ...totalOf('status', state.key) })),
    stays: states
      .map((state) => ({ ...state, ...totalOf('stay', state.key) }))
      .flatMap((stay) => (stay.count > 0 ? { ...stay, meanSeconds: stay.mean } : [])),
    choices: fields
      .filter(({ type }) => type === 'choice')
      .map(({ key, label }) => ({
        key,
        label,
        options: optionsOf(key).map((option) => ({
          key: option.value,
          label: option.label,
          ...totalOf('choice', key, option.value),
        })),
      })),
    numbers: fields.flatMap((field) =>
      isNumeric(field) ? { ...field, ...totalOf('number', field.key) } : [],
    ),
  };
}
