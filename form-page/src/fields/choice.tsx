import { canClear, findOptions, isDropdown, isSearched } from '@intray/core/filling/controls';
import { toggled } from '@intray/core/filling/entries';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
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
        value={item.typed}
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
  const { voice } = useSurroundings();
  const { texts, localise } = voice;
  const { multiple } = item.field;
  const [search, setSearch] = useState('');
  const { options, remark } = findOptions(item, search, voice);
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
      {isSearched(item.field) && (
        <label class="muted">
          {texts.searchOptions}
          <input
            type="search"
            onInput={({ currentTarget }) => setSearch(currentTarget.value)}
            onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
          />
        </label>
      )}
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
      {remark && (
        <p class="help" role="status">
          {remark}
        </p>
      )}
      {canClear(item) && (
        <button type="button" class="link" onClick={clear}>
          {texts.clearChoice}
        </button>
      )}
    </fieldset>
  );
}

export function ChoiceQuestion(props: QuestionProps<'choice'>): VNode {
  return isDropdown(props.item.field) && !isSearched(props.item.field) ? (
    <Dropdown {...props} />
  ) : (
    <OptionList {...props} />
  );
}
