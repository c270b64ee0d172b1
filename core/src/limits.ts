export const MEGABYTE = 1024 * 1024;

/** Every stated limit of the product. Past one, the refusal names it. */
export const limits = {
  textLength: 5_000,
  nameLength: 200,
  emailLength: 254,
  /** What a double holds exactly, so that a typed number is stored as typed. */
  significantDigits: 15,
  decimals: 10,
  answersBytes: 2 * MEGABYTE,
  fileBytes: 10 * MEGABYTE,
  /** What encryption adds to a file. */
  sealBytes: 4_096,
  filesPerField: 5,
  filesBytes: 100 * MEGABYTE,
  /** A form's uploads that no submission has claimed yet. */
  waitingFilesBytes: 2_000 * MEGABYTE,
  integrationFileBytes: 3 * MEGABYTE,
  logoBytes: MEGABYTE / 2,
  formFileBytes: 5 * MEGABYTE,
  formulaLength: 1_000,
  languages: 50,
  fields: 2_000,
  levels: 6,
  rows: 500,
  /** Rows times their fields, over all repeating sections. */
  cells: 20_000,
  clauses: 200,
  /** A label, a help text or a note. */
  wordingLength: 20_000,
  states: 100,
  triggers: 200,
  actions: 20,
  /** Status changes that one event may set off. */
  automaticChanges: 20,
  delayMinutes: 10 * 366 * 24 * 60,
  workingDays: 366,
  closedDates: 500,
  /** Days after an item is closed until its case link expires. */
  caseLinkDays: 90,
  retentionDays: 36_600,
  /** The characters of one submission that patterns are matched against. */
  patternedText: 50_000,
  /** Matching takes time in proportion to this times the text's length. */
  patternProgramSize: 500,
  patternLength: 1_000,
  invitations: 500,
  columns: 8,
  exportedAnswersBytes: 100 * MEGABYTE,
  exportedFilesBytes: 500 * MEGABYTE,
  analysedDays: 3_660,
  /** Counts of items stop one past this. */
  counted: 10_000,
} as const;
