export const permissions = [
  'manage_users',
  'design_forms',
  'publish',
  'process',
  'export',
  'analyse',
] as const;

export type Permission = (typeof permissions)[number];

/** What people do, with the permissions of which each needs one. Routes and screens both ask here. */
export const abilities = {
  administer: ['manage_users'],
  design: ['design_forms'],
  publish: ['publish'],
  analyse: ['analyse'],
  export: ['export'],
  readDrafts: ['design_forms', 'publish'],
  processItems: ['process', 'manage_users'],
  readVersions: ['design_forms', 'publish', 'process', 'manage_users'],
} as const satisfies Record<string, readonly Permission[]>;

export type Ability = keyof typeof abilities;

export function may(holder: { permissions: readonly Permission[] }, ability: Ability): boolean {
  return abilities[ability].some((permission) => holder.permissions.includes(permission));
}
