import { useId, type ReactNode } from 'react';
import { Labelled } from '../../ui/labelled';
import { Tick } from '../../ui/tick';
import type { QuestionProps } from './question-props';

export function CheckboxQuestion({
  item,
  labelling,
  controlRef,
  onEnter,
}: QuestionProps<'checkbox'>): ReactNode {
  const descriptionId = useId();
  const isChecked = item.entry === true;
  return (
    <>
      <Tick
        ref={controlRef}
        role="checkbox"
        label={labelling.label}
        remark={labelling.remark}
        aria-describedby={descriptionId}
        isChecked={isChecked}
        onPress={() => onEnter(!isChecked)}
      />
      <Labelled {...labelling} isLabelHidden descriptionId={descriptionId} />
    </>
  );
}
