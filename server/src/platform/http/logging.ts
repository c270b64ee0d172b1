import type { FastifyServerOptions } from 'fastify';

export function logging(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      // A database error's other properties quote the row, and answers are never logged.
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}
