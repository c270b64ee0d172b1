import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useReaders } from '../forms/readers';
import { useServices } from '../platform/services';
import { useErrorText } from '../server/errors';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

interface Props {
  onFirstVersion: () => void;
  onClose: () => void;
}

export function PublishDialog({ onFirstVersion, onClose }: Props): ReactNode {
  const { t } = useTranslation('publishing');
  const services = useServices();
  const editor = useEditor();
  const form = useEditorState((state) => state.form);
  const readersOf = useReaders();
  const { mutate, isPending, error } = useMutation({
    mutationFn: editor.publish,
    onSuccess(version) {
      services.toast(t('published', { version }));
      onClose();
      if (version === 1) onFirstVersion();
    },
  });
  return (
    <Dialog
      title={t('confirmTitle', { version: form.version + 1 })}
      action={{ label: t('confirm'), isBusy: isPending, onPress: () => mutate() }}
      error={useErrorText(error)}
      width={560}
      onClose={onClose}
    >
      <Text>{readersOf(form.inboxId)}</Text>
    </Dialog>
  );
}
