import { attachmentsIn } from '@intray/core/answers/attachments';
import { checkAnswers } from '@intray/core/answers/check';
import { matchesPattern } from '@intray/core/answers/patterns';
import { respondentsToday } from '@intray/core/answers/today';
import { ApiError } from '@intray/core/api/problems';
import type { NewSubmission } from '@intray/core/api/routes/respondents';
import { dayIn } from '@intray/core/calendar/time-zones';
import { readablePart } from '@intray/core/encryption/readable';
import { formLanguage } from '@intray/core/forms/form-language';
import { searchWords } from '@intray/core/inboxes/search-words';
import { limits } from '@intray/core/limits';
import { advance } from '@intray/core/workflow/advance';
import { newItem } from '@intray/core/workflow/item';
import { allDesignsOf, designOf } from '../forms/versions';
import type { OrganisationContext } from '../platform/http/context';
import { withReadingAssignee } from '../workflow/apply';
import { consequencesOf } from '../workflow/effects';
import { recipientOf, type LiveForm } from './live-form';
import { admitRespondent } from './respondents';
import type { Examined } from './store';
import { missingUploads } from './uploads';

export interface Received extends NewSubmission {
  authorization: string | undefined;
}

/** Checks a new submission by the version it was filled in on, and runs that version's submit rules. */
export async function examine(
  context: OrganisationContext,
  form: LiveForm,
  {
    id,
    version,
    language,
    values: given,
    filledOn,
    authorization,
    ciphertext,
    fileIds = [],
  }: Received,
): Promise<Examined | ApiError> {
  if (version < 1 || version > form.version) {
    return new ApiError('not_found', { detail: `The form has no version ${version}.` });
  }
  if (version < form.oldestVersion) return new ApiError('version_retired');
  const respondent = await admitRespondent(context, form, authorization);
  if (respondent instanceof ApiError) return respondent;

  const design = await designOf(context, form.id, version);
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
  const today = respondentsToday(filledOn, dayIn(form.organisation.timeZone, context.now));
  let room: number = limits.patternedText;
  const { values, problems } = checkAnswers(
    ciphertext ? readablePart(definition) : definition,
    given,
    {
      today,
      matchesPattern: (pattern, text) =>
        (room -= text.length) >= 0 && matchesPattern(pattern, text),
    },
  );
  if (room < 0) {
    return new ApiError('too_large', {
      detail: `Answers with a pattern may have ${limits.patternedText} characters in all.`,
    });
  }
  if (problems.length > 0) return new ApiError('invalid_answers', { problems });
  const files = ciphertext
    ? fileIds.map((fileId) => ({ id: fileId }))
    : attachmentsIn(definition, values);
  const missing = await missingUploads(context, form.id, files);
  if (missing) return missing;

  const item = newItem(design, values, form.inboxId);
  const outcome = await withReadingAssignee(
    context,
    { ...item, design },
    advance(design, item, { kind: 'submit', version }),
  );
  return {
    version,
    language: formLanguage(definition, [language]),
    answers: values,
    ciphertext,
    respondent,
    fileIds: [...new Set(files.map((file) => file.id))],
    searchText: searchWords({ definition, values }).join(' '),
    ...consequencesOf(context, design, id, outcome),
  };
}
