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
import { useGlobalSearch, useInboxes } from '../inboxes/queries';
import { useDownload } from '../server/download';
import { Loaded } from '../server/loaded';
import { useFormats } from '../shell/formats';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { useDesign } from '../submissions/designs';
import { useReader } from '../submissions/reader';
import { Banner } from '../ui/banner';
import { Button, IconButton } from '../ui/button';
import { flex, Row, Stack } from '../ui/layout';
import { Panel } from '../ui/panels';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Tick } from '../ui/tick';
import { EraseDialog } from './erase-dialog';

const MAX_RESULTS = 200;

function SearchResultRow({
  item,
  isSelected,
  onPress,
}: {
  item: SubmissionSummary & { inboxId: string };
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('privacy');
  const formats = useFormats();
  const getReader = useReader();
  const { values } = useUnsealed(item);
  const definition = useDesign(item)?.definition;
  const link = useLink(to.inbox({ inboxId: item.inboxId, submissionId: item.id }));
  if (!definition) return null;
  const reader = getReader(definition);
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
        isChecked={isSelected}
        onPress={onPress}
        style={flex.fill}
      />
      <IconButton label={t('open', { reference: item.reference })} icon={ChevronRight} {...link} />
    </Row>
  );
}

function SearchResults({ search }: { search: string }): ReactNode {
  const { t } = useTranslation(['privacy', 'encryption']);
  const query = useGlobalSearch(search, MAX_RESULTS + 1);
  const hasSealed = useInboxes().data?.some((inbox) => inbox.hasSealed) ?? false;
  const isLocked = useKeyring(hasSealed).data?.isHolder === false && hasSealed;
  const download = useDownload();
  const [ids, setIds] = useState<string[]>([]);
  const [isErasing, setIsErasing] = useState(false);
  const results = query.data ?? [];
  const selected = results.filter(({ id }) => ids.includes(id));
  const isAllSelected = selected.length === results.length;
  if (results.length > MAX_RESULTS)
    return <Banner tone="amber" message={t('tooMany', { limit: MAX_RESULTS })} />;

  return (
    <Loaded query={query}>
      {() => (
        <Stack gap={2}>
          {isLocked && <Banner tone="amber" icon={Lock} message={t('encryption:notSearched')} />}
          <Text variant="strong" role="status">
            {t('found', { count: results.length })}
          </Text>
          {results.length > 1 && (
            <Tick
              role="checkbox"
              label={t('all')}
              isChecked={isAllSelected}
              onPress={() => setIds(isAllSelected ? [] : results.map(({ id }) => id))}
            />
          )}
          {results.map((item) => (
            <SearchResultRow
              key={item.id}
              item={item}
              isSelected={ids.includes(item.id)}
              onPress={() => setIds(toggled(ids, item.id))}
            />
          ))}
          {results.length > 0 && (
            <Row wrap>
              <Button
                label={t('export')}
                icon={Download}
                disabled={selected.length === 0}
                isBusy={download.isPending}
                onPress={() =>
                  download.mutate((api) =>
                    api('POST /submissions/archive', {
                      body: { ids: selected.map(({ id }) => id) },
                      isSlow: true,
                    }),
                  )
                }
              />
              <Button
                variant="danger"
                label={t('erase')}
                icon={Trash}
                disabled={selected.length === 0}
                onPress={() => setIsErasing(true)}
              />
            </Row>
          )}
          {isErasing && (
            <EraseDialog
              items={selected}
              onErased={() => setIsErasing(false)}
              onClose={() => setIsErasing(false)}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

/** Searches all inboxes for one person's items. The search text is deliberately not in the URL. */
export function PersonPanel(): ReactNode {
  const { t } = useTranslation('privacy');
  const [input, setInput] = useState('');
  const [search, setSearch] = useState('');
  const submitSearch = (): void => setSearch(input.trim());
  return (
    <Panel title={t('person')}>
      <TextField
        label={t('who')}
        hint={t('whoHint')}
        maxLength={limits.nameLength}
        autoCapitalize="none"
        value={input}
        onChange={setInput}
        onSubmitEditing={submitSearch}
        after={<Button label={t('find')} onPress={submitSearch} />}
      />
      {search ? <SearchResults key={search} search={search} /> : null}
    </Panel>
  );
}
