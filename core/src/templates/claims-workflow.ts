/** One clerk can approve a claim of up to 1,000 in full. Any other amount needs two approvals. */
import type { Condition } from '../conditions/schema';
import { statusButton } from '../workflow/default-workflow';
import type { Action, Workflow } from '../workflow/schema';
import { createLetterTrigger, receipt, received, text } from './parts';

const assessmentLabel = text('We are assessing your claim', 'Wir prüfen Ihren Schaden');
const isLarge: Condition = { fieldKey: 'amount', operator: 'gt', value: '1000' };
const toReview: Action[] = [{ type: 'setStatus', params: { state: 'review' } }];
const AMOUNT_TEMPLATE =
  '{% if values.approvedAmount %}{{ values.approvedAmount }}{% else %}{{ values.amount }}{% endif %}';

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
      `We have approved your claim of {{ submittedOn }} for ${AMOUNT_TEMPLATE}.\n\n{{ values.reason }}`,
      `wir haben Ihren Schaden vom {{ submittedOn }} über ${AMOUNT_TEMPLATE} anerkannt.\n\n{{ values.reason }}`,
    ),
    createLetterTrigger(
      'rejectionLetter',
      'rejected',
      'We cannot approve your claim of {{ submittedOn }}.\n\n{{ values.reason }}',
      'Ihren Schaden vom {{ submittedOn }} können wir nicht anerkennen.\n\n{{ values.reason }}',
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
