import type { FillingView } from '@intray/core/filling/view';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { flex, Row, Stack } from '../ui/layout';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { Items } from './items';
import { ProblemSummary } from './problem-summary';
import { Review } from './review';
import { Spotlight } from './spotlight';
import { useSurroundings } from './surroundings';

function DraftNotice({ draft }: Pick<FillingView, 'draft'>): ReactNode {
  const { voice, session } = useSurroundings();
  const { texts } = voice;
  if (draft === 'none' || !session) return null;
  const isKept = draft === 'kept';
  return (
    <Row wrap justify="center">
      <Hint>{isKept ? texts.draftKept : texts.discarded}</Hint>
      <Button
        variant="link"
        label={isKept ? texts.discard : texts.undo}
        onPress={isKept ? session.discard : session.undoDiscard}
      />
    </Row>
  );
}

export function Step({ view }: { view: FillingView }): ReactNode {
  const { session } = useSurroundings();
  const { texts } = view.voice;
  return (
    <>
      <Spotlight turn={view.turn} style={{ gap: 16 }}>
        {view.summary && <ProblemSummary {...view.summary} />}
        {view.progress !== undefined && <Progress share={view.progress} />}
        <Stack>
          <Hint>{view.caption}</Hint>
          <Text variant="display" level={2}>
            {view.heading}
          </Text>
          <Hint>{view.privacy}</Hint>
        </Stack>
      </Spotlight>
      {view.review ? <Review pages={view.review} /> : <Items key={view.step} items={view.items} />}
      <Stack gap={2}>
        <Row>
          {view.canGoBack && (
            <Button label={texts.back} disabled={view.isSending} onPress={() => session?.back()} />
          )}
          <Button
            variant="primary"
            label={view.isLast ? texts.submit : texts.continue}
            isBusy={view.isSending}
            onPress={() => void session?.proceed()}
            style={flex.fill}
          />
        </Row>
        <DraftNotice draft={view.draft} />
      </Stack>
    </>
  );
}
