/** What a form's controls do, wherever they are drawn. */
import type { Attachment, Slot } from '../answers/answers';
import type { Definition } from '../forms/schema';
import type { Entry } from '../questions/question-type';
import { createAttaching, type Attaching, type Attachments, type FileHost } from './attaching';
import { entryAt, withEntry, withoutRow, withRow, type Conversion, type Entries } from './entries';
import type { FillingState } from './state';

export interface Editing extends Attaching {
  enter: (slot: Slot, entry: Entry) => void;
  addRow: (key: string) => void;
  removeRow: (key: string, row: number) => void;
}

export type Editable = Pick<FillingState, 'entries' | 'problems' | 'uploads'>;

interface Host extends FileHost {
  definition: Definition;
  state: () => Editable;
  edit: (next: Editable) => void;
  defaults: () => Conversion;
}

export function createEditing(host: Host): Editing & Attachments {
  const { definition, state } = host;
  const edit = (entries: Entries, problems = state().problems): void =>
    host.edit({ ...state(), entries, problems });

  return {
    ...createAttaching({
      ...host,
      filesAt: (slot) => (entryAt(definition, state().entries, slot) ?? []) as Attachment[],
      setFiles(slot, files, fault) {
        const others = state().problems.filter(
          ({ key, row }) => key !== slot.key || row !== slot.row,
        );
        edit(
          withEntry(definition, state().entries, slot, files),
          fault ? [...others, { ...fault, ...slot }] : others,
        );
      },
    }),
    enter: (slot, entry) => edit(withEntry(definition, state().entries, slot, entry)),
    addRow: (key) => edit(withRow(definition, state().entries, key, host.defaults())),
    removeRow(key, row) {
      // Later rows move up, so problems that name a row would point at the wrong one.
      const problems = state().problems.filter((problem) => problem.row === undefined);
      edit(withoutRow(state().entries, key, row), problems);
    },
  };
}
