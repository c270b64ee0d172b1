import Search from 'lucide-react-native/icons/search';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { useControlStyles } from './labelled';
import { useTheme } from './theme';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'onKeyPress'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, onChange, ...input }: Props): ReactNode {
  const { colours } = useTheme();
  const control = useControlStyles();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        onChangeText={onChange}
        style={[control.box, control.text, styles.input]}
        {...input}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingStart: 34 },
  icon: { position: 'absolute', start: 11, pointerEvents: 'none' },
});
