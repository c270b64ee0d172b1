import type { Routes } from '@intray/core/api/routes';
import { analysisHandlers } from './analysis/handlers';
import { caseHandlers } from './cases/handlers';
import { caseworkHandlers } from './casework/handlers';
import { directoryHandlers } from './directory/handlers';
import { documentHandlers } from './documents/handlers';
import { embeddingHandlers } from './embedding/handlers';
import { encryptionHandlers } from './encryption/handlers';
import { respondentHandlers } from './filling/handlers';
import { formHandlers } from './forms/handlers';
import { inboxHandlers } from './inboxes/handlers';
import { integrationHandlers } from './integrations/handlers';
import { organisationHandlers } from './organisations/handlers';
import { peopleHandlers } from './people/handlers';
import type { Handlers } from './platform/http/context';
import { privacyHandlers } from './privacy/handlers';
import { signInHandlers } from './sign-in/handlers';
import { submissionHandlers } from './submissions/handlers';
import { workflowHandlers } from './workflow/handlers';

/** A route without a handler does not compile. */
export const handlers: Handlers<Routes> = {
  ...signInHandlers,
  ...organisationHandlers,
  ...peopleHandlers,
  ...formHandlers,
  ...workflowHandlers,
  ...integrationHandlers,
  ...respondentHandlers,
  ...inboxHandlers,
  ...analysisHandlers,
  ...encryptionHandlers,
  ...directoryHandlers,
  ...embeddingHandlers,
  ...documentHandlers,
  ...submissionHandlers,
  ...caseworkHandlers,
  ...caseHandlers,
  ...privacyHandlers,
};
