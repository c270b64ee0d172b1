import { hasCode } from '@intray/core/api/problems';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { useChange } from '../server/routes';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

interface Props {
  items: { id: string; reference: string }[];
  onErased: () => void;
  onClose: () => void;
}

export function EraseDialog({ items, onErased, onClose }: Props): ReactNode {
  const { t } = useTranslation('privacy');
  const cache = useQueryClient();
  const count = items.length;
  const eraseMutation = useChange(
    async (api) => {
      for (const { id } of items) {
        await api('DELETE /submissions/{id}', { params: { id } }).catch((error: unknown) => {
          if (!hasCode(error, 'not_found')) throw error;
        });
      }
      onErased();
      cache.removeQueries({
        predicate: ({ queryKey }) => items.some(({ id }) => queryKey.includes(id)),
      });
    },
    { toast: t('erased', { count }) },
  );
  return (
    <Dialog
      title={t('eraseTitle', { count })}
      action={{
        label: t('eraseForGood'),
        variant: 'danger',
        isBusy: eraseMutation.isPending,
        onPress: () => eraseMutation.mutate(),
      }}
      error={useErrorText(eraseMutation.error)}
      onClose={onClose}
    >
      <Text>{t('eraseHint')}</Text>
      <Text variant="label">{items.map(({ reference }) => reference).join('\n')}</Text>
    </Dialog>
  );
}
