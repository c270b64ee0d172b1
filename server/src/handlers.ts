import type { Routes } from '@intray/core/api/routes';
import { respondentHandlers } from './filling/handlers';
import { formHandlers } from './forms/handlers';
import { inboxHandlers } from './inboxes/handlers';
import { organisationHandlers } from './organisations/handlers';
import { peopleHandlers } from './people/handlers';
import type { Handlers } from './platform/http/context';
import { signInHandlers } from './sign-in/handlers';
import { submissionHandlers } from './submissions/handlers';

/** A route without a handler does not compile. */
export const handlers: Handlers<Routes> = {
  ...signInHandlers,
  ...organisationHandlers,
  ...peopleHandlers,
  ...formHandlers,
  ...respondentHandlers,
  ...inboxHandlers,
  ...submissionHandlers,
};
