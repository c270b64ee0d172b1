import { kindOf } from '@intray/core/designing/new-parts';
import type { Field, Page } from '@intray/core/forms/schema';
import GitBranch from 'lucide-react-native/icons/git-branch';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Languages from 'lucide-react-native/icons/languages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderHandlers } from 'react-native';
import { useEditor } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { Icon, type Glyph } from '../../ui/icon';
import { flex } from '../../ui/layout';
import { Text, type Ink } from '../../ui/text';
import { radius, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { fieldIcons } from '../field-icons';

export type Entry = { id: string } & (
  | { at: 'form' }
  | { at: 'page'; page: Page; index: number }
  | { at: 'field'; field: Field; level: number }
);

function Mark({ label, glyph, ink }: { label: string; glyph: Glyph; ink: Ink }): ReactNode {
  return (
    <View role="img" aria-label={label}>
      <Icon glyph={glyph} ink={ink} size={14} />
    </View>
  );
}

function useLook(entry: Entry): {
  name: string;
  icon?: Glyph;
  isConditional?: boolean;
  level?: number;
} {
  const { t } = useTranslation('designer');
  const names = useNames();
  if (entry.at === 'form') return { name: t('titleAndLanguages'), icon: Languages };
  if (entry.at === 'page')
    return { name: names.page(entry.page, entry.index), isConditional: !!entry.page.visibleIf };
  const { field, level } = entry;
  return {
    name: names.field(field),
    icon: fieldIcons[kindOf(field)],
    isConditional: !!field.visibleIf,
    level,
  };
}

type Props = Entry & {
  row: number;
  isSelected: boolean;
  hasProblem: boolean;
  isDropTarget: boolean;
  gripOf?: (row: number) => GestureResponderHandlers;
};

export const OutlineRow = memo(function OutlineRow(props: Props): ReactNode {
  const { at, id, row, isSelected, hasProblem, isDropTarget, gripOf } = props;
  const { t } = useTranslation('designer');
  const styles = useStyles();
  const editor = useEditor();
  const { name, icon, isConditional, level = 1 } = useLook(props);
  const quiet = isSelected ? 'accent' : 'muted';
  return (
    <View>
      <Touchable
        aria-current={isSelected}
        isSelected={isSelected}
        onPress={() => editor.select({ at, key: id })}
        style={[styles.row, { paddingStart: 10 + (level - 1) * 14 }]}
      >
        {icon && <Icon glyph={icon} ink={quiet} />}
        <Text
          variant={icon ? 'body' : 'caption'}
          ink={icon && !isSelected ? 'ink' : quiet}
          numberOfLines={1}
          style={[flex.fill, !icon && styles.page]}
        >
          {name}
        </Text>
        {isConditional && <Mark label={t('conditional')} glyph={GitBranch} ink={quiet} />}
        {hasProblem && <Mark label={t('hasProblem')} glyph={TriangleAlert} ink="danger" />}
      </Touchable>
      {at === 'field' && gripOf && (
        <View
          testID={`grip ${name}`}
          dataSet={{ gesture: 'own' }}
          style={styles.grip}
          {...gripOf(row)}
        >
          <Icon glyph={GripVertical} size={14} />
        </View>
      )}
      {isDropTarget && <View style={styles.dropLine} />}
    </View>
  );
});

const useStyles = themedStyles(({ colours, controlHeight }) => ({
  grip: {
    position: 'absolute',
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: controlHeight - 6,
    height: controlHeight,
    opacity: 0.6,
  },
  dropLine: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colours.accent,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: controlHeight,
    marginBottom: 2,
    paddingEnd: controlHeight - 6,
    borderRadius: radius.control,
  },
  page: { fontWeight: '600' },
}));
