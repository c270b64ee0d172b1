import { expect, test } from 'vitest';
import { createAction } from '../src/designing/new-actions';
import { field, form } from './support';

const context = {
  definition: form(field('contact', 'email')),
  previousActions: [],
  integrations: [],
};

test('an e-mail after a shared document sends it to the respondent', () => {
  const previousActions = [{ type: 'document', params: { format: 'pdf', isShared: true } }];
  expect(createAction('email', { ...context, previousActions }).params).toMatchObject({
    to: '{{ values.contact }}',
    documents: 'rule',
  });
});

test('an e-mail after an internal document has no default recipient or attachment', () => {
  const previousActions = [{ type: 'document', params: { format: 'pdf' } }];
  expect(createAction('email', { ...context, previousActions }).params).toMatchObject({
    to: '',
    documents: undefined,
  });
});

test.for([
  { kinds: ['database', 'webService'], expectedId: '1' },
  { kinds: ['webService', 'webService'], expectedId: '' },
])(
  'with the integrations $kinds a web service action preselects $expectedId',
  ({ kinds, expectedId }) => {
    const integrations = kinds.map((kind, index) => ({ id: String(index), kind }));
    expect(createAction('webService', { ...context, integrations }).params).toMatchObject({
      integrationId: expectedId,
    });
  },
);
