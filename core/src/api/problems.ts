import type { HistoryEntry } from './routes/submissions';

/** The one catalogue of errors. The server sends a code; clients word it in the reader's language. */
const catalogue = {
  malformed_request: { status: 400, title: 'The request cannot be read' },
  not_signed_in: { status: 401, title: 'Sign in first' },
  wrong_code: { status: 401, title: 'The code is wrong, used or expired' },
  wrong_password: { status: 401, title: 'The user name or password is wrong' },
  no_directory: { status: 401, title: 'No organisation of this name signs in through a directory' },
  needs_https: { status: 403, title: 'A directory needs this server to be reached over HTTPS' },
  not_a_directory_group: { status: 422, title: "Give the group's distinguished name" },
  no_mapped_group: { status: 403, title: 'You are in no group that has access' },
  no_address: { status: 403, title: 'The directory has no e-mail address for you' },
  address_taken: {
    status: 403,
    title: 'Your address belongs to an Administrator or to another entry',
  },
  too_many_tries: { status: 429, title: 'Five wrong passwords. Wait 15 minutes' },
  trial_expired: {
    status: 402,
    title: 'The trial has ended. Upgrade to publish and to receive submissions',
  },
  forbidden: { status: 403, title: 'You do not have permission to do this' },
  not_found: { status: 404, title: 'Not found' },
  stale_revision: { status: 409, title: 'Someone else changed this in the meantime' },
  claimed: { status: 409, title: 'Someone else has claimed this item' },
  in_use: { status: 409, title: 'This is in use' },
  name_taken: { status: 409, title: 'This name is taken' },
  last_administrator: { status: 409, title: 'The organisation would have no Administrator left' },
  last_inbox: { status: 409, title: 'The organisation would have no inbox left' },
  all_staff_is_fixed: { status: 409, title: 'The group of all staff can only be renamed' },
  id_reused: { status: 409, title: 'This id was already used for other answers' },
  button_unavailable: { status: 409, title: 'This button does not apply to the item' },
  needs_second_person: { status: 409, title: 'Someone else must press this button' },
  item_closed: { status: 409, title: 'The item is in a final status' },
  no_case_link: { status: 409, title: 'The link to the case page is revoked or has expired' },
  nothing_asked: { status: 409, title: 'No correction is asked for' },
  status_not_mapped: {
    status: 409,
    title: 'The mapping names no status of the current workflow for this item',
  },
  nothing_failed: { status: 409, title: 'No action of this item has failed' },
  cannot_read: { status: 409, title: 'That user may not open this item' },
  too_many_items: { status: 422, title: 'More than 10,000 items match. Narrow the filter' },
  export_too_large: {
    status: 422,
    title: 'An export can hold 100 MB of answers and 500 MB of files. Narrow the filter',
  },
  encryption_required: { status: 409, title: 'This must be sent encrypted' },
  no_encryption_key: { status: 409, title: 'The organisation has no key yet' },
  no_device_key: { status: 409, title: 'This device cannot keep a key' },
  sealed: { status: 409, title: 'The server cannot read encrypted items' },
  wrong_key: { status: 403, title: "This is not the organisation's present key" },
  not_open_yet: { status: 403, title: 'The form is not open yet' },
  form_closed: { status: 403, title: 'The form is closed' },
  form_full: { status: 403, title: 'The form has as many submissions as it takes' },
  missing_files: { status: 422, title: 'Upload these files first' },
  not_a_logo: { status: 422, title: 'A logo must be a PNG or JPEG picture' },
  faulty_file: { status: 422, title: 'The file has a fault' },
  unknown_placeholders: { status: 422, title: 'The template has placeholders that no form has' },
  template_misfits: { status: 422, title: 'The template is for another form' },
  connection_failed: { status: 422, title: 'The other system could not be reached' },
  unreadable_file: { status: 422, title: 'The file cannot be read' },
  version_retired: { status: 410, title: 'This version of the form no longer takes submissions' },
  too_large: { status: 413, title: 'The request is too large' },
  unsupported_media_type: { status: 415, title: 'Send the request as application/json' },
  invalid_request: { status: 422, title: 'The request does not have the expected shape' },
  invalid_answers: { status: 422, title: 'Some answers are not valid' },
  form_over_limit: { status: 422, title: 'The form is past a limit' },
  not_publishable: { status: 422, title: 'The form is not ready to be published' },
  too_many_codes: { status: 429, title: 'Too many codes were requested for this address' },
  mail_cap: { status: 429, title: "The organisation has reached today's limit for mail" },
  too_many_requests: { status: 429, title: 'Too many requests' },
  internal_error: { status: 500, title: 'Something went wrong on the server' },
  unavailable: { status: 503, title: 'The service is unavailable, try again' },
} as const;

const MOST_PROBLEMS = 500;

export type ErrorCode = keyof typeof catalogue;

/** One fault among several: an answer, a field of a draft, or a property of a request. */
export interface Problem {
  code: string;
  /** A field's key or, for a request of the wrong shape, the property's path. */
  key: string;
  /** The row, from 0, of a field in a repeating section. */
  row?: number;
  /** The bound that was passed. */
  limit?: number | string;
  message?: string;
}

/** The codes of an `in_use` error's problems. Each one's key is the name of what uses it. */
export type UseKind = 'user' | 'token' | 'group' | 'inbox' | 'form' | 'workflow' | 'item';

/** RFC 9457. */
export interface ProblemDocument {
  type: string;
  title: string;
  status: number;
  code: ErrorCode;
  detail?: string;
  problems?: Problem[];
  /** What happened to an item after the revision that the request named. */
  changes?: HistoryEntry[];
}

/** Thrown by a handler to refuse a request, and by the client when one was refused. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly document: ProblemDocument;

  constructor(
    code: ErrorCode,
    more: Pick<ProblemDocument, 'detail' | 'problems' | 'changes'> = {},
    options?: ErrorOptions,
  ) {
    super(more.detail ?? catalogue[code].title, options);
    this.code = code;
    this.document = { type: `urn:intray:problem:${code}`, ...catalogue[code], code, ...more };
    this.document.problems &&= this.document.problems.slice(0, MOST_PROBLEMS);
  }
}

export function isProblemDocument(body: unknown): body is ProblemDocument {
  if (typeof body !== 'object' || body === null || !('code' in body)) return false;
  return typeof body.code === 'string' && Object.hasOwn(catalogue, body.code);
}

export function hasCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the server judged the request itself, so that sending it again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.document.status < 500 && error.code !== 'too_many_requests'
  );
}
