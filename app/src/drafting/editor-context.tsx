import type { Form } from '@intray/core/api/routes/forms';
import type { Definition } from '@intray/core/forms/schema';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FORMS } from '../forms/queries';
import { useServices } from '../platform/services';
import { useApi } from '../sign-in/session';
import { requiredContext } from '../ui/required-context';
import { createEditor, type Editor, type EditorState } from './editor';
import { unsavedEditors } from './unsaved';

export const [EditorContext, useEditor] = requiredContext<Editor>('Editor');

/** A component is drawn again only when the part that it picks changes. */
export function useEditorState<Part>(pick: (state: EditorState) => Part): Part {
  const editor = useEditor();
  return useSyncExternalStore(editor.subscribe, () => pick(editor.state()));
}

export function useDefinition(): Definition {
  return useEditorState((state) => state.draft.definition);
}

export function EditorProvider({ form, children }: { form: Form; children: ReactNode }): ReactNode {
  const { t } = useTranslation('drafting');
  const api = useApi();
  const cache = useQueryClient();
  const services = useServices();

  const [editor] = useState(() => {
    const waiting = unsavedEditors(cache);
    const earlier = waiting.get(form.id);
    if (earlier) return earlier;

    const created = createEditor(form, api, {
      onSaved: () => void cache.invalidateQueries({ queryKey: FORMS }),
      onMerged: () => services.toast(t('merged')),
    });
    created.subscribe(() => {
      if (created.state().isSaved) waiting.delete(form.id);
      else waiting.set(form.id, created);
      services.warnOnLeaving?.(waiting.size > 0);
    });
    return created;
  });

  useEffect(() => () => void editor.save(), [editor]);

  return <EditorContext value={editor}>{children}</EditorContext>;
}
