import { staffText } from '../languages/interface-languages';
import type { Text } from '../languages/text';
import type { Trigger, Workflow } from './schema';

export function statusButton(id: string, label: Text, state: string, fromState?: string): Trigger {
  return {
    id,
    kind: 'manual',
    label,
    fromState,
    actions: [{ type: 'setStatus', params: { state } }],
  };
}

/** For a form that brings no workflow of its own. */
export function defaultWorkflow(defaultLanguage: string): Workflow {
  const label = (en: string, de: string): Text => staffText(defaultLanguage, en, de);
  return {
    states: [
      { key: 'received', label: label('Received', 'Eingegangen'), colour: 'blue', isInitial: true },
      { key: 'inProgress', label: label('In progress', 'In Bearbeitung'), colour: 'amber' },
      { key: 'done', label: label('Done', 'Erledigt'), colour: 'green', isFinal: true },
    ],
    triggers: [
      statusButton('start', label('Start', 'Beginnen'), 'inProgress', 'received'),
      statusButton('finish', label('Mark as done', 'Erledigen'), 'done'),
      statusButton('reopen', label('Reopen', 'Wieder öffnen'), 'inProgress', 'done'),
    ],
  };
}
