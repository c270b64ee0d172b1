import { listScalarOfficeFields } from '@intray/core/amending/scopes';
import { createResponseField } from '@intray/core/designing/new-parts';
import { findField } from '@intray/core/forms/fields';
import { limits } from '@intray/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition, useEditor } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Hint } from '../../ui/labelled';
import { MenuButton } from '../../ui/menu';
import { NameDialog } from '../../ui/name-dialog';
import { TextField } from '../../ui/text-field';
import type { ActionProps } from './action-props';

/** Edits `fills`, which maps paths in a web service response to office fields. */
export function ResponseSettings({
  params: { fills = [] },
  set,
}: ActionProps<'webService'>): ReactNode {
  const editor = useEditor();
  const [isAddingField, setIsAddingField] = useState(false);
  const { t } = useTranslation(['workflow', 'ui']);
  const names = useNames();
  const definition = useDefinition();
  const unmappedFields = listScalarOfficeFields(definition).filter(
    ({ key }) => !fills.some(({ fieldKey }) => fieldKey === key),
  );

  function addFill(fieldKey: string): void {
    set({ fills: [...fills, { fieldKey, from: '' }] });
  }

  function addOfficeField(name: string): void {
    const { draft, form } = editor.state();
    const field = createResponseField(name, draft, form.publishedKeys);
    const { officeFields = [] } = definition;
    editor.change({ definition: { ...definition, officeFields: [...officeFields, field] } });
    addFill(field.key);
  }

  return (
    <>
      {fills.map((fill) => {
        const field = findField(definition, fill.fieldKey)?.field;
        const name = field ? names.field(field) : fill.fieldKey;
        return (
          <TextField
            key={fill.fieldKey}
            label={t('web.fillFrom', { name })}
            hint={t('web.fillFromHint')}
            autoCapitalize="none"
            autoFocus={!fill.from}
            value={fill.from}
            onChange={(from) =>
              set({
                fills: fills.map((candidate) =>
                  candidate === fill ? { ...fill, from } : candidate,
                ),
              })
            }
            after={
              <IconButton
                label={t('ui:remove', { name })}
                icon={X}
                onPress={() => set({ fills: fills.filter((candidate) => candidate !== fill) })}
              />
            }
          />
        );
      })}
      <MenuButton
        variant="link"
        label={t('web.fill')}
        icon={Plus}
        disabled={fills.length >= limits.actions}
        items={[
          ...unmappedFields.map((field) => ({
            label: names.field(field),
            onPress: () => addFill(field.key),
          })),
          { label: t('web.newField'), icon: Plus, onPress: () => setIsAddingField(true) },
        ]}
      />
      {isAddingField && (
        <NameDialog
          title={t('web.newField')}
          submitLabel={t('add')}
          onSubmit={addOfficeField}
          onClose={() => setIsAddingField(false)}
        >
          <Hint>{t('web.newFieldHint')}</Hint>
          {definition.encrypted && <Banner tone="amber" message={t('web.newFieldUnencrypted')} />}
        </NameDialog>
      )}
    </>
  );
}
