/** The browser's half: brings the server's page to life. */
import { createFillingSession } from '@intray/core/filling/session';
import { hydrate, render } from 'preact';
import { DATA_ID, ROOT_ID, type PageData } from '../page-data';
import { Page } from '../page/page';
import { followInDocument } from './document';
import { readEarlyInput } from './early-input';
import { browserServices } from './services';

const root = document.getElementById(ROOT_ID) as HTMLElement;
const data = JSON.parse(document.getElementById(DATA_ID)?.textContent ?? '') as PageData;
const session = createFillingSession(data.form, data.language, browserServices(data));
const enterEarlyInput = readEarlyInput(root, session);

hydrate(<Page data={data} view={session.view()} session={session} />, root);
session.subscribe(() => render(<Page data={data} view={session.view()} session={session} />, root));
session.resume();
enterEarlyInput();
followInDocument(session);
