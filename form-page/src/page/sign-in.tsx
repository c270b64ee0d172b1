import { isEmailAddress } from '@intray/core/answers/email-address';
import type { RespondentTexts } from '@intray/core/respondent-texts/en';
import { fillIn, signInFault } from '@intray/core/respondent-texts/wording';
import type { TargetedSubmitEvent, VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useSurroundings } from './surroundings';

export function SignIn({ isMainWay }: { isMainWay: boolean }): VNode {
  const { voice, door } = useSurroundings();
  const { texts } = voice;
  const [email, setEmail] = useState<string>();
  const [fault, setFault] = useState<keyof RespondentTexts>();

  async function proceed(form: HTMLFormElement): Promise<void> {
    const typed = (new FormData(form).get(email ? 'code' : 'email') as string).trim();
    if (!email && !isEmailAddress(typed)) return setFault('not_an_email');
    try {
      await (email ? door?.enter(email, typed) : door?.sendCode(typed, voice.language));
      setEmail(email ?? typed);
      setFault(undefined);
      form.reset();
    } catch (error) {
      setFault(signInFault(error));
    }
    form.querySelector('input')?.focus();
  }

  function submit(event: TargetedSubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    void proceed(event.currentTarget);
  }

  const asked = email
    ? ({ name: 'code', inputmode: 'numeric', autocomplete: 'one-time-code' } as const)
    : ({ name: 'email', inputmode: 'email', autocomplete: 'email' } as const);
  return (
    <form method="dialog" novalidate class="prose" onSubmit={submit}>
      <p role="status">{email && fillIn(texts.codeSent, { email })}</p>
      <div>
        <label for="sign-in">{email ? texts.code : texts.emailAddress}</label>
        <p id="sign-in-fault" class="message" role="alert">
          {fault && texts[fault]}
        </p>
        <input
          type="text"
          id="sign-in"
          {...asked}
          autocapitalize="none"
          aria-describedby="sign-in-fault"
          aria-invalid={fault && true}
        />
      </div>
      <div class="buttons">
        {email && (
          <button type="button" onClick={() => setEmail(undefined)}>
            {texts.back}
          </button>
        )}
        <button type="submit" class={isMainWay ? 'primary' : undefined}>
          {email ? texts.continue : texts.sendCode}
        </button>
      </div>
    </form>
  );
}
