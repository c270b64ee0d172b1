import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Hint } from '../ui/labelled';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, themedStyles, useTheme } from '../ui/theme';
import { Markdown } from './markdown';
import { Spotlight } from './spotlight';
import { useSurroundings } from './surroundings';

interface Props {
  title: string;
  /** The form's `confirmation` text, as Markdown. */
  message: string;
  reference: string | undefined;
  caseLink?: string;
  turn: number;
}

export function Confirmation({ title, message, reference, caseLink, turn }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const { voice, session } = useSurroundings();
  const { texts } = voice;
  const tone = reference ? 'teal' : 'amber';
  return (
    <Spotlight turn={turn} style={styles.frame}>
      <View style={[styles.seal, { backgroundColor: colours.tones[tone].ground }]}>
        <Icon glyph={reference ? Check : Clock} tone={tone} size={28} />
      </View>
      <Stack align="center">
        <Hint>{title}</Hint>
        <Text variant="display" level={2} style={styles.centred}>
          {reference ? texts.sentTitle : texts.queuedTitle}
        </Text>
      </Stack>
      {reference ? (
        <View style={styles.reference}>
          <Text>{texts.reference}</Text>
          <Text variant="title" selectable>
            {reference}
          </Text>
        </View>
      ) : null}
      <Text style={styles.centred}>{reference ? texts.sentBody : texts.queuedBody}</Text>
      {reference && message ? <Markdown source={message} /> : null}
      {caseLink ? (
        <Stack gap={1} align="center">
          <Button
            variant="primary"
            role="link"
            label={texts.followCase}
            onPress={() => void Linking.openURL(caseLink)}
          />
          <Hint>{texts.caseLinkHint}</Hint>
        </Stack>
      ) : null}
      <Button label={texts.again} onPress={() => session?.startAgain()} />
    </Spotlight>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: { alignItems: 'center', gap: 16, paddingVertical: 24 },
  seal: { padding: 14, borderRadius: radius.round },
  centred: { textAlign: 'center' },
  reference: {
    alignItems: 'center',
    alignSelf: 'stretch',
    padding: 16,
    borderRadius: radius.card,
    backgroundColor: colours.canvas,
  },
}));
