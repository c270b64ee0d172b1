import type { FillingView } from '@intray/core/filling/view';
import { fillIn, wordClosure } from '@intray/core/respondent-texts/wording';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import type { PageData } from '../page-data';
import { CarryOver } from './carry-over';
import { Confirmation } from './confirmation';
import { DirectorySignIn } from './directory-sign-in';
import { LanguagePicker } from './language-picker';
import { OnThisDevice } from './on-this-device';
import { PageHeader } from './page-header';
import { SignIn } from './sign-in';
import { Step } from './step';
import { SurroundingsContext, type Surroundings } from './surroundings';

interface Props extends Partial<Pick<Surroundings, 'session' | 'door'>> {
  data: PageData;
  view: FillingView;
}

function Content({ data: { form }, view }: Props): VNode {
  const { title, confirmation, voice } = view;
  if (confirmation)
    return <Confirmation title={title} message={view.confirmationMessage} {...confirmation} />;
  if (form.closed && !view.isParked) {
    return (
      <>
        <h1>{title}</h1>
        <p>{wordClosure(form, voice)}</p>
      </>
    );
  }
  if (view.draft === 'outdated') return <CarryOver title={title} />;
  if (!form.signIn) return <Step view={view} />;
  return (
    <div class="prose">
      <h1 tabindex={-1}>{title}</h1>
      <p>{voice.texts[`signIn_${form.signIn}`]}</p>
      {form.directory && <DirectorySignIn type={form.directory} />}
      <SignIn isMainWay={!form.directory} />
    </div>
  );
}

export function Page({ data, view, session, door }: Props): VNode {
  const { voice } = view;
  const { organisation, respondent } = data.form;
  const surroundings = useMemo(
    () => ({ voice, editor: session, session, door, markdown: new Map(data.markdown) }),
    [voice, session, door, data],
  );
  return (
    <SurroundingsContext.Provider value={surroundings}>
      <PageHeader organisation={organisation}>
        {data.languages.length > 1 && <LanguagePicker languages={data.languages} />}
      </PageHeader>
      <main>
        <Content data={data} view={view} />
        <OnThisDevice earlier={view.earlier} />
        {respondent && (
          <p class="draft">
            {fillIn(voice.texts.signedInAs, { name: respondent.name ?? respondent.email })}
            <button type="button" class="link" onClick={door?.leave}>
              {voice.texts.signOut}
            </button>
          </p>
        )}
      </main>
    </SurroundingsContext.Provider>
  );
}
