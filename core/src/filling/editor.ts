/** The edit operations of form controls, shared by filling and amending sessions. */
import type { Attachment, Slot } from '../answers/answers';
import type { Definition } from '../forms/schema';
import type { Entry } from '../questions/question-type';
import { createAttaching, type Attaching, type Attachments, type FileHost } from './attaching';
import { entryAt, withEntry, withoutRow, withRow, type Conversion, type Entries } from './entries';
import type { FillingState } from './state';

export interface FormEditor extends Attaching {
  enter: (slot: Slot, entry: Entry) => void;
  addRow: (key: string) => void;
  removeRow: (key: string, row: number) => void;
}

export type EditorState = Pick<FillingState, 'entries' | 'problems' | 'uploads'>;

interface EditorHost extends FileHost {
  definition: Definition;
  getState: () => EditorState;
  setState: (next: EditorState) => void;
  getDefaults: () => Conversion;
}

export function createFormEditor(host: EditorHost): FormEditor & Attachments {
  const { definition, getState } = host;
  const setEntries = (entries: Entries, problems = getState().problems): void =>
    host.setState({ ...getState(), entries, problems });

  return {
    ...createAttaching({
      ...host,
      filesAt: (slot) => (entryAt(definition, getState().entries, slot) ?? []) as Attachment[],
      setFiles(slot, files, fault) {
        const others = getState().problems.filter(
          ({ key, row }) => key !== slot.key || row !== slot.row,
        );
        setEntries(
          withEntry(definition, getState().entries, slot, files),
          fault ? [...others, { ...fault, ...slot }] : others,
        );
      },
    }),
    enter: (slot, entry) => setEntries(withEntry(definition, getState().entries, slot, entry)),
    addRow: (key) => setEntries(withRow(definition, getState().entries, key, host.getDefaults())),
    removeRow(key, row) {
      // Later row indices shift, which invalidates every problem that has a `row`.
      const problems = getState().problems.filter((problem) => problem.row === undefined);
      setEntries(withoutRow(getState().entries, key, row), problems);
    },
  };
}
