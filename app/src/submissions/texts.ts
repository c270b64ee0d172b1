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
  claim: 'Claim',
  release: 'Release',
  claimed: 'Claimed by {{name}}',
  claimed_you: 'Claimed by you',
  released: 'Released by {{name}}',
  released_you: 'Released by you',
  changedMeanwhile: 'Nothing was done, because the item had changed: {{changes}}.',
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
  claim: 'Übernehmen',
  release: 'Freigeben',
  claimed: 'Übernommen von {{name}}',
  claimed_you: 'Von Ihnen übernommen',
  released: 'Freigegeben von {{name}}',
  released_you: 'Von Ihnen freigegeben',
  changedMeanwhile:
    'Es wurde nichts ausgeführt, weil sich der Vorgang geändert hatte: {{changes}}.',
};

export const submissionTexts = { en, de };
