import type { QuestionItem } from '@intray/core/filling/items';
import type { FieldOf, Question } from '@intray/core/forms/schema';
import type { Entry } from '@intray/core/questions/question-type';
import type { Labelling } from '../../ui/labelled';
import type { Control } from '../surroundings';

export interface QuestionProps<Type extends Question['type'] = Question['type']> {
  item: QuestionItem<FieldOf<Type>>;
  labelling: Labelling;
  controlRef: (control: Control | null) => void;
  onReturn: (() => void) | undefined;
  onEnter: (entry: Entry) => void;
}
