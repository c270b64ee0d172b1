/** Case links. The token is the URL fragment, which browsers omit from requests and referrers. */
import { limits } from '@intray/core/limits';
import { daysAfter } from '../platform/clock';
import type { Context } from '../platform/http/context';
import type { Services } from '../services';

interface CaseLinkFields {
  id: string;
  formId: string;
  caseKey: string | null;
  closedAt: Date | null;
}

export function encodeCaseToken(id: string, caseKey: string): string {
  return Buffer.from((id + caseKey).replaceAll('-', ''), 'hex').toString('base64url');
}

export function decodeItemId(token: string): string | undefined {
  return /^[\w-]{43}$/.test(token)
    ? Buffer.from(token, 'base64url').toString('hex', 0, 16)
    : undefined;
}

export function buildCaseUrl({ settings }: Services, formId: string, token: string): string {
  return `${settings.PUBLIC_URL}/f/${formId}/case#${token}`;
}

/** Returns undefined if the link is revoked or expired. */
export function getValidToken(
  { now }: Context,
  { id, caseKey, closedAt }: CaseLinkFields,
): string | undefined {
  const hasExpired = closedAt && daysAfter(closedAt, limits.caseLinkDays) <= now;
  return caseKey && !hasExpired ? encodeCaseToken(id, caseKey) : undefined;
}

export function getCaseLink(context: Context, item: CaseLinkFields): string | undefined {
  const token = getValidToken(context, item);
  return token && buildCaseUrl(context.services, item.formId, token);
}
