/** One person filling in one form. Both fill views draw `view()` and call the rest. */
import type { Answers, Attachment, Slot } from '../answers/answers';
import { attachmentsIn } from '../answers/attachments';
import type { Circumstances } from '../answers/check';
import type { AnswerProblem } from '../answers/faults';
import type { PublicForm } from '../api/routes/respondents';
import { formLanguage } from '../forms/form-language';
import { notationOf } from '../notation/notation';
import type { OutboxEntry, Parcel } from '../outbox/entries';
import type { Outbox } from '../outbox/outbox';
import type { Entry } from '../questions/question-type';
import type { RespondentTexts } from '../respondent-texts/en';
import { createAttaching, type Attaching } from './attaching';
import type { Draft, DraftStore } from './draft';
import {
  defaults,
  entriesFrom,
  entryAt,
  spelt,
  withEntry,
  withoutRow,
  withRow,
  type Entries,
} from './entries';
import { sharedWith } from './shared';
import * as filling from './state';
import { NOT_STARTED, viewOf, type Delivery, type FillingView } from './view';
import { voiceOf } from './voice';

export interface FillingServices {
  outbox: Outbox;
  pass?: Parcel['pass'];
  draft: DraftStore;
  textsIn(language: string): RespondentTexts;
  /** Asked for on Continue and Submit, which lets the pattern engine arrive after the page. */
  patternEngine(): Promise<Circumstances['matchesPattern']>;
  today(): string;
  newId(): string;
}

export interface FillingSession extends Attaching {
  view: () => FillingView;
  subscribe: (listener: () => void) => () => void;
  /** Takes up the draft or unsent submission on this device, and follows the outbox until stopped. */
  resume: () => () => void;
  enter: (slot: Slot, entry: Entry) => void;
  addRow: (key: string) => void;
  removeRow: (key: string, row: number) => void;
  setLanguage: (language: string) => void;
  goTo: (step: string) => void;
  back: () => void;
  /** Continue, or on the last step, Submit. */
  proceed: () => Promise<void>;
  discard: () => void;
  undoDiscard: () => void;
  startAgain: () => void;
}

interface Progress extends Delivery {
  state: filling.FillingState;
  outboxId?: string;
  discarded?: filling.FillingState;
}

