/** The questions that are answered by typing. */
import { keypadFor } from '@intray/core/filling/controls';
import { unitLeads } from '@intray/core/notation/numbers';
import type { ComponentChildren, TargetedEvent, VNode } from 'preact';
import { useSurroundings } from '../page/surroundings';
import { Descriptions, LabelText } from './captions';
import { controlAttributes, controlId, type QuestionProps } from './controls';

interface TypedAttributes extends ReturnType<typeof controlAttributes> {
  value: string;
  onInput: (event: TargetedEvent<HTMLInputElement | HTMLTextAreaElement>) => void;
}

function typedAttributes({
  item,
  onEnter,
}: Pick<QuestionProps, 'item' | 'onEnter'>): TypedAttributes {
  return {
    ...controlAttributes(item),
    value: item.typed,
    onInput: ({ currentTarget }) => onEnter(currentTarget.value),
  };
}

interface LabelledProps extends Pick<QuestionProps, 'item'> {
  unit?: string;
  children: ComponentChildren;
}

export function Labelled({ item, unit, children }: LabelledProps): VNode {
  return (
    <>
      <label for={controlId(item.id)}>
        <LabelText item={item} />
        {unit && <span class="unseen"> ({unit})</span>}
      </label>
      <Descriptions item={item} />
      {children}
    </>
  );
}

export function TextQuestion(props: QuestionProps<'text'>): VNode {
  const { multiline, autocomplete } = props.item.field;
  const attributes = { ...typedAttributes(props), autocomplete };
  return (
    <Labelled item={props.item}>
      {multiline ? <textarea rows={4} {...attributes} /> : <input type="text" {...attributes} />}
    </Labelled>
  );
}

/** A text input: one of type "email" turns müller.example into xn--mller-kva.example. */
export function EmailQuestion(props: QuestionProps<'email'>): VNode {
  const { autocomplete } = props.item.field;
  return (
    <Labelled item={props.item}>
      <input
        type="text"
        inputmode="email"
        autocapitalize="none"
        dir="ltr"
        spellcheck={false}
        autocomplete={autocomplete}
        {...typedAttributes(props)}
      />
    </Labelled>
  );
}

/** A text input: one of type "number" drops what it cannot read, and changes under the scroll wheel. */
export function NumberQuestion(props: QuestionProps<'number'>): VNode {
  const { language } = useSurroundings().voice;
  const { field } = props.item;
  const { unit } = field;
  return (
    <Labelled item={props.item} unit={unit}>
      <div class={unit && unitLeads(unit, language) ? 'amount unit-first' : 'amount'}>
        <input type="text" inputmode={keypadFor(field)} {...typedAttributes(props)} />
        {unit && <span aria-hidden="true">{unit}</span>}
      </div>
    </Labelled>
  );
}

export function DateQuestion(props: QuestionProps<'date'>): VNode {
  return (
    <Labelled item={props.item}>
      <input type="text" spellcheck={false} {...typedAttributes(props)} />
    </Labelled>
  );
}

export function CalculatedQuestion({ item }: QuestionProps<'calculated'>): VNode {
  return (
    <Labelled item={item}>
      <output id={controlId(item.id)} name={item.id}>
        {item.typed || '–'}
      </output>
    </Labelled>
  );
}
