import type { DesignChoices } from '@intray/core/api/routes/forms';
import { findField } from '@intray/core/forms/fields';
import type { Action, Params } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../drafting/editor-context';
import { useNames } from '../drafting/names';
import { useChoices } from './choices';

/** Says what an action does, as in "Set status to Review". */
export function useActionWords(): (action: Action) => string {
  const { t } = useTranslation(['workflow', 'exporting']);
  const editor = useEditor();
  const names = useNames();
  const choices = useChoices();

  const nameOf = (kind: keyof DesignChoices, id: string): string =>
    choices[kind].find((one) => one.id === id)?.name ?? '…';

  function recipients({ to, groupIds = [], toAssignee }: Params<'email'>): string {
    const typed = to.replace(/\{\{\s*values\.(\w+)\s*\}\}/g, (whole, key: string) => {
      const field = findField(editor.state().draft.definition, key)?.field;
      return field ? t('does.addressIn', { field: names.field(field) }) : whole;
    });
    const all = [
      typed.trim(),
      ...groupIds.map((id) => nameOf('groups', id)),
      toAssignee && t('does.assignee'),
    ];
    return all.filter(Boolean).join(', ') || '…';
  }

  function objectOf({ type, params }: Action): string {
    switch (type) {
      case 'setStatus':
        return names.text(findState(editor.state().draft.workflow, params.state)?.label) || '…';
      case 'email':
        return recipients(params);
      case 'document':
        return [names.text(params.title), t(`exporting:formats.${params.format}`)]
          .filter(Boolean)
          .join(', ');
      case 'inbox':
        return nameOf('inboxes', params.inboxId);
      case 'assign':
        return params.userId ? nameOf('users', params.userId) : t('does.nobody');
      default:
        return nameOf('integrations', params.integrationId);
    }
  }

  return (action) => t(`does.${action.type}`, { name: objectOf(action) });
}
