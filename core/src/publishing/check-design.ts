import type { DesignChoices, PublishedKey } from '../api/routes/forms';
import { allFields, allQuestions, isOnOfficePage, positionOfPage } from '../forms/fields';
import type { Design } from '../forms/form-file';
import type { Definition } from '../forms/schema';
import { isWritten } from '../languages/text';
import { checkCondition } from './check-condition';
import { checkField } from './check-field';
import { checkLimits } from './check-limits';
import { checkWorkflow } from './check-workflow';
import { duplicatesIn, problemsAt, type PublishProblem } from './problems';
import { shapeOf } from './published-keys';

/** What a design is measured against besides itself. */
export interface Surroundings {
  publishedKeys: readonly PublishedKey[];
  choices: DesignChoices;
}

function checkPages(definition: Definition): PublishProblem[] {
  const repeated = duplicatesIn(definition.pages.map(({ key }) => key));
  return definition.pages.flatMap((page) =>
    problemsAt('page', page.key, [
      repeated.has(page.key) && 'duplicate_key',
      page.fields.length === 0 && definition.pages.length > 1 && 'empty_container',
      ...(page.visibleIf
        ? checkCondition(page.visibleIf, definition, positionOfPage(definition, page))
        : []),
    ]),
  );
}

function checkFields(definition: Definition, published: readonly PublishedKey[]): PublishProblem[] {
  const fields = allFields(definition);
  const repeated = duplicatesIn(fields.map(({ field }) => field.key));
  const shapes = new Map(published.map(({ key, shape }) => [key, shape]));
  return fields.flatMap((placed) => {
    const { key } = placed.field;
    return problemsAt('field', key, [
      repeated.has(key) && 'duplicate_key',
      shapes.has(key) && shapes.get(key) !== shapeOf(placed) && 'type_changed',
      ...checkField(placed, definition),
    ]);
  });
}

export function checkDefinition(
  definition: Definition,
  published: readonly PublishedKey[],
): PublishProblem[] {
  return [
    ...problemsAt('form', '', [
      !isWritten(definition.title, definition.defaultLanguage) && 'missing_title',
      allQuestions(definition).every(isOnOfficePage) && 'no_questions',
    ]),
    ...checkFields(definition, published),
    ...checkPages(definition),
  ];
}

/** Everything that stands in the way of publishing. */
export function checkDesign(design: Design, surroundings: Surroundings): PublishProblem[] {
  return [
    ...checkLimits(design),
    ...checkDefinition(design.definition, surroundings.publishedKeys),
    ...checkWorkflow(design, surroundings.choices),
  ];
}
