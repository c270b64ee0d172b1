/** Real directory servers on loopback. In each, ada is in the group juniors, which is in clerks. */

import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Input } from '@intray/core/api/routes';
import { execa } from 'execa';
import getPort from 'get-port';
import { expect } from 'vitest';
import { scratchFolder } from '../../dev/scratch';
import { LDAP_SETTINGS } from '../support/directory';

export const PASSWORD = 'Corr3ct-horse';

export interface DirectoryServer {
  settings: Input<'PUT /directory'>['body'];
  plainUrl: string;
  clerks: string;
  disableAda(): Promise<unknown>;
  stop(): Promise<void>;
  ntlmAuth?: string;
}

async function certifiedFolder() {
  const folder = await scratchFolder();
  await execa(
    'openssl',
    [
      'req',
      '-x509',
      '-newkey',
      'rsa:2048',
      '-nodes',
      '-keyout',
      'key.pem',
      '-out',
      'cert.pem',
      '-subj',
      '/CN=directory',
      '-addext',
      'subjectAltName=IP:127.0.0.1',
    ],
    { cwd: folder },
  );
  return { folder, caCertificate: await readFile(join(folder, 'cert.pem'), 'utf8') };
}

const untilItWorks = (attempt: () => Promise<unknown>) =>
  expect.poll(attempt, { timeout: 90_000, interval: 300 }).toBeTruthy();

export async function startOpenLdap(): Promise<DirectoryServer> {
  const { folder, caCertificate } = await certifiedFolder();
  const [plainUrl, url] = [
    `ldap://127.0.0.1:${await getPort()}`,
    `ldaps://127.0.0.1:${await getPort()}`,
  ];
  const bindDn = 'cn=admin,dc=test';
  await writeFile(
    join(folder, 'slapd.conf'),
    [
      ...['core', 'cosine', 'inetorgperson'].map(
        (name) => `include /etc/ldap/schema/${name}.schema`,
      ),
      'modulepath /usr/lib/ldap',
      'moduleload back_mdb',
      'moduleload memberof',
      'allow bind_anon_dn',
      `TLSCertificateFile ${folder}/cert.pem`,
      `TLSCertificateKeyFile ${folder}/key.pem`,
      'database mdb',
      'suffix dc=test',
      `rootdn ${bindDn}`,
      `rootpw ${PASSWORD}`,
      `directory ${folder}`,
      'overlay memberof',
      '',
    ].join('\n'),
  );
  const daemon = execa(
    '/usr/sbin/slapd',
    ['-d', '0', '-f', `${folder}/slapd.conf`, '-h', `${plainUrl} ${url}`],
    { reject: false },
  );
  const asAdmin = ['-x', '-H', plainUrl, '-D', bindDn, '-w', PASSWORD];
  await untilItWorks(() => execa('ldapwhoami', asAdmin));
  await execa('ldapadd', asAdmin, {
    input: [
      'dn: dc=test\nobjectClass: domain\ndc: test',
      `dn: uid=ada,dc=test\nobjectClass: inetOrgPerson\ncn: Ada Lovelace\nsn: Lovelace\nmail: Ada@example.org\nuserPassword: ${PASSWORD}`,
      'dn: cn=juniors,dc=test\nobjectClass: groupOfNames\nmember: uid=ada,dc=test',
      'dn: cn=clerks,dc=test\nobjectClass: groupOfNames\nmember: cn=juniors,dc=test\n',
    ].join('\n\n'),
  });
  return {
    settings: { ...LDAP_SETTINGS, url, caCertificate, bindDn, bindPassword: PASSWORD },
    plainUrl,
    clerks: 'CN=Clerks, DC=test',
    disableAda: () => execa('ldapdelete', [...asAdmin, 'uid=ada,dc=test']),
    async stop() {
      daemon.kill();
      await daemon;
      await rm(folder, { recursive: true });
    },
  };
}

