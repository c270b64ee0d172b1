import { routes } from '@intray/core/api/routes';
import { expect } from 'vitest';
import { formWith } from '../../test/support/forms';
import { readSettings } from '../src/platform/settings';
import { test } from './support';

test.for([
  ['broken JSON', 'application/json', '{', 400, 'malformed_request'],
  [
    'deep nesting',
    'application/json',
    '['.repeat(50_000) + ']'.repeat(50_000),
    400,
    'malformed_request',
  ],
  ['plain text', 'text/plain', '{}', 415, 'unsupported_media_type'],
  ['the wrong shape', 'application/json', '{"email":7}', 422, 'invalid_request'],
  [
    'too much',
    'application/json',
    JSON.stringify({ email: 'x'.repeat(300_000) }),
    413,
    'too_large',
  ],
] as const)('%s gets a problem document', async ([, type, body, status, code], { server }) => {
  const response = await fetch(`${server.url}/api/v1/auth/code`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect([response.status, await response.json()]).toMatchObject([status, { status, code }]);
});

test('the OpenAPI document has every route, and no reference that leads nowhere', async ({
  server,
}) => {
  const document = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  const described = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const references = JSON.stringify(document).match(/(?<="\$ref":")[^"]+/g) ?? [];

  expect(document.openapi).toBe('3.1.0');
  expect(described.sort()).toEqual(Object.keys(routes).sort());
  expect(
    references.filter(
      (path) => !(path.replace('#/components/schemas/', '') in document.components.schemas),
    ),
  ).toEqual([]);
});

test.for([
  ['de-CH,de;q=0.9', '', 'de'],
  ['ja', '', 'en'],
  ['de', '?lang=en', 'en'],
])(
  'a browser in %s that asks for "%s" gets the form in %s',
  async ([wishes, query, language], { server, office }) => {
    const { id } = await office.publish();
    const response = await fetch(`${server.url}/f/${id}${query}`, {
      headers: { 'accept-language': wishes },
    });
    expect(await response.text()).toContain(`<html lang="${language}"`);
  },
);

test("a designer's text stays text on the form's page", async ({ server, office }) => {
  const label = { en: '</script><img src=x onerror=alert(1)>' };
  const { id } = await office.publish(
    formWith({ key: 'a', type: 'text', label, help: label }, { key: 'b', type: 'note', label }),
  );
  expect(await (await fetch(`${server.url}/f/${id}`)).text()).not.toContain('<img');
});

test('a link to no form gets a page that says so', async ({ server }) => {
  const response = await fetch(`${server.url}/f/nothing`);
  expect([response.status, await response.text()]).toEqual([
    404,
    expect.stringContaining('This form is not available'),
  ]);
});

test('each missing setting is named at the start', () => {
  expect(() => readSettings({ SECRET: 'short' })).toThrow(
    /DATABASE_URL.*\n.*SECRET.*\n.*PUBLIC_URL.*\n.*SMTP_URL/,
  );
});
