import { displayByKey } from '@intray/core/answers/describe';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { toggled } from '@intray/core/filling/entries';
import { headlineFields } from '@intray/core/inboxes/headline';
import { limits } from '@intray/core/limits';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyring } from '../encryption/queries';
import { useUnsealed } from '../encryption/unsealed';
import { useDesign } from '../inboxes/designs';
import { useInboxes, useItemsEverywhere } from '../inboxes/queries';
import { useDownload } from '../server/download';
import { Loaded } from '../server/loaded';
import { Panel } from '../settings/section';
import { useFormats } from '../shell/formats';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { useReader } from '../submissions/reader';
import { Banner } from '../ui/banner';
import { Button, IconButton } from '../ui/button';
import { flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Tick } from '../ui/tick';
import { EraseDialog } from './erase-dialog';

const MOST_FOUND = 200;

function FoundItem({
  item,
  isChosen,
  onPress,
}: {
  item: SubmissionSummary & { inboxId: string };
  isChosen: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('privacy');
  const formats = useFormats();
  const readerOf = useReader();
  const { values } = useUnsealed(item);
  const definition = useDesign(item)?.definition;
  const link = useLink(to.inbox({ inboxId: item.inboxId, submissionId: item.id }));
  if (!definition) return null;
  const reader = readerOf(definition);
  const headline = headlineFields(definition).map(({ key }) =>
    displayByKey(definition, values, key, reader),
  );
  const remark = [
    reader.localise(definition.title),
    ...headline,
    formats.dateAndTime(item.submittedAt),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row>
      <Tick
        role="checkbox"
        label={item.reference}
        remark={remark}
        isChecked={isChosen}
        onPress={onPress}
        style={flex.fill}
      />
      <IconButton label={t('open', { reference: item.reference })} icon={ChevronRight} {...link} />
    </Row>
  );
}

function Found({ search }: { search: string }): ReactNode {
  const { t } = useTranslation(['privacy', 'encryption']);
  const query = useItemsEverywhere(search, MOST_FOUND + 1);
  const hasSealed = useInboxes().data?.some((inbox) => inbox.hasSealed) ?? false;
  const isLocked = useKeyring(hasSealed).data?.isHolder === false && hasSealed;
  const download = useDownload();
  const [ids, setIds] = useState<string[]>([]);
  const [isErasing, setIsErasing] = useState(false);
  const found = query.data ?? [];
  const chosen = found.filter(({ id }) => ids.includes(id));
  const hasAll = chosen.length === found.length;
  if (found.length > MOST_FOUND)
    return <Banner tone="amber" message={t('tooMany', { limit: MOST_FOUND })} />;

  return (
    <Loaded query={query}>
      {() => (
        <Stack gap={2}>
          {isLocked && <Banner tone="amber" icon={Lock} message={t('encryption:notSearched')} />}
          <Text variant="strong" role="status">
            {t('found', { count: found.length })}
          </Text>
          {found.length > 1 && (
            <Tick
              role="checkbox"
              label={t('all')}
              isChecked={hasAll}
              onPress={() => setIds(hasAll ? [] : found.map(({ id }) => id))}
            />
          )}
          {found.map((item) => (
            <FoundItem
              key={item.id}
              item={item}
              isChosen={ids.includes(item.id)}
              onPress={() => setIds(toggled(ids, item.id))}
            />
          ))}
          {found.length > 0 && (
            <Row wrap>
              <Button
                label={t('export')}
                icon={Download}
                disabled={chosen.length === 0}
                isBusy={download.isPending}
                onPress={() =>
                  download.mutate((api) =>
                    api('POST /submissions/archive', {
                      body: { ids: chosen.map(({ id }) => id) },
                      isSlow: true,
                    }),
                  )
                }
              />
              <Button
                variant="danger"
                label={t('erase')}
                icon={Trash}
                disabled={chosen.length === 0}
                onPress={() => setIsErasing(true)}
              />
            </Row>
          )}
          {isErasing && (
            <EraseDialog
              items={chosen}
              onErased={() => setIsErasing(false)}
              onClose={() => setIsErasing(false)}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

/** Finds one person's submissions in every inbox. The search is kept out of the address bar. */
export function PersonPanel(): ReactNode {
  const { t } = useTranslation('privacy');
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const find = (): void => setSearch(typed.trim());
  return (
    <Panel title={t('person')}>
      <TextField
        label={t('who')}
        hint={t('whoHint')}
        maxLength={limits.nameLength}
        autoCapitalize="none"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={find}
        after={<Button label={t('find')} onPress={find} />}
      />
      {search ? <Found key={search} search={search} /> : null}
    </Panel>
  );
}
