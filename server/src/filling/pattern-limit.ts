import type { Circumstances } from '@intray/core/answers/check';
import { matchesPattern } from '@intray/core/answers/patterns';
import { ApiError } from '@intray/core/api/problems';
import { limits } from '@intray/core/limits';

/** Runs `check` with a matcher that accepts at most `limits.patternedText` characters in total. */
export function runWithPatternLimit<Result>(
  check: (matches: Circumstances['matchesPattern']) => Result,
): Result | ApiError {
  let remainingLength: number = limits.patternedText;
  const result = check(
    (pattern, text) => (remainingLength -= text.length) >= 0 && matchesPattern(pattern, text),
  );
  const detail = `Answers with a pattern may have ${limits.patternedText} characters in all.`;
  return remainingLength < 0 ? new ApiError('too_large', { detail }) : result;
}
