import { changeField } from '@intray/core/designing/rename';
import type { Placed } from '@intray/core/forms/fields';
import type { Field, FieldOf } from '@intray/core/forms/schema';
import { useEditor } from '../../drafting/editor-context';

export interface PanelProps<Type extends Field['type'] = Field['type']> {
  placed: Placed<FieldOf<Type>>;
}

/** Sets some of a field's properties. */
export function useSetter<Edited extends Field>(field: Edited): (change: Partial<Edited>) => void {
  const editor = useEditor();
  return (change) => {
    const changed = { ...field, ...change };
    const options = { topic: Object.keys(change).join(), renamedTo: changed.key };
    editor.change(changeField(editor.state().draft, field, changed), options);
  };
}
