import { withNames } from '@intray/core/designing/outside-references';
import type { FormFile } from '@intray/core/forms/form-file';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { textFile } from '../platform/files';
import { useServices } from '../platform/services';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { useMay } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row } from '../ui/layout';
import { Panel } from '../ui/panels';
import { Text } from '../ui/text';

function Removal(): ReactNode {
  const { t } = useTranslation('forms', { keyPrefix: 'actions' });
  const services = useServices();
  const editor = useEditor();
  const goTo = useGoTo();
  const onError = useErrorToast();
  const { id, name, status, hasSubmissions } = useEditorState(({ form }) => form);
  const fate = hasSubmissions ? 'archive' : 'delete';
  const [isAsking, setIsAsking] = useState(false);
  const restoring = useChange(
    (api) => api('POST /forms/{id}/restore', { params: { id } }).then(editor.refresh),
    { onError },
  );
  const removing = useChange((api) => api('DELETE /forms/{id}', { params: { id } }), {
    then({ outcome }) {
      services.toast(t(outcome));
      goTo(to.forms());
    },
    onError,
  });

  if (status === 'archived')
    return <Button label={t('restore')} icon={ArchiveRestore} onPress={() => restoring.mutate()} />;
  return (
    <>
      <Button variant="danger" label={t(fate)} icon={Trash} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={t(`${fate}Title`, { name })}
          action={{
            label: t(fate),
            variant: 'danger',
            isBusy: removing.isPending,
            onPress: () => void editor.save().then(() => removing.mutate()),
          }}
          onClose={() => setIsAsking(false)}
        >
          <Text>{status === 'draft' ? t('deleteDraftHint') : t(`${fate}Hint`)}</Text>
        </Dialog>
      )}
    </>
  );
}

export function FormActions(): ReactNode {
  const { t } = useTranslation(['forms', 'drafting']);
  const services = useServices();
  const editor = useEditor();
  const goTo = useGoTo();
  const onError = useErrorToast();

  const isDraft = useEditorState(({ form }) => form.version === 0);

  function formFile(): FormFile {
    const { form, draft } = editor.state();
    return {
      format: 1,
      prefix: form.prefix,
      inboxId: form.inboxId,
      settings: form.settings,
      ...draft,
    };
  }

  const copying = useChange(
    (api) =>
      api('POST /forms', { body: { ...formFile(), name: t('drafting:copyName', formFile()) } }),
    {
      then: ({ id }) => goTo(to.form(id)),
      onError,
    },
  );
  const exporting = useChange(
    async (api) => {
      const file = withNames(formFile(), await api('GET /design-choices'));
      await services.saveFile(
        textFile(`${file.name}.json`, 'application/json', JSON.stringify(file, null, 1)),
      );
    },
    { onError },
  );

  return (
    <Panel title={t('actions.title')}>
      <Row wrap>
        {useMay('design') && (
          <Button
            label={t('actions.duplicate')}
            icon={Copy}
            isBusy={copying.isPending}
            onPress={() => copying.mutate()}
          />
        )}
        <Button label={t('actions.export')} icon={Download} onPress={() => exporting.mutate()} />
        {(useMay('publish') || isDraft) && <Removal />}
      </Row>
    </Panel>
  );
}
