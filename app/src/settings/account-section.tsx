import type { Input } from '@intray/core/api/routes';
import type { Device } from '@intray/core/api/routes/sign-in';
import { interfaceLanguages } from '@intray/core/languages/interface-languages';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../languages/names';
import { useErrorToast } from '../server/errors';
import { Loaded } from '../server/loaded';
import { useChange, useRead } from '../server/routes';
import { useFormats } from '../shell/formats';
import { useMe, useMember, useSignOut } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { Row, Stack } from '../ui/layout';
import { Panel, Panels } from '../ui/panels';
import { Select } from '../ui/select';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Section } from './section';

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation(['settings', 'shell']);
  const formats = useFormats();
  const signOutHere = useSignOut();
  const signOutThere = useChange((api) => api('DELETE /me/devices/{id}', { params: device }), {
    onError: useErrorToast(),
  });
  const name = device.name || t('unknownDevice');
  return (
    <Row>
      <Stack fill>
        <Text>{name}</Text>
        <Hint>
          {device.isCurrent
            ? t('thisDevice')
            : t('lastActive', { when: formats.moment(device.lastSeenAt) })}
        </Hint>
      </Stack>
      <Button
        label={t('shell:signOut')}
        aria-label={device.isCurrent ? undefined : t('signOutDevice', { name })}
        onPress={() => (device.isCurrent ? signOutHere : signOutThere).mutate()}
      />
    </Row>
  );
}

function Profile(): ReactNode {
  const { t } = useTranslation(['settings', 'ui']);
  const me = useMe();
  const member = useMember();
  const [name, setName] = useState(member.name);
  const change = useChange((api, body: Input<'PATCH /me'>['body']) => api('PATCH /me', { body }), {
    onError: useErrorToast(),
  });
  const languages = interfaceLanguages.map((value) => ({
    value,
    label: languageName(value, value),
  }));
  return (
    <Panel title={me.email}>
      <TextField
        label={t('yourName')}
        hint={t('yourNameHint')}
        value={name}
        onChange={setName}
        maxLength={limits.nameLength}
        after={
          <Button
            label={t('ui:save')}
            disabled={[member.name, ''].includes(name.trim())}
            onPress={() => change.mutate({ name })}
          />
        }
      />
      <Select
        label={t('language')}
        options={[{ value: null, label: t('deviceLanguage') }, ...languages]}
        value={me.language}
        onChange={(language) => change.mutate({ language })}
      />
    </Panel>
  );
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Section name="account">
      <Panels>
        <Profile />
        <Panel title={t('devices')}>
          <Loaded query={useRead('GET /me/devices')}>
            {({ items }) => items.map((device) => <DeviceRow key={device.id} device={device} />)}
          </Loaded>
        </Panel>
      </Panels>
    </Section>
  );
}
