/** What the audit log records, by the kind that it can be filtered by. */
export const auditActions = {
  signIns: ['signedIn', 'signInRefused'],
  items: ['itemOpened', 'exported', 'statusSet', 'itemErased', 'itemExpired'],
  forms: [
    'formPublished',
    'formSettingsChanged',
    'retentionSet',
    'retentionRemoved',
    'formDeleted',
    'formArchived',
    'formRestored',
  ],
  settings: [
    'organisationChanged',
    'calendarChanged',
    'planChanged',
    'upgradeRequested',
    'userInvited',
    'userChanged',
    'userDeactivated',
    'userReactivated',
    'groupSaved',
    'groupDeleted',
    'roleSaved',
    'roleDeleted',
    'inboxSaved',
    'inboxDeleted',
    'integrationSaved',
    'integrationDeleted',
    'directorySaved',
    'directoryRemoved',
    'keyMade',
    'keyGranted',
    'keyWithdrawn',
    'tokenCreated',
    'tokenRevoked',
  ],
} as const;

export type AuditKind = keyof typeof auditActions;
export type AuditAction = (typeof auditActions)[AuditKind][number];

export const auditKinds = Object.keys(auditActions) as AuditKind[];
