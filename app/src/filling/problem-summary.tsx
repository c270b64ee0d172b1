import type { Summary } from '@intray/core/filling/step-view';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReveal } from '../ui/revealing-scroll';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useSurroundings } from './surroundings';

export function ProblemSummary({ title, explanation, links }: Summary): ReactNode {
  const styles = useStyles();
  const { controls } = useSurroundings();
  const reveal = useReveal();

  function follow(id: string): void {
    const control = controls?.get(id);
    control?.focus();
    reveal(control);
  }

  return (
    <View role="alert" style={styles.summary}>
      <Text variant="strong">{title}</Text>
      {explanation ? <Text>{explanation}</Text> : null}
      {links.map(({ id, text }) => (
        <Touchable key={id} role="link" onPress={() => follow(id)} style={styles.link}>
          <Text ink="danger" style={styles.underlined}>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours, textSize }) => ({
  summary: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 2,
    borderColor: colours.danger,
    borderRadius: radius.control,
  },
  link: { justifyContent: 'center', minHeight: textSize > 14 ? 44 : 28 },
  underlined: { textDecorationLine: 'underline' },
}));
