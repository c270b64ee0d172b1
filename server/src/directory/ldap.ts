import { isIP } from 'node:net';
import { checkServerIdentity, type ConnectionOptions } from 'node:tls';
import type { LdapSettings } from '@intray/core/api/routes/directory';
import {
  AndFilter,
  Client,
  EqualityFilter,
  InvalidCredentialsError,
  NoSuchObjectError,
  OrFilter,
  SubstringFilter,
  type Entry,
} from 'ldapts';
import { CallFailure } from '../platform/outbound/failure';
import type { Guard } from '../platform/outbound/guard';
import type { Directory, WithDirectory } from './directory';

const TIMEOUT_MS = 8_000;
const MOST_GROUPS = 2_000;
const GROUP_CLASSES = ['group', 'groupOfNames', 'groupOfUniqueNames'];
const STATE = ['userAccountControl', 'accountExpires', 'pwdAccountLockedTime', 'nsAccountLock'];
/** Windows counts in tenths of a microsecond from 1601. */
const WINDOWS_EPOCH_MS = Date.UTC(1601, 0);

/** A fresh client each time, since one that is used again reconnects without TLS. */
async function connect({ url, caCertificate }: LdapSettings, guard: Guard): Promise<Client> {
  const { protocol, hostname: host, port } = new URL(url);
  const address = await guard(host);
  const tlsOptions: ConnectionOptions = {
    ca: caCertificate || undefined,
    servername: isIP(host) ? undefined : host,
    checkServerIdentity: (_, certificate) => checkServerIdentity(host, certificate),
  };
  const target = `${protocol}//${address.includes(':') ? `[${address}]` : address}${port && `:${port}`}`;
  const client = new Client({
    url: target,
    timeout: TIMEOUT_MS,
    connectTimeout: TIMEOUT_MS,
    ...(protocol === 'ldaps:' && { tlsOptions }),
  });
  if (protocol === 'ldap:') {
    await client.startTLS(tlsOptions).catch((error: unknown) => {
      hangUp(client);
      throw error;
    });
  }
  return client;
}

function hangUp(client: Client): void {
  client.unbind().catch(() => undefined);
}

function valuesOf(entry: Entry | undefined, attribute: string): string[] {
  const name =
    Object.keys(entry ?? {}).find((one) => one.toLowerCase() === attribute.toLowerCase()) ?? '';
  return [entry?.[name] ?? []]
    .flat()
    .map((value) => (typeof value === 'string' ? value : value.toString('hex')));
}

function isDisabled(entry: Entry): boolean {
  const [control, expires, lockedAt, lock] = STATE.map(
    (attribute) => valuesOf(entry, attribute)[0],
  );
  const hasExpired =
    Number(expires) > 0 && WINDOWS_EPOCH_MS + Number(expires) / 10_000 < Date.now();
  return (
    (Number(control) & 2) > 0 ||
    hasExpired ||
    lockedAt === '000001010000Z' ||
    lock?.toLowerCase() === 'true'
  );
}

function filterFor(
  by: Parameters<Directory['find']>[0],
  { userAttribute }: LdapSettings,
): EqualityFilter {
  if ('username' in by) return new EqualityFilter({ attribute: userAttribute, value: by.username });
  return new EqualityFilter(
    by.id.includes('-')
      ? { attribute: 'entryUUID', value: by.id }
      : { attribute: 'objectGUID', value: Buffer.from(by.id, 'hex') },
  );
}

function directoryOn(client: Client, settings: LdapSettings, guard: Guard): Directory {
  const { baseDn, groupAttribute, emailAttribute } = settings;
  const names = new Map<string, string>();
  const parents = new Map<string, string[]>();

  async function read(dn: string): Promise<Entry | undefined> {
    try {
      return (await client.search(dn, { scope: 'base', attributes: [groupAttribute] }))
        .searchEntries[0];
    } catch (error) {
      // Code 10 is a referral: the group lives in another domain.
      if (error instanceof NoSuchObjectError || (error as { code?: number }).code === 10)
        return undefined;
      throw error;
    }
  }

  async function groupsOf(entry: Entry): Promise<string[]> {
    const groups = new Set(valuesOf(entry, groupAttribute));
    for (const dn of groups) {
      if (!parents.has(dn)) parents.set(dn, valuesOf(await read(dn), groupAttribute));
      for (const parent of parents.get(dn) ?? []) if (groups.size < MOST_GROUPS) groups.add(parent);
    }
    return [...groups];
  }

  return {
    async find(by) {
      // The client would connect again by itself, without TLS and as nobody, and so find no one.
      if (!client.isConnected) throw new Error('The connection was lost');
      const attributes = [
        'entryUUID',
        'objectGUID',
        'displayName',
        'cn',
        emailAttribute,
        groupAttribute,
        ...STATE,
      ];
      const [entry, namesake] = (
        await client.search(baseDn, {
          filter: filterFor(by, settings),
          attributes,
          explicitBufferAttributes: ['objectGUID'],
          sizeLimit: 2,
        })
      ).searchEntries;
      const first = (...wanted: string[]): string | undefined =>
        wanted.flatMap((attribute) => valuesOf(entry, attribute))[0];
      const id = first('entryUUID', 'objectGUID');
      if (!entry || !id || namesake || isDisabled(entry)) return undefined;
      names.set(id, entry.dn);
      return {
        id,
        name: first('displayName', 'cn') ?? '',
        email: first(emailAttribute),
        groups: await groupsOf(entry),
      };
    },
    async isPasswordOf({ id }, password) {
      const dn = names.get(id);
      // A server may take a name without a password for an anonymous visitor, and say yes.
      if (!dn || !password) return false;
      const own = await connect(settings, guard);
      try {
        return await own.bind(dn, password).then(() => true);
      } catch (error) {
        if (error instanceof InvalidCredentialsError) return false;
        throw error;
      } finally {
        hangUp(own);
      }
    },
    async searchGroups(words) {
      const isGroup = new OrFilter({
        filters: GROUP_CLASSES.map(
          (value) => new EqualityFilter({ attribute: 'objectClass', value }),
        ),
      });
      const filter = words
        ? new AndFilter({
            filters: [isGroup, new SubstringFilter({ attribute: 'cn', any: [words] })],
          })
        : isGroup;
      const { searchEntries } = await client.search(baseDn, {
        filter,
        attributes: ['cn'],
        sizeLimit: 20,
      });
      return searchEntries.map((entry) => ({
        dn: entry.dn,
        name: valuesOf(entry, 'cn')[0] ?? entry.dn,
      }));
    },
    canonical: async (dn) => (await read(dn))?.dn ?? dn,
  };
}

export function ldapDirectory(guard: Guard): WithDirectory {
  return async (settings, work, onPassed) => {
    const client = await connect(settings, guard);
    try {
      await client.bind(settings.bindDn, settings.bindPassword).catch((error: unknown) => {
        if (!(error instanceof InvalidCredentialsError)) throw error;
        onPassed?.('connect');
        throw new CallFailure('credentials');
      });
      onPassed?.('connect');
      onPassed?.('account');
      return await work(directoryOn(client, settings, guard));
    } catch (error) {
      throw error instanceof NoSuchObjectError ? new CallFailure('no_base_dn') : error;
    } finally {
      hangUp(client);
    }
  };
}
