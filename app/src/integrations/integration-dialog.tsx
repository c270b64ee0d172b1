import type { Api } from '@intray/core/api/client';
import { ApiError } from '@intray/core/api/problems';
import type { Input } from '@intray/core/api/routes';
import type { Integration, Secrets } from '@intray/core/api/routes/integrations';
import type { PickedFile } from '@intray/core/filling/attaching';
import { limits } from '@intray/core/limits';
import { fromUint8Array } from 'js-base64';
import Check from 'lucide-react-native/icons/check';
import Plug from 'lucide-react-native/icons/plug';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useDownload } from '../server/download';
import { problemsOf, useErrorText } from '../server/errors';
import { useChange } from '../server/routes';
import { EditDialog } from '../settings/edit-dialog';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { flex, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useFailureWords } from '../workflow/call-words';
import { KINDS, type Values } from './kinds';
import { SampleButton } from './sample-button';
import { SettingField } from './setting-field';

interface Props {
  integration: Pick<Integration, 'kind'> & Partial<Integration>;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function IntegrationDialog({
  integration: { id, kind, ...known },
  onCreated,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('integrations');
  const services = useServices();
  const downloading = useDownload();
  const failureWords = useFailureWords();
  const { blank = {}, settings, isFile } = KINDS[kind];
  const [values, setValues] = useState<Values>(known.config ?? blank);
  const [file, setFile] = useState<PickedFile>();
  const [faults, setFaults] = useState<string[]>([]);

  async function bodyFor(name: string): Promise<Input<'POST /integrations'>['body']> {
    const { password, signingSecret, ...config } = values;
    if (file && file.size > limits.integrationFileBytes) throw new ApiError('too_large');
    if (isFile && !file && !id) throw new ApiError('faulty_file', { detail: t('noFile') });
    setFaults([]);
    return {
      name,
      kind,
      config,
      secrets: { password, signingSecret } as Secrets,
      file: file && fromUint8Array(await file.bytes()),
    };
  }

  function markFaults(error: unknown): never {
    setFaults(problemsOf(error).map(({ key }) => key.replace(/^.*\./, '')));
    throw error;
  }

  async function save(api: Api, name: string): Promise<unknown> {
    const body = await bodyFor(name);
    if (id) return api('PUT /integrations/{id}', { params: { id }, body }).catch(markFaults);
    const created = await api('POST /integrations', { body }).catch(markFaults);
    onCreated?.(created.id);
    return created;
  }

  const test = useChange(async (api) =>
    api('POST /integrations/test', { body: { ...(await bodyFor(kind)), id } }).catch(markFaults),
  );

  const testError = useErrorText(faults.length === 0 && test.error);

  function set(name: string, value: string): void {
    test.reset();
    setValues({
      ...values,
      ...(name === 'engine' && { port: value === 'mysql' ? 3306 : 5432 }),
      [name]: value,
    });
  }

  return (
    <EditDialog
      title={t(`kinds.${kind}`)}
      name={known.name}
      width={520}
      save={save}
      remove={
        id !== undefined && { run: (api) => api('DELETE /integrations/{id}', { params: { id } }) }
      }
      onClose={onClose}
    >
      {settings?.(values).map((setting) => (
        <SettingField
          key={setting.name}
          setting={setting}
          value={values[setting.name]}
          isStored={known.secretNames?.includes(setting.name) ?? false}
          isFaulty={faults.includes(setting.name)}
          onChange={(value) => set(setting.name, value)}
        />
      ))}
      <Hint>{t(`hints.${kind}`)}</Hint>
      {testError ? <Banner tone="red" message={testError} /> : null}
      {test.data &&
        (test.data.failure ? (
          <Banner tone="red" message={failureWords(test.data)} />
        ) : (
          <Banner
            tone="green"
            icon={Check}
            message={
              test.data.detail && !test.data.detail.startsWith('HTTP 2')
                ? t('answers', { status: test.data.detail })
                : t('works')
            }
          />
        ))}
      <Row>
        {isFile ? (
          <Button
            label={id ? t('replaceFile') : t('chooseFile')}
            icon={Upload}
            onPress={() => void services.pickFiles().then(([picked]) => setFile(picked ?? file))}
          />
        ) : (
          <Button
            label={t('test')}
            icon={Plug}
            isBusy={test.isPending}
            onPress={() => test.mutate()}
          />
        )}
        <Text numberOfLines={1} style={flex.fill}>
          {file?.name}
        </Text>
      </Row>
      {isFile && id !== undefined && (
        <Button
          variant="link"
          label={t('downloadFile')}
          onPress={() =>
            downloading.mutate((api) => api('GET /integrations/{id}/file', { params: { id } }))
          }
        />
      )}
      {isFile && kind !== 'plugin' && (file ?? id) && (
        <SampleButton bodyOf={async () => ({ ...(await bodyFor(kind)), id })} />
      )}
    </EditDialog>
  );
}
