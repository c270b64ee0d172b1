import type { QuestionItem } from '@intray/core/filling/items';
import type { Question as QuestionField } from '@intray/core/forms/schema';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Hint } from '../../ui/labelled';
import { Markdown } from '../markdown';
import { useControlRef, useSurroundings } from '../surroundings';
import { CheckboxQuestion } from './checkbox';
import { ChoiceQuestion } from './choice';
import { FileQuestion } from './file';
import type { QuestionProps } from './question-props';
import { SignatureQuestion } from './signature';
import {
  CalculatedQuestion,
  DateQuestion,
  EmailQuestion,
  NumberQuestion,
  TextQuestion,
} from './typed';

const views: { [Type in QuestionField['type']]: ComponentType<QuestionProps<Type>> } = {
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

export function Question(item: QuestionItem): ReactNode {
  const { editor, session } = useSurroundings();
  const controlRef = useControlRef(item.id);
  const { field, row, label, help, message } = item;
  const View = views[field.type] as ComponentType<QuestionProps>;
  const hint = (
    <>
      {help ? <Markdown source={help} isHelp /> : null}
      <Hint>{item.hint}</Hint>
    </>
  );
  return (
    <View
      item={item}
      labelling={{
        label,
        hint,
        error: message,
        remark: item.remark,
      }}
      controlRef={controlRef}
      // On iOS and Android the return key dismisses the keyboard and must not submit.
      onReturn={Platform.OS === 'web' ? () => void session?.proceed() : undefined}
      onEnter={(entry) => editor?.enter({ key: field.key, row }, entry)}
    />
  );
}
