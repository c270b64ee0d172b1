import { listEditableOfficeFields } from '@intray/core/amending/scopes';
import type { Named } from '@intray/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { TextFields } from '../../drafting/text-fields';
import { Button } from '../../ui/button';
import { Hint } from '../../ui/labelled';
import { Select } from '../../ui/select';
import { TickList } from '../../ui/tick-list';
import { useChoices } from '../choices';
import { useWorkflow } from '../commands';
import type { TriggerProps } from './action-props';
import { StatusSelect } from './status-select';

export function ButtonSettings({ trigger, set }: TriggerProps): ReactNode {
  const { t } = useTranslation('workflow');
  const names = useNames();
  const { roles } = useChoices();
  const fields = listEditableOfficeFields(useDefinition()).map((field) => ({
    id: field.key,
    name: names.field(field),
  }));
  const otherButtons = useWorkflow().triggers.flatMap(({ id, kind, label }) =>
    kind === 'manual' && id !== trigger.id
      ? { value: id, label: t('otherThan', { button: names.text(label) }) }
      : [],
  );
  const filterExistingIds = (ids: string[], options: Named[]): string[] =>
    ids.filter((id) => options.some((option) => option.id === id));
  return (
    <>
      <TextFields
        label={t('buttonLabel')}
        text={trigger.label}
        autoFocus={!trigger.label}
        onChange={(label) => set({ label })}
      />
      <StatusSelect
        label={t('inStatus')}
        any={t('anyOpenStatus')}
        value={trigger.fromState}
        onChange={(fromState) => set({ fromState })}
      />
      <TickList
        label={t('asks')}
        options={fields}
        chosen={trigger.asks ?? []}
        onChange={(keys) => set({ asks: filterExistingIds(keys, fields) })}
      />
      {fields.length === 0 && <Hint>{t('noOfficeFields')}</Hint>}
      {fields.length === 0 && trigger.asks?.length ? (
        <Button variant="link" label={t('askNothing')} onPress={() => set({ asks: undefined })} />
      ) : null}
      <Select<string | undefined>
        label={t('fourEyes')}
        hint={trigger.otherThan && t('fourEyesHint')}
        options={[{ value: undefined, label: t('anyone') }, ...otherButtons]}
        value={trigger.otherThan}
        onChange={(otherThan) => set({ otherThan })}
      />
      <TickList
        label={t('roles')}
        hint={t('rolesHint')}
        options={roles}
        chosen={trigger.allowedRoleIds ?? []}
        onChange={(ids) => set({ allowedRoleIds: filterExistingIds(ids, roles) })}
      />
    </>
  );
}
