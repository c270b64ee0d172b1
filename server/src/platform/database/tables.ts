/** The tables as queries see them, in camel case. The migrations explain the columns. */
import type { AuditAction } from '@intray/core/access/audit';
import type { Permission } from '@intray/core/access/permissions';
import type { Total } from '@intray/core/analysis/summarise';
import type { Answers } from '@intray/core/answers/answers';
import type { InboxFilter } from '@intray/core/api/routes/desk';
import type { DirectorySettings } from '@intray/core/api/routes/directory';
import type { PublishedKey } from '@intray/core/api/routes/forms';
import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import type { IntegrationKind, PluginManifest } from '@intray/core/api/routes/integrations';
import type { Respondent } from '@intray/core/api/routes/respondents';
import type { WorkCalendar } from '@intray/core/calendar/working-days';
import type { FormSettings } from '@intray/core/forms/form-file';
import type { Definition } from '@intray/core/forms/schema';
import type { InterfaceLanguage } from '@intray/core/languages/interface-languages';
import type { HistoryEvent } from '@intray/core/workflow/history';
import type { Progress } from '@intray/core/workflow/item';
import type { Workflow } from '@intray/core/workflow/schema';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** Read parsed; written as text, since the driver would take an array for a PostgreSQL array. */
type Json<Value, Insert = string> = ColumnType<Value, Insert, string>;

interface Owned {
  orgId: string;
}

interface Named extends Owned {
  id: Generated<string>;
  name: string;
}

export interface Tables {
  accounts: { id: Generated<string>; email: string; language: InterfaceLanguage | null };
  signInCodes: {
    id: Generated<string>;
    email: string;
    hash: Buffer;
    tries: Generated<number>;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    accountId: string;
    generation: Generated<number>;
    device: string;
    directoryOrgId: string | null;
    startedAt: Date;
    enteredOrgIds: Generated<string[]>;
    refreshedAt: Date;
  };

  organisations: {
    id: string;
    name: string;
    slug: string;
    defaultLanguage: string;
    languages: string[];
    timeZone: string;
    calendar: Json<WorkCalendar, undefined>;
    colour: string | null;
    logo: Buffer | null;
    logoType: string | null;
    logoId: string | null;
    designerOrigins: Generated<string[]>;
    trialEndsAt: Date | null;
    upgradeRequestedAt: Date | null;
    createdAt: Date;
  };
  designerLinks: Owned & { ticketHash: Buffer; userId: string; origin: string; expiresAt: Date };
  mailCounts: Owned & { day: string; count: number };
  users: Named & {
    source: 'local' | 'directory' | 'token';
    accountId: string | null;
    directoryId: string | null;
    isSuspended: Generated<boolean>;
    sealedRefreshToken: Buffer | null;
    ownLanguage: InterfaceLanguage | null;
    tokenHash: Buffer | null;
    createdBy: string | null;
    sortName: string;
    active: Generated<boolean>;
    lastSeenAt: Date | null;
  };
  roles: Named & { permissions: Permission[] };
  directories: Owned & Pick<DirectorySettings, 'type' | 'enabledFor'> & { sealedSettings: Buffer };
  passwordTries: Owned & { who: string; at: Date };
  ntlmChallenges: Owned & { id: string; challenge: Buffer; expiresAt: Date };
  groups: Named & { directoryDn: string | null; isAllStaff: Generated<boolean> };
  groupRoles: Owned & { groupId: string; roleId: string };
  userRoles: Owned & { userId: string; roleId: string };
  groupMembers: Owned & { userId: string; groupId: string };
  heldRoles: Tables['userRoles'];
  memberships: Tables['groupMembers'];
  auditLog: Owned & {
    id: GeneratedAlways<string>;
    at: Date;
    actorId: string | null;
    action: AuditAction;
    subject: string;
    details: string[];
  };

  inboxes: Named & {
    columns: Json<InboxColumn[], undefined>;
    alertedAt: Date | null;
    createdAt: Date;
  };
  inboxOwners: Owned & { inboxId: string; groupId: string };

  forms: Named & {
    prefix: string;
    settings: Json<FormSettings>;
    isArchived: Generated<boolean>;
    retentionDays: number | null;
    inboxId: string;
    revision: Generated<number>;
    definition: Json<Definition>;
    workflow: Json<Workflow>;
    languages: GeneratedAlways<string[]>;
    version: Generated<number>;
    publishedRevision: number | null;
    publishedKeys: Json<PublishedKey[], undefined>;
    updatedAt: Date;
  };
  formVersions: Owned & {
    formId: string;
    version: number;
    definition: Json<Definition>;
    workflow: Json<Workflow>;
    publishedBy: string;
    publishedAt: Date;
  };

  formCounts: Owned & { formId: string; received: number };
  encryptionKeys: Owned & {
    serial: GeneratedAlways<string>;
    recipient: string;
    challenge: string;
    proofHash: string;
    earlier: string | null;
    isExposed: Generated<boolean>;
  };
  keyHolders: Owned & {
    id: Generated<string>;
    userId: string;
    recipient: string;
    device: string;
    wrapped: string | null;
  };
  uploads: Owned & {
    isSealed: boolean;
    id: string;
    formId: string;
    size: number;
    submissionId: string | null;
  };
  referenceCounters: Owned & { series: string; lastNumber: number };
  submissions: Owned & {
    id: string;
    serial: GeneratedAlways<string>;
    formId: string;
    version: number;
    workflowVersion: number;
    inboxId: string;
    reference: string;
    language: string;
    answers: Json<Answers>;
    respondent: Json<Respondent | null>;
    ciphertext: string | null;
    amendment: string | null;
    onBehalf: boolean;
    caseKey: string | null;
    searchText: string;
    status: string;
    assigneeId: string | null;
    unread: Generated<boolean>;
    actionFailed: Generated<boolean>;
    revision: Generated<number>;
    submittedAt: Date;
    closedAt: Date | null;
    dueAt: Date | null;
    progress: Json<Progress>;
    writes: Generated<number>;
    changedIn: Generated<string>;
  };
  savedViews: Named & { userId: string; inboxId: string; filter: Json<InboxFilter> };
  rebuilds: Owned & {
    serial: GeneratedAlways<string>;
    inboxId: string | null;
    reachedId: Generated<string>;
  };
  words: Owned & { word: string };
  receipts: Owned & { id: string };
  staleItems: Owned & { serial: GeneratedAlways<string>; id: string };
  sortValues: Owned & { itemId: string; name: string; sortedIn: string; value: string };
  totals: Owned & Total & { formId: string; day: string };
  calls: Owned & { submissionId: string; key: string; prepared: Json<unknown> };
  documents: Owned & {
    submissionId: string;
    key: string;
    format: string;
    isShared: boolean;
    name: string;
    type: string;
    createdAt: Date;
  };
  runningExports: Owned & { id: string; share: number };
  integrations: Named & {
    placeholders: Generated<string[]>;
    kind: IntegrationKind;
    config: Json<Record<string, string | number>>;
    sealedSecrets: Buffer;
    secretNames: string[];
    file: Buffer | null;
    plugin: Json<PluginManifest | null>;
  };
  history: Owned & {
    submissionId: string;
    serial: GeneratedAlways<string>;
    at: Date;
    actorId: string | null;
    revision: number;
    event: Json<HistoryEvent>;
  };
}
