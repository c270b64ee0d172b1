import { ApiError } from '@intray/core/api/problems';
import type { preValidationHookHandler } from 'fastify';

const DEEPEST = 100;

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  return levels === 0 || Object.values(value).some((part) => isDeeperThan(levels - 1, part));
}

/** Schemas and rules recurse, and a body nested thousands deep would overflow the stack. */
export const refuseDeepNesting: preValidationHookHandler = (request, _reply, done) => {
  const detail = `JSON may be nested ${DEEPEST} levels deep.`;
  done(
    isDeeperThan(DEEPEST, request.body) ? new ApiError('malformed_request', { detail }) : undefined,
  );
};
