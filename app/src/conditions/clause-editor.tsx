import { needsOperand } from '@intray/core/conditions/clauses';
import type { Clause, Operator } from '@intray/core/conditions/schema';
import { findField, isNumeric, isQuestion } from '@intray/core/forms/fields';
import type { Definition, Field } from '@intray/core/forms/schema';
import { typedNumber } from '@intray/core/notation/numbers';
import { typeOf } from '@intray/core/questions/question-types';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../drafting/names';
import { IconButton } from '../ui/button';
import { Row, Stack } from '../ui/layout';
import { Select } from '../ui/select';
import { TextField } from '../ui/text-field';
import { DateField, NumberField } from '../ui/typed-fields';
import { operatorWord } from './sentence';

function operatorsFor(field: Field | undefined): Operator[] {
  return field && isQuestion(field) ? typeOf(field).operators(field) : ['notEmpty', 'empty'];
}

/** The likeliest clause about a field. */
export function clauseOn(field: Field): Clause {
  const [operator = 'notEmpty'] = operatorsFor(field);
  return {
    fieldKey: field.key,
    operator,
    value: field.type === 'choice' ? field.options[0]?.value : undefined,
  };
}

interface OperandProps {
  field: Field;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function Operand({ field, value, onChange }: OperandProps): ReactNode {
  const { t } = useTranslation('conditions');
  const names = useNames();
  const labelling = { label: t('value'), isLabelHidden: true };
  if (field.type === 'date') return <DateField {...labelling} value={value} onChange={onChange} />;
  if (isNumeric(field)) {
    const number = value && Number.isFinite(Number(value)) ? Number(value) : undefined;
    return (
      <NumberField
        {...labelling}
        value={number}
        onChange={(typed) =>
          onChange(typed === undefined ? typed : typedNumber(typed, { decimalMark: '.' }))
        }
      />
    );
  }
  if (field.type !== 'choice')
    return <TextField {...labelling} value={value ?? ''} onChange={onChange} />;
  const options = field.options.map((option, index) => ({
    value: option.value,
    label: names.option(option, index),
  }));
  return <Select {...labelling} options={options} value={value} onChange={onChange} />;
}

interface Props {
  clause: Clause;
  definition: Definition;
  sources: Field[];
  onChange: (clause: Clause | undefined) => void;
}

export function ClauseEditor({ clause, definition, sources, onChange }: Props): ReactNode {
  const { t } = useTranslation('conditions');
  const names = useNames();
  const field = findField(definition, clause.fieldKey)?.field;
  const operators = [...new Set([...operatorsFor(field), clause.operator])];
  return (
    <Stack gap={1.5}>
      <Row gap={1}>
        <Stack fill>
          <Select
            label={t('field')}
            isLabelHidden
            prompt={field ? names.field(field) : t('deletedField')}
            options={sources.map((source) => ({ value: source, label: names.field(source) }))}
            value={field}
            onChange={(source) => onChange(clauseOn(source))}
          />
        </Stack>
        <IconButton label={t('remove')} icon={X} onPress={() => onChange(undefined)} />
      </Row>
      <Row gap={1.5} align="flex-end">
        <Stack fill>
          <Select
            label={t('comparison')}
            isLabelHidden
            options={operators.map((value) => ({
              value,
              label: t(`operators.${operatorWord(value, field)}`),
            }))}
            value={clause.operator}
            onChange={(operator) => onChange({ ...clause, operator })}
          />
        </Stack>
        {field && needsOperand(clause.operator) && (
          <Stack fill style={{ flex: 1.4 }}>
            <Operand
              field={field}
              value={clause.value}
              onChange={(value) => onChange({ ...clause, value })}
            />
          </Stack>
        )}
      </Row>
    </Stack>
  );
}
