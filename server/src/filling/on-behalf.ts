/** Authorisation of submissions with `onBehalf`. */
import { isValidReceiptDate } from '@intray/core/answers/today';
import { ApiError } from '@intray/core/api/problems';
import { dayIn } from '@intray/core/calendar/time-zones';
import { instantAt } from '@intray/core/calendar/wall-clock';
import { mayRead } from '../inboxes/access';
import type { Context } from '../platform/http/context';
import { authenticateMember } from './authenticate-member';
import { whyClosed, type LiveForm } from './live-form';

/** Ignores `opensAt` and `closesAt`, because the paper form may have been received earlier. */
export async function authoriseClerk(
  context: Context,
  form: LiveForm,
  { authorization, filledOn = '' }: { authorization?: string; filledOn?: string },
): Promise<{ actorId: string; today: string; submittedAt: Date } | ApiError> {
  const clerk = await authenticateMember(context, form, authorization);
  if (!clerk) return new ApiError('not_signed_in');
  if (!mayRead(clerk, form.inboxId)) return new ApiError('forbidden');
  const closedReason = whyClosed(context, {
    ...form,
    settings: { maxSubmissions: form.settings.maxSubmissions },
  });
  if (closedReason) return new ApiError(closedReason);

  const { timeZone } = form.organisation;
  const officeToday = dayIn(timeZone, context.now);
  if (!isValidReceiptDate(filledOn, officeToday)) {
    return new ApiError('invalid_request', {
      problems: [{ code: 'not_a_date_of_receipt', key: 'filledOn' }],
    });
  }
  return {
    actorId: clerk.id,
    today: filledOn,
    submittedAt: filledOn === officeToday ? context.now : instantAt(timeZone, filledOn),
  };
}
