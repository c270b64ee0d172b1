/** A reason not to start that the operator can mend. Its message says how. */
export class StartupError extends Error {}

export function blame(setting: string): (error: unknown) => never {
  return (error) => {
    throw new StartupError(`Cannot use ${setting}: ${(error as Error).message}.`);
  };
}
