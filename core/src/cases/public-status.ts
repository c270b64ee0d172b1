import type { Design } from '../forms/form-file';
import { formLocaliser } from '../forms/form-language';
import { respondentTexts } from '../respondent-texts/catalogue';
import { findState } from '../workflow/states';

/** Returns the state's `publicLabel`, or a generic text. `label` is internal and is never used. */
export function getPublicStatus(
  { definition, workflow }: Design,
  { status, language }: { status: string; language: string },
): string {
  const { publicLabel, isInitial, isFinal } = findState(workflow, status) ?? {};
  const stage = isFinal ? 'closed' : isInitial ? 'received' : 'open';
  return (
    formLocaliser(definition, language)(publicLabel) ||
    respondentTexts(definition, language)[`status_${stage}`]
  );
}
