import { hasCode } from '@intray/core/api/problems';
import type { PublishProblem, Subject } from '@intray/core/publishing/problems';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useServices } from '../platform/services';
import { problemsOf, useErrorToast } from '../server/errors';
import { useMay } from '../sign-in/queries';
import { Button } from '../ui/button';
import { ProblemsDialog } from './problems-dialog';

export function PublishButton({
  onShowTab,
}: {
  onShowTab: (tab: 'design' | 'share') => void;
}): ReactNode {
  const { t } = useTranslation('publishing');
  const services = useServices();
  const showError = useErrorToast();
  const editor = useEditor();
  const hasChanges = useEditorState(({ form, isSaved }) => form.hasUnpublishedChanges || !isSaved);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: editor.publish,
    onSuccess(version) {
      services.toast(t('published', { version }));
      if (version === 1) onShowTab('share');
    },
    onError: (failure) => hasCode(failure, 'not_publishable') || showError(failure),
  });
  if (!useMay('publish')) return null;

  function show(subject: Subject): void {
    reset();
    onShowTab('design');
    editor.select(subject);
  }

  return (
    <>
      <Button
        variant="primary"
        label={t('publish')}
        disabled={!hasChanges}
        isBusy={isPending}
        onPress={() => mutate()}
      />
      {hasCode(error, 'not_publishable') && (
        <ProblemsDialog
          problems={problemsOf(error) as PublishProblem[]}
          onShow={show}
          onClose={reset}
        />
      )}
    </>
  );
}
