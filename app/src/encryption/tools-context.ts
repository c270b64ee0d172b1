import { createContext } from 'react';
import type * as Tools from './tools';

/** The shell fetches the tools with the form screens. Code that two bundles share would load at the start. */
export const EncryptionTools = createContext<() => Promise<typeof Tools>>(() =>
  Promise.reject(new Error('Nothing provides the encryption tools')),
);
