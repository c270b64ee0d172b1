/** Shapes that several routes share. */
import { z } from 'zod';
import type { Answers } from '../answers/answers';
import { isEmailAddress } from '../answers/email-address';
import { ORIGIN } from '../forms/origins';
import { storableString } from '../languages/schema';
import { limits } from '../limits';
import type { DownloadedFile } from './client';

export const id = z.guid().toLowerCase();

export const ids = z.array(id).max(1_000);

export const byId = z.object({ id });

export const instant = z.iso.datetime();

/** Within PostgreSQL's `integer`. */
export const serial = z.int32().nonnegative();

export const name = storableString.trim().min(1).max(limits.nameLength);

/** Addresses ignore case and outer spaces. */
export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isEmailAddress, 'Not an e-mail address');

/** Answers that were checked when they were stored. */
export const storedAnswers = z.record(z.string(), z.unknown()) as z.ZodType<Answers, Answers>;

/** A request body of `application/octet-stream`. */
export const bytes = z.custom<Uint8Array<ArrayBuffer>>(
  (body) => ArrayBuffer.isView(body),
  'Send application/octet-stream',
);

/** A reply that is a file to save. */
export const download = z.custom<DownloadedFile>();

export const search = storableString.trim().max(limits.nameLength);

export const named = z.object({ id, name: z.string() });

export type Named = z.infer<typeof named>;

export const paging = z.object({
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  cursor: z.string().max(4_000).optional().describe("The previous page's `next`"),
});

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** A day in the organisation's time zone. */
export const day = z.iso.date().regex(/^2/);

export const origin = z.string().max(300).regex(ORIGIN);

/** The start is "age-encryption.org/v1". */
export const sealedText = z.base64().startsWith('YWdlLWVuY3J5cHRpb24ub3JnL3Yx');
