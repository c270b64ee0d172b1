import { createServer } from 'node:http';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import Provider from 'oidc-provider';
import { expect, test } from 'vitest';
import { chromiumOptions } from '../support/chromium';
import { formWith } from '../support/forms';
import { openOffice } from '../support/office';
import { builtServerCode, startServer, type TestServer } from '../support/server';
import { PASSWORD, startOpenLdap, startSamba, type DirectoryServer } from './directory-servers';

async function officeWith(
  server: TestServer,
  body: DirectoryServer['settings'],
  directoryDn: string,
) {
  const office = await openOffice(server, 'Corp');
  await office.admin.api('PUT /directory', { body });
  const group = await office.admin.api('POST /groups', {
    body: { name: 'Clerks', directoryDn, roleIds: [await office.roleId('Processor')] },
  });
  const form = await office.publish({
    ...formWith({ key: 'who', type: 'text', label: { en: 'Who' }, fromRespondent: 'name' }),
    settings: { access: 'members' },
  });
  const expectAda = async (active: boolean) =>
    expect(
      (await office.admin.api('GET /users', { query: { q: 'lovelace' } })).items,
    ).toMatchObject([
      { email: 'ada@example.org', source: 'directory', active, groupIds: active ? [group.id] : [] },
    ]);
  return { api: office.admin.api, formUrl: `${server.url}/f/${form.id}`, expectAda };
}

async function expectWindowsSignIn(formUrl: string) {
  const curl = (user: string) =>
    execa('curl', ['-svL', '--noproxy', '*', '--ntlm', '-u', user, `${formUrl}/windows`]);
  const { stdout, stderr } = await curl(`CORP\\ada:${PASSWORD}`);
  expect(stdout).toContain('token');
  const [path, authorization] = [/> GET (\S+)/g, /> Authorization: (.*?)\r?$/gm].map(
    (line) => [...stderr.matchAll(line)].at(-1)?.[1] ?? '',
  );
  expect((await fetch(new URL(path, formUrl), { headers: { authorization } })).status).toBe(403);
  for (const user of ['CORP\\ada:wrong', `OTHER\\ada:${PASSWORD}`])
    expect((await curl(user)).stdout).toContain('forbidden');

  await using browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    userAgent: 'Mozilla/5.0 (Windows NT 10.0)',
    httpCredentials: { username: 'CORP\\ada', password: PASSWORD },
  });
  await page.goto(formUrl);
  expect(await page.locator('[name=who]').inputValue()).toBe('Ada Lovelace');
}

test.for([
  ['OpenLDAP', startOpenLdap],
  ['Samba', startSamba],
] as const)('acceptance 12 against %s', async ([, start], { onTestFinished }) => {
  const directory = await start();
  onTestFinished(directory.stop);
  const server = await startServer(await builtServerCode(), {
    hasRealDirectory: true,
    settings: {
      NTLM_DOMAINS: 'corp=CORP',
      NTLM_MACHINE: 'DC1',
      NTLM_AUTH: directory.ntlmAuth ?? '',
    },
  });
  onTestFinished(server.stop);
  const { api, formUrl, expectAda } = await officeWith(
    server,
    directory.settings,
    directory.clerks,
  );
  const enter = (username: string, password = PASSWORD) =>
    server.api('POST /auth/directory', { body: { organisation: 'corp', username, password } }).then(
      () => 'ok',
      ({ code }) => code,
    );
  const tested = (change: object) =>
    api('POST /directory/test', {
      body: { directory: { ...directory.settings, ...change }, username: 'ada' },
    });

  expect([
    await enter('ada', 'wrong'),
    await enter('ada', ''),
    await enter('ad*'),
    await enter('ada)(cn=*'),
  ]).toEqual(Array(4).fill('wrong_password'));
  expect(await enter('ADA')).toBe('ok');
  await expectAda(true);
  expect((await api('GET /directory/groups', { query: { q: 'lerk' } })).items).toMatchObject([
    { name: 'clerks' },
  ]);
  expect(await tested({ url: directory.plainUrl })).toMatchObject({ groups: ['Clerks'] });
  for (const url of [directory.plainUrl, directory.settings.url])
    expect(await tested({ url, caCertificate: undefined })).toMatchObject({
      passed: [],
      failure: 'certificate',
    });
  if (directory.ntlmAuth) await expectWindowsSignIn(formUrl);

  await server.clock.advance(11).then(server.drainJobs);
  await expectAda(true);
  await directory.disableAda();
  await server.clock.advance(11).then(server.drainJobs);
  await expectAda(false);
  expect(await enter('ada')).toBe('wrong_password');
});

test('OpenID Connect signs in to the site and to a form, and a user whom the provider drops is signed out', async ({
  onTestFinished,
}) => {
  const server = await startServer(await builtServerCode());
  const url = `http://127.0.0.1:${await getPort()}`;
  const client = { clientId: 'intray', clientSecret: PASSWORD };
  let isEmployed = true;
  const provider = new Provider(url, {
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: [`${server.url}/openid/callback`],
        grant_types: ['authorization_code', 'refresh_token'],
      },
    ],
    claims: { email: ['email'], profile: ['name', 'groups'] },
    features: { devInteractions: { enabled: false } },

    findAccount: (_, sub) =>
      isEmployed && {
        accountId: sub,
        claims: () => ({ sub, name: 'Ada Lovelace', email: 'ada@example.org', groups: ['clerks'] }),
      },
  });
  const http = createServer(async (request, response) => {
    if (!request.url?.startsWith('/interaction')) return provider.callback()(request, response);
    const grant = new provider.Grant({ accountId: 'ada', clientId: client.clientId });
    grant.addOIDCScope('openid email profile offline_access');
    await provider.interactionFinished(request, response, {
      login: { accountId: 'ada' },
      consent: { grantId: await grant.save() },
    });
  }).listen(Number(new URL(url).port), '127.0.0.1');
  onTestFinished(() => server.stop().then(() => http.close().closeAllConnections()));
  const { formUrl, expectAda } = await officeWith(
    server,
    { type: 'oidc', url, ...client, enabledFor: 'both' },
    'clerks',
  );

  await using browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  await page.goto(`${server.url}/?organisation=corp`);
  await page.getByRole('button', { name: /^Continue/ }).click();
  await page.getByRole('link', { name: 'Inboxes' }).waitFor();
  await server.clock.advance(11).then(server.drainJobs);
  await expectAda(true);
  await page.goto(formUrl);
  await page.getByRole('button', { name: /work account/ }).click();
  expect(await page.locator('[name=who]').inputValue()).toBe('Ada Lovelace');

  isEmployed = false;
  await server.clock.advance(11).then(server.drainJobs);
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Send code' }).waitFor();
});
