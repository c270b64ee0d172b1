import type { Design } from '@intray/core/forms/form-file';
import { changesBetween, type Change } from '@intray/core/publishing/changes';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../drafting/names';
import { useLanguageName } from '../languages/names';
import { Icon } from '../ui/icon';
import { Hint } from '../ui/labelled';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { selectedIn } from '../workflow/selection';
import { useTriggerWords } from '../workflow/trigger-words';

const MOST_LISTED = 200;
const FOR_EXPORTS = [
  'question added',
  'question removed',
  'question renamed',
  'question formula',
  'option removed',
  'option renamed',
] as const;

function ChangeRow({ change, design }: { change: Change; design: Design }): ReactNode {
  const { t } = useTranslation('publishing');
  const names = useNames();
  const languageName = useLanguageName();
  const { kind, of, key, label, formerLabel, within } = change;
  const triggerWords = useTriggerWords();
  const { trigger } = selectedIn(design.workflow, { at: 'trigger', key });
  const unlabelled = of === 'trigger' && trigger ? triggerWords.sentence(trigger, design) : key;
  const name = of === 'language' ? languageName(key) : names.text(label) || unlabelled;
  const meaning = FOR_EXPORTS.find((one) => one === `${of} ${kind}`);
  const look = { added: [Plus, 'green'], removed: [Minus, 'red'] } as const;
  const [glyph, tone] =
    kind === 'added' || kind === 'removed' ? look[kind] : ([Pencil, 'grey'] as const);
  return (
    <Row role="listitem" align="flex-start">
      <Icon glyph={glyph} tone={tone} size={18} />
      <Stack fill>
        <Text>
          {t(`changes.${kind}`, {
            subject: t(`subjects.${of}`, { name, within: names.text(within) }),
            former: names.text(formerLabel),
          })}
        </Text>
        <Hint>{meaning && t(`forExports.${meaning}`)}</Hint>
      </Stack>
    </Row>
  );
}

export function ChangeList({ before, after }: { before: Design; after: Design }): ReactNode {
  const { t } = useTranslation('publishing');
  const changes = changesBetween(before, after);
  if (changes.length === 0) return <Text ink="muted">{t('noChanges')}</Text>;
  return (
    <>
      <Stack role="list" gap={2}>
        {changes.slice(0, MOST_LISTED).map((change, index) => (
          <ChangeRow
            key={index}
            change={change}
            design={change.kind === 'removed' ? before : after}
          />
        ))}
      </Stack>
      <Hint>
        {changes.length > MOST_LISTED && t('moreChanges', { count: changes.length - MOST_LISTED })}
      </Hint>
    </>
  );
}
