/** What the rules need to know of each type of action. */
import type { OutsideReference } from '../designing/outside-references';
import { isWritten } from '../languages/text';
import { areHeaders, isAddressList, mayGiveJson } from './action-syntax';
import type { Action, Call, Params } from './schema';

interface ActionType<Given> {
  blank: Given;
  /** What it names of the organisation. */
  references?(params: Given): OutsideReference[];
  /** Its texts that may hold placeholders. */
  templates?(params: Given): (string | undefined)[];
  isComplete?(params: Given, defaultLanguage: string): boolean;
  faults?(params: Given): (ActionFault | false)[];
}

export type ActionFault = 'bad_address' | 'bad_headers' | 'bad_json';

function integration({ integrationId }: { integrationId: string }): OutsideReference[] {
  return [{ kind: 'integrations', id: integrationId }];
}

/** The column by which a row is known again, so that a retry makes no second one. */
export function keyColumnOf({ columns }: Params<'dbWrite'>): string | undefined {
  const holding = (name: string): string | undefined =>
    Object.keys(columns).find((column) => columns[column]?.replace(/\s/g, '') === `{{${name}}}`);
  return holding('callId') ?? holding('reference') ?? holding('id');
}

export const actionTypes: { [Type in Action['type']]: ActionType<Params<Type>> } = {
  setStatus: { blank: { state: '' } },
  email: {
    blank: { to: '', subject: {}, body: {} },
    faults: ({ to, replyTo }) => [![to, replyTo].every(isAddressList) && 'bad_address'],
    references: ({ groupIds = [] }) => groupIds.map((id) => ({ kind: 'groups', id })),
    templates: ({ to, replyTo, subject, body }) => [
      to,
      replyTo,
      ...Object.values(subject),
      ...Object.values(body),
    ],
    isComplete: ({ to, groupIds, toAssignee, subject, body }, language) =>
      Boolean(to.trim() || groupIds?.length || toAssignee) &&
      isWritten(subject, language) &&
      isWritten(body, language),
  },
  document: {
    blank: { format: 'pdf' },
    references: ({ integrationId, format }) =>
      integrationId || format === 'xslOutput'
        ? integration({ integrationId: integrationId ?? '' })
        : [],
    templates: ({ letter = {} }) => Object.values(letter),
  },
  inbox: {
    blank: { inboxId: '' },
    references: ({ inboxId }) => [{ kind: 'inboxes', id: inboxId }],
  },
  assign: {
    blank: {},
    references: ({ userId }) => (userId ? [{ kind: 'users', id: userId }] : []),
  },
  webService: {
    blank: { integrationId: '', method: 'POST', path: '', format: 'json' },
    faults: ({ headers, format, contentType = 'application/json', template }) => [
      !areHeaders(headers) && 'bad_headers',
      format === 'template' &&
        contentType === 'application/json' &&
        !mayGiveJson(template) &&
        'bad_json',
    ],
    references: integration,
    templates: ({ path, headers, template, format }) => [
      path,
      headers,
      format === 'template' ? template : '',
    ],
    isComplete: ({ keep, fills = [] }) =>
      (!keep || Boolean(keep.name.trim() && keep.from.trim())) &&
      fills.every(({ from }) => from.trim()),
  },
  dbWrite: {
    blank: { integrationId: '', table: '', columns: {} },
    references: integration,
    templates: ({ columns }) => Object.values(columns),
    isComplete: (params) => Boolean(params.table && keyColumnOf(params)),
  },
  plugin: {
    blank: { integrationId: '', action: '', values: {} },
    references: integration,
    templates: ({ values }) => Object.values(values),
  },
};

function typeOf({ type }: Action): ActionType<Action['params']> | undefined {
  return actionTypes[type];
}

export function referencesOfAction(action: Action): OutsideReference[] {
  return typeOf(action)?.references?.(action.params) ?? [];
}

export function templatesOf(action: Action): string[] {
  return (typeOf(action)?.templates?.(action.params) ?? []).flatMap((template) => template || []);
}

/** Returns the keys of the office fields that the action sets from its response. */
export function getFilledKeys({ type, params }: Action): string[] {
  return type === 'webService' ? (params.fills ?? []).map(({ fieldKey }) => fieldKey) : [];
}

export function faultsOf(action: Action): (ActionFault | false)[] {
  return typeOf(action)?.faults?.(action.params) ?? [];
}

export function isComplete(action: Action, defaultLanguage: string): boolean {
  return typeOf(action)?.isComplete?.(action.params, defaultLanguage) ?? true;
}

export function isCall(action: Action): action is Call {
  return !['setStatus', 'inbox', 'assign'].includes(action.type);
}

export function layoutKindFor(
  format: Params<'document'>['format'],
): 'wordTemplate' | 'xsl' | undefined {
  return ({ docx: 'wordTemplate', xslOutput: 'xsl', pdf: undefined, xml: undefined } as const)[
    format
  ];
}

export function integrationKindFor({ type, params }: Action): string | undefined {
  if (type === 'document') return layoutKindFor(params.format);
  return type === 'dbWrite' ? 'database' : type;
}
