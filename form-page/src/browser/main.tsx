/** The browser's half: brings the server's page to life. */
import { needsCipher, sealedDraft } from '@intray/core/encryption/sealed-draft';
import { createFillingSession } from '@intray/core/filling/session';
import { keepForOffline } from '@intray/device/offline';
import { hydrate, render } from 'preact';
import { DATA_ID, ROOT_ID, type PageData } from '../page-data';
import { Page } from '../page/page';
import { followInDocument } from './document';
import { createDoor } from './door';
import { readEarlyInput } from './early-input';
import { reportToHost } from './host';
import { browserServices, cipher } from './services';

const root = document.getElementById(ROOT_ID) as HTMLElement;
const served = JSON.parse(document.getElementById(DATA_ID)?.textContent ?? '') as PageData;
const door = createDoor(served.form.id, (data) => void start(data));

async function start(data: PageData): Promise<void> {
  const services = browserServices(data);
  if (needsCipher(data.form, services.draft))
    services.draft = await cipher().then(
      (own) => sealedDraft(services.draft, own),
      // A browser that cannot encrypt keeps no draft, and Submit says that nothing was sent.
      () => ({ load: () => undefined, save: () => false }),
    );
  const session = createFillingSession(data.form, data.language, services);
  const draw = (how = render): void =>
    how(<Page {...{ data, session, door }} view={session.view()} />, root);
  const enterEarlyInput = data === served ? readEarlyInput(root) : undefined;

  if (data === served) draw(hydrate);
  session.subscribe(() => draw());
  // If this fails, the ways to sign in by hand are still there.
  if (data.form.signIn) door.tryWithoutAsking(data.form.hasWindowsSignIn).catch(() => undefined);
  else session.resume();
  enterEarlyInput?.();
  draw();
  followInDocument(session);
  reportToHost(data.form.id, session);
}

keepForOffline(location.pathname);

void start(served);
