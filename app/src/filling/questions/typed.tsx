/** The questions that are answered by typing. */
import { keypadFor } from '@intray/core/filling/controls';
import { unitLeads } from '@intray/core/notation/numbers';
import { useId, type ReactNode } from 'react';
import { Labelled } from '../../ui/labelled';
import { Text } from '../../ui/text';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { useSurroundings } from '../surroundings';
import type { QuestionProps } from './question-props';

function typedProps({
  item,
  labelling,
  controlRef,
  onEnter,
  onReturn,
}: Readonly<QuestionProps>): TextFieldProps {
  return {
    ...labelling,
    ref: controlRef,
    value: item.typed,
    onChange: onEnter,
    onSubmitEditing: onReturn,
  };
}

export function TextQuestion(props: QuestionProps<'text'>): ReactNode {
  const { multiline, autocomplete = 'off' } = props.item.field;
  const autoComplete = autocomplete as TextFieldProps['autoComplete'];
  return <TextField {...typedProps(props)} multiline={multiline} autoComplete={autoComplete} />;
}

export function EmailQuestion(props: QuestionProps<'email'>): ReactNode {
  return (
    <TextField
      {...typedProps(props)}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function NumberQuestion(props: QuestionProps<'number'>): ReactNode {
  const { language } = useSurroundings().voice;
  const { field } = props.item;
  const unit = field.unit && {
    [unitLeads(field.unit, language) ? 'before' : 'after']: <Text ink="muted">{field.unit}</Text>,
  };
  return <TextField {...typedProps(props)} {...unit} inputMode={keypadFor(field)} />;
}

export function CalculatedQuestion({ item, labelling }: QuestionProps<'calculated'>): ReactNode {
  return (
    <Labelled {...labelling} descriptionId={useId()}>
      <Text variant="subtitle" role="status" aria-label={`${item.label}: ${item.typed}`}>
        {item.typed || '–'}
      </Text>
    </Labelled>
  );
}

export function DateQuestion(props: QuestionProps<'date'>): ReactNode {
  return <TextField {...typedProps(props)} autoCorrect={false} />;
}
