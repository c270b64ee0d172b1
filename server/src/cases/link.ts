/** A case's private link. Its token follows a #, which browsers put in no request and no referrer. */
import { limits } from '@intray/core/limits';
import { daysAfter } from '../platform/clock';
import type { Context } from '../platform/http/context';
import type { Services } from '../services';

interface Linked {
  id: string;
  formId: string;
  caseKey: string | null;
  closedAt: Date | null;
}

export function caseToken(id: string, caseKey: string): string {
  return Buffer.from((id + caseKey).replaceAll('-', ''), 'hex').toString('base64url');
}

export function itemIdIn(token: string): string | undefined {
  return /^[\w-]{43}$/.test(token)
    ? Buffer.from(token, 'base64url').toString('hex', 0, 16)
    : undefined;
}

export function caseUrl({ settings }: Services, formId: string, token: string): string {
  return `${settings.PUBLIC_URL}/f/${formId}/case#${token}`;
}

/** Nothing if the link is revoked or has expired. */
export function liveTokenOf(
  { now }: Context,
  { id, caseKey, closedAt }: Linked,
): string | undefined {
  const hasExpired = closedAt && daysAfter(closedAt, limits.caseLinkDays) <= now;
  return caseKey && !hasExpired ? caseToken(id, caseKey) : undefined;
}

export function caseLinkOf(context: Context, item: Linked): string | undefined {
  const token = liveTokenOf(context, item);
  return token && caseUrl(context.services, item.formId, token);
}
