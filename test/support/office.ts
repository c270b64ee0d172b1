/** An organisation of a test's own, so that tests share a server and nothing else. */
import { randomUUID } from 'node:crypto';
import type { Attachment, Given } from '@intray/core/answers/answers';
import type { NewSubmission } from '@intray/core/api/routes/respondents';
import type { Design, FormFile } from '@intray/core/forms/form-file';
import {
  foundOrganisation,
  invite,
  publishForm,
  signIn,
  type Person,
  type PublishedForm,
} from '../../dev/errands';
import { claimAnswers, claimForm } from './forms';
import type { TestServer } from './server';

export interface Office {
  orgId: string;
  databaseUrl: string;
  drainJobs(): Promise<void>;
  admin: Person;
  /** Invites someone with the role of that name, and signs them in. */
  hire(role: string | undefined, groupIds?: string[]): Promise<Person & { id: string }>;
  upload(
    form: { id: string },
    name: string,
    content: string | Buffer,
    type?: string,
  ): Promise<Attachment>;
  roleId(name: string): Promise<string>;
  /** A group with an inbox of its own, and a published form that leads there. */
  department(
    name: string,
    file?: FormFile,
  ): Promise<Record<'group' | 'inbox', { id: string }> & { form: PublishedForm }>;
  publish(file?: FormFile): Promise<PublishedForm>;
  /** Changes a form's draft in place, and publishes it. */
  revise(form: { id: string }, change: (design: Design) => void): Promise<void>;
  submit(
    form: { id: string },
    values?: Given,
    more?: Partial<NewSubmission>,
  ): Promise<{ id: string; reference: string; caseLink: string }>;
}

export function newAddress(name = 'someone'): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.org`.toLowerCase();
}

export async function openOffice(server: TestServer, name = 'Example Insurance'): Promise<Office> {
  const { orgId, ...admin } = await foundOrganisation(server, newAddress('admin'), name);
  return {
    orgId,
    databaseUrl: server.services.settings.DATABASE_URL,
    drainJobs: () => server.drainJobs(),
    admin,
    async hire(role, groupIds) {
      const email = newAddress(role);
      const id = await invite(admin.api, {
        email,
        role,
        groupIds,
        name: `The ${role ?? 'Member'}`,
      });
      return { ...(await signIn(server, email)), id };
    },
    roleId: async (role) =>
      (await admin.api('GET /roles')).items.find((one) => one.name === role)?.id ?? '',
    async department(called, file = claimForm) {
      const group = await admin.api('POST /groups', { body: { name: called } });
      const inbox = await admin.api('POST /inboxes', {
        body: { name: called, groupIds: [group.id] },
      });
      const form = { ...(await publishForm(admin.api, file)), inboxId: inbox.id };
      await admin.api('PATCH /forms/{id}', { params: form, body: { inboxId: inbox.id } });
      return { group, inbox, form };
    },
    async upload({ id }, called, content, type = 'image/jpeg') {
      const [fileId, body] = [randomUUID(), new Uint8Array(Buffer.from(content))];
      await server.api('PUT /public/forms/{id}/files/{fileId}', { params: { id, fileId }, body });
      return { id: fileId, name: called, size: body.length, type };
    },
    publish: (file = claimForm) => publishForm(admin.api, file),
    async revise(params, change) {
      const form = await admin.api('GET /forms/{id}', { params });
      change(form);
      const body = await admin.api('PUT /forms/{id}/draft', { params, body: form });
      await admin.api('POST /forms/{id}/publish', { params, body });
    },
    async submit(params, values = claimAnswers, more = {}) {
      const body = { id: randomUUID(), version: 1, language: 'en', values, ...more };
      const receipt = await server.api('POST /public/forms/{id}/submissions', {
        params,
        body,
      });
      return { id: body.id, ...receipt };
    },
  };
}
