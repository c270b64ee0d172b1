import { createApi } from '@intray/core/api/client';
import type { PublicForm } from '@intray/core/api/routes/respondents';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import { fillIn, signInFault } from '@intray/core/respondent-texts/wording';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '../platform/services';
import { Button } from '../ui/button';
import { Scroll } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { DirectoryDoor } from './directory-door';

interface Props {
  form: PublicForm;
  language: string;
  onPass: (pass: string) => void;
}

/** Signing in to one form, for someone who is not a member of its organisation here. */
export function Door({ form, language, onPass }: Props): ReactNode {
  const texts = respondentTexts(form.definition, language);
  const api = createApi(useServices().transport);
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const sending = useMutation({
    mutationFn: () => api('POST /auth/code', { body: { email, language } }),
  });
  const entering = useMutation({
    mutationFn: () =>
      api('POST /public/forms/{id}/sign-in', { params: { id: form.id }, body: { email, code } }),
    onSuccess: ({ token }) => onPass(token),
  });
  const step = sending.isSuccess ? entering : sending;
  const error = step.error ? texts[signInFault(step.error)] : undefined;
  return (
    <Scroll maxWidth={480} isCentred>
      <Text>{texts[`signIn_${form.signIn ?? 'email'}`]}</Text>
      {form.directory && <DirectoryDoor {...{ form, texts, onPass }} />}
      {sending.isSuccess ? (
        <TextField
          key="code"
          label={texts.code}
          hint={fillIn(texts.codeSent, { email })}
          error={error}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChange={setCode}
        />
      ) : (
        <TextField
          label={texts.emailAddress}
          error={error}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          value={email}
          onChange={setEmail}
        />
      )}
      <Button
        variant={form.directory ? 'secondary' : 'primary'}
        label={sending.isSuccess ? texts.continue : texts.sendCode}
        isBusy={step.isPending}
        onPress={() => step.mutate()}
      />
      {sending.isSuccess && <Button label={texts.back} onPress={() => sending.reset()} />}
    </Scroll>
  );
}
