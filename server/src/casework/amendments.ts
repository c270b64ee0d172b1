/** Validates amendments from clerks, respondents and web services. */
import { applyAmendment, validateAmendment } from '@intray/core/amending/amend';
import type { EditScope } from '@intray/core/amending/scopes';
import type { Answers, Given } from '@intray/core/answers/answers';
import { attachmentsIn } from '@intray/core/answers/attachments';
import type { AmendmentBody } from '@intray/core/api/commands';
import { ApiError } from '@intray/core/api/problems';
import { dayIn } from '@intray/core/calendar/time-zones';
import { readableFields, readablePart } from '@intray/core/encryption/readable';
import { findField } from '@intray/core/forms/fields';
import { appendOfficePage, recomputeOfficeValues } from '@intray/core/forms/office';
import { limits, MEGABYTE } from '@intray/core/limits';
import type { Amendment } from '@intray/core/workflow/item';
import { runWithPatternLimit } from '../filling/pattern-limit';
import { claimUploads } from '../filling/uploads';
import type { Context, OrganisationContext } from '../platform/http/context';
import type { StoredItem } from '../workflow/items';

type Amendable = Pick<StoredItem, 'values' | 'organisation' | 'design' | 'isSealed'>;

function applyWithinScope(
  { now }: Context,
  { values: before, organisation }: Amendable,
  scope: EditScope,
  changes: Given = {},
): Answers {
  const amended = applyAmendment(scope, before, { ...before, ...changes });
  const unknownKeys = Object.keys(changes).filter((key) => {
    const placed = findField(scope.definition, key);
    return !placed || placed.repeat;
  });
  const validationProblems = runWithPatternLimit((matchesPattern) =>
    validateAmendment(scope, before, amended, {
      matchesPattern,
      today: dayIn(organisation.timeZone, now),
    }),
  );
  if (validationProblems instanceof ApiError) throw validationProblems;
  const problems = [
    ...[...unknownKeys, ...amended.forbiddenKeys].map((key) => ({ code: 'not_asked', key })),
    ...validationProblems,
  ];
  if (problems.length > 0) throw new ApiError('invalid_answers', { problems });
  if (Buffer.byteLength(JSON.stringify(amended.values)) > limits.answersBytes) {
    throw new ApiError('too_large', {
      detail: `values must not exceed ${limits.answersBytes / MEGABYTE} MB.`,
    });
  }
  return amended.values;
}

/**
 * For encrypted items visibility cannot be evaluated, so every unlocked readable field is
 * editable.
 */
function createReadableScope(
  { design }: Pick<StoredItem, 'design'>,
  { lockedKeys = [] }: EditScope,
): EditScope {
  const keys = readableFields(design.definition).flatMap(({ key }) =>
    lockedKeys.includes(key) ? [] : key,
  );
  return { definition: appendOfficePage(readablePart(design.definition)), keys };
}

/**
 * Returns the item's plaintext values with `changes` applied. Throws if a change is invalid or
 * outside `scope`.
 */
export function applyPatch(
  context: Context,
  item: Amendable,
  scope: EditScope,
  changes?: Given,
): Answers {
  if (item.isSealed)
    return applyWithinScope(context, item, createReadableScope(item, scope), changes);
  return recomputeOfficeValues(
    item.design.definition,
    applyWithinScope(context, item, scope, changes),
  );
}

/** Validates an amendment and claims its uploads. The caller must hold the item's row lock. */
export async function acceptAmendment(
  context: OrganisationContext,
  item: StoredItem,
  scope: EditScope,
  { values: changes, ciphertext, fileIds = [] }: AmendmentBody,
): Promise<Amendment> {
  if (item.isSealed && !ciphertext) throw new ApiError('encryption_required');
  const values = applyPatch(context, item, scope, changes);
  if (item.isSealed) {
    await claimUploads(
      context,
      item,
      fileIds.map((id) => ({ id })),
    );
    return { values, ciphertext };
  }

  const existingFileIds = new Set(attachmentsIn(scope.definition, item.values).map(({ id }) => id));
  await claimUploads(
    context,
    item,
    attachmentsIn(scope.definition, values).filter(({ id }) => !existingFileIds.has(id)),
  );
  return { values };
}
