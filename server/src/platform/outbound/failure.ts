import { cleanText } from '@intray/core/answers/clean-text';
import type { CallResult, Failure } from '@intray/core/workflow/history';

/** A call that did not work, for a reason that can be put into a user's words. */
export class CallFailure extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, detail = '') {
    super(detail);
    this.failure = failure;
  }
}

const CAUSES: [RegExp, Failure][] = [
  [/timed? ?out|AbortError/i, 'timeout'],
  [/CERT|certificate|SSL|TLS/, 'certificate'],
  [
    /ENOTFOUND|EAI_AGAIN|ECONN|EHOSTUNREACH|ENETUNREACH|ESOCKET|UND_ERR_SOCKET|EPROTOCOL/,
    'unreachable',
  ],
  [/EAUTH|28P01|28000|ACCESS_DENIED/, 'credentials'],
];

/** Names the cause of whatever a client library threw. */
export function resultOfError(error: unknown): CallResult {
  const { name, code = '', message } = error as NodeJS.ErrnoException;
  const cause = CAUSES.find(([sign]) =>
    sign.test(code ? `${name} ${code} ${code === 'ESOCKET' ? message : ''}` : message),
  )?.[1];
  return {
    failure: error instanceof CallFailure ? error.failure : (cause ?? 'rejected'),
    detail: cleanText((message || code).slice(0, 500)),
  };
}
