import { canStepField } from '@intray/core/designing/move';
import { kindOf } from '@intray/core/designing/new-parts';
import { relabelField } from '@intray/core/designing/rename';
import { canBeReadable } from '@intray/core/encryption/readable';
import { takesPrefill } from '@intray/core/filling/prefill';
import { allFields, isQuestion, isRepeat, type Placed } from '@intray/core/forms/fields';
import type { Field } from '@intray/core/forms/schema';
import { isWritten, type Text } from '@intray/core/languages/text';
import Copy from 'lucide-react-native/icons/copy';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConditionEditor } from '../../conditions/condition-editor';
import { DeleteButton } from '../../drafting/delete-button';
import { useDefinition, useEditor } from '../../drafting/editor-context';
import { MoveButtons, PanelHeading } from '../../drafting/panel-heading';
import { TextFields } from '../../drafting/text-fields';
import { IconButton } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { Divider, Stack } from '../../ui/layout';
import { Select } from '../../ui/select';
import { Switch } from '../../ui/switch';
import { useCommands } from '../commands';
import { fieldIcons } from '../field-icons';
import { ChoicePanel } from './choice-panel';
import { DatePanel } from './date-panel';
import { DefaultValue, takesDefault } from './default-panel';
import { useSetter, type PanelProps } from './field-edit';
import { FilePanel } from './file-panel';
import { FormulaPanel } from './formula-panel';
import { KeyPanel } from './key-panel';
import { LayoutPanel } from './layout-panel';
import { NumberPanel } from './number-panel';
import { RepeatPanel } from './repeat-panel';
import { TextPanel } from './text-panel';

interface Panels<Type extends Field['type']> {
  /** What a field of this type cannot do without. It follows the label. */
  Essentials?: ComponentType<PanelProps<Type>>;
  /** Folded away, under the condition. */
  Details?: ComponentType<PanelProps<Type>>;
}

const panels: { [Type in Field['type']]: Panels<Type> } = {
  text: { Details: TextPanel },
  email: {},
  number: { Details: NumberPanel },
  date: { Details: DatePanel },
  choice: { Essentials: ChoicePanel },
  checkbox: {},
  file: { Essentials: FilePanel },
  signature: {},
  calculated: { Essentials: FormulaPanel },
  note: {},
  section: { Essentials: RepeatPanel },
};

export function FieldProperties({ placed }: { placed: Placed }): ReactNode {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const commands = useCommands();
  const definition = useDefinition();
  const { field, position } = placed;
  const set = useSetter(field);
  const kind = kindOf(field);
  const isNote = kind === 'note';
  const { Essentials, Details } = panels[field.type] as Panels<Field['type']>;

  function relabel(label: Text): void {
    const { draft, form } = editor.state();
    const design = relabelField(draft, field, label, form.publishedKeys);
    editor.change(design, {
      topic: 'label',
      renamedTo: allFields(design.definition)[position]?.field.key,
    });
  }

  return (
    <>
      <PanelHeading title={t(`kinds.${kind}`)} icon={fieldIcons[kind]}>
        <MoveButtons
          canMove={(step) => canStepField(definition, placed, step)}
          onMove={(step) => commands.moveField(placed, step)}
        />
        <IconButton
          label={t('duplicate')}
          icon={Copy}
          onPress={() => commands.duplicateField(placed)}
        />
        <DeleteButton
          label={t('deleteField')}
          fields={[field]}
          onDelete={() => commands.removeField(field)}
        />
      </PanelHeading>
      <TextFields
        label={isNote ? t('noteText') : t('label')}
        hint={isNote ? t('markdownHint') : undefined}
        multiline={isNote}
        autoFocus={!isWritten(field.label, definition.defaultLanguage)}
        text={field.label}
        onChange={relabel}
      />
      {Essentials && <Essentials placed={placed} />}
      {isQuestion(field) && kind !== 'calculated' && (
        <Switch
          label={t('required')}
          isOn={Boolean(field.required)}
          onChange={(required) => set({ required })}
        />
      )}
      {definition.encrypted && canBeReadable(placed) && (
        <Switch
          label={t('readable')}
          hint={t('readableHint')}
          isOn={Boolean(field.readable)}
          onChange={(readable) => set({ readable })}
        />
      )}
      <Divider />
      <ConditionEditor
        title={field.type === 'section' ? t('showSectionWhen') : t('showFieldWhen')}
        condition={field.visibleIf}
        definition={definition}
        before={position}
        onChange={(visibleIf) => set({ visibleIf })}
      />
      <Stack>
        {!isNote && (
          <Disclosure title={t('help')} startsOpen={Boolean(field.help)}>
            <TextFields
              label={t('help')}
              hint={t('markdownHint')}
              multiline
              text={field.help}
              onChange={(help) => set({ help })}
            />
          </Disclosure>
        )}
        {Details && <Details placed={placed} />}
        {(takesDefault(field) || takesPrefill(placed)) && (
          <Disclosure title={t('defaultValue')}>
            {takesDefault(field) && <DefaultValue field={field} />}
            {takesPrefill(placed) && (field.type === 'text' || field.type === 'email') && (
              <Select
                label={t('fromRespondent.label')}
                options={([undefined, 'name', 'email'] as const).map((value) => ({
                  value,
                  label: t(`fromRespondent.${value ?? 'nothing'}`),
                }))}
                value={field.fromRespondent}
                onChange={(fromRespondent) => set({ fromRespondent })}
              />
            )}
            {takesPrefill(placed) && (
              <Switch
                label={t('prefill')}
                hint={`?${field.key}=…`}
                isOn={Boolean(field.prefill)}
                onChange={(prefill) => set({ prefill })}
              />
            )}
          </Disclosure>
        )}
        {field.type !== 'section' && <LayoutPanel field={field} />}
        <KeyPanel field={field} isExported={isQuestion(field) || isRepeat(field)} />
      </Stack>
    </>
  );
}
