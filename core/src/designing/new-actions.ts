/** Default parameters for the actions and triggers that a designer adds. */
import { allQuestions } from '../forms/fields';
import { omitOfficeFields } from '../forms/office';
import type { Definition } from '../forms/schema';
import { actionTypes, getIntegrationKind } from '../workflow/action-types';
import type { Action, ActionOf, Trigger } from '../workflow/schema';

export interface ActionContext {
  definition: Definition;
  /** The actions that precede the new one in its trigger. */
  previousActions: Action[];
  integrations: { id: string; kind: string }[];
}

function createEmailAction(definition: Definition, previousActions: Action[]): ActionOf<'email'> {
  const recipients = allQuestions(omitOfficeFields(definition))
    .filter(({ field, repeat }) => field.type === 'email' && !repeat)
    .map(({ field }) => `{{ values.${field.key} }}`);
  const documents = previousActions.filter((action) => action.type === 'document');
  // Only documents that the respondent may read anyway are attached by default.
  const attachesDocuments =
    documents.length > 0 && documents.every(({ params }) => params.isShared);
  return {
    type: 'email',
    params: {
      ...actionTypes.email.defaultParams,
      to: attachesDocuments && recipients.length === 1 ? recipients.join() : '',
      documents: attachesDocuments ? 'rule' : undefined,
    },
  };
}

export function createAction(
  type: Action['type'],
  { definition, previousActions, integrations }: ActionContext,
): Action {
  if (type === 'email') return createEmailAction(definition, previousActions);
  if (type === 'document')
    return { type, params: actionTypes.document.defaultParams, stopOnError: true };

  const action = { type, params: actionTypes[type].defaultParams } as Action;
  const candidates = integrations.filter(({ kind }) => kind === getIntegrationKind(action));
  if (candidates.length !== 1) return action;
  return { type, params: { ...action.params, integrationId: candidates[0]?.id } } as Action;
}

// These consist of placeholders only, so that they are valid in every language.
const DEFAULT_LETTER = '{{ form }}: {{ status }}\n\n{{ comment }}\n\n{{ organisation }}';
const DEFAULT_SUBJECT = '{{ form }}: {{ reference }}';
const DEFAULT_BODY = '{{ form }}: {{ status }}\n\n{{ caseLink }}\n\n{{ organisation }}';

/** A manual trigger that sets a status, creates a shared PDF and e-mails it to the respondent. */
export function createDecisionTrigger(definition: Definition): Omit<Trigger, 'id'> {
  const { defaultLanguage } = definition;
  const documentAction: Action = {
    type: 'document',
    params: {
      format: 'pdf',
      isShared: true,
      letter: { [defaultLanguage]: DEFAULT_LETTER },
    },
    stopOnError: true,
  };
  const emailParams = {
    ...createEmailAction(definition, [documentAction]).params,
    subject: { [defaultLanguage]: DEFAULT_SUBJECT },
    body: { [defaultLanguage]: DEFAULT_BODY },
  };
  return {
    kind: 'manual',
    actions: [
      { type: 'setStatus', params: actionTypes.setStatus.defaultParams },
      documentAction,
      { type: 'email', params: emailParams },
    ],
  };
}
