import type { Given } from '@intray/core/answers/answers';
import { draftIn } from '@intray/core/filling/draft';
import { formatDate } from '@intray/core/notation/dates';
import type { OutboxEntry } from '@intray/core/outbox/entries';
import { builtInTexts } from '@intray/core/respondent-texts/catalogue';
import { wordRefusal } from '@intray/core/respondent-texts/wording';
import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import type { FormsRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { Card, flex, Pane, Row, Scroll } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { draftPrefix, useOutboxEntries, useSender } from './outbox';

type Props = NativeStackScreenProps<FormsRoutes, 'Device'>;
type Open = (params: FormsRoutes['Fill']) => void;

interface KeptProps {
  title: string | undefined;
  badge: ReactNode;
  detail?: string;
  onDelete?: () => void;
  children?: ReactNode;
}

function Kept({ title, badge, detail, onDelete, children }: KeptProps): ReactNode {
  const { t } = useTranslation(['filling', 'ui']);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card gap={2} role="group" aria-label={title}>
      <Row>
        <Text variant="strong" style={flex.fill}>
          {title}
        </Text>
        {badge}
      </Row>
      {detail ? (
        <Text ink="muted" selectable>
          {detail}
        </Text>
      ) : null}
      {onDelete && (
        <Row wrap>
          {children}
          <Button variant="danger" label={t('ui:delete')} onPress={() => setIsAsking(true)} />
        </Row>
      )}
      {isAsking && onDelete && (
        <Dialog
          title={t('deleteTitle')}
          action={{ label: t('deleteForGood'), variant: 'danger', onPress: onDelete }}
          onClose={() => setIsAsking(false)}
        >
          <Text>{t('deleteHint')}</Text>
        </Dialog>
      )}
    </Card>
  );
}

/** Formats `day` and the first text value, to distinguish entries of the same form. */
function formatEntrySummary(day: string | undefined, values: Given, language: string): string {
  const firstText = Object.values(values).find((answer) => typeof answer === 'string');
  return [day && formatDate(day, language), firstText?.slice(0, 60)].filter(Boolean).join(' · ');
}

function EntryCard({ entry, open }: { entry: OutboxEntry; open: Open }): ReactNode {
  const { t, i18n } = useTranslation('filling');
  const { outbox } = useSender();
  const { id, formId, title } = entry;
  if (entry.state === 'sent')
    return (
      <Kept
        title={title}
        badge={<Badge tone="green" label={t('sent')} />}
        detail={entry.reference}
      />
    );
  const summary = formatEntrySummary(
    entry.submission.filledOn,
    entry.pass ? {} : entry.submission.values,
    i18n.language,
  );
  if (entry.state === 'queued')
    return (
      <Kept
        title={title}
        badge={<Badge tone="amber" label={t('queued')} />}
        detail={`${summary}\n${t('queuedHint')}`}
      />
    );
  return (
    <Kept
      title={title}
      badge={<Badge tone="red" label={t('refused')} />}
      detail={`${summary}\n${wordRefusal(entry.refusal.code, builtInTexts([i18n.language]))}`}
      onDelete={() => void outbox.throwAway(id)}
    >
      <Button
        label={t('edit')}
        onPress={() =>
          open({
            formId,
            entryId: id,
            receivedOn: entry.submission.onBehalf ? entry.submission.filledOn : undefined,
          })
        }
      />
      <Button label={t('sendAgain')} onPress={() => void outbox.sendAgain(id)} />
    </Kept>
  );
}

function LinkBox({ open }: { open: Open }): ReactNode {
  const { t } = useTranslation('filling');
  const { serverUrl } = useServices();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function go(): void {
    const [, site, formId] = /(\w+:\/\/[^/]*)\/?f\/([\da-f-]{36})/.exec(typed.toLowerCase()) ?? [];
    const isOurs = site === serverUrl || site === 'intray://';
    setError(formId ? (isOurs ? undefined : t('otherServer')) : t('notALink'));
    if (formId && isOurs) open({ formId });
  }

  return (
    <TextField
      label={t('link')}
      error={error}
      inputMode="url"
      autoCapitalize="none"
      value={typed}
      onChange={setTyped}
      onSubmitEditing={go}
      after={<Button label={t('open')} onPress={go} />}
    />
  );
}

/** Drafts, and submissions that are queued, refused or sent. */
export function DeviceScreen({ navigation }: Props): ReactNode {
  const { t, i18n } = useTranslation('filling');
  const { lasting } = useServices();
  const prefix = draftPrefix(useSender().owner);
  const entries = useOutboxEntries();
  const [, setDeleted] = useState('');
  const open: Open = (params) => navigation.push('Fill', params);
  const keys = useIsFocused() ? lasting.keys().filter((key) => key.startsWith(prefix)) : [];
  const drafts = keys
    .map((key) => ({ key, ...draftIn(lasting, key).load() }))
    .filter((draft) => (draft.entries ?? draft.sealed) && !draft.outboxId);

  function deleteDraft(key: string): void {
    lasting.removeItem(key);
    setDeleted(key);
  }

  return (
    <Screen title={t('device')} onBack={() => navigation.goBack()}>
      <Pane ground="canvas">
        <Scroll gap={3} maxWidth={680}>
          <LinkBox open={open} />
          {drafts.map(({ key, title, entries: input = {} }) => {
            const [formId = '', entryId, signedInAs, receivedOn] = key
              .slice(prefix.length)
              .split(' ');
            return (
              <Kept
                key={key}
                title={title}
                badge={<Badge label={t('draft')} />}
                detail={formatEntrySummary(receivedOn, signedInAs ? {} : input, i18n.language)}
                onDelete={() => deleteDraft(key)}
              >
                <Button
                  label={t('continue')}
                  onPress={() => open({ formId, entryId, receivedOn })}
                />
              </Kept>
            );
          })}
          {[...entries].reverse().map((entry) => (
            <EntryCard key={entry.id} entry={entry} open={open} />
          ))}
          {drafts.length + entries.length === 0 && (
            <EmptyState icon={Send} title={t('nothing')} message={t('nothingHint')} />
          )}
        </Scroll>
      </Pane>
    </Screen>
  );
}
