import type { QuestionItem } from '@intray/core/filling/items';
import type { VNode } from 'preact';
import { useSurroundings } from '../page/surroundings';
import type { Described } from './controls';
import { Markdown } from './markdown';

/** A question's label, marked if it may be left out. */
export function LabelText({ item }: { item: QuestionItem }): VNode {
  const { texts } = useSurroundings().voice;
  return (
    <>
      {item.label}
      {!item.field.required && <span class="muted"> {texts.optional}</span>}
    </>
  );
}

/** What stands between a label and its control. */
export function Descriptions({ item: { id, help, hint, message } }: { item: Described }): VNode {
  return (
    <>
      {help && (
        <div id={`help-${id}`} class="help">
          <Markdown source={help} />
        </div>
      )}
      {hint && (
        <p id={`hint-${id}`} class="help">
          {hint}
        </p>
      )}
      {message && (
        <p id={`message-${id}`} class="message">
          {message}
        </p>
      )}
    </>
  );
}
