import { expect } from 'vitest';
import { claimForm, formWith } from '../../test/support/forms';
import { outcomeOf, refusalOf, test, times } from './support';

test('an imported form is a draft at version 0, and reads back as it was sent', async ({
  office,
}) => {
  const { api } = office.admin;
  const params = await api('POST /forms', { body: claimForm });
  const form = await api('GET /forms/{id}', { params });
  expect(form).toMatchObject({
    status: 'draft',
    version: 0,
    prefix: 'CLM',
    languages: ['en', 'de'],
  });
  expect([form.definition, form.workflow]).toEqual([claimForm.definition, claimForm.workflow]);
});

test('of two people who save one draft, the second is told', async ({ office }) => {
  const { api } = office.admin;
  const params = await api('POST /forms', { body: claimForm });
  const body = { revision: params.revision, definition: claimForm.definition };
  const outcomes = await times(2, () => outcomeOf(api('PUT /forms/{id}/draft', { params, body })));
  expect(outcomes.sort()).toEqual(['ok', 'stale_revision']);
  expect(await outcomeOf(api('POST /forms/{id}/publish', { params, body }))).toBe('stale_revision');
});

test('publishing lists every problem by field', async ({ office }) => {
  const file = formWith(
    { key: 'name', type: 'text', label: { en: ' ' } },
    { key: 'kind', type: 'choice', label: { en: 'Kind' }, options: [] },
  );
  expect(await refusalOf(office.publish(file))).toMatchObject({
    status: 422,
    problems: [
      { code: 'missing_label', key: 'name' },
      { code: 'no_options', key: 'kind' },
    ],
  });
});

test('a version stays as it was published', async ({ office }) => {
  const { api, email } = office.admin;
  const form = await office.publish();
  await office.revise(form, ({ definition }) => (definition.title.en = 'New title'));

  expect(await api('GET /forms/{id}/versions', { params: form })).toMatchObject({
    items: [
      { version: 2, publishedBy: email },
      { version: 1, publishedBy: email },
    ],
  });
  const first = await api('GET /forms/{id}/versions/{version}', {
    params: { id: form.id, version: 1 },
  });
  expect(first.definition).toEqual(claimForm.definition);
});

test('respondents see neither the draft nor the workflow', async ({ server, office }) => {
  const { api } = office.admin;
  const draft = await api('POST /forms', { body: claimForm });
  expect(await outcomeOf(server.api('GET /public/forms/{id}', { params: draft }))).toBe(
    'not_found',
  );

  const params = await office.publish();
  const definition = { ...claimForm.definition, title: { en: 'Secret plan' } };
  expect(
    await api('PUT /forms/{id}/draft', { params, body: { revision: 1, definition } }),
  ).toMatchObject({ hasUnpublishedChanges: true });
  const page = await (await fetch(`${server.url}/f/${params.id}`)).text();
  expect(page + JSON.stringify(await server.api('GET /public/forms/{id}', { params }))).not.toMatch(
    /Secret plan|largeClaim/,
  );
});

test('a form in French alone can be published with the default workflow', async ({ office }) => {
  const file = formWith({ key: 'nom', type: 'text', label: { fr: 'Nom' } });
  Object.assign(file.definition, {
    defaultLanguage: 'fr',
    languages: ['fr'],
    title: { fr: 'Demande' },
  });
  expect(await outcomeOf(office.publish(file))).toBe('ok');
});

test.for([
  [
    'a misspelt property',
    formWith({ key: 'a', type: 'text', requierd: true }),
    'definition.pages.0.fields.0',
  ],
  [
    'a broken character',
    formWith({ key: 'a', type: 'text', label: { en: '\0' } }),
    'definition.pages.0.fields.0.label.en',
  ],
])('a form file with %s is refused, naming the place', async ([, body, key], { office }) => {
  expect(await refusalOf(office.admin.api('POST /forms', { body }))).toMatchObject({
    status: 422,
    problems: [{ key }],
  });
});

test('a form past a limit is refused, naming the limit', async ({ office }) => {
  const body = formWith(
    ...Array.from({ length: 2001 }, (_, index) => ({ key: `f${index}`, type: 'text' as const })),
  );
  expect(await refusalOf(office.admin.api('POST /forms', { body }))).toMatchObject({
    problems: [{ code: 'too_many_fields', limit: 2000 }],
  });
});

test.for([
  { isPublished: false, expectedOutcome: 'ok' },
  { isPublished: true, expectedOutcome: 'forbidden' },
])(
  'without the publish permission, deleting a form with isPublished=$isPublished gives $expectedOutcome',
  async ({ isPublished, expectedOutcome }, { office }) => {
    await office.admin.api('POST /roles', {
      body: { name: 'Drafter', permissions: ['design_forms'] },
    });
    const { api } = await office.hire('Drafter');
    const params = isPublished
      ? await office.publish()
      : await api('POST /forms', { body: claimForm });
    expect(await outcomeOf(api('DELETE /forms/{id}', { params }))).toBe(expectedOutcome);
  },
);
