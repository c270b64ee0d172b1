import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/app';
import { codeSentTo, newPhone } from './phone';

configure({ asyncUtilTimeout: 30_000 });

const user = userEvent.setup();
const press = async (role: string, name: string | RegExp) =>
  user.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  user.paste(await screen.findByLabelText(label), text);

test('a form is designed, published, filled in and, after a restart, decided in the inbox', async () => {
  const phone = await newPhone();
  const email = `${Platform.OS}@example.org`;
  render(<App services={phone} />);

  await type('E-mail address', email);
  await press('button', 'Send code');
  await screen.findByText('Check your e-mail');
  await type('Code', await codeSentTo(email));
  await press('button', 'Sign in');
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
