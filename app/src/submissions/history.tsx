import type { HistoryEntry } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '../shell/formats';
import { Icon } from '../ui/icon';
import { Hint } from '../ui/labelled';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useWording } from './wording';

export function History({
  entries,
  design,
}: {
  entries: HistoryEntry[];
  design: Design;
}): ReactNode {
  const word = useWording(design);
  const formats = useFormats();
  return (
    <Stack gap={3} role="list">
      {entries.map((entry, index) => {
        const { icon, text, detail, cause, isTrouble } = word(entry);
        return (
          <Row key={index} role="listitem" align="flex-start">
            <View style={{ paddingTop: 2 }}>
              <Icon glyph={icon} size={16} ink={isTrouble ? 'danger' : 'muted'} />
            </View>
            <Stack fill>
              <Text>{text}</Text>
              {detail ? (
                <Text ink="muted" selectable>
                  {detail}
                </Text>
              ) : null}
              <Hint>{cause}</Hint>
            </Stack>
            <Hint>{formats.moment(entry.at)}</Hint>
          </Row>
        );
      })}
    </Stack>
  );
}
