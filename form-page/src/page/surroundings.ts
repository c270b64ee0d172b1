import type { Credentials } from '@intray/core/api/routes/directory';
import type { FormEditor } from '@intray/core/filling/editor';
import type { Voice } from '@intray/core/filling/items';
import type { FillingSession } from '@intray/core/filling/session';
import type { MarkdownNode } from '@intray/core/markdown/markdown';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

export interface Door {
  sendCode(email: string, language: string): Promise<unknown>;
  enter(email: string, code: string): Promise<void>;
  enterByPassword(credentials: Credentials): Promise<void>;
  visitProvider(): Promise<void>;
  leave: () => void;
}

export interface Surroundings {
  voice: Voice;
  markdown: ReadonlyMap<string, MarkdownNode[]>;
  /** These three are undefined during server rendering. */
  editor?: FormEditor;
  session?: FillingSession;
  door?: Door;
}

export const SurroundingsContext = createContext<Surroundings | undefined>(undefined);

export function useSurroundings(): Surroundings {
  const surroundings = useContext(SurroundingsContext);
  if (!surroundings) throw new Error('This component belongs inside <Page>');
  return surroundings;
}
