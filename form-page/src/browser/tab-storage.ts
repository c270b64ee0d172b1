import type { TextStorage } from '@intray/core/filling/draft';

function openTabStorage(): TextStorage & { isLasting: boolean } {
  const texts = new Map<string, string>();
  try {
    const storage = sessionStorage;
    return {
      isLasting: true,
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: (key) => storage.removeItem(key),
    };
  } catch {
    return {
      isLasting: false,
      getItem: (key) => texts.get(key) ?? null,
      setItem: (key, value) => texts.set(key, value),
      removeItem: (key) => texts.delete(key),
    };
  }
}

/** A browser that forbids storage throws on its very mention. Things then last until a reload. */
export const tabStorage = openTabStorage();
