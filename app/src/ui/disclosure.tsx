import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { flex, Stack } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({ title, startsOpen = false, children }: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View style={styles.frame}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <Text variant="strong" style={flex.fill}>
          {title}
        </Text>
        <Icon glyph={isOpen ? ChevronDown : ChevronRight} ink="ink" />
      </Touchable>
      {isOpen && (
        <Stack gap={3} style={styles.content}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: { borderTopWidth: 1, borderColor: colours.line },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    marginHorizontal: -6,
    paddingHorizontal: 6,
  },
  content: { paddingTop: 4, paddingBottom: 16 },
}));
