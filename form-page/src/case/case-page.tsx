import type { Answers } from '@intray/core/answers/answers';
import { decide } from '@intray/core/answers/decide';
import { describePages } from '@intray/core/answers/describe';
import { voiceOf } from '@intray/core/filling/voice';
import type { Definition } from '@intray/core/forms/schema';
import { formatDate } from '@intray/core/notation/dates';
import { fillIn } from '@intray/core/respondent-texts/wording';
import type { VNode } from 'preact';
import { useMemo, useState } from 'preact/hooks';
import { textsIn } from '../page-data';
import { Icon } from '../page/icon';
import { PageHeader } from '../page/page-header';
import { Lines } from '../page/review';
import { SurroundingsContext, useSurroundings } from '../page/surroundings';
import type { CaseData, CaseServices } from './case-data';
import { CorrectionForm } from './correction';
import { Documents, Messages } from './shared';

function SubmittedAnswers({
  definition,
  values,
}: {
  definition: Definition;
  values: Answers;
}): VNode {
  const { voice } = useSurroundings();
  const pages = describePages(decide(definition, values).pages, { ...voice.texts, ...voice });
  return (
    <section class="part">
      <h2>{voice.texts.yourAnswers}</h2>
      {pages.map(({ key, label, lines }) => (
        <div key={key}>
          {label && <h3>{label}</h3>}
          <Lines lines={lines} />
        </div>
      ))}
    </section>
  );
}

export function CasePage({ data, services }: { data: CaseData; services?: CaseServices }): VNode {
  const { definition, organisation } = data.form;
  const [publicCase, setPublicCase] = useState(data.publicCase);
  const { reference, receivedOn, status, request, values, messages } = publicCase;
  const surroundings = useMemo(
    () => ({
      voice: voiceOf(data.form.definition, data.language, textsIn(data, data.language)),
      markdown: new Map(data.markdown),
    }),
    [data],
  );
  const { texts, localise, language } = surroundings.voice;

  return (
    <SurroundingsContext.Provider value={surroundings}>
      <PageHeader organisation={organisation} />
      <main>
        <p class="caption">
          {localise(definition.title)} ·{' '}
          {fillIn(texts.receivedOn, { date: formatDate(receivedOn, language) })}
        </p>
        <h1>
          <bdi>{reference}</bdi>
        </h1>
        <p class="reference">
          {texts.status} <strong>{status}</strong>
        </p>
        {publicCase !== data.publicCase && (
          <p class="thanks" role="status" tabindex={-1} ref={(element) => element?.focus()}>
            <Icon name="tick" /> {texts.corrected}
          </p>
        )}
        {request && <CorrectionForm {...{ publicCase, services }} onSent={setPublicCase} />}
        <Documents documents={publicCase.documents} services={services} />
        <Messages messages={messages.filter(({ text }) => text !== request?.text)} />
        {values && <SubmittedAnswers {...{ definition, values }} />}
      </main>
    </SurroundingsContext.Provider>
  );
}
