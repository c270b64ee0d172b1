import { mapFields } from '../designing/tree';
import { createStaffText } from '../languages/interface-languages';
import { remembered } from '../remembered';
import type { Definition, Field } from './schema';

/** Does not match `KEY_PATTERN`, so it cannot collide with a designer's key. */
const SCAN_KEY = '_scan';

/**
 * Appends a page with a file field for the scan, and makes signatures and e-mail addresses
 * optional.
 */
export const toPaperDefinition = remembered((definition: Definition): Definition => {
  const label = createStaffText(definition.defaultLanguage, 'Paper form', 'Papierformular');
  const scan: Field = {
    key: SCAN_KEY,
    type: 'file',
    label: createStaffText(definition.defaultLanguage, 'Scan', 'Scan'),
  };
  const { pages } = mapFields(definition, (field) =>
    field.type === 'signature' || field.type === 'email' ? { ...field, required: false } : field,
  );
  return { ...definition, pages: [...pages, { key: SCAN_KEY, label, fields: [scan] }] };
});
