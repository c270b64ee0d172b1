import type { TextStorage } from '@intray/core/filling/draft';

function memoryTexts(): TextStorage {
  const texts = new Map<string, string>();
  return {
    isFleeting: true,
    keys: () => [...texts.keys()],
    getItem: (key) => texts.get(key) ?? null,
    setItem: (key, value) => texts.set(key, value),
    removeItem: (key) => texts.delete(key),
  };
}

/** A browser that forbids storage throws on its very mention. Things then last until a reload. */
function open(name: 'sessionStorage' | 'localStorage'): TextStorage {
  try {
    const storage = window[name];
    return {
      keys: () => Object.keys(storage),
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: (key) => storage.removeItem(key),
    };
  } catch {
    return memoryTexts();
  }
}

export const tabStorage = open('sessionStorage');
export const lastingStorage = open('localStorage');
