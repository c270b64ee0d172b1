import type { FieldOf, Question } from '../forms/schema';
import { checkbox } from './checkbox';
import { choice } from './choice';
import { date } from './date';
import { email } from './email';
import { number } from './number';
import type { QuestionType } from './question-type';
import { text } from './text';

const questionTypes: { [Type in Question['type']]: QuestionType<FieldOf<Type>> } = {
  text,
  email,
  number,
  date,
  choice,
  checkbox,
};

export function typeOf(field: Question): QuestionType {
  return questionTypes[field.type];
}
