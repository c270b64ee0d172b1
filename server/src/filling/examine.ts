import { randomUUID } from 'node:crypto';
import { attachmentsIn } from '@intray/core/answers/attachments';
import { checkAnswers } from '@intray/core/answers/check';
import { respondentsToday } from '@intray/core/answers/today';
import { ApiError } from '@intray/core/api/problems';
import type { NewSubmission, Respondent } from '@intray/core/api/routes/respondents';
import { dayIn } from '@intray/core/calendar/time-zones';
import { readablePart } from '@intray/core/encryption/readable';
import { formLanguage } from '@intray/core/forms/form-language';
import { buildItemDesign } from '@intray/core/forms/item-design';
import { recomputeOfficeValues } from '@intray/core/forms/office';
import { searchWords } from '@intray/core/inboxes/search-words';
import { advance } from '@intray/core/workflow/advance';
import { newItem } from '@intray/core/workflow/item';
import { allDesignsOf, designOf } from '../forms/versions';
import type { OrganisationContext } from '../platform/http/context';
import { withReadingAssignee } from '../workflow/apply';
import { buildItemUpdate } from '../workflow/effects';
import { recipientOf, type LiveForm } from './live-form';
import { authoriseClerk } from './on-behalf';
import { runWithPatternLimit } from './pattern-limit';
import { admitRespondent } from './respondents';
import type { Examined } from './store';
import { missingUploads } from './uploads';

export interface Received extends NewSubmission {
  authorization: string | undefined;
}

interface Sender {
  respondent?: Respondent;
  /** The clerk's user id, for paper entry. */
  actorId?: string;
  /** The date against which limits of `today` are validated. */
  today: string;
  submittedAt: Date;
}

async function authoriseSender(
  context: OrganisationContext,
  form: LiveForm,
  received: Received,
): Promise<Sender | ApiError> {
  if (received.onBehalf) return authoriseClerk(context, form, received);
  const respondent = await admitRespondent(context, form, received.authorization);
  if (respondent instanceof ApiError) return respondent;
  const today = respondentsToday(received.filledOn, dayIn(form.organisation.timeZone, context.now));
  return { respondent, today, submittedAt: context.now };
}

/** Checks a new submission by the version it was filled in on, and runs that version's submit rules. */
export async function examine(
  context: OrganisationContext,
  form: LiveForm,
  received: Received,
): Promise<Examined | ApiError> {
  const { id, version, language, ciphertext, fileIds = [], onBehalf = false } = received;
  if (version < 1 || version > form.version) {
    return new ApiError('not_found', { detail: `The form has no version ${version}.` });
  }
  if (version < form.oldestVersion) return new ApiError('version_retired');
  const sender = await authoriseSender(context, form, received);
  if (sender instanceof ApiError) return sender;
  const { respondent, actorId, today, submittedAt } = sender;

  const published = await designOf(context, form.id, version);
  const design = buildItemDesign({ onBehalf }, published, published);
  const { definition } = design;
  if (!ciphertext && (definition.encrypted || (await recipientOf(context, form))))
    return new ApiError('encryption_required');
  // Else anyone could get past a plain form's checks by calling their answers encrypted.
  if (
    ciphertext &&
    !definition.encrypted &&
    !(await allDesignsOf(context, form.id))
      .slice(0, -version)
      .some((later) => later.definition.encrypted)
  ) {
    return new ApiError('invalid_request', {
      problems: [{ code: 'not_encrypted', key: 'ciphertext' }],
    });
  }
  const checked = runWithPatternLimit((matchesPattern) =>
    checkAnswers(ciphertext ? readablePart(definition) : definition, received.values, {
      today,
      matchesPattern,
    }),
  );
  if (checked instanceof ApiError) return checked;
  if (checked.problems.length > 0)
    return new ApiError('invalid_answers', { problems: checked.problems });
  const values = ciphertext ? checked.values : recomputeOfficeValues(definition, checked.values);
  const files = ciphertext
    ? fileIds.map((fileId) => ({ id: fileId }))
    : attachmentsIn(definition, values);
  const missing = await missingUploads(context, form.id, files);
  if (missing) return missing;

  const item = newItem(design, values, form.inboxId);
  const outcome = await withReadingAssignee(
    context,
    { ...item, design },
    advance(design, item, { kind: 'submit', version, actorId }),
  );
  return {
    version,
    language: formLanguage(definition, [language]),
    answers: values,
    ciphertext,
    respondent,
    fileIds: [...new Set(files.map((file) => file.id))],
    onBehalf,
    submittedAt,
    caseKey: randomUUID(),
    searchText: searchWords({ definition, values }, respondent).join(' '),
    ...buildItemUpdate(context, design, id, outcome, {
      submittedAt,
      enteredAt: context.now,
      organisation: form.organisation,
    }),
  };
}
