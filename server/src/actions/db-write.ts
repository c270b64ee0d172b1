import { keyColumnOf } from '@intray/core/workflow/action-types';
import type { Params } from '@intray/core/workflow/schema';
import { withDatabase } from '../integrations/databases';
import { openIntegration } from '../integrations/open';
import type { Performer } from './performer';
import { renderEach } from './templates';

export const dbWrite: Performer<Params<'dbWrite'>, Record<string, string>> = {
  prepare: (context, { columns }) =>
    renderEach(
      context,
      Object.fromEntries(Object.entries(columns).filter(([, template]) => template.trim())),
    ),

  preview: (_, row, { table }) =>
    Promise.resolve({
      heading: table,
      lines: [],
      body: Object.entries(row)
        .map(([column, value]) => `${column} = ${value || 'NULL'}`)
        .join('\n'),
    }),

  async perform(context, row, params) {
    const target = await openIntegration(context, 'database', params.integrationId);
    const isNew = await withDatabase(context.services, target, (database) =>
      database.insertOnce(params.table, row, keyColumnOf(params) ?? ''),
    );
    return { detail: params.table, isSkipped: !isNew };
  },
};
