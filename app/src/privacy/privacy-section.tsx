import type { ArchivePart } from '@intray/core/api/routes/privacy';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useDownload } from '../server/download';
import { useErrorText, useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { Section } from '../settings/section';
import { useMember } from '../sign-in/queries';
import { useSession } from '../sign-in/session';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row } from '../ui/layout';
import { Panel, Panels } from '../ui/panels';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { PersonPanel } from './person-panel';

function ArchivePanel(): ReactNode {
  const { t } = useTranslation('privacy');
  const download = useDownload();
  const [downloadedIndices, setDownloadedIndices] = useState<number[]>([]);

  function downloadPart(body: ArchivePart, index: number): void {
    download.mutate((api) => api('POST /organisation/archive', { body, isSlow: true }), {
      onSuccess: () => setDownloadedIndices([...downloadedIndices, index]),
    });
  }

  const partsMutation = useChange((api) => api('GET /organisation/archive'), {
    then: ({ items: [first, second] }) => first && !second && downloadPart(first, 0),
    onError: useErrorToast(),
  });
  const parts = partsMutation.data?.items ?? [];
  return (
    <Panel title={t('archive')}>
      <Text>{t('archiveHint')}</Text>
      <Row wrap>
        {parts.length > 1 ? (
          parts.map((part, index) => (
            <Button
              key={index}
              label={t('part', { number: index + 1, total: parts.length })}
              icon={downloadedIndices.includes(index) ? Check : Download}
              disabled={download.isPending}
              onPress={() => downloadPart(part, index)}
            />
          ))
        ) : (
          <Button
            label={t('exportEverything')}
            icon={Download}
            isBusy={partsMutation.isPending || download.isPending}
            onPress={() => partsMutation.mutate()}
          />
        )}
      </Row>
    </Panel>
  );
}

function ClosingPanel(): ReactNode {
  const { t } = useTranslation('privacy');
  const session = useSession();
  const services = useServices();
  const { name } = useMember().organisation;
  const [input, setInput] = useState<string>();
  const closeMutation = useMutation({
    mutationFn: () =>
      session.api('POST /organisation/closing', { body: { name } }).then(session.clearSession),
    onSuccess: () => services.toast(t('closed')),
  });
  const error = useErrorText(closeMutation.error);
  return (
    <Panel title={t('closing')}>
      <Text>{t('closingHint')}</Text>
      <Row>
        <Button variant="danger" label={t('closing')} icon={Trash} onPress={() => setInput('')} />
      </Row>
      {input !== undefined && (
        <Dialog
          title={t('closingTitle', { name })}
          action={{
            label: t('closeForGood'),
            variant: 'danger',
            disabled: input.trim() !== name,
            isBusy: closeMutation.isPending,
            onPress: () => closeMutation.mutate(),
          }}
          error={error}
          onClose={() => setInput(undefined)}
        >
          <Text>{t('closingHint')}</Text>
          <TextField
            label={t('typeName')}
            hint={name}
            value={input}
            onChange={setInput}
            autoFocus
          />
        </Dialog>
      )}
    </Panel>
  );
}

export function PrivacySection(): ReactNode {
  return (
    <Section name="privacy">
      <Panels>
        <PersonPanel />
        <ArchivePanel />
        <ClosingPanel />
      </Panels>
    </Section>
  );
}
