import { patternFault } from '@intray/core/answers/patterns';
import { limits } from '@intray/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../ui/disclosure';
import { TextField } from '../../ui/text-field';
import { useSetter, type PanelProps } from './field-edit';
import { RangeFields } from './range-fields';

export function TextPanel({ placed: { field } }: PanelProps<'text'>): ReactNode {
  const { t } = useTranslation(['designer', 'publishing']);
  const set = useSetter(field);
  const fault = field.pattern && patternFault(field.pattern);
  return (
    <Disclosure title={t('lengthAndPattern')} startsOpen={Boolean(field.pattern ?? field.min)}>
      <RangeFields
        range={field}
        labels={{ min: t('minLength'), max: t('maxLength') }}
        countsTo={limits.textLength}
        onChange={set}
      />
      <TextField
        label={t('pattern')}
        hint={t('patternHint')}
        error={fault && t(`publishing:problems.${fault}`)}
        value={field.pattern ?? ''}
        onChange={(pattern) => set({ pattern: pattern || undefined })}
        maxLength={limits.patternLength}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Disclosure>
  );
}
