/** Form state for an amendment, shared by the app's dialogs and the case page. */
import { createNanoEvents } from 'nanoevents';
import type { Answers, Given } from '../answers/answers';
import { attachmentsIn } from '../answers/attachments';
import type { Circumstances } from '../answers/check';
import type { AnswerProblem } from '../answers/faults';
import { createFormEditor, type EditorState, type FormEditor } from '../filling/editor';
import { defaults, entriesFrom, spelt, type Entries } from '../filling/entries';
import type { Item, Voice } from '../filling/items';
import { sharedWith } from '../filling/shared';
import { buildFieldViews, type Summary } from '../filling/step-view';
import { findField, isOnOfficePage } from '../forms/fields';
import type { Bytes } from '../outbox/entries';
import { memoryStore } from '../outbox/memory-store';
import { applyAmendment, validateAmendment, wasVisible } from './amend';
import { diffAnswers, toPatch } from './diff';
import type { EditScope } from './scopes';

export interface AmendingView {
  items: Item[];
  summary: Summary | undefined;
}

export interface AmendingSession extends FormEditor {
  getView: () => AmendingView;
  subscribe: (listener: () => void) => () => void;
  /** Returns the changes in the API's patch format. */
  getPatch: () => Given;
  isValid: () => boolean;
  /** Adds validation errors to the view, and returns true if there are none. */
  validate: () => boolean;
  /** Calls `send` for each newly attached file, and returns their ids. */
  uploadFiles: (send: (id: string, bytes: Bytes) => Promise<unknown>) => Promise<string[]>;
}

interface Dependencies extends Circumstances {
  voice: Voice;
  newId: () => string;
}

/** Defaults apply only to fields that were hidden, and to empty office fields in `keys`. */
function createInitialEntries(
  { definition, keys }: EditScope,
  before: Answers,
  { voice: { notation }, today }: Dependencies,
): Entries {
  return entriesFrom(definition, before, (field, storedValue) => {
    const placed = findField(definition, field.key);
    const isNew =
      placed &&
      !placed.repeat &&
      (!wasVisible(definition, before, field) ||
        (isOnOfficePage(placed) && keys.includes(field.key)));
    const usesDefault = storedValue === undefined && isNew;
    const createEntry = usesDefault ? defaults(notation, today) : spelt(notation);
    return createEntry(field, storedValue);
  });
}

export function createAmendingSession(
  scope: EditScope,
  before: Answers,
  dependencies: Dependencies,
): AmendingSession {
  const { definition } = scope;
  const { voice } = dependencies;
  const { files } = memoryStore();
  const emitter = createNanoEvents<{ change: () => void }>();
  let state: EditorState = {
    entries: createInitialEntries(scope, before, dependencies),
    problems: [],
  };
  let amended = applyAmendment(scope, before, state.entries, voice.notation);
  let view = buildView();

  function buildView(): AmendingView {
    const shown = amended.pages.flatMap(({ fields }) => fields);
    return buildFieldViews(definition, shown, state, voice);
  }

  function setState(next: EditorState): void {
    state = next;
    amended = applyAmendment(scope, before, state.entries, voice.notation);
    view = sharedWith(view, buildView());
    emitter.emit('change');
  }

  const findProblems = (): AnswerProblem[] =>
    validateAmendment(scope, before, amended, dependencies);
  const editor = createFormEditor({
    definition,
    getState: () => state,
    setState,
    getDefaults: () => defaults(voice.notation, dependencies.today),
    newId: dependencies.newId,
    files: {
      ...files,
      addFile: (id, bytes, onProgress) => files.write(id, bytes).then(() => onProgress()),
    },
    showUploads: (uploads) => setState({ ...state, uploads }),
  });

  return {
    ...editor,
    getView: () => view,
    subscribe(listener) {
      return emitter.on('change', listener);
    },
    getPatch: () => toPatch(diffAnswers(before, amended.valuesWithBlankRows)),
    isValid: () => findProblems().length === 0,
    validate() {
      setState({ ...state, problems: findProblems() });
      return state.problems.length === 0;
    },
    async uploadFiles(send) {
      await editor.untilUploaded();
      const uploadedIds = [];
      for (const { id } of attachmentsIn(definition, amended.values)) {
        const bytes = await files.read(id);
        if (!bytes) continue;
        await send(id, bytes);
        uploadedIds.push(id);
      }
      return uploadedIds;
    },
  };
}
