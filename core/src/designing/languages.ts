import type { Design } from '../forms/form-file';
import type { Definition } from '../forms/schema';
import { localiser, type Text } from '../languages/text';

/** Statuses and buttons are read by staff only, so their labels carry over to a new default language. */
export function withLanguages(
  { definition, workflow }: Design,
  { languages, defaultLanguage }: Pick<Definition, 'languages' | 'defaultLanguage'>,
): Design {
  const localise = localiser(defaultLanguage, definition.defaultLanguage);
  const carry = <Part extends { label?: Text }>(part: Part): Part =>
    part.label
      ? { ...part, label: { ...part.label, [defaultLanguage]: localise(part.label) } }
      : part;
  return {
    definition: { ...definition, languages, defaultLanguage },
    workflow: { states: workflow.states.map(carry), triggers: workflow.triggers.map(carry) },
  };
}
