import type { FillingSession } from '@intray/core/filling/session';
import type { FillingView } from '@intray/core/filling/view';
import { wordRefusal } from '@intray/core/respondent-texts/wording';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import type { PageData } from '../page-data';
import { Confirmation } from './confirmation';
import { LanguagePicker } from './language-picker';
import { Step } from './step';
import { SurroundingsContext } from './surroundings';

interface Props {
  data: PageData;
  view: FillingView;
  session?: FillingSession;
}

function Content({ data: { form }, view }: Props): VNode {
  if (view.confirmation) return <Confirmation title={view.title} {...view.confirmation} />;
  if (!form.closed) return <Step view={view} />;
  return (
    <>
      <h1>{view.title}</h1>
      <p>{wordRefusal(form.closed, view.voice.texts)}</p>
    </>
  );
}

export function Page({ data, view, session }: Props): VNode {
  const { voice } = view;
  const surroundings = useMemo(
    () => ({ voice, session, markdown: new Map(data.markdown) }),
    [voice, session, data],
  );
  return (
    <SurroundingsContext.Provider value={surroundings}>
      <header>
        <strong>{data.form.organisation.name}</strong>
        {data.languages.length > 1 && <LanguagePicker languages={data.languages} />}
      </header>
      <main>
        <Content data={data} view={view} />
      </main>
    </SurroundingsContext.Provider>
  );
}
