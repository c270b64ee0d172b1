import type { Answer, Answers } from '../answers/answers';
import { allFields, allQuestions, isRepeat } from '../forms/fields';
import { formLocaliser } from '../forms/form-language';
import type { Definition, Question } from '../forms/schema';
import type { Localise } from '../languages/text';

function sampleOf(field: Question, localise: Localise, today: string): Answer {
  switch (field.type) {
    case 'text':
      return localise(field.label);
    case 'email':
      return 'name@example.org';
    case 'number':
    case 'calculated':
      return 1234;
    case 'date':
      return today;
    case 'checkbox':
      return true;
    case 'choice':
      return field.multiple
        ? field.options.slice(0, 2).map(({ value }) => value)
        : (field.options[0]?.value ?? '');
    case 'file':
      return [];
    case 'signature':
      return { path: 'M60 150L130 40L150 160L230 70L250 140L420 100' };
  }
}

/** Made-up answers to every question, for trying a layout. */
export function sampleAnswers(definition: Definition, today: string): Answers {
  const localise = formLocaliser(definition, definition.defaultLanguage);
  const row = Object.fromEntries(
    allQuestions(definition).map(({ field }) => [field.key, sampleOf(field, localise, today)]),
  );
  const repeats = allFields(definition).filter(({ field }) => isRepeat(field));
  return { ...row, ...Object.fromEntries(repeats.map(({ field }) => [field.key, [row, row]])) };
}
