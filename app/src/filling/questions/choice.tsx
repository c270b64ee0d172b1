import { canClear, findOptions, isDropdown, isSearched } from '@intray/core/filling/controls';
import { toggled } from '@intray/core/filling/entries';
import { useId, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Hint, Labelled } from '../../ui/labelled';
import { SearchField } from '../../ui/search-field';
import { Select } from '../../ui/select';
import { Tick } from '../../ui/tick';
import { useSurroundings } from '../surroundings';
import type { QuestionProps } from './question-props';

export function ChoiceQuestion({
  item,
  labelling,
  controlRef,
  onEnter,
}: QuestionProps<'choice'>): ReactNode {
  const { voice } = useSurroundings();
  const { texts, localise } = voice;
  const [search, setSearch] = useState('');
  const descriptionId = useId();
  const ticks = useRef<(View | null)[]>([]);
  const { field, entry } = item;
  const found = isDropdown(field) ? { ...field, remark: '' } : findOptions(item, search, voice);
  const options = found.options.map(({ value, label }) => ({ value, label: localise(label) }));

  if (isDropdown(field)) {
    const offered = canClear(item)
      ? [{ value: '', label: texts.clearChoice }, ...options]
      : options;
    return (
      <Select
        {...labelling}
        ref={controlRef}
        prompt={texts.choose}
        options={offered}
        value={item.typed}
        onChange={onEnter}
      />
    );
  }

  const chosen = [entry].flat();

  function stepByArrow(event: KeyboardEvent): void {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (!step || field.multiple) return;
    event.preventDefault();
    const next =
      (options.findIndex(({ value }) => value === entry) + step + options.length) % options.length;
    onEnter(options[next]?.value ?? '');
    ticks.current[next]?.focus();
  }

  return (
    <Labelled {...labelling} descriptionId={descriptionId}>
      {isSearched(field) && (
        <SearchField label={texts.searchOptions} value={search} onChange={setSearch} />
      )}
      <View
        role={field.multiple ? 'group' : 'radiogroup'}
        aria-label={item.label}
        aria-describedby={descriptionId}
        onKeyDown={stepByArrow}
      >
        {options.map(({ value, label }, index) => (
          <Tick
            key={index}
            ref={(tick) => {
              ticks.current[index] = tick;
              if (index === 0) controlRef(tick);
            }}
            role={field.multiple ? 'checkbox' : 'radio'}
            label={label}
            isChecked={chosen.includes(value)}
            onPress={() => onEnter(field.multiple ? toggled(entry, value) : value)}
          />
        ))}
      </View>
      <Hint>{found.remark}</Hint>
      {canClear(item) && (
        <Button variant="link" label={texts.clearChoice} onPress={() => onEnter('')} />
      )}
    </Labelled>
  );
}
