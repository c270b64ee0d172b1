/** The form file: the one shape in which a form is stored, imported and exported. */
import { z } from 'zod';
import { storableString } from '../languages/schema';
import { limits } from '../limits';
import { workflow, type Workflow } from '../workflow/schema';
import { definition, type Definition } from './schema';

/** Only what is enforced is admitted: a form that asks for protection must not go out without. */
const settings = z.strictObject({
  access: z.literal('public').optional(),
  encrypted: z.literal(false).optional(),
});

export const formFile = z
  .strictObject({
    format: z.literal(1),
    name: storableString.trim().min(1).max(limits.nameLength),
    prefix: z
      .string()
      .regex(/^[A-Z0-9]{1,10}$/)
      .optional(),
    settings: settings.optional(),
    definition,
    workflow: workflow.optional(),
  })
  .meta({ id: 'FormFile' });

export type FormFile = z.infer<typeof formFile>;

/** What a designer edits, and what publishing freezes. */
export interface Design {
  definition: Definition;
  workflow: Workflow;
}
