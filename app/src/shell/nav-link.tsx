import type { ReactNode } from 'react';
import { Icon, type Glyph } from '../ui/icon';
import { flex } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useLink } from './links';
import type { Destination } from './routes';

interface Props {
  label: string;
  destination: Destination;
  isCurrent: boolean;
  /** Without one, the link is indented under the one above. */
  icon?: Glyph;
  count?: string;
}

export function NavLink({ label, destination, isCurrent, icon, count }: Props): ReactNode {
  const styles = useStyles();
  const ink = isCurrent ? 'accent' : 'ink';
  return (
    <Touchable
      {...useLink(destination)}
      aria-current={isCurrent && 'page'}
      isSelected={isCurrent}
      style={[styles.link, !icon && styles.indented]}
    >
      {icon && <Icon glyph={icon} ink={ink} />}
      <Text variant={icon ? 'label' : 'body'} ink={ink} numberOfLines={1} style={flex.fill}>
        {label}
      </Text>
      {count ? (
        <Text variant="caption" ink={ink}>
          {count}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = themedStyles(({ controlHeight }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: controlHeight,
    marginBottom: 2,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  indented: { paddingStart: 34 },
}));
