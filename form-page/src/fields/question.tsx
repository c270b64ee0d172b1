import type { QuestionItem } from '@intray/core/filling/items';
import type { Question as QuestionField } from '@intray/core/forms/schema';
import type { FunctionComponent, VNode } from 'preact';
import { useSurroundings } from '../page/surroundings';
import { CheckboxQuestion } from './checkbox';
import { ChoiceQuestion } from './choice';
import type { QuestionProps } from './controls';
import { FileQuestion } from './file';
import { memo } from './memo';
import { SignatureQuestion } from './signature';
import {
  CalculatedQuestion,
  DateQuestion,
  EmailQuestion,
  NumberQuestion,
  TextQuestion,
} from './typed';

const views: { [Type in QuestionField['type']]: FunctionComponent<QuestionProps<Type>> } = {
  text: TextQuestion,
  email: EmailQuestion,
  number: NumberQuestion,
  date: DateQuestion,
  choice: ChoiceQuestion,
  checkbox: CheckboxQuestion,
  file: FileQuestion,
  signature: SignatureQuestion,
  calculated: CalculatedQuestion,
};

export const Question = memo(function Question(item: QuestionItem): VNode {
  const { editor } = useSurroundings();
  const View = views[item.field.type] as FunctionComponent<QuestionProps>;
  const slot = { key: item.field.key, row: item.row };
  return <View item={item} onEnter={(entry) => editor?.enter(slot, entry)} />;
});
