import type { FieldOf, Question } from '../forms/schema';
import { calculated } from './calculated';
import { checkbox } from './checkbox';
import { choice } from './choice';
import { date } from './date';
import { email } from './email';
import { file } from './file';
import { number } from './number';
import type { QuestionType } from './question-type';
import { signature } from './signature';
import { text } from './text';

const questionTypes: { [Type in Question['type']]: QuestionType<FieldOf<Type>> } = {
  text,
  email,
  number,
  date,
  choice,
  checkbox,
  file,
  signature,
  calculated,
};

export function typeOf(field: Question): QuestionType {
  return questionTypes[field.type];
}
