import { ApiError, hasCode } from '@intray/core/api/problems';
import { unknownReferences } from '@intray/core/designing/outside-references';
import type { FormFile } from '@intray/core/forms/form-file';
import { limits } from '@intray/core/limits';
import type { PublishProblem } from '@intray/core/publishing/problems';
import { useMutation } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { textOf } from '../platform/files';
import { useServices } from '../platform/services';
import { codeOf } from '../server/errors';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { useApi } from '../sign-in/session';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { MappingDialog } from './mapping-dialog';
import { useCreateForm } from './queries';

const MOST_REASONS = 20;

function useReasons(error: Error): string[] {
  const { t } = useTranslation(['forms', 'publishing', 'server']);
  if (!(error instanceof ApiError)) return [t('import.notJson'), error.message];
  if (hasCode(error, 'too_large')) return [t('import.tooLarge')];
  if (!error.document.problems) return [t(`server:errors.${codeOf(error)}`)];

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
  const api = useApi();

  async function pick(): Promise<FormFile | undefined> {
    const [picked] = await services.pickFiles({ types: ['application/json'] });
    if (picked && picked.size > limits.formFileBytes) throw new ApiError('too_large');
    return picked && (Object(JSON.parse(await textOf(picked))) as FormFile);
  }

  /** Without a file, asks for one. One that names unknown things comes back, to be mapped first. */
  const {
    mutate,
    data: unmapped,
    error,
    reset,
  } = useMutation({
    async mutationFn(mapped: FormFile | undefined) {
      const file = mapped ?? (await pick());
      if (!file) return undefined;
      const choices = await api('GET /design-choices');
      if (!mapped && unknownReferences(file, choices).length > 0) return { file, choices };
      const { id } = await creation.mutateAsync(file);
      services.toast(t('import.done'));
      goTo(to.form(id));
      return undefined;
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
        onPress={() => mutate(undefined)}
      />
      {unmapped && <MappingDialog {...unmapped} onMapped={mutate} onClose={reset} />}
      {error && <ImportFailure error={error} onClose={reset} />}
    </>
  );
}
