import { searchFor } from '@intray/core/languages/fold';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Hint } from './labelled';
import { flex } from './layout';
import { SearchField } from './search-field';
import { Text } from './text';
import { radius, themedStyles } from './theme';
import { Touchable } from './touchable';

const SEARCH_FROM = { listbox: 13, menu: 18 };
/** A longer list is narrowed by searching, which keeps one of thousands quick. */
const MOST_SHOWN = 120;

export interface ListOption {
  label: string;
  icon?: Glyph;
  isChosen?: boolean;
  isDangerous?: boolean;
  onPress: () => void;
}

interface Props {
  role: 'menu' | 'listbox';
  label: string;
  options: ListOption[];
  onClose: () => void;
}

/** The inside of a menu or a select. The arrow keys move through it. */
export function OptionList({ role, label, options, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const rows = useRef<(View | null)[]>([]);
  const focused = useRef(-1);
  const found = options.filter((option) => searchFor(search)(option.label));
  const shown = found.slice(0, MOST_SHOWN);

  function choose(option: ListOption | undefined): void {
    if (!option) return;
    onClose();
    // Closing hands the focus back to the opener. A command comes after that, and may move it on.
    if (role === 'menu') setTimeout(option.onPress);
    else option.onPress();
  }

  function moveFocus(key: string, from: number, event: { preventDefault(): void }): void {
    const step = { ArrowDown: 1, ArrowUp: -1 }[key];
    if (!step) return;
    event.preventDefault();
    rows.current[(from + step + shown.length) % shown.length]?.focus();
  }

  return (
    <>
      {options.length >= SEARCH_FROM[role] && (
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={search}
            onChange={setSearch}
            onKeyPress={(event) => moveFocus(event.nativeEvent.key, -1, event)}
            onSubmitEditing={() => choose(shown[0])}
          />
          {found.length === 0 && <Hint>{t('nothingFound')}</Hint>}
          {found.length > shown.length && <Hint>{t('typeToNarrow', { count: found.length })}</Hint>}
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        <View
          role={role === 'menu' ? 'menu' : 'radiogroup'}
          aria-label={label}
          onKeyDown={(event) => moveFocus(event.key, focused.current, event)}
          style={styles.list}
        >
          {shown.map((option, index) => (
            <Touchable
              key={index}
              ref={(row) => void (rows.current[index] = row)}
              role={role === 'menu' ? 'menuitem' : 'radio'}
              aria-checked={role === 'menu' ? undefined : Boolean(option.isChosen)}
              onFocus={() => (focused.current = index)}
              onPress={() => choose(option)}
              style={styles.row}
            >
              {option.icon && (
                <Icon glyph={option.icon} ink={option.isDangerous ? 'danger' : 'muted'} />
              )}
              <Text ink={option.isDangerous ? 'danger' : 'ink'} style={flex.fill}>
                {option.label}
              </Text>
              {option.isChosen && <Icon glyph={Check} ink="accent" />}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colours, controlHeight }) => ({
  search: { gap: 4, padding: 8, borderBottomWidth: 1, borderColor: colours.line },
  list: { padding: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: controlHeight,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
}));
