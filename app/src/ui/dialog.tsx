import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { DirtyContext } from './dirty-context';
import { Row, Stack } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { useTheme } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  /** The dialog's purpose. Without one it only informs, and its button says Close. */
  action?: ButtonProps;
  /** A lesser action, set apart from the other two. */
  aside?: ButtonProps;
  /** Why the action failed. What was entered stays. */
  error?: string;
  width?: number;
  children: ReactNode;
}

export function Dialog({
  title,
  onClose,
  action,
  aside,
  error,
  width = 460,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, gutter } = useTheme();
  const stretch = isCompact && styles.stretch;
  const [dirtyState, setDirtyState] = useState<'clean' | 'dirty' | 'warned'>('clean');
  const markDirty = useCallback(() => setDirtyState('dirty'), []);
  const handleCloseRequest = (): void =>
    dirtyState === 'dirty' && action ? setDirtyState('warned') : onClose();
  return (
    <Overlay dims label={title} onClose={handleCloseRequest} placement={{ width }}>
      <Text variant="subtitle" level={2} style={{ padding: gutter, paddingBottom: 12 }}>
        {title}
      </Text>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack gap={4} style={{ paddingHorizontal: gutter, paddingVertical: 4 }}>
          <DirtyContext value={markDirty}>{children}</DirtyContext>
        </Stack>
      </ScrollView>
      <Stack gap={3} style={{ padding: gutter }}>
        {error ? <Banner tone="red" message={error} /> : null}
        {dirtyState === 'warned' && <Banner tone="amber" message={t('discardsTyping')} />}
        <Row wrap justify="flex-end">
          {aside && <Button {...aside} style={styles.aside} />}
          <Button label={action ? t('cancel') : t('close')} onPress={onClose} style={stretch} />
          {action && <Button variant="primary" {...action} style={stretch} />}
        </Row>
      </Stack>
    </Overlay>
  );
}

const styles = StyleSheet.create({ stretch: { flexGrow: 1 }, aside: { marginEnd: 'auto' } });
