import { limits } from '@intray/core/limits';
import { mostFiles } from '@intray/core/questions/file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../ui/select';
import { useSetter, type PanelProps } from './field-edit';

const KINDS = {
  any: '',
  pictures: 'image/*',
  pdf: 'application/pdf',
  both: 'image/*,application/pdf',
};

export function FilePanel({ placed: { field } }: PanelProps<'file'>): ReactNode {
  const { t } = useTranslation('designer');
  const set = useSetter(field);
  const accepted = field.accept?.join() ?? '';
  return (
    <>
      <Select
        label={t('fileKinds')}
        options={(Object.keys(KINDS) as (keyof typeof KINDS)[]).map((name) => ({
          value: KINDS[name],
          label: t(`accepts.${name}`),
        }))}
        prompt={accepted}
        value={accepted}
        onChange={(kinds) => set({ accept: kinds ? kinds.split(',') : undefined })}
      />
      <Select
        label={t('mostFiles')}
        options={Array.from({ length: limits.filesPerField }, (_, index) => ({
          value: index + 1,
          label: String(index + 1),
        }))}
        value={mostFiles(field)}
        onChange={(max) => set({ max })}
      />
    </>
  );
}
