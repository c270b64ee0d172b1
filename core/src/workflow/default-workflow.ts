import { createStaffText } from '../languages/interface-languages';
import type { Text } from '../languages/text';
import type { Trigger, Workflow } from './schema';

export function statusButton(
  id: string,
  createLabel: Text,
  state: string,
  fromState?: string,
): Trigger {
  return {
    id,
    kind: 'manual',
    label: createLabel,
    fromState,
    actions: [{ type: 'setStatus', params: { state } }],
  };
}

/** For a form that brings no workflow of its own. */
export function defaultWorkflow(defaultLanguage: string): Workflow {
  const createLabel = (en: string, de: string): Text => createStaffText(defaultLanguage, en, de);
  return {
    states: [
      {
        key: 'received',
        label: createLabel('Received', 'Eingegangen'),
        colour: 'blue',
        isInitial: true,
      },
      { key: 'inProgress', label: createLabel('In progress', 'In Bearbeitung'), colour: 'amber' },
      { key: 'done', label: createLabel('Done', 'Erledigt'), colour: 'green', isFinal: true },
    ],
    triggers: [
      statusButton('start', createLabel('Start', 'Beginnen'), 'inProgress', 'received'),
      statusButton('finish', createLabel('Mark as done', 'Erledigen'), 'done'),
      statusButton('reopen', createLabel('Reopen', 'Wieder öffnen'), 'inProgress', 'done'),
    ],
  };
}
