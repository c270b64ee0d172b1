import { mapFields } from '../designing/tree';
import { staffText } from '../languages/interface-languages';
import { remembered } from '../remembered';
import type { Definition, Field } from './schema';

/** No designer's field can have this key. */
const SCAN = '_scan';

/** A form as a clerk types it in from paper: its scan holds the signatures, and its sender may have no e-mail address. */
export const onPaper = remembered((definition: Definition): Definition => {
  const label = staffText(definition.defaultLanguage, 'Paper form', 'Papierformular');
  const scan: Field = {
    key: SCAN,
    type: 'file',
    label: staffText(definition.defaultLanguage, 'Scan', 'Scan'),
  };
  const { pages } = mapFields(definition, (field) =>
    field.type === 'signature' || field.type === 'email' ? { ...field, required: false } : field,
  );
  return { ...definition, pages: [...pages, { key: SCAN, label, fields: [scan] }] };
});
