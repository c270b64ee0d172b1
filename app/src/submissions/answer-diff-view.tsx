import { formatDiff, type AnswerDiff } from '@intray/core/amending/diff';
import type { Attachment } from '@intray/core/answers/answers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import type { Definition } from '@intray/core/forms/schema';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { Hint } from '../ui/labelled';
import { flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { useReader } from './reader';

interface Props {
  definition: Definition;
  changes: AnswerDiff;
  renderFile: (file: Attachment) => ReactNode;
}

/** Renders old and new values side by side, followed by the files that were removed. */
export function AnswerDiffView({ definition, changes, renderFile }: Props): ReactNode {
  const { t } = useTranslation('casework');
  const styles = useStyles();
  const lines = formatDiff(definition, changes, useReader()(definition));
  const currentFileIds = attachmentsIn(definition, changes.after).map(({ id }) => id);
  if (lines.length === 0) return null;
  return (
    <Stack gap={2} style={styles.frame}>
      {lines.map(({ label, before = '–', after = '–' }, index) => (
        <Stack key={index} role="group" aria-label={t('changeOf', { label })}>
          <Hint>{label}</Hint>
          <Row align="flex-start">
            <Text ink="muted" selectable style={flex.fill}>
              {before}
            </Text>
            <View role="img" aria-label={t('became')} style={{ paddingTop: 3 }}>
              <Icon glyph={ArrowRight} size={14} />
            </View>
            <Text variant="label" selectable style={flex.fill}>
              {after}
            </Text>
          </Row>
        </Stack>
      ))}
      {attachmentsIn(definition, changes.before)
        .filter(({ id }) => !currentFileIds.includes(id))
        .map(renderFile)}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: { padding: 10, borderRadius: radius.control, backgroundColor: colours.canvas },
}));
