import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Labelled, useControlStyles, type Labelling } from './labelled';
import { flex } from './layout';
import { OptionList } from './option-list';
import { Popover } from './popover';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface Props<Value> extends Labelling {
  options: SelectOption<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** Shown while nothing is chosen. */
  prompt?: string;
  disabled?: boolean;
  ref?: Ref<View>;
}

export function Select<Value>(props: Props<Value>): ReactNode {
  const { options, value, onChange, prompt, disabled, ref, ...labelling } = props;
  const { label, error } = labelling;
  const { t } = useTranslation();
  const control = useControlStyles();
  const descriptionId = useId();
  const anchor = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? prompt ?? t('choose');

  return (
    <Labelled {...labelling} descriptionId={descriptionId}>
      <View ref={anchor} collapsable={false}>
        <Touchable
          ref={ref}
          aria-label={`${label}: ${shown}`}
          aria-describedby={descriptionId}
          aria-haspopup="dialog"
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
          style={[control.box, styles.row, !!error && control.invalid]}
        >
          <Text ink={chosen ? 'ink' : 'muted'} numberOfLines={1} style={flex.fill}>
            {shown}
          </Text>
          <Icon glyph={ChevronDown} ink="ink" />
        </Touchable>
      </View>
      {isOpen && (
        <Popover label={label} anchor={anchor} onClose={close}>
          <OptionList
            role="listbox"
            label={label}
            options={options.map((option) => ({
              ...option,
              isChosen: option === chosen,
              onPress: () => onChange(option.value),
            }))}
            onClose={close}
          />
        </Popover>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 6 } });

export function asOptions(things: { id: string; name: string }[]): SelectOption<string>[] {
  return things.map(({ id, name }) => ({ value: id, label: name }));
}
