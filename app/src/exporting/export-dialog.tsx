import { ApiError } from '@intray/core/api/problems';
import type { ExportRequest } from '@intray/core/api/routes/documents';
import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { useMutation, useQuery } from '@tanstack/react-query';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyring } from '../encryption/queries';
import { EncryptionTools } from '../encryption/tools-context';
import { useDesk, useInboxChoices } from '../inboxes/desk';
import { useServices } from '../platform/services';
import { useErrorText } from '../server/errors';
import { useApi } from '../sign-in/session';
import { Dialog } from '../ui/dialog';
import { Hint } from '../ui/labelled';
import { Stack } from '../ui/layout';
import { Progress } from '../ui/progress';
import { asOptions, Select } from '../ui/select';
import { Switch } from '../ui/switch';

interface Props {
  /** The ticked items. Without any, it is all that match the filter. */
  ids: string[];
  onClose: () => void;
}

/** The first half is the server's reading; the second is the file's arrival. */
function ExportProgress({
  progressId,
  received,
}: {
  progressId: string;
  received: number;
}): ReactNode {
  const { t } = useTranslation('exporting');
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['export', progressId],
    queryFn: () => api('GET /exports', { query: { progressId } }),
    refetchInterval: 400,
    enabled: received === 0,
    gcTime: 0,
  });
  const share = received > 0 ? 0.5 + received / 2 : (data?.share ?? 0);
  return (
    <Stack gap={1} role="status">
      <Progress share={share} />
      <Hint>{share < 0.5 ? t('reading') : t('writing')}</Hint>
    </Stack>
  );
}

export function ExportDialog({ ids, onClose }: Props): ReactNode {
  const { t, i18n } = useTranslation('exporting');
  const api = useApi();
  const services = useServices();
  const { inboxId, inbox, filter } = useDesk();
  const loadTools = use(EncryptionTools);
  const isOnDevice = Boolean(inbox?.hasSealed);
  const keyring = useKeyring(isOnDevice).data;
  const stylesheets = useInboxChoices(inboxId).layouts.filter(({ kind }) => kind === 'xsl');
  const language = interfaceLanguageFor([i18n.language]);
  const [request, setRequest] = useState<ExportRequest>({
    format: 'xlsx',
    columns: inbox?.columns.length ? 'inbox' : 'all',
    separator: language === 'de' ? ';' : ',',
    language,
    filter: ids.length > 0 ? {} : filter,
    ids: ids.length > 0 ? ids : undefined,
  });
  const [received, setReceived] = useState(0);
  const cancel = useRef<() => void>(undefined);
  const set = (change: Partial<ExportRequest>): void => setRequest({ ...request, ...change });

  const run = useMutation({
    async mutationFn(progressId: string) {
      setReceived(0);
      if (isOnDevice && !keyring?.isHolder) throw new ApiError('sealed');
      const file = await api('POST /inboxes/{id}/export', {
        params: { id: inboxId },
        body: { ...request, progressId, format: isOnDevice ? 'json' : request.format },
        isSlow: true,
        onReceived: setReceived,
        onStart: (abort) => (cancel.current = abort),
      });
      await services.saveFile(
        isOnDevice && keyring
          ? await (await loadTools()).exportOnDevice(file, request, keyring, setReceived)
          : file,
      );
    },
    onSuccess: onClose,
  });
  useEffect(() => () => cancel.current?.(), []);

  return (
    <Dialog
      title={request.ids ? t('selected', { count: request.ids.length }) : t('matching')}
      error={useErrorText(run.error)}
      onClose={onClose}
      action={{
        label: t('export'),
        isBusy: run.isPending,
        onPress: () => run.mutate(services.newId()),
      }}
    >
      <Select<ExportRequest['format']>
        label={t('format')}
        options={(['xlsx', 'csv', 'xml'] as const).map((value) => ({
          value,
          label: t(`formats.${value}`),
        }))}
        value={request.format}
        onChange={(format) => set({ format })}
      />
      {request.format !== 'xml' && (
        <Select
          label={t('columns')}
          options={(['inbox', 'all'] as const).map((value) => ({ value, label: t(value) }))}
          value={request.columns}
          onChange={(columns) => set({ columns })}
        />
      )}
      {request.format === 'csv' && (
        <Select<',' | ';'>
          label={t('separator')}
          options={[
            { value: ',', label: t('comma') },
            { value: ';', label: t('semicolon') },
          ]}
          value={request.separator}
          onChange={(separator) => set({ separator })}
        />
      )}
      {request.format === 'xml' && !isOnDevice && stylesheets.length > 0 && (
        <Select<string | undefined>
          label={t('stylesheet')}
          hint={t('stylesheetHint')}
          options={[{ value: undefined, label: t('none') }, ...asOptions(stylesheets)]}
          value={request.stylesheetId}
          onChange={(stylesheetId) => set({ stylesheetId })}
        />
      )}
      <Switch
        disabled={isOnDevice}
        label={t('attachments')}
        isOn={Boolean(request.attachments)}
        onChange={(attachments) => set({ attachments })}
      />
      {run.isPending && <ExportProgress progressId={run.variables} received={received} />}
    </Dialog>
  );
}
