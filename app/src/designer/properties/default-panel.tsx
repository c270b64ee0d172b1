import type { Field } from '@intray/core/forms/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../../drafting/names';
import { Select } from '../../ui/select';
import { Switch } from '../../ui/switch';
import { TextField } from '../../ui/text-field';
import { DateField, NumberField } from '../../ui/typed-fields';
import { useSetter } from './field-edit';

export function takesDefault({ type }: Field): boolean {
  return ['text', 'number', 'date', 'choice', 'checkbox'].includes(type);
}

export function DefaultValue({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation('designer');
  const names = useNames();
  const set = useSetter(field);
  const label = t('defaultValue');
  switch (field.type) {
    case 'text':
      return (
        <TextField
          label={label}
          value={field.default ?? ''}
          onChange={(text) => set({ default: text || undefined })}
        />
      );
    case 'number':
      return (
        <NumberField
          label={label}
          value={field.default}
          onChange={(value) => set({ default: value })}
        />
      );
    case 'checkbox':
      return (
        <Switch
          label={t('startsTicked')}
          isOn={Boolean(field.default)}
          onChange={(isOn) => set({ default: isOn || undefined })}
        />
      );
    case 'date':
      return (
        <>
          <Switch
            label={t('today')}
            isOn={field.default === 'today'}
            onChange={(isOn) => set({ default: isOn ? 'today' : undefined })}
          />
          {field.default !== 'today' && (
            <DateField
              label={label}
              value={field.default}
              onChange={(day) => set({ default: day })}
            />
          )}
        </>
      );
    case 'choice': {
      const options = field.options.map((option, index) => ({
        value: option.value,
        label: names.option(option, index),
      }));
      return (
        <Select
          label={label}
          options={[{ value: '', label: t('formats.none') }, ...options]}
          value={[field.default].flat()[0] ?? ''}
          onChange={(value) => set({ default: value || undefined })}
        />
      );
    }
    default:
      return null;
  }
}
