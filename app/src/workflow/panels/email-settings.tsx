import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../ui/disclosure';
import { Switch } from '../../ui/switch';
import { TickList } from '../../ui/tick-list';
import { useChoices } from '../choices';
import type { ActionProps } from './action-props';
import { DocumentsSelect } from './document-settings';
import { TemplateField, TemplateTexts } from './template-field';

export function EmailSettings({ params, set }: ActionProps<'email'>): ReactNode {
  const { t } = useTranslation('workflow', { keyPrefix: 'email' });
  const { groups } = useChoices();
  const { groupIds = [], toAssignee = false, replyTo = '' } = params;
  return (
    <>
      <TemplateField
        label={t('to')}
        hint={t('toHint')}
        use="addresses"
        value={params.to}
        onChange={(to) => set({ to })}
      />
      <DocumentsSelect params={params} set={set} />
      <Switch
        label={t('attachFiles')}
        isOn={Boolean(params.attachFiles)}
        onChange={(attachFiles) => set({ attachFiles })}
      />
      <TemplateTexts
        label={t('subject')}
        text={params.subject}
        onChange={(subject) => set({ subject })}
      />
      <TemplateTexts
        label={t('body')}
        use="prose"
        multiline
        text={params.body}
        onChange={(body) => set({ body })}
      />
      <Disclosure
        title={t('colleagues')}
        startsOpen={groupIds.length > 0 || toAssignee || replyTo !== ''}
      >
        <TickList
          label={t('groups')}
          options={groups}
          chosen={groupIds}
          onChange={(ids) =>
            set({ groupIds: ids.filter((id) => groups.some((group) => group.id === id)) })
          }
        />
        <Switch
          label={t('toAssignee')}
          isOn={toAssignee}
          onChange={(isOn) => set({ toAssignee: isOn })}
        />
        <TemplateField
          label={t('replyTo')}
          use="addresses"
          value={replyTo}
          onChange={(typed) => set({ replyTo: typed })}
        />
      </Disclosure>
    </>
  );
}
