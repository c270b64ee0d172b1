/**
 * Takes in submissions. References count without gaps, so a form's commits have to take turns; those
 * that arrive during one turn share the next.
 */
import { ApiError } from '@intray/core/api/problems';
import type { Reply } from '@intray/core/api/routes';
import { remembered } from '@intray/core/remembered';
import { stringify } from 'safe-stable-stringify';
import { buildCaseUrl, encodeCaseToken } from '../cases/link';
import { inBatches } from '../platform/batches';
import { isConstraintViolation } from '../platform/database/database';
import { within } from '../platform/http/context';
import { firstSecret, keyedHash } from '../platform/secret';
import type { Services } from '../services';
import { examine, type Received } from './examine';
import { findLiveForm, type Receipt } from './live-form';
import { storeArrivals, type Arrival } from './store';

const LARGEST_BATCH = 50;

type Result = Receipt | ApiError;

/** Keyed, so that the receipt of an erased item cannot confirm a guess at its answers. */
function hashOf(
  { settings }: Services,
  formId: string,
  { version, values, ciphertext = '' }: Received,
): string {
  return keyedHash(
    firstSecret(settings),
    'submission',
    formId,
    version,
    stringify(values) + ciphertext,
  ).toString('hex');
}

async function receiveBatch(
  services: Services,
  formId: string,
  batch: Received[],
): Promise<Result[]> {
  const outer = { services, now: services.clock.now() };
  const form = await findLiveForm(
    outer,
    formId,
    batch.map(({ id }) => id),
  );
  if (!form) return batch.map(() => new ApiError('not_found'));
  const context = within(outer, form.orgId);

  const known = new Set(form.receipts.map(({ id }) => id));
  const arrivals: Arrival[] = [];
  const claims: (Pick<Receipt, 'id' | 'requestHash'> | ApiError)[] = [];
  for (const submission of batch) {
    const claim = { id: submission.id, requestHash: hashOf(services, form.id, submission) };
    const examined = known.has(claim.id)
      ? undefined
      : await examine(context, { ...form, received: form.received + arrivals.length }, submission);
    claims.push(examined instanceof ApiError ? examined : claim);
    if (!examined || examined instanceof ApiError) continue;
    arrivals.push({ ...claim, ...examined });
    known.add(claim.id);
  }

  const receipts = [...form.receipts, ...(await storeArrivals(context, form, arrivals))];
  return claims.map((claim) => {
    if (claim instanceof ApiError) return claim;
    const receipt = receipts.find(({ id }) => id === claim.id);
    return receipt?.requestHash === claim.requestHash ? receipt : new ApiError('id_reused');
  });
}

/** Another instance may have stored one of these ids or filled the quota. A new look finds that. */
function receiveDespiteRaces(
  services: Services,
  formId: string,
  batch: Received[],
  tries = 4,
): Promise<Result[]> {
  return receiveBatch(services, formId, batch).catch((error: unknown) => {
    if (tries > 1 && isConstraintViolation(error))
      return receiveDespiteRaces(services, formId, batch, tries - 1);
    throw error;
  });
}

const receiverOf = remembered((services: Services) =>
  inBatches<Received, Receipt>(LARGEST_BATCH, (formId, batch) =>
    receiveDespiteRaces(services, formId, batch),
  ),
);

/** Resolves once the submission is committed. */
export async function receive(
  services: Services,
  formId: string,
  submission: Received,
): Promise<Reply<'POST /public/forms/{id}/submissions'>> {
  const { id, reference, caseKey } = await receiverOf(services)(formId, submission);
  return { reference, caseLink: buildCaseUrl(services, formId, encodeCaseToken(id, caseKey)) };
}
