import { optionsFrom, type ColumnUse } from '@intray/core/designing/paste-options';
import { publishedOptions } from '@intray/core/designing/rename';
import { parseTable } from '@intray/core/designing/table';
import type { FieldOf, Option } from '@intray/core/forms/schema';
import { fold } from '@intray/core/languages/fold';
import { notationOf } from '@intray/core/notation/notation';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../drafting/editor-context';
import { useFormLanguages } from '../../drafting/text-fields';
import { useLanguageName } from '../../languages/names';
import { Dialog } from '../../ui/dialog';
import { Hint } from '../../ui/labelled';
import { Select, type SelectOption } from '../../ui/select';
import { TextField } from '../../ui/text-field';
import { Tick } from '../../ui/tick';

interface Props {
  field: FieldOf<'choice'>;
  onChange: (options: Option[]) => void;
  onClose: () => void;
}

export function PasteOptions({ field, onChange, onClose }: Props): ReactNode {
  const { t, i18n } = useTranslation('designer');
  const languages = useFormLanguages();
  const nameOf = useLanguageName();
  const published = useEditorState(({ form }) => form.publishedKeys);
  const [pasted, setPasted] = useState('');
  const [hasHeader, setHasHeader] = useState(false);
  const [chosenUses, setChosenUses] = useState<Record<number, ColumnUse>>({});

  const table = useMemo(() => parseTable(pasted, '\t'), [pasted]);
  const rows = table.slice(Number(hasHeader));
  const sample = rows.reduce((widest, row) => (row.length > widest.length ? row : widest), []);
  const offered: SelectOption<ColumnUse>[] = [
    ...languages.map((tag) => ({
      value: `label ${tag}` as const,
      label: `${t('label')} · ${nameOf(tag)}`,
    })),
    ...(['none', 'value', 'amount'] as const).map((value) => ({
      value,
      label: t(`columnUses.${value}`),
    })),
  ];
  const uses = sample.map(
    (_, column) =>
      chosenUses[column] ?? offered[Math.min(column, languages.length)]?.value ?? 'none',
  );

  const kept = field.options.filter(({ label }) => Object.values(label).some(Boolean));
  const taken = [
    ...kept.map(({ value }) => value),
    ...(uses.includes('value') ? [] : publishedOptions(published, field)),
  ];
  const { options: all, faulty } = optionsFrom(rows, uses, {
    defaultLanguage: languages[0] ?? '',
    notation: notationOf(i18n.language),
    taken,
  });

  const wordingOf = ({ label }: Option): string => fold(label[languages[0] ?? ''] ?? '');
  const known = new Set(kept.map(wordingOf));
  const options = all.filter((option) => !known.has(wordingOf(option)));

  function add(): void {
    onChange([...kept, ...options]);
    onClose();
  }

  return (
    <Dialog
      title={t('pasteOptions')}
      action={{
        label: t('addOptions', { count: options.length }),
        disabled: options.length === 0 || faulty.length > 0,
        onPress: add,
      }}
      error={
        faulty.length > 0
          ? t('faultyRows', {
              rows: faulty
                .slice(0, 10)
                .map((row) => row + Number(hasHeader))
                .join(', '),
            })
          : undefined
      }
      onClose={onClose}
    >
      <TextField
        label={t('options')}
        hint={t('pasteHint')}
        multiline
        autoFocus
        value={pasted}
        onChange={setPasted}
      />
      <Hint>
        {all.length > options.length && t('alreadyThere', { count: all.length - options.length })}
      </Hint>
      <Tick
        role="checkbox"
        label={t('hasHeader')}
        isChecked={hasHeader}
        onPress={() => setHasHeader(!hasHeader)}
      />
      {sample.length > 1 &&
        sample.map((example, column) => (
          <Select
            key={column}
            label={t('columnHolds', { number: column + 1, example })}
            options={offered}
            value={uses[column]}
            onChange={(use) => setChosenUses({ ...chosenUses, [column]: use })}
          />
        ))}
    </Dialog>
  );
}
