import { z } from 'zod';
import { limits } from '../limits';

/** Language, then optionally script and region: the part of BCP 47 that names a translation. */
export const languageTag = z.string().regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/);

/** PostgreSQL can store neither NUL nor half a surrogate pair. */
export const storableString = z
  .string()
  .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Contains a broken character');

export const text = z
  .record(languageTag, storableString.max(limits.wordingLength))
  .meta({ id: 'Text' });
