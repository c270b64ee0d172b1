/** Shapes that several routes share. */
import { z } from 'zod';
import type { Answers } from '../answers/answers';
import { isEmailAddress } from '../answers/email-address';
import { storableString } from '../languages/schema';
import { limits } from '../limits';

export const id = z.guid().toLowerCase();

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

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}
