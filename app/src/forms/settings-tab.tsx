import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useErrorToast } from '../server/errors';
import { useChange, useRead } from '../server/routes';
import { Panel, Panels } from '../settings/section';
import { useMay } from '../sign-in/queries';
import { Select } from '../ui/select';
import { useReaders } from './readers';

export function SettingsTab(): ReactNode {
  const { t } = useTranslation(['forms', 'ui']);
  const editor = useEditor();
  const form = useEditorState((state) => state.form);
  const inboxes = useRead('GET /design-choices').data?.inboxes ?? [];
  const change = useChange((_, inboxId: string) => editor.changeSettings({ inboxId }), {
    toast: t('ui:saved'),
    onError: useErrorToast(),
  });
  return (
    <Panels>
      <Panel title={t('tabs.settings')}>
        <Select
          label={t('settings.inbox')}
          hint={useReaders()(form.inboxId)}
          disabled={!useMay('publish')}
          options={inboxes.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.inboxId}
          onChange={change.mutate}
        />
      </Panel>
    </Panels>
  );
}
