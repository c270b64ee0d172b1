import { randomUUID } from 'node:crypto';
import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import { configure, render, screen, userEvent, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/app';
import { codeSentTo, createOrganisation, newPhone } from './phone';

configure({ asyncUtilTimeout: 30_000 });

const user = userEvent.setup();
const press = async (role: string, name: string | RegExp) =>
  user.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  user.paste(await screen.findByLabelText(label), text);

async function signIn(email: string) {
  await type('E-mail address', email);
  await press('button', 'Send code');
  await screen.findByText('Check your e-mail');
  await type('Code', await codeSentTo(email));
  await press('button', 'Sign in');
}

async function publishVisitForm(adminEmail: string) {
  const api = await createOrganisation(adminEmail);
  const pages = [
    { key: 'page', fields: [{ key: 'who', type: 'text', label: { en: 'Who' }, required: true }] },
  ];
  const definition = { defaultLanguage: 'en', languages: ['en'], title: { en: 'Visit' }, pages };
  const form = await api('POST /forms', { body: { format: 1, name: 'Visit', definition } });
  await api('POST /forms/{id}/publish', { params: form, body: form });
  return form;
}

test('a form is designed, published, filled in and, after a restart, decided in the inbox', async () => {
  const phone = await newPhone();
  const email = `${Platform.OS}@example.org`;
  render(<App services={phone} />);

  await signIn(email);
  await type('Name of the organisation', 'Town hall');
  await press('button', 'Create organisation');

  await press('button', 'New form');
  await type('Name', 'Pothole report');
  await press('button', 'Create form');
  await press('button', 'Add field');
  await press('menuitem', 'Text');
  await type('Label', 'Postcode');
  await press('switch', 'Required');
  await press('button', 'Length and pattern');
  await press('button', /^Format/);
  await press('radio', 'A pattern of your own');
  await type('Pattern', '[0-9]{5}');
  await press('button', 'Publish');
  await press('button', 'Publish now');

  await press('link', 'Fill in here');
  await type('Postcode', 'x12345y');
  await press('button', 'Submit');
  expect(await screen.findByText('Enter this in the expected format')).toBeVisible();
  await type('Postcode', '01067');
  await press('button', 'Submit');
  expect(await screen.findByText(/-POT-000001$/)).toBeVisible();

  screen.unmount();
  render(<App services={phone} />);
  await press('link', 'Inboxes');
  await press('link', /General/);
  await press('link', /01067/);
  await press('button', 'Mark as done');
  expect(await screen.findByText('Set to Done')).toBeVisible();
});

test('acceptance 8: without an account or a network, a draft survives a restart, is queued, and arrives', async () => {
  const phone = await newPhone();
  const form = await publishVisitForm(`guest.${Platform.OS}@example.org`);
  async function restart(transport = phone.transport) {
    screen.unmount();
    render(<App services={{ ...phone, transport }} />);
    await press('button', 'Fill in a form');
  }

  render(<App services={phone} />);
  await press('button', 'Fill in a form');
  await type('Link to a form', `${phone.serverUrl}/f/${form.id}`);
  await press('button', 'Open');
  await type('Who', 'Ada');

  await restart(() => Promise.reject(new Error('No network')));
  await press('button', 'Continue');
  expect(await screen.findByDisplayValue('Ada')).toBeVisible();
  await press('button', 'Submit');
  expect(await screen.findByText('Your form is queued')).toBeVisible();

  await restart();
  expect(await screen.findByText(/-VIS-000001$/)).toBeVisible();
  expect(screen.queryByText('Draft')).toBeNull();
});

test('a button prompts for its office field and stores the value', async () => {
  const email = `clerk.${Platform.OS}@example.org`;
  const api = await createOrganisation(email);
  const form = await api('POST /forms', { body: insuranceClaim });
  await api('POST /forms/{id}/publish', { params: form, body: form });
  const values = {
    firstName: 'Giulia',
    lastName: 'Rossi',
    email: 'giulia@example.org',
    policyNumber: 'POL-40211876',
    claimType: 'water',
    incidentDate: '2026-10-13',
    amount: 5000,
    description: 'A pipe burst.',
    declaration: true,
    signature: { name: 'Giulia Rossi' },
  };
  await api('POST /public/forms/{id}/submissions', {
    params: form,
    body: { id: randomUUID(), version: 1, language: 'en', values },
  });

  render(<App services={await newPhone()} />);
  await signIn(email);
  await press('link', /^Inboxes/);
  await press('link', /General/);
  await press('link', /Rossi/);
  await press('button', 'Approve an amount');
  const dialog = within(await screen.findByLabelText(/^Approve an amount · /));
  await user.paste(dialog.getByLabelText('Approved amount'), '4200.5');
  await user.press(dialog.getByRole('button', { name: 'Approve an amount' }));
  expect(await screen.findByText(/needs a second person/)).toBeVisible();
  expect(screen.getAllByText('€4,200.50')[0]).toBeVisible();
});

test('a form opens empty again after its confirmation was shown', async () => {
  const phone = await newPhone();
  const form = await publishVisitForm(`repeat.${Platform.OS}@example.org`);
  render(<App services={phone} />);
  await press('button', 'Fill in a form');
  await type('Link to a form', `${phone.serverUrl}/f/${form.id}`);
  await press('button', 'Open');
  await type('Who', 'Ada');
  await press('button', 'Submit');
  await screen.findByText('Follow your case');

  await press('button', 'Back');
  await press('button', 'Open');
  await type('Who', 'Grace');
  await press('button', 'Submit');
  expect(await screen.findByText(/-VIS-000002$/)).toBeVisible();
});
