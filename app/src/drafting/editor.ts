/** One open form: its draft with undo and redo, what is selected, and saving. */
import type { Api } from '@intray/core/api/client';
import { hasCode } from '@intray/core/api/problems';
import type { Input } from '@intray/core/api/routes';
import type { Form } from '@intray/core/api/routes/forms';
import { mergeDesigns } from '@intray/core/designing/merge';
import { record, redo, startTimeline, undo, type Timeline } from '@intray/core/designing/timeline';
import type { Design } from '@intray/core/forms/form-file';
import { differ } from '@intray/core/publishing/changes';
import type { Subject } from '@intray/core/publishing/problems';
import { createNanoEvents } from 'nanoevents';

const AUTOSAVE_AFTER_MS = 1_500;

export interface Draft extends Design {
  name: string;
}

export interface Selection extends Subject {
  /** Stays the same while a key follows its label, so that the panel is not drawn anew. */
  serial: number;
}

interface Moment {
  draft: Draft;
  selection: Selection | undefined;
}

export interface EditorState extends Moment {
  /** The form as the server last confirmed it. */
  form: Form;
  canUndo: boolean;
  canRedo: boolean;
  isSaved: boolean;
  saveError: unknown;
  /** Problems are marked only once publishing was tried; until then a draft may be unfinished. */
  showsProblems: boolean;
}

export interface ChangeOptions {
  /** Changes in a row with one topic, to one selection, undo together. */
  topic?: string;
  /** What to select afterwards; null for nothing. */
  select?: Subject | null;
  /** The selection's new key, if the change renamed it. */
  renamedTo?: string;
}

type Settings = Input<'PATCH /forms/{id}'>['body'];

export interface Editor {
  state: () => EditorState;
  subscribe: (listener: () => void) => () => void;
  change: (change: Partial<Draft>, options?: ChangeOptions) => void;
  select: (subject: Subject | undefined) => void;
  undo: () => void;
  redo: () => void;
  /** Never rejects: a failure shows in `saveError`. */
  save: () => Promise<void>;
  saveOrThrow: () => Promise<void>;
  /** Takes what is on the server. Undo brings the own draft back. */
  reload: () => Promise<void>;
  refresh: () => Promise<void>;
  showProblems: () => void;
  publish: () => Promise<number>;
  /** Settings are no part of the draft: they take effect once they are saved. */
  changeSettings: (settings: Settings) => void;
}

function draftOf({ name, definition, workflow }: Form): Draft {
  return { name, definition, workflow };
}

export function createEditor(
  opened: Form,
  api: Api,
  { onSaved, onMerged }: { onSaved?: () => void; onMerged?: () => void },
): Editor {
  const params = { id: opened.id };
  const emitter = createNanoEvents<{ change: () => void }>();
  let saved = draftOf(opened);
  /** Sent without an answer, so the server may hold one of them. */
  let unconfirmed: Draft[] = [];
  let unsavedSettings: Settings | undefined;
  let timeline = startTimeline<Moment>({ draft: saved, selection: undefined });
  let state = stateWith({ form: opened, saveError: undefined, showsProblems: false });
  let serial = 0;
  let autosave: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve();

  function stateWith(rest: Pick<EditorState, 'form' | 'saveError' | 'showsProblems'>): EditorState {
    const { past, present, future } = timeline;
    const isSaved = present.draft === saved && !unsavedSettings;
    return { ...rest, ...present, isSaved, canUndo: past.length > 0, canRedo: future.length > 0 };
  }

  function announce(change: Partial<EditorState> = {}): void {
    state = stateWith({ ...state, ...change });
    emitter.emit('change');
  }

  function travel(next: Timeline<Moment>): void {
    timeline = next;
    clearTimeout(autosave);
    autosave = setTimeout(() => void save(), AUTOSAVE_AFTER_MS);
    announce();
  }

  async function sendSettings(): Promise<void> {
    const body = unsavedSettings;
    if (!body) return;
    await api('PATCH /forms/{id}', { params, body });
    if (unsavedSettings === body) unsavedSettings = undefined;
    announce();
  }

  async function send(): Promise<void> {
    const { draft, form } = state;
    // After a failure the server may hold something else, if only its reply was lost.
    if (draft === saved && !state.saveError) return;
    const body = { ...draft, revision: form.revision };
    unconfirmed.push(draft);
    const confirmed = await api('PUT /forms/{id}/draft', { params, body });
    unconfirmed = [];
    saved = draft;
    announce({ form: { ...state.form, ...draft, ...confirmed }, saveError: undefined });
    onSaved?.();
  }

  /** If someone else saved first, their changes join ours, unless both changed the same thing. */
  async function mergeAndSend(error: unknown): Promise<void> {
    if (!hasCode(error, 'stale_revision')) throw error;
    const form = await api('GET /forms/{id}', { params });
    const theirs = draftOf(form);
    if (unconfirmed.every((own) => differ(own, theirs))) {
      const draft = mergeDesigns(saved, state.draft, theirs);
      if (!draft) throw error;
      // Undoing past this point would take their changes back too.
      timeline = startTimeline({ draft, selection: state.selection });
      onMerged?.();
    }
    saved = theirs;
    announce({ form });
    await send().catch(mergeAndSend);
  }

  /** Reads again what is known of the form besides its draft. */
  async function refresh(): Promise<void> {
    const form = await api('GET /forms/{id}', { params });
    announce({ form: { ...form, ...saved, revision: state.form.revision } });
  }

  function save(): Promise<void> {
    clearTimeout(autosave);
    lastSave = lastSave
      .then(sendSettings)
      .then(send)
      .catch(mergeAndSend)
      .catch((saveError: unknown) => announce({ saveError }));
    return lastSave;
  }

  async function saveOrThrow(): Promise<void> {
    await save();
    if (state.saveError instanceof Error) throw state.saveError;
  }

  function selectionAfter({ select, renamedTo }: ChangeOptions): Selection | undefined {
    if (select !== undefined) return select ? { ...select, serial: ++serial } : undefined;
    return state.selection && renamedTo ? { ...state.selection, key: renamedTo } : state.selection;
  }

  return {
    state: () => state,
    subscribe(listener) {
      return emitter.on('change', listener);
    },
    change(change, options = {}) {
      const moment = { draft: { ...state.draft, ...change }, selection: selectionAfter(options) };
      travel(record(timeline, moment, options.topic && `${options.topic} ${serial}`));
    },
    select(subject) {
      const selection = selectionAfter({ select: subject ?? null });
      timeline = { ...timeline, present: { draft: state.draft, selection } };
      announce();
    },
    undo: () => travel(undo(timeline)),
    redo: () => travel(redo(timeline)),
    save,
    saveOrThrow,
    async reload() {
      const form = await api('GET /forms/{id}', { params });
      saved = draftOf(form);
      timeline = record(timeline, { draft: saved, selection: undefined });
      announce({ form, saveError: undefined });
    },
    changeSettings(change) {
      unsavedSettings = { ...unsavedSettings, ...change };
      state = { ...state, form: { ...state.form, ...change } };
      travel(timeline);
    },
    refresh,
    showProblems: () => announce({ showsProblems: true }),
    async publish() {
      await saveOrThrow();
      const { revision } = state.form;
      const { version } = await api('POST /forms/{id}/publish', { params, body: { revision } });
      // Undoing past this point could change a key that is now fixed.
      timeline = startTimeline(timeline.present);
      announce({ showsProblems: false });
      await refresh();
      onSaved?.();
      return version;
    },
  };
}
