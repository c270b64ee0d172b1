import { questionsIn } from '@intray/core/filling/items';
import type { FillingSession } from '@intray/core/filling/session';

/**
 * Notes what was typed and chosen before the script arrived. The function that it returns enters it
 * all, on top of any draft that has been restored in between.
 */
export function readEarlyInput(root: HTMLElement, session: FillingSession): () => void {
  const { items, voice } = session.view();
  const typed = new FormData(root.querySelector('form') ?? undefined);
  const language = root.querySelector<HTMLSelectElement>('.language select')?.value;

  return () => {
    for (const { id, field, row } of questionsIn(items)) {
      const values = typed.getAll(id) as string[];
      const [first] = values;
      if (!first) continue;
      const isList = field.type === 'choice' && field.multiple;
      session.enter(
        { key: field.key, row },
        field.type === 'checkbox' || (isList ? values : first),
      );
    }
    if (language && language !== voice.language) session.setLanguage(language);
  };
}
