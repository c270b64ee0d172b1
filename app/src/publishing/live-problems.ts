import { checkDefinition } from '@intray/core/publishing/check-design';
import type { PublishProblem } from '@intray/core/publishing/problems';
import { useDeferredValue, useMemo } from 'react';
import { useEditorState } from '../drafting/editor-context';

/** After a refused Publish, what is still wrong. It follows the edits without holding up the typing. */
export function useLiveProblems(): PublishProblem[] {
  const published = useEditorState(({ form }) => form.publishedKeys);
  const definition = useDeferredValue(
    useEditorState(({ showsProblems, draft }) => showsProblems && draft.definition),
  );
  return useMemo(
    () => (definition ? checkDefinition(definition, published) : []),
    [definition, published],
  );
}
