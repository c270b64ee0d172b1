import { createContext } from 'react';

/** Tells the dialog around a text field that it now holds typed work. */
export const TypingContext = createContext<(() => void) | undefined>(undefined);
