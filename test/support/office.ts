/** An organisation of a test's own, so that tests share a server and nothing else. */
import { randomUUID } from 'node:crypto';
import type { Given } from '@intray/core/answers/answers';
import type { NewSubmission } from '@intray/core/api/routes/respondents';
import type { Design, FormFile } from '@intray/core/forms/form-file';
import {
  foundOrganisation,
  publishForm,
  signIn,
  type Person,
  type PublishedForm,
} from '../../dev/errands';
import { addColleague, type RoleName } from '../../dev/staff';
import { claimAnswers, claimForm } from './forms';
import type { TestServer } from './server';

export interface Office {
  orgId: string;
  admin: Person;
  hire(role: RoleName): Promise<Person>;
  publish(file?: FormFile): Promise<PublishedForm>;
  /** Changes a form's draft in place, and publishes it. */
  revise(form: { id: string }, change: (design: Design) => void): Promise<void>;
  submit(
    form: { id: string },
    values?: Given,
    more?: Partial<NewSubmission>,
  ): Promise<{ id: string; reference: string }>;
}

export function newAddress(name = 'someone'): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.org`.toLowerCase();
}

export async function openOffice(server: TestServer, name = 'Example Insurance'): Promise<Office> {
  const { orgId, ...admin } = await foundOrganisation(server, newAddress('admin'), name);
  return {
    orgId,
    admin,
    async hire(role) {
      const email = newAddress(role);
      await addColleague(server.services.database, orgId, { email, role, name: `The ${role}` });
      return signIn(server, email);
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
      const { reference } = await server.api('POST /public/forms/{id}/submissions', {
        params,
        body,
      });
      return { id: body.id, reference };
    },
  };
}
