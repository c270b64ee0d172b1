/** A reason not to start that the operator can mend. Its message says how. */
export class StartupError extends Error {}
