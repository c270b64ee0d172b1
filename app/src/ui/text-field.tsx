import { use, useId, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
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
            input.multiline && styles.tall,
            !!error && control.invalid,
          ]}
          {...input}
        />
        {after}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ tall: { minHeight: 88, textAlignVertical: 'top' } });
