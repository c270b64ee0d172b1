import type { DescribedPage } from '@intray/core/answers/describe';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { Divider, flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { AnswerLines } from './answer-lines';
import { useSurroundings } from './surroundings';

export function Review({ pages }: { pages: DescribedPage[] }): ReactNode {
  const { voice, session } = useSurroundings();
  const { texts } = voice;
  return pages.map(({ key, label, lines }) => (
    <Stack key={key} gap={2}>
      <Divider />
      <Row>
        <Text variant="strong" level={label ? 3 : undefined} style={flex.fill}>
          {label}
        </Text>
        <Button
          variant="link"
          label={texts.change}
          aria-label={`${texts.change} ${label}`}
          onPress={() => session?.goTo(key)}
        />
      </Row>
      <AnswerLines lines={lines} notAnswered={texts.notAnswered} />
    </Stack>
  ));
}
