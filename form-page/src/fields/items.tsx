/** A page's fields, and the two kinds that hold further fields. */
import { slotId, type Item, type RepeatItem, type SectionItem } from '@intray/core/filling/items';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { useSurroundings } from '../page/surroundings';
import { Descriptions } from './captions';
import { controlId, describedBy } from './controls';
import { Markdown } from './markdown';
import { memo } from './memo';
import { Question } from './question';

function Section({ item }: { item: SectionItem }): VNode {
  return (
    <section class={item.label ? 'section' : undefined}>
      {item.label && <h2>{item.label}</h2>}
      <Descriptions item={item} />
      <Items items={item.items} />
    </section>
  );
}

function Repeat({ item }: { item: RepeatItem }): VNode {
  const { voice, editor } = useSurroundings();
  const { texts } = voice;
  const { key } = item.field;

  // A keyboard user goes on in the row they added, or from the section when their button is gone.
  const nextFocus = useRef<string | undefined>(undefined);
  useLayoutEffect(() => {
    if (nextFocus.current) document.getElementById(controlId(nextFocus.current))?.focus();
    nextFocus.current = undefined;
  });

  function add(): void {
    nextFocus.current = slotId({ key, row: item.rows.length });
    editor?.addRow(key);
  }

  function remove(row: number): void {
    nextFocus.current = row > 0 ? slotId({ key, row: row - 1 }) : item.id;
    editor?.removeRow(key, row);
  }

  return (
    <fieldset
      id={controlId(item.id)}
      class="section"
      tabindex={-1}
      aria-describedby={describedBy(item)}
    >
      <legend>
        <h2>{item.label}</h2>
      </legend>
      <Descriptions item={item} />
      {item.rows.map(({ id, label, items }, row) => (
        <fieldset key={id} id={controlId(id)} class="row" tabindex={-1}>
          <legend>{label}</legend>
          <Items items={items} />
          {item.canRemove && (
            <button type="button" class="link" onClick={() => remove(row)}>
              {texts.removeRow}
              <span class="unseen"> {label}</span>
            </button>
          )}
        </fieldset>
      ))}
      {item.canAdd && (
        <button type="button" class="add" onClick={add}>
          {item.rows.length > 0 ? texts.addAnotherRow : texts.addRow}
        </button>
      )}
    </fieldset>
  );
}

/** The session keeps what has not changed, so a keystroke draws only its own row again. */
export const Items = memo(function Items({ items }: { items: Item[] }): VNode {
  return (
    <div class="fields">
      {items.map((item) => (
        <div key={item.id} class={`field ${item.field.width ?? 'full'}`}>
          {item.kind === 'question' && <Question {...item} />}
          {item.kind === 'note' && <Markdown source={item.label} />}
          {item.kind === 'section' && <Section item={item} />}
          {item.kind === 'repeat' && <Repeat item={item} />}
        </div>
      ))}
    </div>
  );
});
