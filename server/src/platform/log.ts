import { pino, type Logger } from 'pino';

export type Log = Logger;

export function createLog(level: string): Log {
  return pino({
    level,
    serializers: {
      // A database error's other properties quote the row, and answers are never logged.
      err: ({ name, message, code, stack }: NodeJS.ErrnoException) => ({
        type: name,
        message,
        code,
        stack,
      }),
    },
  });
}
