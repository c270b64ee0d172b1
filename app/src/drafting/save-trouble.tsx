import { hasCode } from '@intray/core/api/problems';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateForm } from '../forms/queries';
import { useServices } from '../platform/services';
import { useErrorText, useErrorToast } from '../server/errors';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useEditor, useEditorState } from './editor-context';

function Conflict(): ReactNode {
  const { t } = useTranslation('drafting');
  const services = useServices();
  const editor = useEditor();
  const creation = useCreateForm();
  const resolution = useMutation({
    async mutationFn(keepsCopy: boolean) {
      const {
        draft,
        form: { inboxId, settings },
      } = editor.state();
      const name = t('copyName', { name: draft.name });
      if (keepsCopy) await creation.mutateAsync({ ...draft, format: 1, name, inboxId, settings });
      if (keepsCopy) services.toast(t('copySaved', { name }));
      await editor.reload();
    },
    onError: useErrorToast(),
  });
  return (
    <Banner isFlush tone="amber" message={t('conflict')}>
      <Button label={t('keepCopy')} onPress={() => resolution.mutate(true)} />
      <Button label={t('takeTheirs')} onPress={() => resolution.mutate(false)} />
    </Banner>
  );
}

export function SaveTrouble(): ReactNode {
  const { t } = useTranslation(['drafting', 'ui']);
  const editor = useEditor();
  const error = useEditorState((state) => state.saveError);
  const reason = useErrorText(error);
  if (!reason) return null;
  if (hasCode(error, 'stale_revision')) return <Conflict />;
  return (
    <Banner isFlush tone="red" message={t('saveFailed', { reason })}>
      <Button label={t('ui:retry')} onPress={() => void editor.save()} />
    </Banner>
  );
}
