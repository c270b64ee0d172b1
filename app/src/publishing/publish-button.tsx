import { checkDesign } from '@intray/core/publishing/check-design';
import type { PublishProblem, Subject } from '@intray/core/publishing/problems';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useErrorToast } from '../server/errors';
import { useMay } from '../sign-in/queries';
import { useApi } from '../sign-in/session';
import { Button } from '../ui/button';
import { ProblemsDialog } from './problems-dialog';
import { PublishDialog } from './publish-dialog';

export function PublishButton({ onShowTab }: { onShowTab: (tab: string) => void }): ReactNode {
  const { t } = useTranslation('publishing');
  const api = useApi();
  const editor = useEditor();
  const hasChanges = useEditorState(({ form, isSaved }) => form.hasUnpublishedChanges || !isSaved);
  const {
    data: problems,
    mutate,
    isPending,
    reset,
  } = useMutation({
    async mutationFn(): Promise<PublishProblem[]> {
      const [choices] = await Promise.all([api('GET /design-choices'), editor.save()]);
      const { draft, form } = editor.state();
      editor.showProblems();
      return checkDesign(draft, { publishedKeys: form.publishedKeys, choices });
    },
    onError: useErrorToast(),
  });
  if (!useMay('publish')) return null;

  function show(subject: Subject): void {
    reset();
    onShowTab(['form', 'page', 'field'].includes(subject.at) ? 'design' : 'workflow');
    // After the dialog has handed the focus back, so that the faulty box can take it.
    setTimeout(() => editor.select(subject));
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
      {problems?.length === 0 && (
        <PublishDialog onFirstVersion={() => onShowTab('share')} onClose={reset} />
      )}
      {problems && problems.length > 0 && (
        <ProblemsDialog problems={problems} onShow={show} onClose={reset} />
      )}
    </>
  );
}
