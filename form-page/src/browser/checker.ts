/** What checks answers is needed only on Continue, so it follows the page. If it cannot be fetched, the server still checks them. */
import type { Checker } from '@intray/core/answers/check';
import { allQuestions } from '@intray/core/forms/fields';
import type { Definition } from '@intray/core/forms/schema';

export async function loadPatternEngine(
  definition: Definition,
): Promise<Checker['matchesPattern']> {
  const hasPatterns = allQuestions(definition).some(
    ({ field }) => field.type === 'text' && field.pattern,
  );
  const engine = hasPatterns
    ? await import('@intray/core/answers/patterns').catch(() => undefined)
    : undefined;
  return engine?.matchesPattern ?? (() => true);
}

export async function loadChecker(definition: Definition): Promise<Checker> {
  const [rules, matchesPattern] = await Promise.all([
    import('@intray/core/answers/check').catch(() => undefined),
    loadPatternEngine(definition),
  ]);
  return { matchesPattern, problemsOf: rules?.problemsOf ?? (() => []) };
}
