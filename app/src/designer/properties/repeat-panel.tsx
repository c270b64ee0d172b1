import { limits } from '@intray/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetter, type PanelProps } from './field-edit';
import { RangeFields } from './range-fields';

export function RepeatPanel({ placed: { field } }: PanelProps<'section'>): ReactNode {
  const { t } = useTranslation('designer');
  const set = useSetter(field);
  if (!field.repeat) return null;
  const range = { ...field.repeat, min: field.repeat.min ?? (field.required ? 1 : undefined) };
  return (
    <RangeFields
      range={range}
      labels={{ min: t('minRows'), max: t('maxRows') }}
      countsTo={limits.rows}
      onChange={(change) => set({ repeat: { ...range, ...change }, required: undefined })}
    />
  );
}
