/** One person changing some of an item's values. The app's dialog and the case page draw `view()`. */
import type { Answers, Given } from '../answers/answers';
import { attachmentsIn } from '../answers/attachments';
import type { Circumstances } from '../answers/check';
import type { AnswerProblem } from '../answers/faults';
import { createEditing, type Editable, type Editing } from '../filling/editing';
import { defaults, entriesFrom, spelt, type Entries } from '../filling/entries';
import type { Item, Voice } from '../filling/items';
import { sharedWith } from '../filling/shared';
import { wordFields, type Summary } from '../filling/step-view';
import { findField, isOffice } from '../forms/fields';
import type { Bytes } from '../outbox/entries';
import { memoryStore } from '../outbox/memory-store';
import { amend, amendmentProblems, wasShown } from './amend';
import { asChanges, differences } from './differences';
import type { Opening } from './openings';

export interface AmendingView {
  items: Item[];
  summary: Summary | undefined;
}

export interface AmendingSession extends Editing {
  view: () => AmendingView;
  subscribe: (listener: () => void) => () => void;
  /** As the API takes them. */
  changes: () => Given;
  isSound: () => boolean;
  /** Shows what is wrong, and gives whether nothing is. */
  check: () => boolean;
  /** Sends the files that were added and are still there. */
  upload: (send: (id: string, bytes: Bytes) => Promise<unknown>) => Promise<string[]>;
}

interface Means extends Circumstances {
  voice: Voice;
  newId: () => string;
}

/** A default is for a field that nobody has had before them yet. */
function startingEntries(
  { definition, keys }: Opening,
  before: Answers,
  { voice: { notation }, today }: Means,
): Entries {
  return entriesFrom(definition, before, (field, held) => {
    const placed = findField(definition, field.key);
    const isNew =
      placed &&
      !placed.repeat &&
      (!wasShown(definition, before, field) || (isOffice(placed) && keys.includes(field.key)));
    return (held === undefined && isNew ? defaults(notation, today) : spelt(notation))(field, held);
  });
}

export function createAmendingSession(
  opening: Opening,
  before: Answers,
  means: Means,
): AmendingSession {
  const { definition } = opening;
  const { voice } = means;
  const { files } = memoryStore();
  const listeners = new Set<() => void>();
  let state: Editable = { entries: startingEntries(opening, before, means), problems: [] };
  let amended = amend(opening, before, state.entries, voice.notation);
  let view = viewNow();

  function viewNow(): AmendingView {
    const shown = amended.pages.flatMap(({ fields }) => fields);
    return wordFields(definition, shown, state, voice);
  }

  function edit(next: Editable): void {
    state = next;
    amended = amend(opening, before, state.entries, voice.notation);
    view = sharedWith(view, viewNow());
    for (const listener of listeners) listener();
  }

  const problemsNow = (): AnswerProblem[] => amendmentProblems(opening, before, amended, means);
  const editing = createEditing({
    definition,
    state: () => state,
    edit,
    defaults: () => defaults(voice.notation, means.today),
    newId: means.newId,
    files: { ...files, add: (id, bytes, report) => files.write(id, bytes).then(() => report()) },
    showUploads: (uploads) => edit({ ...state, uploads }),
  });

  return {
    ...editing,
    view: () => view,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changes: () => asChanges(differences(before, amended.entered)),
    isSound: () => problemsNow().length === 0,
    check() {
      edit({ ...state, problems: problemsNow() });
      return state.problems.length === 0;
    },
    async upload(send) {
      await editing.untilUploaded();
      const sent = [];
      for (const { id } of attachmentsIn(definition, amended.values)) {
        const bytes = await files.read(id);
        if (!bytes) continue;
        await send(id, bytes);
        sent.push(id);
      }
      return sent;
    },
  };
}
