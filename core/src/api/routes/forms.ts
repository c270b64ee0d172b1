import { z } from 'zod';
import { formFile, formSettings, prefix } from '../../forms/form-file';
import { definition } from '../../forms/schema';
import { limits } from '../../limits';
import { workflow } from '../../workflow/schema';
import type { RouteGroup } from '../route';
import { byId, bytes, download, id, ids, instant, listOf, name, named, serial } from '../shapes';
import { integrationKind, pluginManifest } from './integrations';

const formSummary = z.object({
  id,
  name: z.string(),
  status: z.enum(['draft', 'published', 'archived']),
  version: z.int().describe('The current version; 0 until first published'),
  languages: z.array(z.string()),
  inboxId: id,
  updatedAt: instant,
});

const publishedKey = z.object({ key: z.string(), shape: z.string(), options: z.array(z.string()) });

const form = formSummary.extend({
  prefix: z.string(),
  settings: formSettings,
  revision: z.int(),
  definition,
  workflow,
  hasUnpublishedChanges: z.boolean(),
  hasSubmissions: z.boolean(),
  publishedKeys: z.array(publishedKey).describe('Keys and option values that publishing has fixed'),
});

const versionSummary = z.object({
  version: z.int(),
  publishedAt: instant,
  publishedBy: z.string(),
});

const formVersion = versionSummary.extend({ definition, workflow });

const sheet = z.object({ rows: z.array(z.array(z.string())) });

const designChoices = z.object({
  inboxes: z.array(named.extend({ groupIds: ids })),
  groups: z.array(named),
  roles: z.array(named),
  users: z.array(named).describe('Those who can be assigned an item'),
  integrations: z.array(
    named.extend({
      kind: integrationKind,
      plugin: pluginManifest.nullable(),
      placeholders: z.array(z.string()),
    }),
  ),
});

export type DesignChoices = z.infer<typeof designChoices>;
export type FormSummary = z.infer<typeof formSummary>;
export type Form = z.infer<typeof form>;
export type PublishedKey = z.infer<typeof publishedKey>;
export type VersionSummary = z.infer<typeof versionSummary>;
export type FormVersion = z.infer<typeof formVersion>;

export const formRoutes = {
  'GET /forms': {
    summary: 'List the forms by name; only published ones for members who cannot read drafts',
    access: 'member',
    reply: listOf(formSummary),
  },
  'POST /forms': {
    summary: 'Create a form from a form file',
    access: 'design',
    body: formFile,
    bodyLimit: limits.formFileBytes,
    reply: z.object({ id, inboxId: id, revision: z.int() }),
    creates: true,
  },
  'GET /forms/{id}': {
    summary: 'Read a form with its draft',
    access: 'readDrafts',
    params: byId,
    reply: form,
  },
  'PATCH /forms/{id}': {
    summary: "Change a form's settings, which take effect at once",
    access: 'publish',
    params: byId,
    body: z.object({ inboxId: id, prefix, settings: formSettings }).partial(),
  },
  'DELETE /forms/{id}': {
    summary:
      'Delete a form, or archive it if it has had submissions. A published form requires `publish`',
    access: 'readDrafts',
    params: byId,
    reply: z.object({ outcome: z.enum(['deleted', 'archived']) }),
  },
  'POST /forms/{id}/restore': {
    summary: 'Take a form out of the archive',
    access: 'publish',
    params: byId,
  },
  'POST /text-sheets': {
    summary: 'Write rows of text as an Excel sheet, for a translator',
    access: 'readDrafts',
    body: sheet.extend({ name }),
    bodyLimit: limits.formFileBytes,
    reply: download,
  },
  'POST /text-sheets/reading': {
    summary: "Read an Excel file's first sheet as text",
    access: 'design',
    body: bytes,
    bodyLimit: limits.formFileBytes,
    reply: sheet,
  },
  'GET /design-choices': {
    summary: 'Name what a form can refer to in this organisation',
    access: 'readVersions',
    reply: designChoices,
  },
  'PUT /forms/{id}/draft': {
    summary: 'Save the draft; a name or workflow that is left out stays as it is',
    access: 'design',
    params: byId,
    body: z.object({
      revision: serial,
      name: name.optional(),
      definition,
      workflow: workflow.optional(),
    }),
    bodyLimit: limits.formFileBytes,
    reply: z.object({ revision: z.int(), hasUnpublishedChanges: z.boolean() }),
  },
  'POST /forms/{id}/publish': {
    summary: 'Publish the draft as the next version. Idempotent per `revision`',
    access: 'publish',
    params: byId,
    body: z.object({ revision: serial }),
    reply: z.object({ version: z.int() }),
  },
  'GET /forms/{id}/versions': {
    summary: 'List the versions, newest first',
    access: 'readVersions',
    params: byId,
    reply: listOf(versionSummary),
  },
  'GET /forms/{id}/versions/{version}': {
    summary: 'Read a version, which never changes',
    access: 'readVersions',
    params: z.object({ id, version: z.coerce.number<number>().pipe(serial) }),
    reply: formVersion,
  },
} as const satisfies RouteGroup;