export function createFillingSession(
  form: Pick<PublicForm, 'id' | 'version' | 'definition'>,
  language: string,
  services: FillingServices,
): FillingSession {
  const { definition } = form;
  const { outbox } = services;
  const listeners = new Set<() => void>();
  let now = fresh(language, 0);
  let voice = voiceOf(definition, language, services.textsIn(language));
  let view = viewOf(definition, voice, now.state, now);

  const { untilUploaded, keepOnly, ...attaching } = createAttaching({
    pass: services.pass,
    formId: form.id,
    outbox,
    newId: () => services.newId(),
    filesAt: (slot) => (entryAt(definition, now.state.entries, slot) ?? []) as Attachment[],
    setFiles(slot, files, fault) {
      const others = now.state.problems.filter(
        ({ key, row }) => key !== slot.key || row !== slot.row,
      );
      edit(
        withEntry(definition, now.state.entries, slot, files),
        fault ? [...others, { ...fault, ...slot }] : others,
      );
    },
    showUploads: (uploads) => show({ state: { ...now.state, uploads } }),
  });

  function fresh(inLanguage: string, turn: number): Progress {
    const state = filling.startFilling(definition, inLanguage, services.today());
    return { ...NOT_STARTED, state, turn, outboxId: undefined, discarded: undefined };
  }

  function show(change: Partial<Progress>): void {
    now = { ...now, ...change };
    const spoken = now.state.language;
    if (spoken !== voice.language) voice = voiceOf(definition, spoken, services.textsIn(spoken));
    view = sharedWith(view, viewOf(definition, voice, now.state, now));
    for (const listener of listeners) listener();
  }

  function remember(draft: Draft | undefined): Progress['draft'] {
    return services.draft.save(draft) && draft?.entries ? 'kept' : 'none';
  }

  function keep(state: filling.FillingState, change: Partial<Progress> = {}): void {
    const { entries, step } = state;
    const { outboxId } = { ...now, ...change };
    show({
      ...change,
      state,
      draft: remember({ language: state.language, entries, step, outboxId }),
    });
  }

  /** Moving about starts no draft, but one that exists follows. */
  function move(state: filling.FillingState, turn = now.turn + 1): void {
    if (now.isSending) return;
    if (now.draft === 'kept') keep(state, { turn });
    else show({ state, turn });
  }

  function edit(entries: Entries, problems = now.state.problems): void {
    if (!now.isSending) keep({ ...now.state, entries, problems });
  }

  function follow(entry: OutboxEntry): void {
    const settled = { outboxId: entry.id, isSending: false, turn: now.turn + 1 };
    if (entry.state !== 'refused') {
      const reference = entry.state === 'sent' ? entry.reference : undefined;
      show({ ...settled, draft: 'none', confirmation: { reference } });
      return;
    }
    const { code, problems = [] } = entry.refusal;
    const values = entry.submission.values as Answers;
    const entries = entriesFrom(definition, values, spelt(notationOf(now.state.language)));
    const faults = code === 'invalid_answers' ? (problems as AnswerProblem[]) : [];
    const state = filling.withProblems(definition, { ...now.state, entries }, faults);
    const refusal = state.problems.length > 0 ? undefined : code;
    keep({ ...state, refusal }, { ...settled, confirmation: undefined });
  }

  /** If this fails, the refused entry is offered again the next time the form is opened. */
  function dropRefused(id: string | undefined): void {
    if (id) outbox.remove(id).catch(() => undefined);
  }

  async function submit(filledOn: string): Promise<void> {
    const { state, outboxId: refusedId } = now;
    const { values } = filling.decideEntries(definition, state);
    const id = services.newId();
    const submission = { id, version: form.version, language: state.language, values, filledOn };
    const onStored = (): void => {
      remember({ language: state.language, outboxId: id });
      dropRefused(refusedId);
    };
    show({ isSending: true, state: filling.atStep(state, state.step) });
    try {
      await untilUploaded();
      const fileIds = attachmentsIn(definition, values).map((file) => file.id);
      const entry = await outbox.submit(
        { formId: form.id, submission, fileIds, pass: services.pass },
        onStored,
      );
      keepOnly(fileIds);
      onStored();
      follow(entry);
    } catch {
      show({ isSending: false });
      move({ ...now.state, refusal: 'not_stored' });
    }
  }

  /** Only the draft's own entry: on a shared computer, the others are other people's. */
  async function followUnsent(outboxId: string | undefined): Promise<void> {
    const entries = await outbox.entries().catch(() => []);
    const entry = entries.find(({ id }) => id === outboxId);
    const isUntouched = now.draft === 'none' && !now.confirmation && !now.isSending;
    if (entry && isUntouched) follow(entry);
  }

  return {
    ...attaching,
    view: () => view,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resume() {
      const saved = services.draft.load();
      if (saved) {
        const state = { ...now.state, ...saved, entries: saved.entries ?? now.state.entries };
        const spoken = formLanguage(definition, [saved.language, language]);
        const kept = saved.entries && ({ draft: 'kept', outboxId: saved.outboxId } as const);
        show({ ...kept, state: filling.inLanguage(definition, state, spoken) });
      }
      void followUnsent(saved?.outboxId);
      return outbox.subscribe((entry) => {
        const isAwaited = now.confirmation !== undefined && !now.confirmation.reference;
        if (isAwaited && entry.id === now.outboxId) follow(entry);
      });
    },
    enter: (slot, entry) => edit(withEntry(definition, now.state.entries, slot, entry)),
    addRow: (key) =>
      edit(withRow(definition, now.state.entries, key, defaults(voice.notation, services.today()))),
    removeRow(key, row) {
      // Later rows move up, so problems that name a row would point at the wrong one.
      const problems = now.state.problems.filter((problem) => problem.row === undefined);
      edit(withoutRow(now.state.entries, key, row), problems);
    },
    setLanguage: (chosen) => move(filling.inLanguage(definition, now.state, chosen), now.turn),
    goTo: (step) => move(filling.atStep(now.state, step)),
    back: () => move(filling.stepBack(definition, now.state)),
    async proceed() {
      const { turn } = now;
      const circumstances = {
        matchesPattern: await services.patternEngine(),
        today: services.today(),
      };
      const wasPressedTwice = now.turn !== turn || now.isSending;
      if (wasPressedTwice) return;
      const problems = filling.blockingProblems(definition, now.state, circumstances);
      if (problems.length > 0) move(filling.withProblems(definition, now.state, problems));
      else if (filling.isLastStep(definition, now.state)) await submit(circumstances.today);
      else move(filling.stepForward(definition, now.state));
    },
    discard() {
      if (now.isSending) return;
      remember(undefined);
      dropRefused(now.outboxId);
      show({ ...fresh(now.state.language, now.turn), draft: 'discarded', discarded: now.state });
    },
    undoDiscard: () => keep(now.discarded ?? now.state),
    startAgain() {
      remember(undefined);
      show(fresh(now.state.language, now.turn + 1));
    },
  };
}
