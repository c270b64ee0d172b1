/** One descriptor per action type, with all that publishing, translating and the editor need. */
import type { OutsideReference } from '../designing/outside-references';
import { isWritten, type Text } from '../languages/text';
import { areHeaders, isAddressList, mayGiveJson } from './action-syntax';
import type { Action, Call, Params } from './schema';

export type ActionFault = 'bad_address' | 'bad_headers' | 'bad_json';
export type ActionTextName = 'subject' | 'body' | 'title' | 'letter';

interface ActionType<ActionParams> {
  defaultParams: ActionParams;
  /** True if a worker performs the action asynchronously. Must agree with the type `Call`. */
  isCall: boolean;
  /** Returns the ids of the inboxes, users, groups and integrations in `params`. */
  listReferences(params: ActionParams): OutsideReference[];
  /** Returns every Liquid template in `params`. */
  listTemplates(params: ActionParams): (string | undefined)[];
  /** True if the action reads answers that its templates do not name. Encrypted forms reject it. */
  readsAllAnswers(params: ActionParams): boolean;
  /** Returns the translatable params, by name. */
  getTexts?(params: ActionParams): Partial<Record<ActionTextName, Text>>;
  getIntegrationKind?(params: ActionParams): string | undefined;
  isComplete?(params: ActionParams, defaultLanguage: string): boolean;
  listFaults?(params: ActionParams): (ActionFault | false)[];
}

function listIntegration({ integrationId = '' }: { integrationId?: string }): OutsideReference[] {
  return [{ kind: 'integrations', id: integrationId }];
}

/** The column by which a row is known again, so that a retry makes no second one. */
export function keyColumnOf({ columns }: Params<'dbWrite'>): string | undefined {
  const holding = (name: string): string | undefined =>
    Object.keys(columns).find((column) => columns[column]?.replace(/\s/g, '') === `{{${name}}}`);
  return holding('callId') ?? holding('reference') ?? holding('id');
}

export function hasRequestBody({ method }: Params<'webService'>): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

export function getLayoutKind({
  format,
}: Pick<Params<'document'>, 'format'>): 'wordTemplate' | 'xsl' | undefined {
  if (format === 'docx') return 'wordTemplate';
  return format === 'xslOutput' ? 'xsl' : undefined;
}

/** Shared by the actions that only update the item. */
const ITEM_UPDATE_DEFAULTS = {
  isCall: false,
  listTemplates: () => [],
  readsAllAnswers: () => false,
};

export const actionTypes: { [Type in Action['type']]: ActionType<Params<Type>> } = {
  setStatus: { ...ITEM_UPDATE_DEFAULTS, defaultParams: { state: '' }, listReferences: () => [] },
  inbox: {
    ...ITEM_UPDATE_DEFAULTS,
    defaultParams: { inboxId: '' },
    listReferences: ({ inboxId }) => [{ kind: 'inboxes', id: inboxId }],
  },
  assign: {
    ...ITEM_UPDATE_DEFAULTS,
    defaultParams: {},
    listReferences: ({ userId }) => (userId ? [{ kind: 'users', id: userId }] : []),
  },
  email: {
    defaultParams: { to: '', subject: {}, body: {} },
    isCall: true,
    listReferences: ({ groupIds = [] }) => groupIds.map((id) => ({ kind: 'groups', id })),
    listTemplates: ({ to, replyTo, subject, body }) => [
      to,
      replyTo,
      ...Object.values(subject),
      ...Object.values(body),
    ],
    readsAllAnswers: ({ attachFiles }) => Boolean(attachFiles),
    getTexts: ({ subject, body }) => ({ subject, body }),
    isComplete: ({ to, groupIds, toAssignee, subject, body }, language) =>
      Boolean(to.trim() || groupIds?.length || toAssignee) &&
      isWritten(subject, language) &&
      isWritten(body, language),
    listFaults: ({ to, replyTo }) => [![to, replyTo].every(isAddressList) && 'bad_address'],
  },
  document: {
    defaultParams: { format: 'pdf' },
    isCall: true,
    listReferences: (params) =>
      params.integrationId || params.format === 'xslOutput' ? listIntegration(params) : [],
    listTemplates: ({ letter = {} }) => Object.values(letter),
    readsAllAnswers: ({ integrationId, format, letter = {} }) =>
      Boolean(integrationId) || format === 'xml' || !Object.values(letter).some(Boolean),
    getTexts: ({ title, letter }) => ({ title, letter }),
    getIntegrationKind: getLayoutKind,
  },
  webService: {
    defaultParams: { integrationId: '', method: 'POST', path: '', format: 'json' },
    isCall: true,
    listReferences: listIntegration,
    listTemplates: ({ path, headers, template, format }) => [
      path,
      headers,
      format === 'template' ? template : '',
    ],
    readsAllAnswers: (params) =>
      hasRequestBody(params) && params.format !== 'template' && params.format !== 'document',
    getIntegrationKind: () => 'webService',
    isComplete: ({ fills = [] }) => fills.every(({ from }) => from.trim()),
    listFaults: ({ headers, format, contentType = 'application/json', template }) => [
      !areHeaders(headers) && 'bad_headers',
      format === 'template' &&
        contentType === 'application/json' &&
        !mayGiveJson(template) &&
        'bad_json',
    ],
  },
  dbWrite: {
    defaultParams: { integrationId: '', table: '', columns: {} },
    isCall: true,
    listReferences: listIntegration,
    listTemplates: ({ columns }) => Object.values(columns),
    readsAllAnswers: () => false,
    getIntegrationKind: () => 'database',
    isComplete: (params) => Boolean(params.table && keyColumnOf(params)),
  },
  plugin: {
    defaultParams: { integrationId: '', action: '', values: {} },
    isCall: true,
    listReferences: listIntegration,
    listTemplates: ({ values }) => Object.values(values),
    readsAllAnswers: () => false,
    getIntegrationKind: () => 'plugin',
  },
};

/** Undefined for an unknown type, which an imported file can contain before it is validated. */
function getActionType({ type }: Action): ActionType<Action['params']> | undefined {
  return actionTypes[type];
}

export function isCall(action: Action): action is Call {
  return actionTypes[action.type].isCall;
}

export function listActionReferences(action: Action): OutsideReference[] {
  return getActionType(action)?.listReferences(action.params) ?? [];
}

export function listActionTemplates(action: Action): string[] {
  const templates = getActionType(action)?.listTemplates(action.params) ?? [];
  return templates.flatMap((template) => template || []);
}

export function readsAllAnswers(action: Action): boolean {
  return (
    listActionTemplates(action).some((template) => template.includes('answersTable')) ||
    Boolean(getActionType(action)?.readsAllAnswers(action.params))
  );
}

export function getActionTexts(action: Action): Partial<Record<ActionTextName, Text>> {
  return getActionType(action)?.getTexts?.(action.params) ?? {};
}

export function getIntegrationKind(action: Action): string | undefined {
  return getActionType(action)?.getIntegrationKind?.(action.params);
}

export function isComplete(action: Action, defaultLanguage: string): boolean {
  return getActionType(action)?.isComplete?.(action.params, defaultLanguage) ?? true;
}

export function listActionFaults(action: Action): (ActionFault | false)[] {
  return getActionType(action)?.listFaults?.(action.params) ?? [];
}

/** Returns the keys of the office fields that the action sets from its response. */
export function getFilledKeys({ type, params }: Action): string[] {
  return type === 'webService' ? (params.fills ?? []).map(({ fieldKey }) => fieldKey) : [];
}
