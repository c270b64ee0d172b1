import { allFields, isQuestion, isRepeat, type Placed } from '@intray/core/forms/fields';
import { formulaNames, withKeys, withLabels } from '@intray/core/formulas/labels';
import { limits } from '@intray/core/limits';
import { formulaFault, hasAmount } from '@intray/core/publishing/check-formula';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { InsertingField } from '../../ui/inserting-field';
import { useSetter, type PanelProps } from './field-edit';
import { NumberStyle } from './number-panel';

export function FormulaPanel({ placed }: PanelProps<'calculated'>): ReactNode {
  const { t } = useTranslation(['designer', 'publishing']);
  const definition = useDefinition();
  const { field } = placed;
  const set = useSetter(field);
  const sources = allFields(definition)
    .slice(0, placed.position)
    .filter((source) => isQuestion(source.field) || isRepeat(source.field));
  const names = formulaNames(
    sources.map((source) => source.field),
    useNames().text,
  );
  const [typed, setTyped] = useState('');
  const fault = field.formula && formulaFault(field.formula, placed, definition);

  function termFor({ field: source, repeat }: Placed): string[] {
    const name = names.get(source.key) ?? '';
    if (isRepeat(source) && source !== placed.repeat) return [`count(${name})`];
    if (!hasAmount(source)) return [];
    return [repeat && repeat !== placed.repeat ? `sum(${name})` : name];
  }

  function type(text: string): void {
    setTyped(text);
    set({ formula: withKeys(text, names).slice(0, limits.formulaLength) });
  }

  return (
    <>
      <InsertingField
        label={t('formula')}
        hint={t('formulaHint')}
        error={fault && t(`publishing:problems.${fault}`)}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={withKeys(typed, names) === field.formula ? typed : withLabels(field.formula, names)}
        onChange={type}
        insertLabel={t('insertField')}
        insertions={sources.flatMap(termFor).map((text) => ({ text, label: text }))}
      />
      <NumberStyle field={field} />
    </>
  );
}
