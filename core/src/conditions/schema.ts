import { z } from 'zod';
import { storableString } from '../languages/schema';

const clause = z.strictObject({
  fieldKey: storableString,
  operator: z.enum(['eq', 'neq', 'gt', 'lt', 'contains', 'empty', 'notEmpty']),
  value: storableString.optional(),
});

export type Clause = z.infer<typeof clause>;
export type Operator = Clause['operator'];
export type Condition = Clause | { all: Condition[] } | { any: Condition[] };

export const condition: z.ZodType<Condition, Condition> = z
  .union([
    clause,
    z.strictObject({ all: z.array(z.lazy(() => condition)) }),
    z.strictObject({ any: z.array(z.lazy(() => condition)) }),
  ])
  .meta({ id: 'Condition' });
