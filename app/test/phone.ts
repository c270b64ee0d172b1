/** A phone for the app to run on: a real server over HTTP and real SQLite, with the rest in memory. */
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { createApi, type Transport } from '@intray/core/api/client';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Services } from '../src/platform/services';
import { sqliteStorage, type Sqlite } from '../src/platform/sqlite-storage';

const serverUrl = process.env.SERVER_URL ?? '';

/** The presets replace `fetch` with one that needs a device. */
const transport: Transport = (path, { body, ...options }) =>
  new Promise((resolve, reject) => {
    request(serverUrl + path, { ...options, agent: false }, async (response) => {
      const content = await text(response);
      resolve({
        status: response.statusCode ?? 0,
        headers: new Map(),
        json: async () => JSON.parse(content),
      });
    })
      .on('error', reject)
      .end(body);
  });

async function openSqlite(): Promise<Sqlite> {
  const db = new (await initSqlJs()).Database();
  function all(statement: string, values: string[]) {
    const [result] = db.exec(statement, values);
    return (
      result?.values.map((row) =>
        Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
      ) ?? []
    );
  }
  return {
    execSync: (statements) => db.exec(statements),
    runSync: all,
    getAllSync: all,
    runAsync: async (statement, values) => all(statement, values),
    getAllAsync: async (statement, values) => all(statement, values),
  };
}

export async function newPhone(): Promise<Services> {
  let keychain: string | null = null;
  return {
    ...sqliteStorage(await openSqlite()),
    serverUrl,
    transport,
    refreshToken: { load: async () => keychain, save: async (token) => void (keychain = token) },
    watchConnection: () => () => {},
    pickFiles: async () => [],
    saveFile: async () => {},
    copy: async () => {},
    toast: () => {},
    newId: randomUUID,
    languages: ['en-GB'],
    timeZone: 'Europe/Berlin',
  };
}

export async function codeSentTo(email: string): Promise<string> {
  const response = await transport('/dev/mail', {
    method: 'GET',
    headers: { accept: 'application/json' },
  });
  const mails = (await response.json()) as { to: string[]; subject: string }[];
  return mails.findLast(({ to }) => to.includes(email))?.subject.slice(0, 8) ?? '';
}

/** Creates an organisation through the API, and returns a client for its Administrator. */
export async function createOrganisation(email: string) {
  await createApi(transport)('POST /auth/code', { body: { email } });
  const account = await createApi(transport)('POST /auth/verify', {
    body: { email, code: await codeSentTo(email) },
  });
  const { token } = await createApi(transport, account.token)('POST /organisations', {
    body: { name: 'Fair', defaultLanguage: 'en', timeZone: 'UTC' },
  });
  return createApi(transport, token);
}
