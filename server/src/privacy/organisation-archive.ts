/** Exports an organisation in parts that a client can buffer. Each part is a range of item ids. */
import { Readable } from 'node:stream';
import { ApiError } from '@intray/core/api/problems';
import type { ArchivePart } from '@intray/core/api/routes/privacy';
import { dayIn } from '@intray/core/calendar/time-zones';
import { withNames } from '@intray/core/designing/outside-references';
import type { FormFile } from '@intray/core/forms/form-file';
import { limits, MEGABYTE } from '@intray/core/limits';
import { sql } from 'kysely';
import { audit, readAuditLog } from '../audit/log';
import { listForms, readForm } from '../forms/read';
import { designChoices } from '../forms/settings';
import { designOf } from '../forms/versions';
import { listInboxes } from '../inboxes/inboxes';
import { describeOrganisation } from '../organisations/describe';
import { listGroups } from '../people/groups';
import { listRoles } from '../people/roles';
import { listUsers } from '../people/users';
import { createZipEntry, createZipStream, type ZipEntry } from '../platform/files/zip';
import type { MemberContext } from '../platform/http/context';
import { fileName, type Download } from '../platform/http/downloads';
import { createJsonEntry, listItemEntries } from './item-archive';

const PART_BYTES = 100 * MEGABYTE;

/** Added to each item's size, which limits a part to 2,048 items. */
const BYTES_PER_ITEM = 50 * 1024;

export async function listArchiveParts({ db, orgId }: MemberContext): Promise<ArchivePart[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct on (part) id from (
      select id, floor(sum(
        ${BYTES_PER_ITEM}::integer + pg_column_size(answers) + coalesce(pg_column_size(ciphertext), 0)
          + (select coalesce(sum(size), 0) from uploads where submission_id = s.id and org_id = s.org_id)
      ) over (order by id) / ${PART_BYTES}::integer) as part
      from submissions s where org_id = ${orgId}
    ) sized order by part, id desc`.execute(db);
  const boundaries = rows.slice(0, -1).map(({ id }) => id);
  return [...boundaries, undefined].map((upTo, index) => ({ after: boundaries[index - 1], upTo }));
}

/** Creates a JSON Lines entry from a paginated list. */
function createJsonLinesEntry(
  path: string,
  readPage: (paging: {
    cursor?: string;
    limit: number;
  }) => Promise<{ items: unknown[]; next: string | null }>,
): ZipEntry {
  async function* generateLines(): AsyncGenerator<Buffer> {
    for (let cursor: string | null | undefined; cursor !== null;) {
      const { items, next }: Awaited<ReturnType<typeof readPage>> = await readPage({
        cursor,
        limit: 1_000,
      });
      yield Buffer.from(items.map((item) => `${JSON.stringify(item)}\n`).join(''));
      cursor = next;
    }
  }
  return { path, open: () => Promise.resolve(Readable.from(generateLines())) };
}

/** Each entry is an importable form file. */
async function listFormEntries(context: MemberContext): Promise<ZipEntry[]> {
  const choices = await designChoices(context);
  async function loadFormFile(id: string, version: number): Promise<FormFile> {
    const { name, prefix, inboxId, settings, ...draft } = await readForm(context, id);
    const { definition, workflow } = version > 0 ? await designOf(context, id, version) : draft;
    return withNames({ format: 1, name, prefix, inboxId, settings, definition, workflow }, choices);
  }
  return (await listForms(context)).flatMap(({ id, name, version: currentVersion }) =>
    Array.from({ length: currentVersion + 1 }, (_, version) =>
      createJsonEntry(
        `forms/${fileName(`${name} ${id}`)}/${version > 0 ? `version ${version}` : 'draft'}.json`,
        () => loadFormFile(id, version),
      ),
    ),
  );
}

/** Integration secrets are omitted. */
async function listSettingsEntries(context: MemberContext): Promise<ZipEntry[]> {
  const { db } = context;
  const integrations = await db
    .selectFrom('integrations')
    .select(['id', 'name', 'kind', 'config', 'file'])
    .execute();
  const { logo, logoType } = await db
    .selectFrom('organisations')
    .select(['logo', 'logoType'])
    .executeTakeFirstOrThrow();
  return [
    createJsonEntry('organisation.json', async () => ({
      ...(await describeOrganisation(context)),
      groups: await listGroups(context),
      roles: await listRoles(context),
      inboxes: await listInboxes(context),
      integrations: integrations.map((integration) => ({ ...integration, file: undefined })),
    })),
    createJsonLinesEntry('users.jsonl', (paging) => listUsers(context, paging)),
    createJsonLinesEntry('audit-log.jsonl', (paging) => readAuditLog(context, paging)),
    ...(logo ? [createZipEntry(`logo.${logoType?.replace('image/', '')}`, () => logo)] : []),
    ...integrations.flatMap(({ id, name, file }) =>
      file ? createZipEntry(`integrations/${fileName(`${name} ${id}`)}`, () => file) : [],
    ),
    ...(await listFormEntries(context)),
  ];
}

export async function archiveOrganisation(
  context: MemberContext,
  { after, upTo }: ArchivePart,
): Promise<Download> {
  const items = await context.db
    .selectFrom('submissions')
    .select('id')
    .where((eb) =>
      eb.and([...(after ? [eb('id', '>', after)] : []), ...(upTo ? [eb('id', '<=', upTo)] : [])]),
    )
    .limit(limits.counted + 1)
    .execute();
  if (items.length > limits.counted) throw new ApiError('too_many_items');
  const { entries } = await listItemEntries(
    context,
    items.map(({ id }) => id),
  );
  const settings = after ? [] : await listSettingsEntries(context);
  const { name, timeZone } = await describeOrganisation(context);
  await audit(context, 'exported', name, ['zip', String(items.length)]);
  return {
    name: `${fileName(`${name} ${dayIn(timeZone, context.now)} ${after?.slice(0, 8) ?? ''}`)}.zip`,
    type: 'application/zip',
    content: createZipStream([...settings, ...entries]),
  };
}
