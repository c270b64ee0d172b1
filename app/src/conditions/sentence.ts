import { isDay } from '@intray/core/calendar/days';
import { asGroup, isClause, needsOperand } from '@intray/core/conditions/clauses';
import type { Clause, Condition, Operator } from '@intray/core/conditions/schema';
import { findField, isNumeric } from '@intray/core/forms/fields';
import { formLocaliser } from '@intray/core/forms/form-language';
import type { Definition, Field } from '@intray/core/forms/schema';
import { formatDate } from '@intray/core/notation/dates';
import { formatNumber } from '@intray/core/notation/numbers';
import { useTranslation } from 'react-i18next';
import type { conditionTexts } from './texts';

type OperatorWord = keyof typeof conditionTexts.en.operators;

const OWN_WORDS: Partial<Record<Field['type'], Partial<Record<Operator, OperatorWord>>>> = {
  date: { gt: 'after', lt: 'before' },
  checkbox: { notEmpty: 'ticked', empty: 'notTicked' },
};

export function operatorWord(operator: Operator, field: Field | undefined): OperatorWord {
  return (field && OWN_WORDS[field.type]?.[operator]) ?? operator;
}

/** Reads a condition back, as in "Type of claim is Theft and Amount is over 1,000". */
export function useSentence(): (condition: Condition, definition: Definition) => string {
  const { t, i18n } = useTranslation(['conditions', 'ui']);

  return (whole, definition) => {
    const localise = formLocaliser(definition, i18n.language);

    function operand(value: string, field: Field | undefined): string {
      if (value === '') return '…';
      if (field && isNumeric(field))
        return formatNumber(Number(value), i18n.language, { unit: field.unit });
      if (field?.type === 'date' && isDay(value)) return formatDate(value, i18n.language);
      if (field?.type === 'checkbox') return value === 'true' ? t('ui:yes') : t('ui:no');
      const options = field?.type === 'choice' ? field.options : [];
      return localise(options.find((option) => option.value === value)?.label) || value;
    }

    function clause({ fieldKey, operator, value = '' }: Clause): string {
      const field = findField(definition, fieldKey)?.field;
      const subject = field ? localise(field.label) || '…' : t('deletedField');
      const words = [subject, t(`operators.${operatorWord(operator, field)}`)];
      return [...words, ...(needsOperand(operator) ? [operand(value, field)] : [])].join(' ');
    }

    function sentence(condition: Condition): string {
      if (isClause(condition)) return clause(condition);
      const { junction, parts } = asGroup(condition);
      const joined = parts.map(sentence).join(junction === 'all' ? t('and') : t('or'));
      return condition === whole || parts.length < 2 ? joined : `(${joined})`;
    }

    return sentence(whole);
  };
}
