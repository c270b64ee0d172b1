import type { Circumstances } from '@intray/core/answers/check';
import { matchesPattern } from '@intray/core/answers/patterns';
import { ApiError } from '@intray/core/api/problems';
import { limits } from '@intray/core/limits';

/** Runs a check that matches patterns, unless that would take more text than the limit. */
export function withinPatternBudget<Result>(
  check: (matches: Circumstances['matchesPattern']) => Result,
): Result | ApiError {
  let room: number = limits.patternedText;
  const result = check(
    (pattern, text) => (room -= text.length) >= 0 && matchesPattern(pattern, text),
  );
  const detail = `Answers with a pattern may have ${limits.patternedText} characters in all.`;
  return room < 0 ? new ApiError('too_large', { detail }) : result;
}
