import type { Transport } from '@intray/core/api/client';
import type { TextStorage } from '@intray/core/filling/draft';
import type { OutboxStore } from '@intray/core/outbox/entries';
import type { Identity } from '@intray/device/age';
import { requiredContext } from '../ui/required-context';
import type { FileServices } from './files';

/** All that the app uses of the device. An entry file hands it in. */
export interface Services extends FileServices {
  serverUrl: string;
  transport: Transport;
  /** What the link that opened the site said about whom and where it is for. */
  arrival?: {
    organisationId?: string;
    email?: string;
    ticket?: string;
    slug?: string;
    providersAnswer?: string;
  };
  /** Opens an OpenID provider's page. A phone gives its answer; a browser leaves, and arrives again with it. */
  visitProvider: (url: string) => Promise<string | undefined>;
  /** A browser has none: its refresh token is a cookie that scripts cannot read. */
  refreshToken?: { load(): Promise<string | null>; save(token: string | null): Promise<void> };
  /** In a browser, it lasts as long as the tab. */
  storage: TextStorage;
  lasting: TextStorage;
  /** Copies of what the server has, for when it cannot be reached. */
  copies: {
    getItem: (key: string) => Promise<string | undefined>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    clear: () => Promise<void>;
  };
  /** Speaks to the page that frames the designer. */
  tellHost?(message: object, origin: string): void;
  /** This device's private key for someone. Nothing, where none can be kept. */
  deviceKeyOf(owner: string): Promise<Identity | undefined>;
  print?: (html: string) => void;
  outboxOf(userId: string): OutboxStore;
  /** Calls back with each change, until the function that it returns is called. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
  /** Keys pressed outside text boxes and dialogs. The listener says whether it took one. */
  watchKeys?(listener: (key: string) => boolean): () => void;
  copy(text: string): Promise<unknown>;
  toast(message: string, kind?: 'done' | 'error'): void;
  /** Tells screen readers and spelling checkers. */
  declareLanguage?(language: string): void;
  /** Has a browser ask before the tab is closed. */
  warnOnLeaving?(hasUnsavedWork: boolean): void;
  /** Sets a browser's address to the start, since one organisation's screens mean nothing in another. */
  forgetAddress?: () => void;
  /** Makes the present address one that a browser's Back returns to, though the screen stays. */
  markStep?: () => void;
  newId(): string;
  languages: string[];
  timeZone: string;
}

export const [ServicesProvider, useServices] = requiredContext<Services>('Services');
