import type { Input } from '@intray/core/api/routes';
import type { NewSubmission } from '@intray/core/api/routes/respondents';
import { findField } from '@intray/core/forms/fields';
import { appendOfficePage } from '@intray/core/forms/office';
import type { CallResult } from '@intray/core/workflow/history';
import type { Action } from '@intray/core/workflow/schema';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useDefinition, useEditor } from '../drafting/editor-context';
import { useNames } from '../drafting/names';
import { Trial } from '../filling/trial';
import { useErrorToast } from '../server/errors';
import { useApi } from '../sign-in/session';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Divider, Row, Stack } from '../ui/layout';
import { useReveal } from '../ui/revealing-scroll';
import { Text } from '../ui/text';
import { useFailureWords } from './call-words';
import { PreviewCard } from './preview-card';

export type Sample = Pick<NewSubmission, 'language' | 'values'>;

interface Props {
  action: Action;
  status: string | undefined;
  sample: Sample | undefined;
  onSample: (sample: Sample) => void;
}

function Result({ result }: { result: CallResult }): ReactNode {
  const { t } = useTranslation('workflow');
  const words = useFailureWords()(result);
  const names = useNames();
  const definition = useDefinition();
  if (result.failure) return <Banner tone="red" message={words} />;
  if (result.isSkipped)
    return <Banner tone="amber" message={result.detail ? t('rowWasThere') : t('noRecipient')} />;
  const kept = Object.entries(result.kept ?? {}).map((pair) => pair.join(': '));
  const filled = Object.entries(result.filled ?? {}).map(([key, value]) => {
    const field = findField(definition, key)?.field;
    return `${field ? names.field(field) : key}: ${JSON.stringify(value)}`;
  });
  return (
    <Banner
      tone="green"
      icon={Check}
      message={[t('test.sent'), words, ...kept, ...filled].filter(Boolean).join('\n')}
    />
  );
}

/** Shows what an action would send for answers typed into the real form, and sends only when asked. */
export function TestRun({ action, status, sample, onSample }: Props): ReactNode {
  const { t } = useTranslation('workflow', { keyPrefix: 'test' });

  const api = useApi();
  const editor = useEditor();
  const definition = useDefinition();
  const [isFilling, setIsFilling] = useState(false);
  const run = useMutation({
    async mutationFn(body: Input<'POST /forms/{id}/test-run'>['body']) {
      await editor.saveOrThrow();
      return api('POST /forms/{id}/test-run', {
        params: { id: editor.state().form.id },
        body: { ...body, status },
        isSlow: true,
      });
    },
    onError: useErrorToast(),
  });
  const { preview, result } = (run.variables?.action === action && run.data) || {};

  const reveal = useReveal();
  const outcome = useRef<View>(null);
  useEffect(() => run.data && reveal(outcome.current), [run.data, reveal]);

  function take({ language, values }: Sample): void {
    setIsFilling(false);
    onSample({ language, values });
    run.mutate({ action, language, values });
  }

  return (
    <>
      <Divider />
      <Row justify="space-between">
        <Text variant="strong" level={2}>
          {t('title')}
        </Text>
        <Button
          label={t('run')}
          icon={Play}
          isBusy={run.isPending}
          onPress={() => (sample ? take(sample) : setIsFilling(true))}
        />
      </Row>
      <Stack ref={outcome} collapsable={false} gap={3}>
        {result && <Result result={result} />}
        {preview && (
          <PreviewCard preview={preview} caption={result ? undefined : t('nothingSent')} />
        )}
      </Stack>
      {sample && (
        <Row wrap justify="space-between">
          <Button variant="link" label={t('otherSample')} onPress={() => setIsFilling(true)} />
          {preview && !preview.file && (
            <Button
              label={t('send')}
              icon={Send}
              disabled={run.isPending}
              onPress={() => run.mutate({ ...sample, action, send: true })}
            />
          )}
        </Row>
      )}
      {isFilling && (
        <Trial
          title={t('title')}
          definition={appendOfficePage(definition)}
          onSubmit={take}
          onClose={() => setIsFilling(false)}
        />
      )}
    </>
  );
}
