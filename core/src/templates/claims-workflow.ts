/** One clerk can approve a claim of up to 1,000 in full. Any other amount needs two approvals. */
import type { Condition } from '../conditions/schema';
import { statusButton } from '../workflow/default-workflow';
import type { Action, Trigger, Workflow } from '../workflow/schema';
import { receipt, received, text } from './parts';

const assessmentLabel = text('We are assessing your claim', 'Wir prüfen Ihren Schaden');
const isLarge: Condition = { fieldKey: 'amount', operator: 'gt', value: '1000' };
const toReview: Action[] = [{ type: 'setStatus', params: { state: 'review' } }];
const AMOUNT_TEMPLATE =
  '{% if values.approvedAmount %}{{ values.approvedAmount }}{% else %}{{ values.amount }}{% endif %}';

function createLetterTrigger(id: string, toState: string, en: string, de: string): Trigger {
  const letter = text(
    `Dear {{ values.firstName }} {{ values.lastName }},\n\n${en}\n\n{{ values.reason }}\n\n{{ comment }}\n\nYours sincerely,\n{{ organisation }}`,
    `Guten Tag {{ values.firstName }} {{ values.lastName }},\n\n${de}\n\n{{ values.reason }}\n\n{{ comment }}\n\nMit freundlichen Grüßen\n{{ organisation }}`,
  );
  const title = text('Decision', 'Entscheidung');
  return {
    id,
    kind: 'statusChange',
    toState,
    actions: [
      {
        type: 'document',
        stopOnError: true,
        params: { format: 'pdf', title, letter, isShared: true },
      },
      {
        type: 'email',
        params: {
          to: '{{ values.email }}',
          documents: 'rule',
          subject: text(
            'Our decision on {{ reference }}',
            'Unsere Entscheidung zu {{ reference }}',
          ),
          body: text(
            'Our decision is attached.\n\n{{ caseLink }}',
            'Unsere Entscheidung finden Sie im Anhang.\n\n{{ caseLink }}',
          ),
        },
      },
    ],
  };
}

const reminderEmail: Action = {
  type: 'email',
  params: {
    to: '',
    toAssignee: true,
    subject: text('{{ reference }} is waiting', '{{ reference }} wartet'),
    body: text(
      'The claim from {{ values.lastName }} still needs a decision.\n\n{{ link }}',
      'Über den Schaden von {{ values.lastName }} ist noch nicht entschieden.\n\n{{ link }}',
    ),
  },
};

export const claimsWorkflow: Workflow = {
  states: [
    received,
    {
      key: 'review',
      label: text('Review', 'Prüfung'),
      publicLabel: assessmentLabel,
      colour: 'amber',
    },
    {
      key: 'secondApproval',
      label: text('2nd approval', 'Zweitprüfung'),
      publicLabel: assessmentLabel,
      colour: 'purple',
    },
    {
      key: 'approved',
      label: text('Approved', 'Genehmigt'),
      publicLabel: text('Approved', 'Anerkannt'),
      colour: 'green',
      isFinal: true,
    },
    {
      key: 'rejected',
      label: text('Rejected', 'Abgelehnt'),
      publicLabel: text('Not approved', 'Nicht anerkannt'),
      colour: 'red',
      isFinal: true,
    },
  ],
  triggers: [
    receipt,
    { id: 'largeClaim', kind: 'submit', condition: isLarge, actions: toReview },
    {
      id: 'nowLarge',
      kind: 'correction',
      fromState: 'received',
      condition: isLarge,
      actions: toReview,
    },
    { id: 'approveAgain', kind: 'correction', fromState: 'secondApproval', actions: toReview },
    statusButton('approve', text('Approve', 'Genehmigen'), 'approved', 'received'),
    statusButton('assess', text('Review', 'Prüfen'), 'review', 'received'),
    {
      ...statusButton(
        'propose',
        text('Approve an amount', 'Betrag anerkennen'),
        'secondApproval',
        'review',
      ),
      asks: ['approvedAmount', 'reason'],
    },
    {
      ...statusButton(
        'countersign',
        text('Countersign', 'Gegenzeichnen'),
        'approved',
        'secondApproval',
      ),
      otherThan: 'propose',
    },
    statusButton('sendBack', text('Send back', 'Zurückgeben'), 'review', 'secondApproval'),
    { ...statusButton('reject', text('Reject', 'Ablehnen'), 'rejected'), asks: ['reason'] },
    createLetterTrigger(
      'decisionLetter',
      'approved',
      `We have approved your claim of {{ submittedOn }} for ${AMOUNT_TEMPLATE}.`,
      `wir haben Ihren Schaden vom {{ submittedOn }} über ${AMOUNT_TEMPLATE} anerkannt.`,
    ),
    createLetterTrigger(
      'rejectionLetter',
      'rejected',
      'We cannot approve your claim of {{ submittedOn }}.',
      'Ihren Schaden vom {{ submittedOn }} können wir nicht anerkennen.',
    ),
    {
      id: 'reminder',
      kind: 'timer',
      fromState: 'review',
      workingDays: 2,
      isReminder: true,
      actions: [reminderEmail],
    },
    { id: 'deadline', kind: 'timer', workingDays: 10, fromReceipt: true, actions: [reminderEmail] },
  ],
};
