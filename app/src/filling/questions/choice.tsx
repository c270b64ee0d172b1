import { isDropdown } from '@intray/core/filling/controls';
import { toggled } from '@intray/core/filling/entries';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Labelled } from '../../ui/labelled';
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
  const { texts, localise } = useSurroundings().voice;
  const descriptionId = useId();
  const { field, entry } = item;
  const options = field.options.map(({ value, label }) => ({ value, label: localise(label) }));
  const canClear = !field.multiple && !field.required && Boolean(entry);

  if (isDropdown(field)) {
    const offered = canClear ? [{ value: '', label: texts.clearChoice }, ...options] : options;
    return (
      <Select
        {...labelling}
        ref={controlRef}
        prompt={texts.choose}
        options={offered}
        value={String(entry)}
        onChange={onEnter}
      />
    );
  }

  const chosen = [entry].flat();
  return (
    <Labelled {...labelling} descriptionId={descriptionId}>
      <View
        role={field.multiple ? 'group' : 'radiogroup'}
        aria-label={item.label}
        aria-describedby={descriptionId}
      >
        {options.map(({ value, label }, index) => (
          <Tick
            key={index}
            ref={index === 0 ? controlRef : undefined}
            role={field.multiple ? 'checkbox' : 'radio'}
            label={label}
            isChecked={chosen.includes(value)}
            onPress={() => onEnter(field.multiple ? toggled(entry, value) : value)}
          />
        ))}
      </View>
      {canClear && <Button variant="link" label={texts.clearChoice} onPress={() => onEnter('')} />}
    </Labelled>
  );
}
