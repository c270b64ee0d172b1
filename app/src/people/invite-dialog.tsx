import { parseAddressList } from '@intray/core/access/address-list';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useErrorText } from '../server/errors';
import { useChange } from '../server/routes';
import { Dialog } from '../ui/dialog';
import { Hint } from '../ui/labelled';
import { TextField } from '../ui/text-field';
import { AccessFields, type Access } from './access-fields';

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('people');
  const services = useServices();
  const [pasted, setPasted] = useState('');
  const [access, setAccess] = useState<Access>({ roleIds: [], groupIds: [] });
  const [wasTried, setWasTried] = useState(false);
  const { people, invalid, skipped } = parseAddressList(pasted);

  const sending = useChange((api) => api('POST /users', { body: { people, ...access } }), {
    then({ invited, existing }) {
      const already = existing.length > 0 ? t('alreadyUsers', { count: existing.length }) : '';
      services.toast(`${t('invitationsSent', { count: invited.length })} ${already}`);
      onClose();
    },
  });

  function findFault(): string | undefined {
    if (invalid.length > 0) return t('badAddresses', { list: invalid.slice(0, 10).join(', ') });
    if (people.length > limits.invitations)
      return t('tooManyAddresses', { limit: limits.invitations });
    return people.length === 0 ? t('noAddresses') : undefined;
  }

  function send(): void {
    setWasTried(true);
    if (!findFault()) sending.mutate();
  }

  return (
    <Dialog
      title={t('invite')}
      action={{
        label: t('sendInvitations', { count: people.length }),
        isBusy: sending.isPending,
        onPress: send,
      }}
      error={useErrorText(sending.error)}
      onClose={onClose}
    >
      <TextField
        label={t('addresses')}
        hint={t('addressesHint')}
        error={wasTried ? findFault() : undefined}
        value={pasted}
        onChange={setPasted}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Hint>
        {skipped.length > 0 &&
          people.length > 0 &&
          t('skippedLines', { list: skipped.slice(0, 10).join('; ') })}
      </Hint>
      <AccessFields access={access} onChange={setAccess} />
    </Dialog>
  );
}
