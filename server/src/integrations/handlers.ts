import { ApiError } from '@intray/core/api/problems';
import type { integrationRoutes } from '@intray/core/api/routes/integrations';
import type { Handlers } from '../platform/http/context';
import { fileName } from '../platform/http/downloads';
import { resultOfError } from '../platform/outbound/failure';
import { withDatabase } from './databases';
import { openIntegration } from './open';
import {
  deleteIntegration,
  listIntegrations,
  sampleDocument,
  saveIntegration,
  testIntegration,
} from './settings';

export const integrationHandlers: Handlers<typeof integrationRoutes> = {
  'GET /integrations': async (_, context) => ({ items: await listIntegrations(context) }),
  'POST /integrations': ({ body }, context) => saveIntegration(context, body),
  'PUT /integrations/{id}': async ({ params, body }, context) =>
    void (await saveIntegration(context, body, params.id)),
  'DELETE /integrations/{id}': ({ params }, context) => deleteIntegration(context, params.id),
  'POST /integrations/sample': ({ body }, context) => sampleDocument(context, body),
  async 'GET /integrations/{id}/file'({ params }, { db }) {
    const { name, kind, file } = await db
      .selectFrom('integrations')
      .select(['name', 'kind', 'file'])
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow();
    const extension = kind === 'plugin' ? 'js' : kind === 'wordTemplate' ? 'docx' : kind;
    return {
      name: `${fileName(name)}.${extension}`,
      type: 'application/octet-stream',
      content: Buffer.from(file ?? []),
    };
  },
  'POST /integrations/test': ({ body }, context) => testIntegration(context, body),

  'GET /integrations/{id}/tables': async ({ params }, context) => {
    if (context.member.isFramed) throw new ApiError('forbidden');
    try {
      const target = await openIntegration(context, 'database', params.id);
      return {
        items: await withDatabase(context.services, target, (database) => database.tables()),
      };
    } catch (error) {
      const { failure, detail } = resultOfError(error);
      throw new ApiError(failure === 'gone' ? 'not_found' : 'connection_failed', { detail });
    }
  },
};
