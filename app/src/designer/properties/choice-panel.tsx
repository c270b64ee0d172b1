import { stepItem } from '@intray/core/designing/move';
import { newOption } from '@intray/core/designing/new-parts';
import { changeField, relabelOption } from '@intray/core/designing/rename';
import type { Option } from '@intray/core/forms/schema';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../drafting/editor-context';
import { LanguageMenu } from '../../filling/language-menu';
import { Button } from '../../ui/button';
import { flex, Row, Stack } from '../../ui/layout';
import { MoreMenu } from '../../ui/menu';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useNames } from '../names';
import type { PanelProps } from './field-edit';
import { useFormLanguages } from './text-fields';

export function ChoicePanel({ placed: { field } }: PanelProps<'choice'>): ReactNode {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const names = useNames();
  const languages = useFormLanguages();
  const [defaultLanguage = ''] = languages;
  const [language, setLanguage] = useState(defaultLanguage);
  const [addedAt, setAddedAt] = useState<number>();
  const { options } = field;

  function setOptions(changed: Option[]): void {
    editor.change(changeField(editor.state().draft, field, { ...field, options: changed }));
  }

  function relabel(option: Option, index: number, wording: string): void {
    const { draft, form } = editor.state();
    const label = { ...option.label, [language]: wording };
    editor.change(relabelOption(draft, { field, option }, label, form.publishedKeys), {
      topic: `option ${index}`,
    });
  }

  function add(): void {
    setAddedAt(options.length);
    setOptions([...options, newOption(field, editor.state().form.publishedKeys)]);
  }

  const menuFor = (option: Option, index: number): ReactNode => (
    <MoreMenu
      label={t('actionsFor', { name: names.option(option, index) })}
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
        {
          label: t('deleteOption'),
          icon: Trash,
          isDangerous: true,
          onPress: () => setOptions(options.filter((other) => other !== option)),
        },
      ]}
    />
  );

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
      {options.map((option, index) => (
        <TextField
          key={index}
          label={t('optionNumber', { number: index + 1 })}
          isLabelHidden
          hint={language !== defaultLanguage && option.label[defaultLanguage]}
          value={option.label[language] ?? ''}
          onChange={(wording) => relabel(option, index, wording)}
          onSubmitEditing={index + 1 in options ? undefined : add}
          autoFocus={index === addedAt}
          after={menuFor(option, index)}
        />
      ))}
      <Button variant="link" label={t('addOption')} icon={Plus} onPress={add} />
    </Stack>
  );
}
