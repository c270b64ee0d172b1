import { isEmailAddress } from '../answers/email-address';
import type { FieldOf } from '../forms/schema';
import type { QuestionType } from './question-type';
import { rule } from './rule';
import { text } from './text';

export const email: QuestionType<FieldOf<'email'>, string> = {
  ...text,
  rules: (_field, { string }) =>
    string()
      .defined()
      .test(rule((value: string) => !isEmailAddress(value) && { code: 'not_an_email' })),
};
