import { use, useId, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { DirtyContext } from './dirty-context';
import { Labelled, useControlStyles, type Labelling } from './labelled';
import { flex, Row } from './layout';

export interface TextFieldProps extends Labelling, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  /** Stand beside the box, as a unit or a button does. */
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, remark, isLabelHidden, hint, error, onChange, before, after, ...input } = props;
  const control = useControlStyles();
  const markDirty = use(DirtyContext);
  const descriptionId = useId();
  return (
    <Labelled {...{ label, remark, isLabelHidden, hint, error, descriptionId }}>
      <Row>
        {before}
        <TextInput
          aria-label={remark ? `${label} ${remark}` : label}
          aria-describedby={descriptionId}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          autoComplete="off"
          onChangeText={(text) => {
            markDirty?.();
            onChange(text);
          }}
          style={[
            control.box,
            control.text,
            flex.fill,
            input.multiline && {
              minHeight: getMultilineHeight(input.value),
              textAlignVertical: 'top',
            },
            !!error && control.invalid,
          ]}
          {...input}
        />
        {after}
      </Row>
    </Labelled>
  );
}

const LINE_HEIGHT = 22;
const MIN_LINE_COUNT = 4;
const MAX_LINE_COUNT = 12;

function getMultilineHeight(text: string): number {
  const lineCount = text.split('\n').length + 1;
  return LINE_HEIGHT * Math.min(MAX_LINE_COUNT, Math.max(MIN_LINE_COUNT, lineCount));
}
