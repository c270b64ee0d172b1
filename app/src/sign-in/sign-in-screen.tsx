import { isEmailAddress } from '@intray/core/answers/email-address';
import { hasCode } from '@intray/core/api/problems';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useErrorText } from '../server/errors';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/layout';
import { TextField } from '../ui/text-field';
import { DirectorySignIn } from './directory-sign-in';
import { useApi, useSession } from './session';
import { Trouble } from './trouble';
import { Welcome } from './welcome';

function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: (email) => api('POST /auth/code', { body: { email, language } }),
  });
}

function AddressStep({
  known,
  onSent,
  otherWays,
}: {
  otherWays: ReactNode;
  known: string;
  onSent: (email: string) => void;
}): ReactNode {
  const { t } = useTranslation('signIn');
  const request = useRequestCode();
  const [typed, setTyped] = useState(known);
  const [wasTried, setWasTried] = useState(false);
  const { refusal } = useSession().state();
  const email = typed.trim();

  function send(): void {
    setWasTried(true);
    if (isEmailAddress(email) && !request.isPending)
      request.mutate(email, { onSuccess: () => onSent(email) });
  }

  return (
    <Welcome title={t('title')} lead={t('lead')}>
      <Trouble error={request.error ?? refusal} />
      <TextField
        label={t('email')}
        error={wasTried && !isEmailAddress(email) ? t('notAnEmail') : undefined}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoFocus
      />
      <Button variant="primary" label={t('sendCode')} isBusy={request.isPending} onPress={send} />
      {otherWays}
      {hasCode(request.error, 'too_many_codes') && (
        <Button label={t('haveCode')} onPress={() => onSent(email)} />
      )}
    </Welcome>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation('signIn');
  const services = useServices();
  const session = useSession();
  const request = useRequestCode();
  const [code, setCode] = useState('');
  const signIn = useMutation({ mutationFn: () => session.signIn(email, code) });
  const wrongCode = useErrorText(hasCode(signIn.error, 'wrong_code') && signIn.error);

  function resend(): void {
    signIn.reset();
    request.mutate(email, { onSuccess: () => services.toast(t('resent')) });
  }

  return (
    <Welcome title={t('codeTitle')} lead={t('codeLead', { email })}>
      <Trouble error={wrongCode ? null : (signIn.error ?? request.error)} />
      <TextField
        label={t('code')}
        error={wrongCode}
        value={code}
        onChange={setCode}
        onSubmitEditing={() => signIn.mutate()}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={16}
        autoFocus
      />
      <Button
        variant="primary"
        label={t('signIn')}
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <Row wrap gap={0} justify="space-between">
        <Button variant="link" label={t('resend')} onPress={resend} />
        <Button variant="link" label={t('otherAddress')} onPress={onBack} />
      </Row>
    </Welcome>
  );
}

export function SignInScreen({ onFillIn }: { onFillIn?: () => void }): ReactNode {
  const [{ email, isSent }, setProgress] = useState({
    email: useServices().arrival?.email ?? '',
    isSent: false,
  });
  const { t } = useTranslation('signIn');
  const slug = useServices().arrival?.slug;
  const [usesDirectory, setUsesDirectory] = useState(Boolean(slug));
  if (usesDirectory) return <DirectorySignIn known={slug} onBack={() => setUsesDirectory(false)} />;
  const otherWays = (
    <>
      <Button label={t('withDirectory')} onPress={() => setUsesDirectory(true)} />
      {onFillIn && <Button label={t('fillIn')} onPress={onFillIn} />}
    </>
  );
  return isSent ? (
    <CodeStep email={email} onBack={() => setProgress({ email, isSent: false })} />
  ) : (
    <AddressStep
      otherWays={otherWays}
      known={email}
      onSent={(sentTo) => setProgress({ email: sentTo, isSent: true })}
    />
  );
}

export function SignInUnavailable({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['signIn', 'server', 'ui']);
  if (useServices().arrival?.ticket) return <EmptyState icon={Clock} title={t('linkLapsed')} />;
  return (
    <Welcome title={t('unavailable')} lead={t('server:errors.unavailable')}>
      <Button variant="primary" label={t('ui:retry')} onPress={onRetry} />
    </Welcome>
  );
}
