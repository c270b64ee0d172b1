/** One person filling in one form. Both fill views draw `view()` and call the rest. */
import { createNanoEvents } from 'nanoevents';
import type { Answers } from '../answers/answers';
import { attachmentsIn } from '../answers/attachments';
import type { Validator } from '../answers/check';
import type { AnswerProblem } from '../answers/faults';
import type { PublicForm } from '../api/routes/respondents';
import { readableAnswers } from '../encryption/readable';
import { formLanguage } from '../forms/form-language';
import { notationOf } from '../notation/notation';
import type { OutboxEntry, Parcel } from '../outbox/entries';
import type { Outbox } from '../outbox/outbox';
import type { RespondentTexts } from '../respondent-texts/en';
import type { Draft, DraftStore } from './draft';
import { createFormEditor, type FormEditor } from './editor';
import { defaults, entriesFrom, spelt } from './entries';
import { withPrefill, withRespondent } from './prefill';
import { sharedWith } from './shared';
import * as filling from './state';
import { NOT_STARTED, viewOf, type Delivery, type FillingView } from './view';
import { voiceOf } from './voice';

export interface FillingServices {
  outbox: Outbox;
  pass?: Parcel['pass'];
  draft: DraftStore;
  /** What the link brings, by key. */
  prefill?: Readonly<Record<string, string>>;
  /** A refused entry to start from. */
  entryId?: string;
  textsIn(language: string): RespondentTexts;
  /** Paper entry by a clerk. `today` then returns the date of receipt. */
  onBehalf?: boolean;
  /** Called on Continue and Submit only, so that the validator can load lazily. */
  loadValidator(): Promise<Validator>;
  today(): string;
  newId(): string;
}

export interface FillingSession extends FormEditor {
  view: () => FillingView;
  subscribe: (listener: () => void) => () => void;
  /** Takes up the draft or unsent submission on this device, and follows the outbox until stopped. */
  resume: () => () => void;
  setLanguage: (language: string) => void;
  goTo: (step: string) => void;
  back: () => void;
  /** Continue, or on the last step, Submit. */
  proceed: () => Promise<void>;
  discard: () => void;
  undoDiscard: () => void;
  startAgain: () => void;
  carryOver: () => void;
  keepOnDevice: () => void;
  /** For a refused entry among the earlier ones. */
  takeUp: (entry: OutboxEntry) => void;
  sendAgain: (id: string) => void;
  throwAway: (id: string) => void;
}

interface Progress extends Delivery {
  state: filling.FillingState;
  draftId?: string;
  outboxId?: string;
  discarded?: filling.FillingState;
}

