const en = {
  item: 'Item',
  previous: 'Previous item',
  next: 'Next item',
  answers: 'Answers',
  history: 'History',
  nowIn: '{{reference}}: {{status}}',
  submitted: 'Submitted on version {{version}}',
  pressed: '{{name}} pressed “{{button}}”',
  pressed_you: 'You pressed “{{button}}”',
  statusSet: 'Set to {{status}}',
  statusSetBecause: '{{reason}}, so set to {{status}}',
};

const de: typeof en = {
  item: 'Vorgang',
  previous: 'Vorheriger Vorgang',
  next: 'Nächster Vorgang',
  answers: 'Angaben',
  history: 'Verlauf',
  nowIn: '{{reference}}: {{status}}',
  submitted: 'Eingereicht mit Version {{version}}',
  pressed: '{{name}} hat „{{button}}“ gewählt',
  pressed_you: 'Sie haben „{{button}}“ gewählt',
  statusSet: 'Auf „{{status}}“ gesetzt',
  statusSetBecause: '{{reason}}, daher auf „{{status}}“ gesetzt',
};

export const submissionTexts = { en, de };
