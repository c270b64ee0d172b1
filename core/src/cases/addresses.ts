import { answerAt, type Answers } from '../answers/answers';
import type { Respondent } from '../api/routes/respondents';
import { omitOfficeFields } from '../forms/office';
import type { Definition } from '../forms/schema';
import { listableFields } from '../inboxes/headline';
import type { Text } from '../languages/text';
import { newestOfEach } from '../newest-of-each';

export interface ItemAddress {
  address: string;
  /** A Liquid template that renders `address`. */
  template: string;
  /** The field's label. Undefined for the sign-in address. */
  label?: Text;
}

/**
 * Lists the item's e-mail addresses. A field may hold a third party's, so the clerk must choose.
 */
export function listEmailAddresses(
  definition: Definition,
  { values, respondent }: { values: Answers; respondent: Respondent | null },
): ItemAddress[] {
  const fieldAddresses = listableFields(omitOfficeFields(definition)).flatMap(
    ({ key, type, label }) => {
      const address = answerAt(values, key);
      return type === 'email' && typeof address === 'string'
        ? { address, label, template: `{{ values.${key} }}` }
        : [];
    },
  );
  const signInAddresses = respondent?.email
    ? [{ address: respondent.email, template: '{{ signedInAs }}' }]
    : [];
  return newestOfEach<ItemAddress>(
    [...signInAddresses, ...fieldAddresses],
    ({ address }) => address,
  );
}
