import { isDropdown } from '@intray/core/filling/controls';
import type { Field } from '@intray/core/forms/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../ui/disclosure';
import { Select } from '../../ui/select';
import { Switch } from '../../ui/switch';
import { useSetter } from './field-edit';

const WIDTHS = ['full', 'half', 'third'] as const;
const DISPLAYS = ['list', 'dropdown'] as const;
const AUTOFILL = [
  'name',
  'given-name',
  'family-name',
  'organization',
  'street-address',
  'postal-code',
  'address-level2',
  'tel',
] as const;

export function LayoutPanel({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation('designer');
  const set = useSetter(field);
  return (
    <Disclosure title={t('layout')}>
      <Select
        label={t('width')}
        hint={t('widthHint')}
        options={WIDTHS.map((value) => ({ value, label: t(`widths.${value}`) }))}
        value={field.width ?? 'full'}
        onChange={(width) => set({ width })}
      />
      {field.type === 'choice' && !field.multiple && (
        <Select
          label={t('display')}
          options={DISPLAYS.map((value) => ({ value, label: t(`displays.${value}`) }))}
          value={isDropdown(field) ? 'dropdown' : 'list'}
          onChange={(display) => set({ display })}
        />
      )}
      {field.type === 'text' && (
        <>
          <Select<string | undefined>
            label={t('autofill')}
            options={[
              { value: undefined, label: t('autofills.none') },
              ...AUTOFILL.map((value) => ({ value, label: t(`autofills.${value}`) })),
            ]}
            prompt={field.autocomplete}
            value={field.autocomplete}
            onChange={(autocomplete) => set({ autocomplete })}
          />
          <Switch
            label={t('multiline')}
            isOn={Boolean(field.multiline)}
            onChange={(multiline) => set({ multiline })}
          />
        </>
      )}
    </Disclosure>
  );
}
