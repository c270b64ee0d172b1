/** Pages that follow on from a row, so that a deep one costs no more than the first. */
import { ApiError } from '@intray/core/api/problems';
import type { z } from 'zod';

/** Cuts a page from `limit + 1` rows; the spare one shows that more follow. */
export function pageFrom<Row>(
  rows: Row[],
  limit: number,
  positionOf: (last: Row) => unknown,
): { items: Row[]; next: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const next = last ? cursorAt(positionOf(last)) : null;
  return { items: rows.slice(0, limit), next };
}

export function positionIn<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', {
      problems: [{ code: 'invalid_format', key: 'cursor' }],
    });
  }
}

export function cursorAt(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}
