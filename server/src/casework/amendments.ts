/** Checks changes to an item's values, whoever makes them. */
import { amend, amendmentProblems } from '@intray/core/amending/amend';
import type { Opening } from '@intray/core/amending/openings';
import type { Answers, Given } from '@intray/core/answers/answers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import type { SentAmendment } from '@intray/core/api/deeds';
import { ApiError } from '@intray/core/api/problems';
import { dayIn } from '@intray/core/calendar/time-zones';
import { readableFields, readablePart } from '@intray/core/encryption/readable';
import { findField } from '@intray/core/forms/fields';
import { settleOffice, withOfficePage } from '@intray/core/forms/office';
import { limits, MEGABYTE } from '@intray/core/limits';
import type { Amendment } from '@intray/core/workflow/item';
import { withinPatternBudget } from '../filling/pattern-budget';
import { claimUploads } from '../filling/uploads';
import type { Context, OrganisationContext } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';

type Amendable = Pick<StoredItem, 'values' | 'organisation'>;

/** All of the item's values after these changes. Throws if one is not valid, or not open to change. */
export function amendedValues(
  { now }: Context,
  { values: before, organisation }: Amendable,
  opening: Opening,
  changes: Given = {},
): Answers {
  const amended = amend(opening, before, { ...before, ...changes });
  const strangers = Object.keys(changes).filter((key) => {
    const placed = findField(opening.definition, key);
    return !placed || placed.repeat;
  });
  const faults = withinPatternBudget((matchesPattern) =>
    amendmentProblems(opening, before, amended, {
      matchesPattern,
      today: dayIn(organisation.timeZone, now),
    }),
  );
  if (faults instanceof ApiError) throw faults;
  const problems = [
    ...[...strangers, ...amended.trespassed].map((key) => ({ code: 'not_asked', key })),
    ...faults,
  ];
  if (problems.length > 0) throw new ApiError('invalid_answers', { problems });
  if (Buffer.byteLength(JSON.stringify(amended.values)) > limits.answersBytes) {
    throw new ApiError('too_large', {
      detail: `An item's values may have ${limits.answersBytes / MEGABYTE} MB.`,
    });
  }
  return amended.values;
}

/** Of an encrypted item the server checks the readable values, and cannot tell which of them a change has revealed. */
export function readableOpening(
  { design }: Pick<StoredItem, 'design'>,
  { lockedKeys = [] }: Opening,
): Opening {
  const keys = readableFields(design.definition).flatMap(({ key }) =>
    lockedKeys.includes(key) ? [] : key,
  );
  return { definition: withOfficePage(readablePart(design.definition)), keys };
}

/** Checks an amendment of a locked item, and claims the files that it adds. */
export async function takeAmendment(
  context: OrganisationContext,
  item: StoredItem,
  opening: Opening,
  { values: changes, ciphertext, fileIds = [] }: SentAmendment,
): Promise<Amendment> {
  if (item.isSealed) {
    if (!ciphertext) throw new ApiError('encryption_required');
    const values = amendedValues(context, item, readableOpening(item, opening), changes);
    await claimUploads(
      context,
      item,
      fileIds.map((id) => ({ id })),
    );
    return { values, ciphertext };
  }

  const { definition } = item.design;
  const values = settleOffice(definition, amendedValues(context, item, opening, changes));
  const own = new Set(attachmentsIn(opening.definition, item.values).map(({ id }) => id));
  await claimUploads(
    context,
    item,
    attachmentsIn(opening.definition, values).filter(({ id }) => !own.has(id)),
  );
  return { values };
}
