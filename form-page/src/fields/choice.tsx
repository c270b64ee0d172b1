import { canClear, isDropdown } from '@intray/core/filling/controls';
import { toggled } from '@intray/core/filling/entries';
import type { VNode } from 'preact';
import { useSurroundings } from '../page/surroundings';
import { Descriptions, LabelText } from './captions';
import { controlAttributes, controlId, describedBy, type QuestionProps } from './controls';
import { Labelled } from './typed';

function Dropdown({ item, onEnter }: QuestionProps<'choice'>): VNode {
  const { texts, localise } = useSurroundings().voice;
  return (
    <Labelled item={item}>
      <select
        {...controlAttributes(item)}
        value={String(item.entry ?? '')}
        onInput={({ currentTarget }) => onEnter(currentTarget.value)}
      >
        <option value="">{texts.choose}</option>
        {item.field.options.map(({ value, label }) => (
          <option key={value} value={value}>
            {localise(label)}
          </option>
        ))}
      </select>
    </Labelled>
  );
}

function OptionList({ item, onEnter }: QuestionProps<'choice'>): VNode {
  const { texts, localise } = useSurroundings().voice;
  const { options, multiple } = item.field;
  const chosen = [item.entry].flat();

  function clear(): void {
    onEnter('');
    document.getElementById(controlId(item.id))?.focus();
  }

  return (
    <fieldset aria-describedby={describedBy(item)}>
      <legend>
        <LabelText item={item} />
      </legend>
      <Descriptions item={item} />
      {options.map(({ value, label }, index) => (
        <label key={value} class="option">
          <input
            type={multiple ? 'checkbox' : 'radio'}
            id={index === 0 ? controlId(item.id) : undefined}
            name={item.id}
            value={value}
            checked={chosen.includes(value)}
            onInput={() => onEnter(multiple ? toggled(item.entry, value) : value)}
          />
          {localise(label)}
        </label>
      ))}
      {canClear(item) && (
        <button type="button" class="link" onClick={clear}>
          {texts.clearChoice}
        </button>
      )}
    </fieldset>
  );
}

export function ChoiceQuestion(props: QuestionProps<'choice'>): VNode {
  return isDropdown(props.item.field) ? <Dropdown {...props} /> : <OptionList {...props} />;
}
