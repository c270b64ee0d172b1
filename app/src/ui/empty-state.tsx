import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, themedStyles, useTheme } from './theme';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills a pane that has nothing else to show, and says what to do about it. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap={2} style={styles.frame}>
      <View style={styles.disc}>
        <Icon glyph={icon} ink="accent" size={24} />
      </View>
      <Text variant="subtitle" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text ink="muted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      <Row wrap justify="center" style={styles.actions}>
        {children}
      </Row>
    </Stack>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().frame}>
      <ActivityIndicator aria-label={t('loading')} color={useTheme().colours.accent} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
  disc: {
    marginBottom: 8,
    padding: 14,
    borderRadius: radius.round,
    backgroundColor: colours.selection,
  },
  text: { maxWidth: 400, textAlign: 'center' },
  actions: { marginTop: 8 },
}));
