import { createContext } from 'react';

/** The callback by which a text field marks its enclosing dialog as dirty. */
export const DirtyContext = createContext<(() => void) | undefined>(undefined);
