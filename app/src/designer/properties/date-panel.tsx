import { isDay, localDay } from '@intray/core/calendar/days';
import { allFields } from '@intray/core/forms/fields';
import type { DateLimit } from '@intray/core/forms/schema';
import { canLimitDate } from '@intray/core/publishing/check-field';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { Disclosure } from '../../ui/disclosure';
import { Stack } from '../../ui/layout';
import { Select, type SelectOption } from '../../ui/select';
import { DateField } from '../../ui/typed-fields';
import { useSetter, type PanelProps } from './field-edit';

function Limit({ placed, end }: PanelProps<'date'> & { end: 'min' | 'max' }): ReactNode {
  const { t } = useTranslation('designer');
  const names = useNames();
  const set = useSetter(placed.field);
  const limit = placed.field[end];
  const day = typeof limit === 'string' && isDay(limit) ? limit : undefined;
  const label = end === 'min' ? t('earliest') : t('latest');

  const otherDates = allFields(useDefinition())
    .filter((source) => canLimitDate(source, placed))
    .map(({ field }) => {
      const isChosen = typeof limit === 'object' && limit.fieldKey === field.key;
      return { value: isChosen ? limit : { fieldKey: field.key }, label: names.field(field) };
    });
  const options: SelectOption<DateLimit | undefined>[] = [
    { value: undefined, label: t('noLimit') },
    { value: 'today', label: t('today') },
    { value: day ?? localDay(new Date()), label: t('fixedDate') },
    ...otherDates,
  ];

  return (
    <Stack gap={1.5}>
      <Select
        label={label}
        options={options}
        value={limit}
        onChange={(chosen) => set({ [end]: chosen })}
      />
      {day && (
        <DateField
          label={label}
          isLabelHidden
          isRequired
          value={day}
          onChange={(typed) => set({ [end]: typed })}
        />
      )}
    </Stack>
  );
}

export function DatePanel({ placed }: PanelProps<'date'>): ReactNode {
  const { t } = useTranslation('designer');
  return (
    <Disclosure title={t('dateLimits')} startsOpen>
      <Limit placed={placed} end="min" />
      <Limit placed={placed} end="max" />
    </Disclosure>
  );
}
