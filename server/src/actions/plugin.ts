import type { Params } from '@intray/core/workflow/schema';
import { openIntegration } from '../integrations/open';
import { runPluginAction } from '../integrations/plugins';
import type { Performer } from './performer';
import { renderEach } from './templates';

export const plugin: Performer<Params<'plugin'>, object> = {
  async prepare(context, params) {
    const { id, reference, status, language, values, progress } = context.item;
    const item = { id, reference, status, language, values, kept: progress.kept };
    return { parameters: await renderEach(context, params.values), item, callId: context.callId };
  },

  preview: (_, input, { action }) =>
    Promise.resolve({ heading: action, lines: [], body: JSON.stringify(input, null, 2) }),

  perform: async (context, input, { integrationId, action }) =>
    runPluginAction(
      context,
      (await openIntegration(context, 'plugin', integrationId)).file,
      action,
      input,
    ),
};
