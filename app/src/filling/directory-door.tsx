import { createApi } from '@intray/core/api/client';
import type { PublicForm } from '@intray/core/api/routes/respondents';
import type { RespondentTexts } from '@intray/core/respondent-texts/en';
import { signInFault } from '@intray/core/respondent-texts/wording';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../platform/services';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Divider } from '../ui/layout';
import { TextField } from '../ui/text-field';

interface Props {
  form: PublicForm;
  texts: RespondentTexts;
  onPass: (pass: string) => void;
}

export function DirectoryDoor({ form: { id, directory }, texts, onPass }: Props): ReactNode {
  const services = useServices();
  const api = createApi(services.transport);
  const [credentials, setCredentials] = useState({ username: '', password: '' });
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (directory === 'ldap')
        return api('POST /public/forms/{id}/directory', { params: { id }, body: credentials });
      const { url, flow } = await api('POST /auth/openid/start', {
        body: { formId: id, isInApp: Platform.OS !== 'web' },
      });
      const query = await services.visitProvider(url);
      return query
        ? api('POST /public/forms/{id}/openid', { params: { id }, body: { flow, query } })
        : undefined;
    },
    onSuccess: (granted) => granted && onPass(granted.token),
  });
  return (
    <>
      {error && <Banner tone="red" message={texts[signInFault(error)]} />}
      {directory === 'ldap' &&
        (['username', 'password'] as const).map((name) => (
          <TextField
            key={name}
            label={texts[name]}
            secureTextEntry={name === 'password'}
            autoCapitalize="none"
            autoCorrect={false}
            value={credentials[name]}
            onChange={(typed) => setCredentials({ ...credentials, [name]: typed })}
          />
        ))}
      <Button
        variant="primary"
        label={texts.workAccount}
        isBusy={isPending}
        onPress={() => mutate()}
      />
      <Divider />
    </>
  );
}
