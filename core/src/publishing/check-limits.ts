import { rowLimits } from '../answers/decide';
import { clausesOf } from '../conditions/clauses';
import type { Condition } from '../conditions/schema';
import { allFields, countFields, isRepeat } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { limits } from '../limits';
import type { PublishProblem, Subject } from './problems';

/** The limits that even a draft must keep. */
export function checkLimits({ definition, workflow }: Design): PublishProblem[] {
  const fields = allFields(definition);
  if (fields.length > limits.fields) {
    return [{ code: 'too_many_fields', at: 'form', key: '', limit: limits.fields }];
  }

  const problems: PublishProblem[] = [];
  let cells = 0;
  const checkClauses = (subject: Subject, condition: Condition | undefined): void => {
    if (clausesOf(condition).length <= limits.clauses) return;
    problems.push({ ...subject, code: 'too_many_clauses', limit: limits.clauses });
  };

  for (const { field, level, repeat } of fields) {
    const subject: Subject = { at: 'field', key: field.key };
    if (level > limits.levels)
      problems.push({ ...subject, code: 'too_deep', limit: limits.levels });
    if (repeat && isRepeat(field)) problems.push({ ...subject, code: 'repeat_in_repeat' });
    if (field.type === 'section' && field.repeat) {
      cells += rowLimits(field).min * countFields(field.fields);
      if (cells > limits.cells)
        problems.push({ ...subject, code: 'too_many_cells', limit: limits.cells });
    }
    checkClauses(subject, field.visibleIf);
  }
  for (const { key, visibleIf } of definition.pages) checkClauses({ at: 'page', key }, visibleIf);
  for (const { id, condition } of workflow.triggers) {
    checkClauses({ at: 'trigger', key: id }, condition);
  }
  return problems;
}
