import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../designer/typed-fields';
import { useErrorToast } from '../server/errors';
import { useChange, useRead } from '../server/routes';
import { Panel } from '../settings/section';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

export function RetentionPanel({ formId }: { formId: string }): ReactNode {
  const { t } = useTranslation(['privacy', 'ui']);
  const params = { id: formId };
  const saved = useRead('GET /forms/{id}/retention', { params, query: {} }).data;
  const [typed, setTyped] = useState<{ days: number | undefined }>();
  const [isReadable, setIsReadable] = useState(true);
  const days = typed ? typed.days : (saved?.days ?? undefined);
  const counting = useChange(
    (api) => api('GET /forms/{id}/retention', { params, query: { days } }),
    { onError: useErrorToast() },
  );
  const saving = useChange(
    (api) => api('PUT /forms/{id}/retention', { params, body: { days: days ?? null } }),
    {
      toast: t('ui:saved'),
      then: counting.reset,
      onError: useErrorToast(),
    },
  );
  if (!saved) return null;
  return (
    <Panel title={t('retention')}>
      <Text>{saved.days ? t('keptFor', { count: saved.days }) : t('keptForEver')}</Text>
      <NumberField
        label={t('retentionDays')}
        hint={t('retentionHint')}
        error={days === 0 ? t('atLeastADay') : undefined}
        countsTo={limits.retentionDays}
        value={days}
        onChange={(entered) => setTyped({ days: entered })}
        onReadable={setIsReadable}
        after={
          <Button
            label={t('ui:save')}
            disabled={!isReadable || days === 0 || (days ?? null) === saved.days}
            isBusy={counting.isPending}
            onPress={() => (days ? counting : saving).mutate()}
          />
        }
      />
      {counting.data && (
        <Dialog
          title={t('retentionTitle', { count: days })}
          action={{
            label: t('confirmRetention'),
            variant: 'danger',
            isBusy: saving.isPending,
            onPress: () => saving.mutate(),
          }}
          onClose={counting.reset}
        >
          <Text variant="strong">{t('erasedAtOnce', { count: counting.data.count })}</Text>
          <Text>{t('eraseHint')}</Text>
        </Dialog>
      )}
    </Panel>
  );
}
