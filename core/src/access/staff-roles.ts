import type { Text } from '../languages/text';
import { permissions, type Permission } from './permissions';

/** The roles that a new organisation starts with. */
export const staffRoles = {
  administrator: { name: { en: 'Administrator', de: 'Administration' }, permissions },
  designer: {
    name: { en: 'Designer', de: 'Formulargestaltung' },
    permissions: ['design_forms', 'publish'],
  },
  processor: {
    name: { en: 'Processor', de: 'Sachbearbeitung' },
    permissions: ['process', 'export'],
  },
  analyst: { name: { en: 'Analyst', de: 'Auswertung' }, permissions: ['analyse'] },
} as const satisfies Record<string, { name: Text; permissions: readonly Permission[] }>;
