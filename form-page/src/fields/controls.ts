/** How a question's control is named, described and found. */
import type { QuestionItem } from '@intray/core/filling/items';
import type { FieldOf, Question } from '@intray/core/forms/schema';
import type { Entry } from '@intray/core/questions/question-type';

export interface QuestionProps<Type extends Question['type'] = Question['type']> {
  item: QuestionItem<FieldOf<Type>>;
  onEnter: (entry: Entry) => void;
}

export type Described = Pick<QuestionItem, 'id' | 'help'> &
  Partial<Pick<QuestionItem, 'hint' | 'message'>>;

export function controlId(itemId: string): string {
  return `field-${itemId}`;
}

export function describedBy({ id, help, hint, message }: Described): string | undefined {
  const parts = [help && `help-${id}`, hint && `hint-${id}`, message && `message-${id}`];
  return parts.filter(Boolean).join(' ') || undefined;
}

interface ControlAttributes {
  id: string;
  name: string;
  'aria-describedby': string | undefined;
  'aria-invalid': true | undefined;
  'aria-required': true | undefined;
}

export function controlAttributes(item: QuestionItem): ControlAttributes {
  return {
    id: controlId(item.id),
    name: item.id,
    'aria-describedby': describedBy(item),
    'aria-invalid': item.message ? true : undefined,
    'aria-required': item.field.required ? true : undefined,
  };
}

/** Scrolls to the label and not the control, which would leave the question off the screen. */
export function focusControl(itemId: string): void {
  const control = document.getElementById(controlId(itemId));
  control?.closest('.field')?.scrollIntoView();
  control?.focus({ preventScroll: true });
}
