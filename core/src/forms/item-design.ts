import { keysWithin } from '../designing/references';
import { remembered } from '../remembered';
import { findField } from './fields';
import type { Design } from './form-file';
import { onPaper } from './on-paper';
import type { Definition } from './schema';

/** What says by which design an item is read. */
export interface Versioned {
  formId: string;
  version: number;
  workflowVersion: number;
  onBehalf: boolean;
}

/** An office field that the later version has dropped stays, since the item may have a value in it. */
const withOfficeOf = remembered((later: Definition) =>
  remembered((definition: Definition): Definition => {
    const dropped = (definition.officeFields ?? []).filter(
      (field) => !keysWithin(field).some((key) => findField(later, key)),
    );
    return { ...definition, officeFields: [...(later.officeFields ?? []), ...dropped] };
  }),
);

/** An item keeps the questions that it was filled in on. Its workflow may be a later version's, and brings its office fields. */
export function itemDesign(
  { onBehalf }: Pick<Versioned, 'onBehalf'>,
  filledOn: Design,
  follows: Design,
): Design {
  const definition =
    filledOn.definition === follows.definition
      ? filledOn.definition
      : withOfficeOf(follows.definition)(filledOn.definition);
  return { definition: onBehalf ? onPaper(definition) : definition, workflow: follows.workflow };
}
