import type { Api } from '@intray/core/api/client';
import type { BulkCommand } from '@intray/core/api/commands';
import type { ErrorCode } from '@intray/core/api/problems';
import type { Match } from '@intray/core/api/routes/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpgradePlan } from '../../casework/upgrade-plan';
import { useServices } from '../../platform/services';
import { useErrorText } from '../../server/errors';
import { CommentField } from '../../submissions/comment-field';
import { Dialog } from '../../ui/dialog';
import { flex, Row, Stack } from '../../ui/layout';
import { Progress } from '../../ui/progress';
import { Select } from '../../ui/select';
import { Text } from '../../ui/text';
import { useColumnLabel } from '../column-label';
import { useInboxChoices } from '../desk';
import { useBulkRun, type BulkResult } from './run';

const MOST_LISTED = 200;

export type BulkKind =
  'claim' | 'release' | 'assign' | 'move' | 'unread' | 'press' | 'retry' | 'upgrade';

/** The commands of a kind to choose from; none if the kind says it all. */
function useVariants(
  kind: BulkKind,
  inboxId: string,
): { label: string; command: BulkCommand }[] | undefined {
  const { users, inboxes, buttons, forms } = useInboxChoices(inboxId);
  const labelOf = useColumnLabel();
  if (kind === 'assign')
    return users.map(({ id, name }) => ({ label: name, command: { kind, userId: id } }));
  if (kind === 'move')
    return inboxes.map(({ id, name }) => ({ label: name, command: { kind, inboxId: id } }));
  if (kind !== 'press') return undefined;
  return buttons.map(({ formId, triggerId, label }) => ({
    label: [
      labelOf({ key: triggerId, label }),
      forms.length > 1 && forms.find(({ id }) => id === formId)?.name,
    ]
      .filter(Boolean)
      .join(' · '),
    command: { kind, formId, triggerId },
  }));
}

function Results({ results, total }: { results: BulkResult[]; total: number }): ReactNode {
  const { t } = useTranslation(['inboxes', 'server']);
  const formatErrorCode = (code: ErrorCode): string =>
    code === 'invalid_answers' ? t('bulk.needsValues') : t(`server:errors.${code}`);
  const refused = results.filter(({ refusal }) => refusal);
  const listed = [...refused, ...results.filter(({ refusal }) => !refusal)].slice(0, MOST_LISTED);
  return (
    <>
      <Progress share={results.length / total} />
      <Text variant="strong" role="status">
        {t('bulk.progress', {
          done: results.length - refused.length,
          total,
          refused: refused.length,
        })}
      </Text>
      <Stack role="list" gap={1}>
        {listed.map(({ id, reference, refusal }) => (
          <Row key={id} role="listitem" gap={4} align="flex-start">
            <Text>{reference}</Text>
            <Text ink={refusal ? 'danger' : 'muted'} style={flex.fill}>
              {refusal ? formatErrorCode(refusal as ErrorCode) : t('bulk.done')}
            </Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}

interface Props {
  kind: BulkKind;
  inboxId: string;
  /** Says which items, as "3 selected" does. */
  scope: string;
  itemsOf: (api: Api) => Promise<Match[]>;
  onClose: (hasActed: boolean) => void;
}

export function BulkDialog({ kind, inboxId, scope, itemsOf, onClose }: Props): ReactNode {
  const { t } = useTranslation('inboxes');
  const services = useServices();
  const variants = useVariants(kind, inboxId);
  const [chosen, setChosen] = useState(-1);
  const [comment, setComment] = useState('');
  const run = useBulkRun(itemsOf, (count) => {
    services.toast(t('bulk.allDone', { count }));
    onClose(true);
  });
  const total = run.items?.length;
  const upgrade = useUpgradePlan(kind === 'upgrade' ? run.items : undefined);
  const command =
    kind === 'upgrade'
      ? upgrade.command
      : variants
        ? variants[chosen]?.command
        : ({ kind } as BulkCommand);
  const hasResults = run.results.length > 0;

  function close(): void {
    run.stop();
    if (!run.isRunning) onClose(hasResults);
  }

  const start = {
    label: t('apply'),
    disabled: !command || !total,
    isBusy: run.isRunning,
    onPress: () =>
      command && run.start(command.kind === 'press' ? { ...command, comment } : command),
  };
  return (
    <Dialog
      title={`${t(`commands.${kind}`)} · ${scope}`}
      width={540}
      action={hasResults && run.results.length === total ? undefined : start}
      error={useErrorText(run.error)}
      onClose={close}
    >
      {hasResults && <Results results={run.results} total={total ?? 0} />}
      {!hasResults && total !== undefined && <Text>{t('bulk.applies', { count: total })}</Text>}
      {!hasResults && variants && (
        <Select
          label={t(`bulk.${kind as 'assign' | 'move' | 'press'}`)}
          options={variants.map(({ label }, value) => ({ label, value }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      {!hasResults && kind === 'press' && (
        <CommentField autoFocus={false} value={comment} onChange={setComment} />
      )}
      {!hasResults && upgrade.plan}
    </Dialog>
  );
}
