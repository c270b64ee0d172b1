import type { Me } from '@intray/core/api/routes/sign-in';
import { limits } from '@intray/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useErrorText } from '../server/errors';
import { Banner } from '../ui/banner';
import { Button, type ButtonProps } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Hint } from '../ui/labelled';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { useSignOut } from './queries';
import { useSession } from './session';
import { Welcome } from './welcome';

/** Only the name is asked for; language and time zone are the device's. */
function useFounding(): { field: TextFieldProps; button: ButtonProps } {
  const { t, i18n } = useTranslation(['signIn', 'ui']);
  const { timeZone } = useServices();
  const session = useSession();
  const [name, setName] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const founding = useMutation({
    async mutationFn() {
      const body = { name, timeZone, defaultLanguage: i18n.language };
      await session.enter((await session.api('POST /organisations', { body })).id);
    },
  });
  const failure = useErrorText(founding.error);

  function create(): void {
    setWasTried(true);
    if (name.trim() && !founding.isPending) founding.mutate();
  }

  return {
    field: {
      label: t('organisationName'),
      hint: t('organisationHint'),
      error: wasTried && !name.trim() ? t('ui:nameMissing') : failure,
      value: name,
      onChange: setName,
      onSubmitEditing: create,
      maxLength: limits.nameLength,
      autoFocus: true,
    },
    button: { label: t('create'), variant: 'primary', isBusy: founding.isPending, onPress: create },
  };
}

export function FirstOrganisation({ email, mayFound, deactivatedIn }: Me): ReactNode {
  const { t } = useTranslation(['signIn', 'shell']);
  const { field, button } = useFounding();
  const signOut = useSignOut();
  return (
    <Welcome
      title={mayFound ? t('foundTitle') : t('noOrganisation')}
      lead={mayFound ? t('foundLead') : undefined}
    >
      {deactivatedIn.length > 0 && (
        <Banner tone="amber" message={t('deactivatedIn', { names: deactivatedIn.join(', ') })} />
      )}
      {mayFound && <TextField {...field} />}
      {mayFound && <Button {...button} />}
      <Hint>{t('joinInstead', { email })}</Hint>
      <Button variant="link" label={t('shell:signOut')} onPress={() => signOut.mutate()} />
    </Welcome>
  );
}

export function NewOrganisationDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('shell');
  const { field, button } = useFounding();
  return (
    <Dialog title={t('newOrganisation')} action={button} onClose={onClose}>
      <TextField {...field} />
    </Dialog>
  );
}
