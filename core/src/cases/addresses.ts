import { answerAt, type Answers } from '../answers/answers';
import type { Respondent } from '../api/routes/respondents';
import { withoutOffice } from '../forms/office';
import type { Definition } from '../forms/schema';
import { listableFields } from '../inboxes/headline';
import type { Text } from '../languages/text';
import { newestOfEach } from '../newest-of-each';

export interface KnownAddress {
  address: string;
  /** The placeholder that stands for it. */
  template: string;
  /** Of the question that it answers. The address that was signed in has none. */
  label?: Text;
}

/** Where a respondent might be reached. An answer may as well be a witness's address, so a clerk picks. */
export function addressesOf(
  definition: Definition,
  { values, respondent }: { values: Answers; respondent: Respondent | null },
): KnownAddress[] {
  const answered = listableFields(withoutOffice(definition)).flatMap(({ key, type, label }) => {
    const address = answerAt(values, key);
    return type === 'email' && typeof address === 'string'
      ? { address, label, template: `{{ values.${key} }}` }
      : [];
  });
  const signedIn = respondent?.email
    ? [{ address: respondent.email, template: '{{ signedInAs }}' }]
    : [];
  return newestOfEach<KnownAddress>([...signedIn, ...answered], ({ address }) => address);
}
