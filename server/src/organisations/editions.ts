/** The hosted edition lets anyone start a trial. The self-hosted one has no plans. */
import { ApiError } from '@intray/core/api/problems';
import type { Organisation } from '@intray/core/api/routes/organisations';
import type { Context } from '../platform/http/context';

export function mayFound({ services: { settings } }: Context, email: string): boolean {
  return settings.EDITION === 'hosted' || settings.OPERATOR_EMAIL.includes(email);
}

export function planOf({ services, now }: Context, trialEndsAt: Date | null): Organisation['plan'] {
  if (services.settings.EDITION === 'self-hosted') return null;
  if (!trialEndsAt) return 'paid';
  return trialEndsAt > now ? 'trial' : 'expired';
}

export function refuseIfExpired({ plan }: Pick<Organisation, 'plan'>): void {
  if (plan === 'expired') throw new ApiError('trial_expired');
}
