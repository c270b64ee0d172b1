import { stepItem } from '@intray/core/designing/move';
import { newOption } from '@intray/core/designing/new-parts';
import { changeField, changeOption, relabelOption } from '@intray/core/designing/rename';
import { usesOfOption } from '@intray/core/designing/uses';
import type { FieldOf, Option } from '@intray/core/forms/schema';
import { searchFor } from '@intray/core/languages/fold';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleting } from '../../drafting/delete-button';
import { useEditor } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { useFormLanguages } from '../../drafting/text-fields';
import { LanguageMenu } from '../../filling/language-menu';
import { Button } from '../../ui/button';
import { Hint } from '../../ui/labelled';
import { flex, Row, Stack } from '../../ui/layout';
import { MoreMenu } from '../../ui/menu';
import { SearchField } from '../../ui/search-field';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { NumberField } from '../../ui/typed-fields';
import type { PanelProps } from './field-edit';
import { PasteOptions } from './paste-options';

const MOST_SHOWN = 20;

interface RowProps {
  field: FieldOf<'choice'>;
  option: Option;
  language: string;
  showsAmount: boolean;
  isNew: boolean;
  setOptions: (options: Option[]) => void;
  onAdd: () => void;
}

function OptionRow({
  field,
  option,
  language,
  showsAmount,
  isNew,
  setOptions,
  onAdd,
}: RowProps): ReactNode {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const [defaultLanguage = ''] = useFormLanguages();
  const { options } = field;
  const index = options.indexOf(option);
  const name = useNames().option(option, index);
  const deleting = useDeleting(
    (design) => usesOfOption(design, field.key, option.value),
    () => setOptions(options.filter((other) => other !== option)),
  );

  function relabel(wording: string): void {
    const { draft, form } = editor.state();
    const label = { ...option.label, [language]: wording };
    editor.change(relabelOption(draft, { field, option }, label, form.publishedKeys), {
      topic: `option ${index}`,
    });
  }

  function setAmount(amount: number | undefined): void {
    editor.change(changeOption(editor.state().draft, field, option, { ...option, amount }), {
      topic: `amount ${index}`,
    });
  }

  return (
    <Row gap={1} align="flex-end">
      <Stack fill>
        <TextField
          label={t('optionNumber', { number: index + 1 })}
          isLabelHidden
          hint={language !== defaultLanguage && option.label[defaultLanguage]}
          value={option.label[language] ?? ''}
          onChange={relabel}
          onSubmitEditing={index + 1 in options ? undefined : onAdd}
          autoFocus={isNew}
        />
      </Stack>
      {showsAmount && (
        <Stack style={{ width: 76 }}>
          <NumberField
            label={t('amountOf', { name })}
            isLabelHidden
            value={option.amount}
            onChange={setAmount}
          />
        </Stack>
      )}
      <MoreMenu
        label={t('actionsFor', { name })}
        items={[
          index > 0 && {
            label: t('moveUp'),
            icon: ArrowUp,
            onPress: () => setOptions(stepItem(options, index, -1)),
          },
          index + 1 in options && {
            label: t('moveDown'),
            icon: ArrowDown,
            onPress: () => setOptions(stepItem(options, index, 1)),
          },
          { label: t('deleteOption'), icon: Trash, isDangerous: true, onPress: deleting.ask },
        ]}
      />
      {deleting.question}
    </Row>
  );
}

export function ChoicePanel({ placed: { field } }: PanelProps<'choice'>): ReactNode {
  const { t } = useTranslation(['designer', 'ui']);
  const editor = useEditor();
  const languages = useFormLanguages();
  const { options } = field;
  const [language, setLanguage] = useState(languages[0] ?? '');
  const [showsAmount, setShowsAmount] = useState(
    options.some(({ amount }) => amount !== undefined),
  );
  const [addedAt, setAddedAt] = useState<number>();
  const [isPasting, setIsPasting] = useState(false);
  // Fixed when the search is typed, so that an option stays while its label is changed.
  const [search, setSearch] = useState<{ text: string; found?: number[] }>({ text: '' });

  const found = search.found ?? [...options.keys()];
  const shown = new Set([...found.slice(0, MOST_SHOWN), addedAt]);
  const setOptions = (changed: Option[]): void =>
    editor.change(changeField(editor.state().draft, field, { ...field, options: changed }));

  function find(text: string): void {
    const matches = searchFor(text);
    setSearch({
      text,
      found: text
        ? options.flatMap(({ label }, index) =>
            matches(Object.values(label).join(' ')) ? index : [],
          )
        : undefined,
    });
  }

  function add(): void {
    setAddedAt(options.length);
    setOptions([...options, newOption(field, editor.state().form.publishedKeys)]);
  }

  return (
    <Stack gap={1.5}>
      <Row>
        <Text variant="label" style={flex.fill}>
          {t('options')}
        </Text>
        <LanguageMenu
          variant="quiet"
          languages={languages}
          language={language}
          onChange={setLanguage}
        />
      </Row>
      {(options.length > MOST_SHOWN || search.found) && (
        <SearchField label={t('ui:search')} value={search.text} onChange={find} />
      )}
      {options.map(
        (option, index) =>
          shown.has(index) && (
            <OptionRow
              key={index}
              {...{ field, option, language, showsAmount, setOptions }}
              isNew={index === addedAt}
              onAdd={add}
            />
          ),
      )}
      <Hint>{found.length > MOST_SHOWN && t('ui:typeToNarrow', { count: found.length })}</Hint>
      <Row wrap justify="space-between">
        <Button variant="link" label={t('addOption')} icon={Plus} onPress={add} />
        <Button variant="link" label={t('pasteOptions')} onPress={() => setIsPasting(true)} />
      </Row>
      <Switch label={t('showAmounts')} isOn={showsAmount} onChange={setShowsAmount} />
      {isPasting && (
        <PasteOptions field={field} onChange={setOptions} onClose={() => setIsPasting(false)} />
      )}
    </Stack>
  );
}
