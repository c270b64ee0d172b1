/** Lazy loading of validation code. If a chunk fails to load, only the server validates. */
import type { Validator } from '@intray/core/answers/check';
import { allQuestions } from '@intray/core/forms/fields';
import type { Definition } from '@intray/core/forms/schema';

export async function loadPatternEngine(
  definition: Definition,
): Promise<Validator['matchesPattern']> {
  const hasPatterns = allQuestions(definition).some(
    ({ field }) => field.type === 'text' && field.pattern,
  );
  const engine = hasPatterns
    ? await import('@intray/core/answers/patterns').catch(() => undefined)
    : undefined;
  return engine?.matchesPattern ?? (() => true);
}

export async function loadValidator(definition: Definition): Promise<Validator> {
  const [checkModule, matchesPattern] = await Promise.all([
    import('@intray/core/answers/check').catch(() => undefined),
    loadPatternEngine(definition),
  ]);
  return { matchesPattern, problemsOf: checkModule?.problemsOf ?? (() => []) };
}
