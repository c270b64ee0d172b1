/** The form file: the one shape in which a form is stored, imported and exported. */
import { z } from 'zod';
import { id, name, origin } from '../api/shapes';
import { storableString } from '../languages/schema';
import { workflow, type Workflow } from '../workflow/schema';
import { PREFIX_PATTERN } from './identifiers';
import { definition, type Definition } from './schema';

const moment = z.iso.datetime({ offset: true });

/** Only what is enforced is admitted: a form that asks for protection must not go out without. */
export const formSettings = z
  .strictObject({
    access: z.enum(['public', 'email', 'members']),

    embedOrigins: z.array(origin).max(50),
    opensAt: moment,
    closesAt: moment,
    maxSubmissions: z.int32().nonnegative(),
  })
  .partial();

export const prefix = z.string().regex(PREFIX_PATTERN);

export const formFile = z
  .strictObject({
    format: z.literal(1),
    name,
    prefix: prefix.optional(),
    inboxId: id.optional(),
    settings: formSettings.extend({ encrypted: z.boolean().optional() }).optional(),
    definition,
    workflow: workflow.optional(),
    names: z
      .record(z.string(), storableString)
      .optional()
      .describe('What the ids in the file stood for'),
  })
  .meta({ id: 'FormFile' });

export type FormSettings = z.infer<typeof formSettings>;
export type FormFile = z.infer<typeof formFile>;

/** What a designer edits, and what publishing freezes. */
export interface Design {
  definition: Definition;
  workflow: Workflow;
}
