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
import { Panel, Panels, Section } from '../settings/section';
import { useMember } from '../sign-in/queries';
import { useSession } from '../sign-in/session';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { PersonPanel } from './person-panel';

function ArchivePanel(): ReactNode {
  const { t } = useTranslation('privacy');
  const download = useDownload();
  const [saved, setSaved] = useState<number[]>([]);

  function save(body: ArchivePart, index: number): void {
    download.mutate((api) => api('POST /organisation/archive', { body, isSlow: true }), {
      onSuccess: () => setSaved([...saved, index]),
    });
  }

  const planning = useChange((api) => api('GET /organisation/archive'), {
    then: ({ items: [first, second] }) => first && !second && save(first, 0),
    onError: useErrorToast(),
  });
  const parts = planning.data?.items ?? [];
  return (
    <Panel title={t('archive')}>
      <Text>{t('archiveHint')}</Text>
      <Row wrap>
        {parts.length > 1 ? (
          parts.map((part, index) => (
            <Button
              key={index}
              label={t('part', { number: index + 1, total: parts.length })}
              icon={saved.includes(index) ? Check : Download}
              disabled={download.isPending}
              onPress={() => save(part, index)}
            />
          ))
        ) : (
          <Button
            label={t('exportEverything')}
            icon={Download}
            isBusy={planning.isPending || download.isPending}
            onPress={() => planning.mutate()}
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
  const [typed, setTyped] = useState<string>();
  const closing = useMutation({
    mutationFn: () =>
      session.api('POST /organisation/closing', { body: { name } }).then(session.forget),
    onSuccess: () => services.toast(t('closed')),
  });
  const error = useErrorText(closing.error);
  return (
    <Panel title={t('closing')}>
      <Text>{t('closingHint')}</Text>
      <Row>
        <Button variant="danger" label={t('closing')} icon={Trash} onPress={() => setTyped('')} />
      </Row>
      {typed !== undefined && (
        <Dialog
          title={t('closingTitle', { name })}
          action={{
            label: t('closeForGood'),
            variant: 'danger',
            disabled: typed.trim() !== name,
            isBusy: closing.isPending,
            onPress: () => closing.mutate(),
          }}
          error={error}
          onClose={() => setTyped(undefined)}
        >
          <Text>{t('closingHint')}</Text>
          <TextField
            label={t('typeName')}
            hint={name}
            value={typed}
            onChange={setTyped}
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
