import type { FillingSession } from '@intray/core/filling/session';
import type { FillingView } from '@intray/core/filling/view';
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

export function Page({ data, view, session }: Props): VNode {
  const { voice, confirmation } = view;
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
        {confirmation ? (
          <Confirmation title={view.title} {...confirmation} />
        ) : (
          <Step view={view} />
        )}
      </main>
    </SurroundingsContext.Provider>
  );
}
