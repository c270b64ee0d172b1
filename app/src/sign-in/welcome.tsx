import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Icon } from '../ui/icon';
import { Card, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';

interface Props {
  title: string;
  lead?: string;
  children: ReactNode;
}

/** The frame of the screens that come before the office. */
export function Welcome({ title, lead, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
        <Row gap={3}>
          <View style={styles.mark}>
            <Icon glyph={Inbox} ink="onAccent" size={20} />
          </View>
          <Text variant="title">Intray</Text>
        </Row>
        <Card style={styles.card}>
          <Stack gap={1}>
            <Text variant="title" level={1}>
              {title}
            </Text>
            {lead ? <Text ink="muted">{lead}</Text> : null}
          </Stack>
          {children}
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours, isCompact }) => ({
  screen: { flex: 1, backgroundColor: colours.canvas },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 16,
    paddingVertical: 64,
  },
  mark: { padding: 8, borderRadius: radius.control, backgroundColor: colours.accent },
  card: { width: '100%', maxWidth: 400, padding: isCompact ? 20 : 28 },
}));
