import { listScalarOfficeFields } from '@intray/core/amending/scopes';
import { findField } from '@intray/core/forms/fields';
import { limits } from '@intray/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../../designer/names';
import { useDefinition } from '../../drafting/editor-context';
import { IconButton } from '../../ui/button';
import { MenuButton } from '../../ui/menu';
import { Switch } from '../../ui/switch';
import { TextField } from '../../ui/text-field';
import type { ActionProps } from './action-props';

/** Edits `fills` and `keep`: the values extracted from a web service response. */
export function ResponseSettings({
  params: { keep, fills = [] },
  set,
}: ActionProps<'webService'>): ReactNode {
  const { t } = useTranslation(['workflow', 'ui']);
  const names = useNames();
  const definition = useDefinition();
  const unmappedFields = listScalarOfficeFields(definition).filter(
    ({ key }) => !fills.some(({ fieldKey }) => fieldKey === key),
  );
  return (
    <>
      {fills.map((fill) => {
        const field = findField(definition, fill.fieldKey)?.field;
        const name = field ? names.field(field) : fill.fieldKey;
        return (
          <TextField
            key={fill.fieldKey}
            label={t('web.fillFrom', { name })}
            hint={t('web.keepFromHint')}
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
        items={unmappedFields.map((field) => ({
          label: names.field(field),
          onPress: () => set({ fills: [...fills, { fieldKey: field.key, from: '' }] }),
        }))}
      />
      <Switch
        label={t('web.keep')}
        hint={t('web.keepHint')}
        isOn={Boolean(keep)}
        onChange={(isOn) => set({ keep: isOn ? { name: '', from: '' } : undefined })}
      />
      {keep && (
        <>
          <TextField
            label={t('web.keepName')}
            value={keep.name}
            onChange={(name) => set({ keep: { ...keep, name } })}
          />
          <TextField
            label={t('web.keepFrom')}
            hint={t('web.keepFromHint')}
            autoCapitalize="none"
            value={keep.from}
            onChange={(from) => set({ keep: { ...keep, from } })}
          />
        </>
      )}
    </>
  );
}
