import { randomUUID } from 'node:crypto';
import { ApiError } from '@intray/core/api/problems';
import type { documentRoutes } from '@intray/core/api/routes/documents';
import { unknownInWord } from '@intray/core/documents/word-template';
import { exportInbox } from '../exports/export';
import { allDesignsOf } from '../forms/versions';
import { refuseFile } from '../integrations/settings';
import type { Handlers } from '../platform/http/context';
import { openItem } from '../submissions/open-item';
import { makeDocument, starterTemplate } from './make';
import { documentsOf, downloadDocument } from './stored';

export const documentHandlers: Handlers<typeof documentRoutes> = {
  async 'GET /submissions/{id}/documents/{key}'({ params: { id, key } }, context) {
    await openItem(context, id);
    return downloadDocument(context, await documentsOf(context, id), key);
  },
  async 'GET /submissions/{id}/download'({ params: { id }, query }, context) {
    const item = await openItem(context, id);
    if (item.isSealed) throw new ApiError('sealed');
    if (query.integrationId) {
      const { placeholders } = await context.db
        .selectFrom('integrations')
        .select('placeholders')
        .where('id', '=', query.integrationId)
        .executeTakeFirstOrThrow();
      const detail = unknownInWord(placeholders, await allDesignsOf(context, item.formId));
      if (detail) throw new ApiError('template_misfits', { detail });
    }
    return makeDocument({ ...context, item, callId: id }, query).catch(refuseFile);
  },
  'GET /forms/{id}/word-template': ({ params }, context) => starterTemplate(context, params.id),
  'POST /inboxes/{id}/export'({ params, body }, context, reply) {
    const leaving = new AbortController();
    reply.raw.once('close', () => leaving.abort());
    return exportInbox(context, params.id, body, leaving.signal);
  },
  'GET /exports': async ({ query }, { db }) =>
    (await db
      .selectFrom('runningExports')
      .select('share')
      .where('id', '=', query.progressId ?? randomUUID())
      .executeTakeFirst()) ?? { share: 0 },
};
