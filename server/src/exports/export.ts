import { ApiError } from '@intray/core/api/problems';
import type { ExportRequest } from '@intray/core/api/routes/documents';
import { dayIn } from '@intray/core/calendar/time-zones';
import type { ExportPlan } from '@intray/core/exports/sheets';
import { interfaceLanguageFor } from '@intray/core/languages/interface-languages';
import { limits } from '@intray/core/limits';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { audit } from '../audit/log';
import { designOf } from '../forms/versions';
import { findAll, inOrderOf } from '../inboxes/find';
import { requireInbox } from '../inboxes/inboxes';
import { openIntegration } from '../integrations/open';
import { refuseFile } from '../integrations/settings';
import { describeOrganisation } from '../organisations/describe';
import { isAmong } from '../platform/database/expressions';
import { createZipEntry, createZipStream } from '../platform/files/zip';
import type { MemberContext } from '../platform/http/context';
import { fileName, type Download } from '../platform/http/downloads';
import { DeadlineError } from '../platform/threads/threads';
import { listAttachmentEntries } from './attachments';
import type { ExportJob } from './write';

const CHUNK = 1_000;
const CHUNKS_AT_ONCE = 3;
/** Each holds its answers in memory, so further ones wait before they read any. */
const fewAtOnce = pLimit(3);

async function idsOf(
  context: MemberContext,
  inboxId: string,
  { ids, filter }: ExportRequest,
): Promise<string[]> {
  if (!ids) return findAll(context, inboxId, filter);
  const here = await context.db
    .selectFrom('submissions')
    .select('id')
    .where('inboxId', '=', inboxId)
    .where(isAmong('id', ids))
    .execute();
  return inOrderOf([...new Set(ids)], here).map(({ id }) => id);
}

async function readChunk(
  { db, orgId }: MemberContext,
  ids: string[],
): Promise<{ json: string | null; versions: string[] }> {
  const { rows } = await sql<{ json: string | null; versions: string[] }>`
    select case when sum(octet_length(coalesce(ciphertext, answers::text)) + coalesce(octet_length(amendment), 0)) < ${limits.exportedAnswersBytes} then json_agg(json_build_object(
        'id', s.id, 'reference', reference, 'formId', form_id, 'version', version, 'workflowVersion', workflow_version,
        'language', language, 'status', status, 'values', answers, 'ciphertext', ciphertext,
        'amendment', amendment, 'onBehalf', on_behalf,
        'submittedAt', to_char(submitted_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'assignee', (select name from users where org_id = s.org_id and id = assignee_id)
      ) order by place)::text end as json,
      array_agg(distinct form_id || ' ' || version) || array_agg(distinct form_id || ' ' || workflow_version) as versions
    from unnest(${ids}::uuid[]) with ordinality wanted (id, place)
    join submissions s on s.org_id = ${orgId} and s.id = wanted.id`.execute(db);
  return rows[0] ?? { json: '[]', versions: [] };
}

async function readItems(
  context: MemberContext,
  ids: string[],
  onProgress: (share: number) => Promise<unknown>,
): Promise<Pick<ExportJob, 'chunks'> & Pick<ExportPlan, 'versions'>> {
  const starts = Array.from({ length: Math.ceil(ids.length / CHUNK) }, (_, index) => index * CHUNK);
  const named = new Set<string>();
  let [size, done] = [0, 0];
  async function read(start: number): Promise<string> {
    const { json, versions } =
      size > limits.exportedAnswersBytes
        ? { json: null, versions: [] }
        : await readChunk(context, ids.slice(start, start + CHUNK));
    size += json?.length ?? Infinity;
    if (!json || size > limits.exportedAnswersBytes) throw new ApiError('export_too_large');
    for (const name of versions) named.add(name);
    await onProgress(++done / starts.length);
    return json;
  }
  const inTurn = pLimit(CHUNKS_AT_ONCE);
  const chunks = await Promise.all(starts.map((start) => inTurn(read, start)));

  const versions = [];
  for (const [formId = '', version] of [...named].map((name) => name.split(' '))) {
    versions.push({
      formId,
      version: Number(version),
      ...(await designOf(context, formId, Number(version))),
    });
  }
  return {
    chunks,
    versions: versions.sort(
      (one, other) => one.formId.localeCompare(other.formId) || other.version - one.version,
    ),
  };
}

/** Progress is a row, since the question about it may reach another instance. */
async function reporting<Result>(
  { db, orgId }: MemberContext,
  id: string | undefined,
  work: (report: (share: number) => Promise<unknown>) => Promise<Result>,
): Promise<Result> {
  if (!id) return fewAtOnce(work, () => Promise.resolve());
  try {
    return await fewAtOnce(work, (share) =>
      db
        .insertInto('runningExports')
        .values({ orgId, id, share })
        .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet({ share }))
        .execute(),
    );
  } finally {
    await db.deleteFrom('runningExports').where('id', '=', id).execute();
  }
}

export function exportInbox(
  context: MemberContext,
  inboxId: string,
  request: ExportRequest,
  signal: AbortSignal,
): Promise<Download> {
  const { orgId, services } = context;
  const { format, separator, stylesheetId } = request;
  return reporting(context, request.progressId, async (report) => {
    const [inbox, { timeZone, defaultLanguage }] = await Promise.all([
      requireInbox(context, inboxId),
      describeOrganisation(context),
    ]);
    const stylesheet =
      format === 'xml' && stylesheetId
        ? (await openIntegration(context, 'xsl', stylesheetId).catch(refuseFile)).file
        : undefined;
    const ids = await idsOf(context, inboxId, request);
    const sealed = context.db
      .selectFrom('submissions')
      .select('id')
      .where('inboxId', '=', inboxId)
      .where('ciphertext', 'is not', null)
      .where(isAmong('id', ids))
      .limit(1);
    if (format !== 'json' && (await sealed.executeTakeFirst())) throw new ApiError('sealed');
    const { chunks, versions } = await readItems(context, ids, (share) =>
      signal.aborted ? Promise.reject(new ApiError('malformed_request')) : report(share / 2),
    );
    const language = request.language ?? interfaceLanguageFor([defaultLanguage]);
    const plan: ExportPlan = {
      name: inbox.name,
      language,
      timeZone,
      versions,
      columns: request.columns === 'all' ? 'all' : inbox.columns,
    };
    const attachments = request.attachments && (await listAttachmentEntries(context, plan, ids));

    const output = await services.threads
      .run(
        'writeExport',
        { format, separator, plan, chunks, stylesheet },
        { orgId, signal, seconds: 120 },
      )
      .catch((error: NodeJS.ErrnoException) => {
        if (stylesheet) refuseFile(error);
        const wasTooMuch =
          signal.aborted ||
          error instanceof DeadlineError ||
          error.code === 'ERR_WORKER_OUT_OF_MEMORY';
        throw wasTooMuch ? new ApiError('export_too_large') : error;
      });
    await audit(context, 'exported', inbox.name, [output.extension, String(ids.length)]);
    const name = fileName(`${inbox.name} ${dayIn(timeZone, context.now)}`);
    const file = { ...output, name: `${name}.${output.extension}` };
    return attachments
      ? {
          name: `${name}.zip`,
          type: 'application/zip',
          content: createZipStream([createZipEntry(file.name, () => file.content), ...attachments]),
        }
      : file;
  });
}
