import type { Holder } from '@intray/core/api/routes/encryption';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useErrorToast } from '../server/errors';
import { Loaded } from '../server/loaded';
import { useChange } from '../server/routes';
import { Section } from '../settings/section';
import { useMay } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Hint } from '../ui/labelled';
import { Row, Stack } from '../ui/layout';
import { Panel, Panels } from '../ui/panels';
import { Text } from '../ui/text';
import type { Keyring } from './keyring';
import { useKeyringQuery } from './queries';
import { NewKeyDialog, RecoverDialog } from './sheet-dialogs';

function HolderLine({ holder, keyring }: { holder: Holder; keyring: Keyring }): ReactNode {
  const { t } = useTranslation('encryption');
  const [asking, setAsking] = useState<'grant' | 'remove'>();
  const close = (): void => setAsking(undefined);
  const change = useChange(
    (api) =>
      asking === 'grant'
        ? keyring.grant(holder)
        : api('DELETE /encryption/holders/{id}', { params: holder }),
    { then: close },
  );
  const error = useErrorText(change.error);
  const fingerprint = keyring.fingerprintOf(holder.recipient);
  const isThis = holder.recipient === keyring.device;
  return (
    <Row wrap role="group" aria-label={holder.user}>
      <Stack fill style={{ flexBasis: 200 }}>
        <Text variant="label">{holder.user}</Text>
        <Hint>
          {[
            isThis ? t('thisDevice') : holder.device,
            fingerprint,
            !holder.isGranted && t('waiting'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Hint>
      </Stack>
      {keyring.isHolder && !holder.isGranted && (
        <Button label={t('grant.button')} onPress={() => setAsking('grant')} />
      )}
      {useMay('administer') && !isThis && (
        <Button variant="danger" label={t('remove.button')} onPress={() => setAsking('remove')} />
      )}
      {asking && (
        <Dialog
          title={holder.user}
          error={error}
          action={{
            label: t(`${asking}.confirm`),
            isBusy: change.isPending,
            onPress: () => change.mutate(),
          }}
          onClose={close}
        >
          <Text>{t(`${asking}.hint`)}</Text>
          <Text variant="title">{fingerprint}</Text>
        </Dialog>
      )}
    </Row>
  );
}

function ThisDevice({ keyring }: { keyring: Keyring }): ReactNode {
  const { t } = useTranslation('encryption');
  const [isRecovering, setIsRecovering] = useState(false);
  const asking = useChange(keyring.ask, { onError: useErrorToast() });
  const hasAsked = keyring.holders.some(({ recipient }) => recipient === keyring.device);
  return (
    <Panel title={t('thisDevice')}>
      <Text>{keyring.isHolder ? t('holds') : hasAsked ? t('asked') : t('lacks')}</Text>
      {hasAsked && !keyring.isHolder && (
        <Text variant="title" selectable>
          {keyring.fingerprintOf(keyring.device)}
        </Text>
      )}
      <Row wrap>
        {!hasAsked && <Button variant="primary" label={t('ask')} onPress={() => asking.mutate()} />}
        <Button label={t('recover')} onPress={() => setIsRecovering(true)} />
      </Row>
      {isRecovering && <RecoverDialog keyring={keyring} onClose={() => setIsRecovering(false)} />}
    </Panel>
  );
}

function OrganisationKey({ keyring }: { keyring: Keyring }): ReactNode {
  const { t } = useTranslation('encryption');
  const making = useMutation({ mutationFn: keyring.newKey });
  const { key, isHolder } = keyring;
  const mayAdminister = useMay('administer');
  return (
    <Panel title={t('key')}>
      <Text>{key ? t('keyHint') : t('noKey')}</Text>
      {key?.isExposed && <Banner tone="amber" message={t('exposed')} />}
      {mayAdminister && key && !isHolder && <Hint>{t('lostKey')}</Hint>}
      {mayAdminister && (
        <Row>
          <Button
            variant={!key || (key.isExposed && isHolder) ? 'primary' : 'secondary'}
            label={key && !isHolder ? t('replaceLostKey') : t('newKey')}
            onPress={() => making.mutate()}
          />
        </Row>
      )}
      {making.data && <NewKeyDialog newKey={making.data} onClose={making.reset} />}
    </Panel>
  );
}

export function EncryptionSection(): ReactNode {
  const { t } = useTranslation('encryption');
  return (
    <Section name="encryption">
      <Loaded<Keyring>
        query={useQuery({
          ...useKeyringQuery(),
          refetchInterval: 4_000,
          subscribed: useIsFocused(),
        })}
      >
        {(keyring) => (
          <Panels>
            <OrganisationKey keyring={keyring} />
            {keyring.key && <ThisDevice keyring={keyring} />}
            {keyring.holders.length > 0 && (
              <Panel title={t('holders')}>
                {keyring.holders.map((holder) => (
                  <HolderLine key={holder.id} holder={holder} keyring={keyring} />
                ))}
              </Panel>
            )}
          </Panels>
        )}
      </Loaded>
    </Section>
  );
}
