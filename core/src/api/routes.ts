/** The route table. It types the server's handlers and the clients, and yields the OpenAPI document. */
import type { z } from 'zod';
import { analysisRoutes } from './routes/analysis';
import { caseRoutes } from './routes/cases';
import { caseworkRoutes } from './routes/casework';
import { deskRoutes } from './routes/desk';
import { directoryRoutes } from './routes/directory';
import { documentRoutes } from './routes/documents';
import { embeddingRoutes } from './routes/embedding';
import { encryptionRoutes } from './routes/encryption';
import { formRoutes } from './routes/forms';
import { inboxRoutes } from './routes/inboxes';
import { integrationRoutes } from './routes/integrations';
import { organisationRoutes } from './routes/organisations';
import { peopleRoutes } from './routes/people';
import { privacyRoutes } from './routes/privacy';
import { respondentRoutes } from './routes/respondents';
import { signInRoutes } from './routes/sign-in';
import { submissionRoutes } from './routes/submissions';
import { workflowRoutes } from './routes/workflows';

export const routes = {
  ...signInRoutes,
  ...organisationRoutes,
  ...peopleRoutes,
  ...formRoutes,
  ...workflowRoutes,
  ...integrationRoutes,
  ...respondentRoutes,
  ...inboxRoutes,
  ...deskRoutes,
  ...encryptionRoutes,
  ...directoryRoutes,
  ...embeddingRoutes,
  ...documentRoutes,
  ...analysisRoutes,
  ...submissionRoutes,
  ...caseworkRoutes,
  ...caseRoutes,
  ...privacyRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type PartOf<Name extends RouteName> = keyof Routes[Name] & ('params' | 'query' | 'body');

/** What a client sends. */
export type Input<Name extends RouteName> = {
  [Part in PartOf<Name>]: z.input<Routes[Name][Part]>;
};

/** What a handler receives, once parsed. */
export type Parsed<Name extends RouteName> = {
  [Part in PartOf<Name>]: z.output<Routes[Name][Part]>;
};

export type Reply<Name extends RouteName> = Routes[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;
