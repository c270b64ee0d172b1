/** The one place where anything thrown becomes a problem document. */
import { ApiError } from '@intray/core/api/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { NoResultError } from 'kysely';
import { isForeignKeyViolation, isOutage, isUniqueViolation } from '../database/database';
import { discardRequestBody } from './discard-body';

function asApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof NoResultError || isForeignKeyViolation(error))
    return new ApiError('not_found');
  if (isUniqueViolation(error) && error.constraint?.endsWith('_name_taken'))
    return new ApiError('name_taken');
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map((issue) => ({
      code: issue.keyword,
      key: issue.instancePath.slice(1).replaceAll('/', '.'),
      message: issue.message,
    }));
    return new ApiError('invalid_request', { problems });
  }
  if (statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return new ApiError('too_large', { detail: `The limit here is ${megabytes} MB.` });
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type');
  if (statusCode < 500) return new ApiError('malformed_request', { detail: message });

  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal_error');
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { document } = asApiError(error, request);
  if (error instanceof ApiError && error.cause)
    request.log.warn({ err: error.cause }, error.message);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') discardRequestBody(reply);
  void reply.code(document.status).type('application/problem+json').send(JSON.stringify(document));
}
