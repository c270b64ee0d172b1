import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { flex, Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';

export interface HeaderProps {
  title: string;
  /** 2 for a pane beside the screen's main one. */
  level?: 1 | 2;
  isSmall?: boolean;
  onBack?: () => void;
  /** Stand right after the title. */
  badges?: ReactNode;
  actions?: ReactNode;
}

export function Header({
  title,
  level = 1,
  isSmall,
  onBack,
  badges,
  actions,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Bar>
      {onBack && (
        <IconButton label={t('back')} icon={ChevronLeft} onPress={onBack} style={styles.back} />
      )}
      <Row fill>
        <Text
          variant={isSmall ? 'subtitle' : 'title'}
          level={level}
          numberOfLines={1}
          style={flex.shrink}
        >
          {title}
        </Text>
        <Row style={styles.badges}>{badges}</Row>
      </Row>
      {actions}
    </Bar>
  );
}

interface BarProps {
  /** At the bottom, under the thumb, its line is above it. */
  isAtBottom?: boolean;
  wrap?: boolean;
  children: ReactNode;
}

/** A row of controls across a pane. */
export function Bar({ isAtBottom, wrap, children }: BarProps): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap={wrap} style={[styles.bar, isAtBottom ? styles.bottom : styles.top]}>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  bar: {
    alignContent: 'center',
    minHeight: 58,
    paddingHorizontal: gutter,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  top: { paddingVertical: 6, borderBottomWidth: 1 },
  bottom: { paddingVertical: 12, borderTopWidth: 1 },
  badges: { flexShrink: 0, maxWidth: '50%' },
  back: { marginStart: -10, marginEnd: -4 },
}));
