import { createApi } from '@intray/core/api/client';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect } from 'vitest';
import { foundOrganisation, latestCode, signIn } from '../../dev/errands';
import { newAddress } from '../../test/support/office';
import type { TestServer } from '../../test/support/server';
import { DAY_MINUTES, outcomeOf, test, times } from './support';

function visitor(server: TestServer, email = newAddress()) {
  return {
    email,
    async askForCode() {
      await server.api('POST /auth/code', { body: { email } });
      return latestCode(server.mail, email);
    },
    verify: (code: string) =>
      server.api('POST /auth/verify', { body: { email, code, refreshBy: 'token' } }),
  };
}

async function newSession(server: TestServer, email?: string) {
  const { askForCode, verify } = visitor(server, email);
  return verify(await askForCode());
}

const refresh = (
  server: TestServer,
  { refreshToken }: { refreshToken?: string },
  organisationId?: string,
) => server.api('POST /auth/refresh', { body: { refreshToken, organisationId } });

describe('a code', () => {
  test('works once, even when two requests race with it', async ({ server }) => {
    const { askForCode, verify } = visitor(server);
    const code = await askForCode();
    expect((await times(2, () => outcomeOf(verify(code)))).sort()).toEqual(['ok', 'wrong_code']);
  });

  test('expires after ten minutes', async ({ server }) => {
    const { askForCode, verify } = visitor(server);
    const code = await askForCode();
    await server.clock.advance(10);
    expect(await outcomeOf(verify(code))).toBe('wrong_code');
  });

  test.for([
    [4, 'ok'],
    [5, 'wrong_code'],
  ] as const)('after %i wrong tries gives %s', async ([tries, outcome], { server }) => {
    const { askForCode, verify } = visitor(server);
    const code = await askForCode();
    await times(tries, () => outcomeOf(verify('wrong')));
    expect(await outcomeOf(verify(code))).toBe(outcome);
  });

  test('is of no use for another address', async ({ server }) => {
    const code = await visitor(server).askForCode();
    expect(await outcomeOf(visitor(server).verify(code))).toBe('wrong_code');
  });

  test('is sent five times an hour at most', async ({ server }) => {
    const { askForCode } = visitor(server);
    const outcomes = await times(7, () => outcomeOf(askForCode()));
    expect(outcomes.filter((outcome) => outcome === 'too_many_codes')).toHaveLength(2);
    await server.clock.advance(60);
    expect(await outcomeOf(askForCode())).toBe('ok');
  });

  test('that could not be sent is reported, and does not count', async ({ server }) => {
    const { askForCode } = visitor(server);
    server.mail.setDown(true);
    expect(new Set(await times(5, () => outcomeOf(askForCode())))).toEqual(
      new Set(['unavailable']),
    );
    server.mail.setDown(false);
    expect(await outcomeOf(askForCode())).toBe('ok');
  });

  test('comes in the language that was asked for', async ({ server }) => {
    const email = newAddress();
    await server.api('POST /auth/code', { body: { email, language: 'de-CH' } });
    expect(server.mail.to(email)[0]?.subject).toMatch(/^\d{8} ist Ihr Anmeldecode/);
  });
});

describe('a session', () => {
  test('belongs to the same account whatever the case and spaces of the address', async ({
    server,
    office,
  }) => {
    const email = ` ${office.admin.email.toUpperCase()} `;
    await server.api('POST /auth/code', { body: { email } });
    const code = latestCode(server.mail, office.admin.email);
    const { token } = await server.api('POST /auth/verify', { body: { email, code } });
    expect(decodeJwt(token)).toMatchObject({ orgId: office.orgId, roleIds: [expect.any(String)] });
  });

  test('ends at once on signing out', async ({ server }) => {
    const session = await newSession(server);
    const api = createApi(server.transport, session.token);
    await api('POST /auth/sign-out');
    expect(await outcomeOf(api('GET /me'))).toBe('not_signed_in');
    expect(await outcomeOf(refresh(server, session))).toBe('not_signed_in');
  });

  test('survives a lost reply to a refresh', async ({ server }) => {
    const first = await newSession(server);
    const lost = await refresh(server, first);
    await server.clock.advance(DAY_MINUTES);
    expect(lost.refreshToken).not.toBe(first.refreshToken);
    expect((await refresh(server, first)).refreshToken).toBe(lost.refreshToken);
  });

  test('ends when a copy of an old refresh token is used', async ({ server }) => {
    const copied = await newSession(server);
    const current = await refresh(server, await refresh(server, copied));
    await server.clock.advance(2);
    expect(await outcomeOf(refresh(server, copied))).toBe('not_signed_in');
    expect(await outcomeOf(refresh(server, current))).toBe('not_signed_in');
  });

  test('ends after 60 idle days', async ({ server }) => {
    const session = await newSession(server);
    await server.clock.advance(60 * DAY_MINUTES);
    expect(await outcomeOf(refresh(server, session))).toBe('not_signed_in');
  });

  test('in a browser is refreshed by a cookie that scripts cannot read', async ({ server }) => {
    const { email, askForCode } = visitor(server);
    const post = (path: string, body: object, cookie = '') =>
      fetch(`${server.url}/api/v1/auth/${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', cookie },
        body: JSON.stringify(body),
      });

    const cookie =
      (await post('verify', { email, code: await askForCode() })).headers.get('set-cookie') ?? '';
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect(Object.keys(await (await post('refresh', {}, cookie)).json())).toEqual([
      'token',
      'accountId',
      'organisationId',
    ]);
  });

  test('cannot be claimed with an unsigned token', async ({ server, office }) => {
    const forged = new UnsecuredJWT(decodeJwt(office.admin.token)).encode();
    expect(await outcomeOf(createApi(server.transport, forged)('GET /me'))).toBe('not_signed_in');
  });
});

describe('organisations', () => {
  test('a founder is the Administrator, on a trial of 30 days', async ({ office }) => {
    const { member } = await office.admin.api('GET /me');
    expect(member?.permissions.sort()).toEqual([
      'analyse',
      'design_forms',
      'export',
      'manage_users',
      'process',
      'publish',
    ]);
    expect(member?.organisation.trial?.daysLeft).toBe(30);
  });

  test('two of one name get different slugs', async ({ server }) => {
    const { api } = await signIn(server, newAddress());
    const body = { name: 'Stadt Köln', defaultLanguage: 'de', timeZone: 'Europe/Berlin' };
    const slugs = (await times(2, () => api('POST /organisations', { body }))).map(
      ({ slug }) => slug,
    );
    expect(slugs.sort()).toEqual(['stadt-koln', expect.stringMatching(/^stadt-koln-\w+$/)]);
  });

  test('one address chooses among its own, and cannot enter another', async ({
    server,
    office,
  }) => {
    const email = newAddress();
    const first = await foundOrganisation(server, email, 'First');
    const second = await foundOrganisation(server, email, 'Second');
    const session = await newSession(server, email);

    expect(session.organisationId).toBe(second.orgId);
    expect((await refresh(server, session, first.orgId)).organisationId).toBe(first.orgId);
    expect((await refresh(server, session, office.orgId)).organisationId).toBe(first.orgId);
  });
});