/** It needs root and the standard ports. Samba's tools expect their sockets in /run/samba, so they get a mount of their own. */
export async function startSamba(): Promise<DirectoryServer> {
  const { folder, caCertificate } = await certifiedFolder();
  const sudo = process.getuid?.() === 0 ? '' : 'sudo';
  const conf = `${folder}/smb.conf`;
  const script = async (name: string, content: string) =>
    writeFile(join(folder, name), `#!/bin/sh\n${content}\n`, { mode: 0o755 }).then(() =>
      join(folder, name),
    );
  const inside = await script(
    'inside',
    `exec ${sudo} unshare -m sh -c 'mkdir -p /run/samba ${folder}/run && mount --bind ${folder}/run /run/samba && exec "$@"' sh "$@"`,
  );
  const tool = (...words: string[]) => execa(inside, ['samba-tool', ...words, '-s', conf]);
  await writeFile(
    conf,
    [
      '[global]',
      'netbios name = DC1',
      'realm = CORP.TEST',
      'workgroup = CORP',
      'server role = active directory domain controller',
      'interfaces = 127.0.0.1',
      'bind interfaces only = yes',
      'server services = s3fs, rpc, ldap, cldap, kdc, winbindd',
      'disable netbios = yes',
      'dns update command = /bin/true',
      `tls keyfile = ${folder}/key.pem`,
      `tls certfile = ${folder}/cert.pem`,
      'tls cafile =',
      `log file = ${folder}/log`,
      ...['private dir', 'binddns dir', 'lock directory', 'state directory', 'cache directory'].map(
        (name) => `${name} = ${folder}/${name.split(' ')[0]}`,
      ),
      '[sysvol]',
      `path = ${folder}/state/sysvol`,
      '[netlogon]',
      `path = ${folder}/state/sysvol/corp.test/scripts`,
      '',
    ].join('\n'),
  );
  await tool(
    'domain',
    'provision',
    `--targetdir=${folder}`,
    '--realm=CORP.TEST',
    '--domain=CORP',
    '--host-name=dc1',
    '--host-ip=127.0.0.1',
    '--server-role=dc',
    '--dns-backend=NONE',
    `--adminpass=${PASSWORD}`,
  );
  await tool(
    'user',
    'create',
    'ada',
    PASSWORD,
    '--given-name=Ada',
    '--surname=Lovelace',
    '--mail-address=Ada@example.org',
  );
  for (const [group, member] of [
    ['juniors', 'ada'],
    ['clerks', 'juniors'],
  ]) {
    await tool('group', 'add', group);
    await tool('group', 'addmembers', group, member);
  }
  // In a process space of its own, its helpers end with it, which it does when its input closes.
  const daemon = execa(
    inside,
    ['unshare', '--pid', '--fork', '--kill-child', 'samba', '-i', '-s', conf],
    { reject: false },
  );
  const ntlmAuth = await script('ntlm_auth', `exec ${inside} ntlm_auth --configfile=${conf} "$@"`);
  await untilItWorks(() =>
    execa(ntlmAuth, ['--username=ada', '--domain=CORP', `--password=${PASSWORD}`]),
  );
  await untilItWorks(() =>
    execa('ldapsearch', ['-x', '-H', 'ldap://127.0.0.1', '-s', 'base', '-b', '']),
  );
  return {
    settings: {
      ...LDAP_SETTINGS,
      url: 'ldaps://127.0.0.1',
      caCertificate,
      bindDn: 'Administrator@corp.test',
      bindPassword: PASSWORD,
      baseDn: 'dc=corp,dc=test',
      userAttribute: 'sAMAccountName',
    },
    plainUrl: 'ldap://127.0.0.1',
    clerks: 'cn=clerks,cn=users,dc=corp,dc=test',
    ntlmAuth,
    disableAda: () => tool('user', 'disable', 'ada'),
    async stop() {
      daemon.stdin.end();
      await daemon;
      await execa(inside, ['sh', '-c', `umount /run/samba && rm -rf ${folder}`]);
    },
  };
}
