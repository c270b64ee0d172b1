import { remembered } from '@intray/core/remembered';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

const textsOf = remembered<QueryClient, Map<string, string>>(() => new Map());

/** Text that is still there after a look at another item. It goes with the cache, on signing out. */
export function useUnsentText(
  key: string,
): [string | undefined, (text: string | undefined) => void] {
  const texts = textsOf(useQueryClient());
  const [text, setText] = useState(texts.get(key));

  function keep(typed: string | undefined): void {
    if (typed) texts.set(key, typed);
    else texts.delete(key);
    setText(typed);
  }

  return [text, keep];
}
