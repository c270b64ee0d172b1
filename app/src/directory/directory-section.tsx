import type { DirectorySettings, DirectoryStep } from '@intray/core/api/routes/directory';
import Plug from 'lucide-react-native/icons/plug';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { problemsOf, useErrorText } from '../server/errors';
import { Loaded } from '../server/loaded';
import { useChange, useRead } from '../server/routes';
import { Section } from '../settings/section';
import { CopyField } from '../shell/copy-field';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { useMember } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row } from '../ui/layout';
import { Panel, Panels } from '../ui/panels';
import { Select } from '../ui/select';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { presetOf, PRESETS, type Preset } from './presets';
import { TestReport } from './test-report';

const PURPOSES = ['both', 'admin', 'forms'] as const;

function Connection({ stored }: { stored: DirectorySettings | null }): ReactNode {
  const { t } = useTranslation(['directory', 'integrations', 'ui']);
  const { serverUrl } = useServices();
  const [preset, setPreset] = useState(presetOf(stored));
  const [values, setValues] = useState<Record<string, string | null | undefined>>(
    stored ?? { ...PRESETS[preset].values, enabledFor: 'both' },
  );
  const [username, setUsername] = useState('');
  const directory = values as DirectorySettings;
  const saving = useChange((api) => api('PUT /directory', { body: directory }), {
    toast: t('ui:saved'),
  });
  const test = useChange((api) =>
    api('POST /directory/test', { body: { directory, username }, isSlow: true }),
  );
  const { error } = saving.submittedAt > test.submittedAt ? saving : test;
  const faults = problemsOf(error).map(({ key }) => key.replace('directory.', ''));
  const trouble = useErrorText(faults.length === 0 && error);
  const steps: DirectoryStep[] =
    preset === 'openId'
      ? ['connect']
      : username
        ? ['connect', 'account', 'user', 'groups']
        : ['connect', 'account'];

  function set(change: typeof values): void {
    test.reset();
    setValues({ ...values, ...change });
  }

  function choose(chosen: Preset): void {
    setPreset(chosen);
    set(PRESETS[chosen].values);
  }

  function name(typed: string): void {
    test.reset();
    setUsername(typed);
  }

  return (
    <Panel title={t('connection')}>
      <Select
        label={t('kind')}
        disabled={stored !== null}
        options={(Object.keys(PRESETS) as Preset[]).map((value) => ({
          value,
          label: t(`presets.${value}`),
        }))}
        value={preset}
        onChange={choose}
      />
      {preset === 'openId' && (
        <CopyField label={t('redirect')} value={`${serverUrl}/openid/callback`} />
      )}
      {PRESETS[preset].boxes.map((box) => {
        const isSecret = box === 'bindPassword' || box === 'clientSecret';
        const hint =
          box === 'url'
            ? t(preset === 'openId' ? 'issuerHint' : 'urlHint')
            : isSecret && stored && t('integrations:stored');
        return (
          <TextField
            key={box}
            label={t(`boxes.${box}`)}
            hint={hint}
            error={faults.includes(box) ? t('integrations:checkThis') : undefined}
            multiline={box === 'caCertificate'}
            secureTextEntry={isSecret}
            autoComplete={isSecret ? 'new-password' : 'off'}
            autoCapitalize="none"
            autoCorrect={false}
            value={values[box] ?? ''}
            onChange={(typed) => set({ [box]: typed || undefined })}
          />
        );
      })}
      <Select
        label={t('usedFor')}
        options={PURPOSES.map((value) => ({ value, label: t(`purposes.${value}`) }))}
        value={directory.enabledFor}
        onChange={(enabledFor) => set({ enabledFor })}
      />
      {preset !== 'openId' && (
        <TextField label={t('testUser')} autoCapitalize="none" value={username} onChange={name} />
      )}
      {test.data && <TestReport report={test.data} steps={steps} />}
      {trouble ? <Banner tone="red" message={trouble} /> : null}
      <Row>
        <Button
          variant="primary"
          label={t('ui:save')}
          isBusy={saving.isPending}
          onPress={() => saving.mutate()}
        />
        <Button
          label={t('test')}
          icon={Plug}
          isBusy={test.isPending}
          onPress={() => test.mutate()}
        />
      </Row>
    </Panel>
  );
}

function Connected(): ReactNode {
  const { t } = useTranslation('directory');
  const { slug } = useMember().organisation;
  const [isAsking, setIsAsking] = useState(false);
  const removal = useChange((api) => api('DELETE /directory'));
  const error = useErrorText(removal.error);
  return (
    <Panel title={t('signingIn')}>
      <CopyField
        label={t('link')}
        hint={t('linkHint', { slug })}
        value={`${useServices().serverUrl}/?organisation=${slug}`}
      />
      <Text>{t('mapHint')}</Text>
      <Row wrap>
        <Button label={t('mapGroups')} {...useLink(to.settingsSection('groups'))} />
        <Button variant="danger" label={t('disconnect')} onPress={() => setIsAsking(true)} />
      </Row>
      {isAsking && (
        <Dialog
          title={t('disconnect')}
          error={error}
          action={{ label: t('disconnect'), variant: 'danger', onPress: () => removal.mutate() }}
          onClose={() => setIsAsking(false)}
        >
          <Text>{t('disconnectHint')}</Text>
        </Dialog>
      )}
    </Panel>
  );
}

export function DirectorySection(): ReactNode {
  return (
    <Section name="directory">
      <Loaded query={useRead('GET /directory')}>
        {({ directory }) => (
          <Panels>
            <Connection stored={directory} />
            {directory && <Connected />}
          </Panels>
        )}
      </Loaded>
    </Section>
  );
}
