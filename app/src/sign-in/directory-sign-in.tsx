import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';
import { useApi, useSession } from './session';
import { Trouble } from './trouble';
import { Welcome } from './welcome';

interface Props {
  /** From the organisation's own sign-in link. */
  known: string | undefined;
  onBack: () => void;
}

function PasswordStep({ organisation }: { organisation: string }): ReactNode {
  const { t } = useTranslation('signIn');
  const session = useSession();
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => session.signInByDirectory({ organisation, username, password }),
  });
  return (
    <>
      <Trouble error={error} />
      <TextField
        label={t('username')}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        value={username}
        onChange={setUsername}
      />
      <TextField
        label={t('password')}
        autoComplete="current-password"
        secureTextEntry
        value={password}
        onChange={setPassword}
        onSubmitEditing={() => mutate()}
      />
      <Button variant="primary" label={t('signIn')} isBusy={isPending} onPress={() => mutate()} />
    </>
  );
}

function ProviderStep({ organisation }: { organisation: string }): ReactNode {
  const { t } = useTranslation('signIn');
  const session = useSession();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => session.signInByOpenId(organisation),
  });
  return (
    <>
      <Trouble error={error} />
      <Button
        variant="primary"
        label={t('toProvider')}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}

export function DirectorySignIn({ known = '', onBack }: Props): ReactNode {
  const { t } = useTranslation('signIn');
  const api = useApi();
  const [typed, setTyped] = useState(known);
  const [slug, setSlug] = useState(known);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['directory of', slug],
    queryFn: () => api('GET /public/organisations/{slug}', { params: { slug } }),
    enabled: slug !== '',
  });
  const look = (): void => (slug && typed.trim() === slug ? void refetch() : setSlug(typed.trim()));
  const Next = data?.type === 'ldap' ? PasswordStep : ProviderStep;
  return (
    <Welcome title={data?.name ?? t('withDirectory')}>
      {data ? (
        <Next organisation={slug} />
      ) : (
        <>
          <Trouble error={error} />
          <TextField
            label={t('shortName')}
            hint={t('shortNameHint')}
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            value={typed}
            onChange={setTyped}
            onSubmitEditing={look}
          />
          <Button variant="primary" label={t('continue')} isBusy={isFetching} onPress={look} />
        </>
      )}
      <Button variant="link" label={t('withCode')} onPress={onBack} />
    </Welcome>
  );
}
