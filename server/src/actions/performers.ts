import type { Call, Params } from '@intray/core/workflow/schema';
import { dbWrite } from './db-write';
import { documentAction } from './document';
import { email } from './email';
import type { Performer } from './performer';
import { plugin } from './plugin';
import { webService } from './web-service';

const performers: { [Type in Call['type']]: Performer<Params<Type>, unknown> } = {
  email,
  webService,
  dbWrite,
  document: documentAction,
  plugin,
};

export function performerOf({ type }: Call): Performer<Call['params'], unknown> {
  return performers[type];
}
