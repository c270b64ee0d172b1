import type { VNode } from 'preact';
import { Descriptions, LabelText } from './captions';
import { controlAttributes, type QuestionProps } from './controls';

export function CheckboxQuestion({ item, onEnter }: QuestionProps<'checkbox'>): VNode {
  return (
    <>
      <label class="option">
        <input
          type="checkbox"
          {...controlAttributes(item)}
          checked={item.entry === true}
          onInput={({ currentTarget }) => onEnter(currentTarget.checked)}
        />
        <span>
          <LabelText item={item} />
        </span>
      </label>
      <Descriptions item={item} />
    </>
  );
}
