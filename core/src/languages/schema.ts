import { z } from 'zod';
import { limits } from '../limits';
import { LANGUAGE_TAG } from './choose-language';

export const languageTag = z.string().regex(LANGUAGE_TAG);

/** PostgreSQL can store neither NUL nor half a surrogate pair. */
export const storableString = z
  .string()
  .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Contains a broken character');

export const text = z
  .record(languageTag, storableString.max(limits.wordingLength))
  .meta({ id: 'Text' });
