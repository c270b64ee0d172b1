import { escapeXml } from '@intray/core/exports/xml';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useServices } from '../platform/services';
import { CopyField } from '../shell/copy-field';
import { useMay } from '../sign-in/queries';
import { useSession } from '../sign-in/session';
import { Button } from '../ui/button';
import { Panel } from '../ui/panels';
import { OriginsField } from './origins-field';

export function EmbedPanel(): ReactNode {
  const { t } = useTranslation('forms', { keyPrefix: 'share' });
  const { serverUrl } = useServices();
  const editor = useEditor();
  const { id, name, settings } = useEditorState((state) => state.form);
  return (
    <Panel title={t('embed')}>
      <CopyField
        label={t('script')}
        hint={t('scriptHint')}
        value={`<script src="${serverUrl}/embed.js" data-form="${id}"></script>`}
      />
      <CopyField
        label={t('iframe')}
        hint={t('iframeHint')}
        value={`<iframe src="${serverUrl}/f/${id}" title="${escapeXml(name)}" width="100%" height="800" style="border:0"></iframe>`}
      />
      {useMay('publish') && (
        <OriginsField
          label={t('origins')}
          hint={t('originsHint')}
          origins={settings.embedOrigins}
          onChange={(embedOrigins) =>
            editor.changeSettings({ settings: { ...settings, embedOrigins } })
          }
        />
      )}
    </Panel>
  );
}

/** Inside another system's frame, it hands the form to that system. */
export function ChooseFormButton(): ReactNode {
  const { t } = useTranslation('forms');
  const services = useServices();
  const { frame } = useSession().state();
  const { id: formId, name, status } = useEditorState((state) => state.form);
  return (
    frame && (
      <Button
        label={t('share.choose')}
        icon={Check}
        disabled={status !== 'published'}
        onPress={() => services.tellHost?.({ type: 'intray:chosen', formId, name }, frame.origin)}
      />
    )
  );
}
