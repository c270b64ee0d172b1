import type { InboxFilter, Match } from '@intray/core/api/routes/desk';
import { useState } from 'react';

export interface ItemSelection {
  /** The ticked rows. */
  items: Match[];
  /** It stands for all that match the filter, loaded or not. */
  isEverything: boolean;
  has: (id: string) => boolean;
  toggle: (id: string) => void;
  setAll: (isTicked: boolean) => void;
  extend: () => void;
}

/** A selection lasts as long as its filter. */
export function useItemSelection(rows: Match[], filter: InboxFilter): ItemSelection {
  const none = { list: JSON.stringify(filter), ids: new Set<string>(), isEverything: false };
  const [state, setState] = useState(none);
  if (state.list !== none.list) setState(none);
  const has = (id: string): boolean => state.isEverything || state.ids.has(id);
  const tick = (isTicked: (id: string) => boolean): void =>
    setState({ ...none, ids: new Set(rows.map(({ id }) => id).filter(isTicked)) });
  return {
    items: rows.filter(({ id }) => has(id)),
    isEverything: state.isEverything,
    has,
    toggle: (toggled) => tick((id) => has(id) !== (id === toggled)),
    setAll: (isTicked) => tick(() => isTicked),
    extend: () => setState({ ...none, isEverything: true }),
  };
}
