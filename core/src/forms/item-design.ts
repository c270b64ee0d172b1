import { keysWithin } from '../designing/references';
import { remembered } from '../remembered';
import { findField } from './fields';
import type { Design } from './form-file';
import { toPaperDefinition } from './paper-definition';
import type { Definition } from './schema';

/** The item properties that determine its design. */
export interface ItemVersions {
  formId: string;
  version: number;
  workflowVersion: number;
  onBehalf: boolean;
}

/**
 * Keeps office fields that the later version removed, because the item may have values for them.
 */
const mergeOfficeFields = remembered((laterDefinition: Definition) =>
  remembered((definition: Definition): Definition => {
    const removedFields = (definition.officeFields ?? []).filter(
      (field) => !keysWithin(field).some((key) => findField(laterDefinition, key)),
    );
    return {
      ...definition,
      officeFields: [...(laterDefinition.officeFields ?? []), ...removedFields],
    };
  }),
);

/**
 * Combines the pages of the submitted version with the workflow and office fields of the workflow
 * version.
 */
export function buildItemDesign(
  { onBehalf }: Pick<ItemVersions, 'onBehalf'>,
  submittedDesign: Design,
  workflowDesign: Design,
): Design {
  const definition =
    submittedDesign.definition === workflowDesign.definition
      ? submittedDesign.definition
      : mergeOfficeFields(workflowDesign.definition)(submittedDesign.definition);
  return {
    definition: onBehalf ? toPaperDefinition(definition) : definition,
    workflow: workflowDesign.workflow,
  };
}
