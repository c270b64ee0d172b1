/** Office fields are designed and stored like any other. Only staff see them. */
import type { Answers } from '../answers/answers';
import { decide } from '../answers/decide';
import { remembered } from '../remembered';
import { allPages, findField } from './fields';
import type { Definition } from './schema';

/** All of a definition that may reach a respondent. */
export const withoutOffice = remembered((definition: Definition): Definition =>
  definition.officeFields ? { ...definition, officeFields: undefined } : definition,
);

/** The office fields as a last page, for deciding and showing them with the rest. */
export const withOfficePage = remembered((definition: Definition): Definition =>
  definition.officeFields?.length
    ? { ...withoutOffice(definition), pages: allPages(definition) }
    : definition,
);

/** Puts what a pass has decided in the place of all answers to the same fields. Any others stay. */
export function replacingAnswers(
  definition: Definition,
  values: Answers,
  decided: Answers,
): Answers {
  const others = Object.entries(values).filter(([key]) => !findField(definition, key));
  return { ...Object.fromEntries(others), ...decided };
}

/** Works out the calculated office fields again, and drops those that the answers now hide. */
export function settleOffice(definition: Definition, values: Answers): Answers {
  const whole = withOfficePage(definition);
  return whole === definition
    ? values
    : replacingAnswers(whole, values, decide(whole, values).values);
}
