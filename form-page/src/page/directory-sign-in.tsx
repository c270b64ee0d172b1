import type { Credentials } from '@intray/core/api/routes/directory';
import type { RespondentTexts } from '@intray/core/respondent-texts/en';
import { signInFault } from '@intray/core/respondent-texts/wording';
import type { TargetedSubmitEvent, VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useSurroundings } from './surroundings';

export function DirectorySignIn({ type }: { type: 'ldap' | 'oidc' }): VNode {
  const {
    voice: { texts },
    door,
  } = useSurroundings();
  const [fault, setFault] = useState<keyof RespondentTexts>();

  function submit(event: TargetedSubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const entering =
      type === 'ldap'
        ? door?.enterByPassword(
            Object.fromEntries(new FormData(event.currentTarget)) as Credentials,
          )
        : door?.visitProvider();
    entering?.catch((error: unknown) => setFault(signInFault(error)));
  }

  return (
    <form method="dialog" class="prose" onSubmit={submit}>
      <p class="message" role="alert">
        {fault && texts[fault]}
      </p>
      {type === 'ldap' && (
        <>
          <div>
            <label for="username">{texts.username}</label>
            <input
              type="text"
              id="username"
              name="username"
              autocomplete="username"
              autocapitalize="none"
            />
          </div>
          <div>
            <label for="password">{texts.password}</label>
            <input type="password" id="password" name="password" autocomplete="current-password" />
          </div>
        </>
      )}
      <div class="buttons">
        <button type="submit" class="primary">
          {texts.workAccount}
        </button>
      </div>
    </form>
  );
}
