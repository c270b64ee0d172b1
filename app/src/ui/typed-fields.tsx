/** Numbers and dates as the designer types them, in the interface's language. */
import { isDay } from '@intray/core/calendar/days';
import { parseDate, typedDate } from '@intray/core/notation/dates';
import { notationOf } from '@intray/core/notation/notation';
import { parseNumber, typedNumber } from '@intray/core/notation/numbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { number } from 'yup';
import { ParsedField, type ParsedFieldProps } from './parsed-field';

interface NumberProps extends ParsedFieldProps<number | undefined> {
  /** Makes it a count: a whole number from 0 up to this. */
  countsTo?: number;
}

export function NumberField({ countsTo, ...props }: NumberProps): ReactNode {
  const { t, i18n } = useTranslation('designer');
  const notation = notationOf(i18n.language);
  const rules = countsTo ? number().integer().min(0).max(countsTo) : number();
  const error = countsTo ? t('notACount', { limit: countsTo }) : t('notANumber');
  return (
    <ParsedField
      {...props}
      inputMode={countsTo ? 'numeric' : 'text'}
      spell={(value) => (value === undefined ? '' : typedNumber(value, notation))}
      parse={(text) => {
        const { value, fault } = parseNumber(text, notation);
        return !fault && rules.isValidSync(value, { strict: true }) ? { value } : { error };
      }}
    />
  );
}

type DateProps = ParsedFieldProps<string | undefined> & { isRequired?: boolean };

export function DateField({ isRequired, ...props }: DateProps): ReactNode {
  const { t, i18n } = useTranslation('designer');
  const notation = notationOf(i18n.language);
  return (
    <ParsedField
      {...props}
      spell={(day = '') => (isDay(day) ? typedDate(day, notation) : day)}
      parse={(text) => {
        const { value, fault } = parseDate(text, notation);
        return fault || (isRequired && !value) ? { error: t('notADate') } : { value };
      }}
    />
  );
}
