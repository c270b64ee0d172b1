import type { FieldOf } from '@intray/core/forms/schema';
import { limits } from '@intray/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../ui/disclosure';
import { Row, Stack } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { NumberField } from '../../ui/typed-fields';
import { useSetter, type PanelProps } from './field-edit';
import { RangeFields } from './range-fields';

export function NumberStyle({ field }: { field: FieldOf<'number' | 'calculated'> }): ReactNode {
  const { t } = useTranslation('designer');
  const set = useSetter(field);
  return (
    <Row align="flex-end">
      <Stack fill>
        <NumberField
          label={t('decimals')}
          countsTo={limits.decimals}
          value={field.decimals}
          onChange={(decimals) => set({ decimals })}
        />
      </Stack>
      <Stack fill>
        <TextField
          label={t('unit')}
          value={field.unit ?? ''}
          onChange={(unit) => set({ unit: unit || undefined })}
        />
      </Stack>
    </Row>
  );
}

export function NumberPanel({ placed: { field } }: PanelProps<'number'>): ReactNode {
  const { t } = useTranslation('designer');
  return (
    <Disclosure title={t('rangeAndUnit')} startsOpen>
      <RangeFields
        range={field}
        labels={{ min: t('minimum'), max: t('maximum') }}
        onChange={useSetter(field)}
      />
      <NumberStyle field={field} />
    </Disclosure>
  );
}
