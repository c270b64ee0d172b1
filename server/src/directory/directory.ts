import type { DirectoryStep, LdapSettings } from '@intray/core/api/routes/directory';

/** Someone whom a directory or an OpenID provider knows, and has not disabled. */
export interface DirectoryPerson {
  /** It stays the same when they are renamed. */
  id: string;
  name: string;
  email: string | undefined;
  isAddressUnproved?: boolean;
  /** Nested ones included. */
  groups: string[];
}

export interface Directory {
  find(by: { id: string } | { username: string }): Promise<DirectoryPerson | undefined>;
  isPasswordOf(person: DirectoryPerson, password: string): Promise<boolean>;
  searchGroups(words: string): Promise<{ dn: string; name: string }[]>;
  /** A name as this server spells it. */
  canonical(dn: string): Promise<string>;
}

/** Connects for as long as `work` takes. Whatever it throws is an outage, never a verdict on a person. */
export type WithDirectory = <Result>(
  settings: LdapSettings,
  work: (directory: Directory) => Promise<Result>,
  onPassed?: (step: DirectoryStep) => void,
) => Promise<Result>;
