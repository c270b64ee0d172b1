import { remembered } from '@intray/core/remembered';
import type { QueryClient } from '@tanstack/react-query';
import type { Editor } from './editor';

/** Editors that hold unsaved work, by form. Leaving the screen while offline loses none of it. */
export const unsavedEditors = remembered<QueryClient, Map<string, Editor>>(() => new Map());

/** Comes before signing out or changing organisation, after which the token would no longer do. */
export async function saveDrafts(cache: QueryClient): Promise<void> {
  await Promise.all([...unsavedEditors(cache).values()].map((editor) => editor.save()));
}
