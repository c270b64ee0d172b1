import { ApiError, hasCode } from '@intray/core/api/problems';
import type { FormFile } from '@intray/core/forms/form-file';
import { limits } from '@intray/core/limits';
import type { PublishProblem } from '@intray/core/publishing/problems';
import { useMutation } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { codeOf } from '../server/errors';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { useCreateForm } from './queries';

const MOST_REASONS = 20;

function useReasons(error: Error): string[] {
  const { t } = useTranslation(['forms', 'publishing', 'server']);
  if (error instanceof SyntaxError) return [t('import.notJson'), error.message];
  if (hasCode(error, 'too_large')) return [t('import.tooLarge')];
  if (!(error instanceof ApiError) || !error.document.problems)
    return [t(`server:errors.${codeOf(error)}`)];

  const problems = error.document.problems.slice(0, MOST_REASONS);
  if (error.code === 'form_over_limit') {
    return (problems as PublishProblem[]).map(({ key, code, limit }) =>
      [key, t(`publishing:problems.${code}`, { limit })].filter(Boolean).join(': '),
    );
  }
  return [
    t('import.wrongShape'),
    ...problems.map(({ key, message }) => [key, message].filter(Boolean).join(': ')),
  ];
}

function ImportFailure({ error, onClose }: { error: Error; onClose: () => void }): ReactNode {
  const { t } = useTranslation('forms');
  return (
    <Dialog title={t('import.failed')} onClose={onClose}>
      {useReasons(error).map((reason, index) => (
        <Text key={index}>{reason}</Text>
      ))}
    </Dialog>
  );
}

export function ImportButton({ isIconOnly }: { isIconOnly: boolean }): ReactNode {
  const { t } = useTranslation('forms');
  const services = useServices();
  const goTo = useGoTo();
  const creation = useCreateForm();
  const { mutate, error, reset } = useMutation({
    async mutationFn() {
      const file = await services.pickFile(['application/json']);
      if (!file) return;
      if (file.size > limits.formFileBytes) throw new ApiError('too_large');
      const { id } = await creation.mutateAsync(JSON.parse(await file.text()) as FormFile);
      services.toast(t('import.done'));
      goTo(to.form(id));
    },
  });
  return (
    <>
      <Button
        label={t('import.button')}
        variant={isIconOnly ? 'quiet' : 'secondary'}
        icon={Upload}
        isIconOnly={isIconOnly}
        isBusy={creation.isPending}
        onPress={() => mutate()}
      />
      {error && <ImportFailure error={error} onClose={reset} />}
    </>
  );
}
