import { ApiError } from '@intray/core/api/problems';
import { listEmailAddresses } from '@intray/core/cases/addresses';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import type { Action } from '@intray/core/workflow/schema';
import type { Context } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';
import { getCaseLink } from './link';

/**
 * Returns the notification e-mail action for `address`, if one is given. Throws if the item is
 * encrypted or has no valid case link.
 */
export function createNotification(
  context: Context,
  item: StoredItem,
  address: string | undefined,
): Action | undefined {
  if (item.isSealed) throw new ApiError('sealed');
  if (!getCaseLink(context, item)) throw new ApiError('no_case_link');
  if (address === undefined) return undefined;

  const {
    language,
    design: { definition },
  } = item;
  const recipient = listEmailAddresses(definition, item).find(
    (candidate) => candidate.address === address,
  );
  if (!recipient)
    throw new ApiError('invalid_request', {
      problems: [{ code: 'unknown_address', key: 'notify' }],
    });
  const texts = respondentTexts(definition, language);
  const body = `${texts.newsBody}\n{{ caseLink }}\n\n{{ organisation }}`;
  return {
    type: 'email',
    params: {
      to: recipient.template,
      subject: { [language]: texts.newsSubject },
      body: { [language]: body },
    },
  };
}
