import { ApiError } from '@intray/core/api/problems';
import { addressesOf } from '@intray/core/cases/addresses';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import type { Action } from '@intray/core/workflow/schema';
import type { Context } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';
import { caseLinkOf } from './link';

/** Refuses unless the respondent can read what a clerk writes, and gives the mail that tells them of it, if one is wanted. */
export function noticeFor(
  context: Context,
  item: StoredItem,
  address: string | undefined,
): Action | undefined {
  if (item.isSealed) throw new ApiError('sealed');
  if (!caseLinkOf(context, item)) throw new ApiError('no_case_link');
  if (address === undefined) return undefined;

  const {
    language,
    design: { definition },
  } = item;
  const known = addressesOf(definition, item).find((one) => one.address === address);
  if (!known)
    throw new ApiError('invalid_request', {
      problems: [{ code: 'unknown_address', key: 'notify' }],
    });
  const texts = respondentTexts(definition, language);
  const body = `${texts.newsBody}\n{{ caseLink }}\n\n{{ organisation }}`;
  return {
    type: 'email',
    params: {
      to: known.template,
      subject: { [language]: texts.newsSubject },
      body: { [language]: body },
    },
  };
}
