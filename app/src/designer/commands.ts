/** What the designer's buttons do to the structure of a form. */
import { addField, addPage } from '@intray/core/designing/add';
import { duplicateField } from '@intray/core/designing/duplicate';
import { stepField, stepItem, type Step } from '@intray/core/designing/move';
import { newField, newPage, type FieldKind } from '@intray/core/designing/new-parts';
import { removeField } from '@intray/core/designing/tree';
import type { Placed } from '@intray/core/forms/fields';
import type { Definition, Field, Page } from '@intray/core/forms/schema';
import { useEditor } from '../drafting/editor-context';

export interface Commands {
  addField: (kind: FieldKind) => void;
  addPage: () => void;
  duplicateField: (placed: Placed) => void;
  moveField: (placed: Placed, step: Step) => void;
  movePage: (page: Page, step: Step) => void;
  removeField: (field: Field) => void;
  removePage: (page: Page) => void;
}

export function useCommands(): Commands {
  const editor = useEditor();
  const current = (): Definition => editor.state().draft.definition;
  const withPages = (pages: Page[]): { definition: Definition } => ({
    definition: { ...current(), pages },
  });

  return {
    addField(kind) {
      const { form, selection, draft } = editor.state();
      const field = newField(kind, draft, form.publishedKeys);
      editor.change(
        { definition: addField(current(), field, selection) },
        { select: { at: 'field', key: field.key } },
      );
    },
    duplicateField(placed) {
      const { draft, form } = editor.state();
      const { definition, copy } = duplicateField(draft, placed, form.publishedKeys);
      editor.change({ definition }, { select: { at: 'field', key: copy.key } });
    },
    addPage() {
      const page = newPage(current());
      const definition = addPage(current(), page, editor.state().selection);
      editor.change({ definition }, { select: { at: 'page', key: page.key } });
    },
    moveField: (placed, step) => editor.change({ definition: stepField(current(), placed, step) }),
    movePage(page, step) {
      const { pages } = current();
      editor.change(withPages(stepItem(pages, pages.indexOf(page), step)));
    },
    removeField: (field) =>
      editor.change({ definition: removeField(current(), field) }, { select: null }),
    removePage: (page) =>
      editor.change(withPages(current().pages.filter((other) => other !== page)), { select: null }),
  };
}
