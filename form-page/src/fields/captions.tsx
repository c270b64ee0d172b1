import type { QuestionItem } from '@intray/core/filling/items';
import type { VNode } from 'preact';
import type { Described } from './controls';
import { Markdown } from './markdown';

/** A question's label, marked if it may be left out. */
export function LabelText({ item }: { item: QuestionItem }): VNode {
  return (
    <>
      {item.label}
      {item.remark && <span class="muted"> {item.remark}</span>}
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
