import type { Condition } from '@intray/core/conditions/schema';
import type { Field } from '@intray/core/forms/schema';
import GitBranch from 'lucide-react-native/icons/git-branch';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSentence } from '../../conditions/sentence';
import { useEditor, useEditorState } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { Icon } from '../../ui/icon';
import { flex, Row } from '../../ui/layout';
import { useReveal } from '../../ui/revealing-scroll';
import { Text } from '../../ui/text';
import { radius, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Real controls, only to look at: presses, the keyboard and screen readers pass them by. */
export function Inert({ children }: { children: ReactNode }): ReactNode {
  return (
    <View inert aria-hidden style={useStyles().inert}>
      {children}
    </View>
  );
}

function ShownWhen({ condition }: { condition: Condition }): ReactNode {
  const { t } = useTranslation('designer');
  const read = useSentence();
  const sentence = useEditorState(({ draft }) => read(condition, draft.definition));
  return (
    <Row gap={1} style={useStyles().inert}>
      <Icon glyph={GitBranch} size={12} />
      <Text variant="caption" ink="muted" style={flex.fill}>
        {t('shownWhen', { sentence })}
      </Text>
    </Row>
  );
}

/** A field in the preview. Pressing it selects it. */
export function Selectable({ field, children }: { field: Field; children: ReactNode }): ReactNode {
  const { t } = useTranslation('designer');
  const styles = useStyles();
  const editor = useEditor();
  const name = useNames().field(field);
  const isSelected = useEditorState(
    ({ selection }) => selection?.at === 'field' && selection.key === field.key,
  );

  const frame = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (isSelected) reveal(frame.current);
  }, [isSelected, reveal]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Touchable
        aria-label={t('edit', { name })}
        // The outline offers the same to the keyboard, without 300 more stops on the way.
        tabIndex={-1}
        onPress={() => editor.select({ at: 'field', key: field.key })}
        style={[
          styles.target,
          field.type === 'section' && styles.around,
          isSelected && styles.selected,
        ]}
      />
      {children}
      {field.visibleIf && <ShownWhen condition={field.visibleIf} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  inert: { pointerEvents: 'none' },
  frame: { gap: 8 },
  target: {
    position: 'absolute',
    top: -9,
    bottom: -9,
    left: -9,
    right: -9,
    borderRadius: radius.card,
  },
  around: { left: -13, right: -13 },
  selected: { borderWidth: 2, borderColor: colours.accent },
}));