export function createFillingSession(
  form: Pick<PublicForm, 'id' | 'version' | 'definition' | 'respondent' | 'recipient'>,
  language: string,
  services: FillingServices,
): FillingSession {
  const { definition } = form;
  const { outbox } = services;
  const emitter = createNanoEvents<{ change: () => void }>();
  const sender = form.respondent?.email;
  let own: OutboxEntry[] = [];
  let now = fresh(language, 0);
  let voice = voiceOf(definition, language, services.textsIn(language));
  let view = viewOf(definition, voice, now.state, now);

  const destination = { formId: form.id, recipient: form.recipient, pass: services.pass };
  const { untilUploaded, keepOnly, ...editor } = createFormEditor({
    definition,
    getState: () => now.state,
    setState: (next) => now.isSending || keep({ ...now.state, ...next }),
    getDefaults: () => defaults(voice.notation, services.today()),
    newId: () => services.newId(),
    files: {
      ...outbox.files,
      addFile: (id, bytes, onProgress) => outbox.attach(destination, id, bytes, onProgress),
    },
    showUploads: (uploads) => show({ state: { ...now.state, uploads } }),
  });

  function fresh(inLanguage: string, turn: number): Progress {
    const state = filling.startFilling(definition, inLanguage, services.today());
    state.entries = withRespondent(definition, state.entries, form.respondent);
    return {
      ...NOT_STARTED,
      state,
      turn,
      draftId: undefined,
      outboxId: undefined,
      discarded: undefined,
    };
  }

  function show(change: Partial<Progress>): void {
    now = { ...now, ...change };
    now.earlier = own.filter(
      (entry) => entry.id !== now.outboxId && (entry.wasDelayed || entry.state === 'refused'),
    );
    const spoken = now.state.language;
    if (spoken !== voice.language) voice = voiceOf(definition, spoken, services.textsIn(spoken));
    view = sharedWith(view, viewOf(definition, voice, now.state, now));
    emitter.emit('change');
  }

  function remember(draft: Draft | undefined): Progress['draft'] {
    return services.draft.save(draft) && draft?.entries ? 'kept' : 'none';
  }

  function keep(state: filling.FillingState, change: Partial<Progress> = {}): void {
    const { entries, step } = state;
    const { outboxId, isLasting } = { ...now, ...change };
    const draftId = (entries === now.state.entries && now.draftId) || services.newId();
    show({
      ...change,
      state,
      draftId,
      draft: remember({
        id: draftId,
        language: state.language,
        entries,
        step,
        outboxId,
        isLasting,
        title: view.title,
        version: form.version,
      }),
    });
  }

  /** Moving about starts no draft, but one that exists follows. */
  function move(state: filling.FillingState, turn = now.turn + 1): void {
    if (now.isSending) return;
    if (now.draft === 'kept') keep(state, { turn });
    else show({ state, turn });
  }

  function follow(entry: OutboxEntry, decrypted?: Answers): void {
    const settled = { outboxId: entry.id, isSending: false, turn: now.turn + 1 };
    if (entry.state !== 'refused') {
      const { reference, caseLink } = entry.state === 'sent' ? entry : {};
      show({ ...settled, draft: 'none', confirmation: { reference, caseLink } });
      return;
    }
    const { code, problems = [] } = entry.refusal;
    const values = decrypted ?? (entry.submission.values as Answers);
    if (entry.submission.ciphertext && !decrypted)
      return void outbox
        .answersIn(entry)
        .catch(() => values)
        .then((all) => follow(entry, all));
    const entries = entriesFrom(definition, values, spelt(notationOf(now.state.language)));
    const faults = code === 'invalid_answers' ? (problems as AnswerProblem[]) : [];
    const state = filling.withProblems(definition, { ...now.state, entries }, faults);
    const refusal = state.problems.length > 0 ? undefined : code;
    keep({ ...state, refusal }, { ...settled, confirmation: undefined, isParked: true });
  }

  /** If this fails, the refused entry is offered again the next time the form is opened. */
  function dropRefused(id: string | undefined): void {
    if (id) outbox.remove(id).catch(() => undefined);
  }

  async function submit(filledOn: string): Promise<void> {
    const { state, outboxId: refusedId } = now;
    const { values } = filling.decideEntries(definition, state);
    const id = now.draftId ?? services.newId();
    const submission = {
      id,
      version: form.version,
      language: state.language,
      values,
      filledOn,
      onBehalf: services.onBehalf,
    };
    const onStored = (): void => {
      remember({ language: state.language, outboxId: id });
      dropRefused(refusedId);
    };
    show({ isSending: true, state: filling.atStep(state, state.step) });
    try {
      await untilUploaded();
      const fileIds = attachmentsIn(definition, values).map((file) => file.id);
      const entry = await outbox.submit(
        {
          formId: form.id,
          title: view.title,
          sender,
          recipient: form.recipient,
          readable: readableAnswers(definition, values),
          submission,
          fileIds,
          pass: services.pass,
        },
        onStored,
      );
      keepOnly(fileIds);
      onStored();
      follow(entry, values);
    } catch {
      show({ isSending: false });
      move({ ...now.state, refusal: 'not_stored' });
    }
  }

  function restore(saved: Draft | undefined): void {
    if (!saved?.entries) {
      const entries = withPrefill(
        definition,
        now.state.entries,
        services.prefill ?? {},
        voice.notation,
      );
      return show({
        state: filling.inLanguage(
          definition,
          { ...now.state, entries },
          formLanguage(definition, [saved?.language, language]),
        ),
      });
    }
    const { entries, step, outboxId, isLasting = false, version = form.version } = saved;
    const state = filling.inLanguage(
      definition,
      { ...now.state, language: saved.language, entries, step },
      formLanguage(definition, [saved.language, language]),
    );
    show({
      state,
      draftId: saved.id,
      outboxId,
      isLasting,
      draft: version === form.version ? 'kept' : 'outdated',
    });
  }

  /** At first it takes up the entry that was left; later it follows the one that is awaited. */
  function watchOutbox(leftId: string | undefined): () => void {
    let wantedId = leftId;
    return outbox.watch((entries) => {
      own = entries.filter((entry) => entry.formId === form.id && entry.sender === sender);
      const isUntouched = now.draft === 'none' && !now.confirmation && !now.isSending;
      const isAwaited = now.confirmation !== undefined && !now.confirmation.reference;
      const entry = own.find(({ id, state }) =>
        isAwaited ? id === now.outboxId && state !== 'queued' : isUntouched && id === wantedId,
      );
      wantedId = undefined;
      // The refused entry that these answers came back from may have been sent again from elsewhere.
      const resent =
        now.draft !== 'none' &&
        !now.isSending &&
        own.find(({ id, state }) => id === now.outboxId && state !== 'refused');
      if (resent) remember({ language: now.state.language, outboxId: resent.id });
      const next = resent || entry;
      const parked = own
        .filter((one) => one.state === 'refused')
        .find(({ id }) => id === now.outboxId);
      if (next) follow(next);
      else if (parked && !now.isParked)
        show({ isParked: true, state: { ...now.state, refusal: parked.refusal.code } });
      else if (own.length + now.earlier.length > 0) show({});
    });
  }

  return {
    ...editor,
    view: () => view,
    subscribe(listener) {
      return emitter.on('change', listener);
    },
    resume() {
      const saved = services.draft.load();
      restore(saved);
      return watchOutbox(saved?.outboxId ?? services.entryId);
    },
    setLanguage: (chosen) => move(filling.inLanguage(definition, now.state, chosen), now.turn),
    goTo: (step) => move(filling.atStep(now.state, step)),
    back: () => move(filling.stepBack(definition, now.state)),
    async proceed() {
      const { turn } = now;
      const circumstances = { ...(await services.loadValidator()), today: services.today() };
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
    carryOver: () => keep(filling.atStep(now.state, undefined)),
    keepOnDevice: () => keep(now.state, { isLasting: true }),
    takeUp: follow,
    sendAgain: (id) => void outbox.sendAgain(id, services.pass),
    throwAway: (id) => void outbox.throwAway(id),
    startAgain() {
      remember(undefined);
      show(fresh(now.state.language, now.turn + 1));
    },
  };
}
