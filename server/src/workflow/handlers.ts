import type { workflowRoutes } from '@intray/core/api/routes/workflows';
import type { Handlers } from '../platform/http/context';
import { replay } from './replay';
import { testRun } from './test-run';

export const workflowHandlers: Handlers<typeof workflowRoutes> = {
  'POST /forms/{id}/test-run': ({ params, body }, context) => testRun(context, params.id, body),
  'POST /forms/{id}/replay': ({ params }, context) => replay(context, params.id),
};
