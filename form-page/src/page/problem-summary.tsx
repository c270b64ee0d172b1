import type { Summary } from '@intray/core/filling/step-view';
import type { VNode } from 'preact';
import { controlId, focusControl } from '../fields/controls';

export function ProblemSummary({ title, explanation, links }: Summary): VNode {
  function follow(event: Event, id: string): void {
    event.preventDefault();
    focusControl(id);
  }

  // The alert is inside the focused element: on the same one, screen readers can drop its content.
  return (
    <div class="summary" tabindex={-1}>
      <div role="alert">
        <h2>{title}</h2>
        {explanation && <p>{explanation}</p>}
        <ul>
          {links.map(({ id, text }) => (
            <li key={id}>
              <a href={`#${controlId(id)}`} onClick={(event) => follow(event, id)}>
                {text}
              </a>
            </li>
          ))}
        </ul>
      </div>
    </div>
  );
}
