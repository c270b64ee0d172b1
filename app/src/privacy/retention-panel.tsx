import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../server/errors';
import { useChange, useRead } from '../server/routes';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Panel } from '../ui/panels';
import { Text } from '../ui/text';
import { NumberField } from '../ui/typed-fields';

export function RetentionPanel({ formId }: { formId: string }): ReactNode {
  const { t } = useTranslation(['privacy', 'ui']);
  const params = { id: formId };
  const saved = useRead('GET /forms/{id}/retention', { params, query: {} }).data;
  const [input, setInput] = useState<{ days: number | undefined }>();
  const [isParseable, setIsParseable] = useState(true);
  const days = input ? input.days : (saved?.days ?? undefined);
  const countMutation = useChange(
    (api) => api('GET /forms/{id}/retention', { params, query: { days } }),
    { onError: useErrorToast() },
  );
  const saveMutation = useChange(
    (api) => api('PUT /forms/{id}/retention', { params, body: { days: days ?? null } }),
    {
      toast: t('ui:saved'),
      then: countMutation.reset,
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
        onChange={(value) => setInput({ days: value })}
        onReadable={setIsParseable}
        after={
          <Button
            label={t('ui:save')}
            disabled={!isParseable || days === 0 || (days ?? null) === saved.days}
            isBusy={countMutation.isPending}
            onPress={() => (days ? countMutation : saveMutation).mutate()}
          />
        }
      />
      {countMutation.data && (
        <Dialog
          title={t('retentionTitle', { count: days })}
          action={{
            label: t('confirmRetention'),
            variant: 'danger',
            isBusy: saveMutation.isPending,
            onPress: () => saveMutation.mutate(),
          }}
          onClose={countMutation.reset}
        >
          <Text variant="strong">{t('erasedAtOnce', { count: countMutation.data.count })}</Text>
          <Text>{t('eraseHint')}</Text>
        </Dialog>
      )}
    </Panel>
  );
}
