/** A directory in memory, to hand to a server in place of LDAP. Everyone's password is "right". */
import { randomUUID } from 'node:crypto';
import type { DirectoryPerson, WithDirectory } from '@intray/server/directory/directory';

export const LDAP_SETTINGS = {
  type: 'ldap',
  url: 'ldaps://directory.test',
  bindDn: 'cn=intray',
  bindPassword: 'the service secret',
  baseDn: 'dc=test',
  userAttribute: 'uid',
  groupAttribute: 'memberOf',
  enabledFor: 'both',
} as const;

export const standInDirectory = {
  /** By user name. */
  people: new Map<string, DirectoryPerson>(),
  isDown: false,
  add(groups: string[], email = `${randomUUID()}@example.org`): DirectoryPerson {
    const person = { id: randomUUID(), name: 'Ada Lovelace', email, groups };
    this.people.set(person.id, person);
    return person;
  },
};

export const withStandInDirectory: WithDirectory = async (_settings, work, onPassed) => {
  if (standInDirectory.isDown) throw new Error('The directory is down');
  for (const step of ['connect', 'account'] as const) onPassed?.(step);
  return work({
    find: async (by) => standInDirectory.people.get('id' in by ? by.id : by.username),
    isPasswordOf: async (_, password) => password === 'right',
    searchGroups: async (words) => [{ dn: `cn=${words},dc=test`, name: words }],
    canonical: async (dn) => dn,
  });
};
