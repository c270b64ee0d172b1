import type { FieldOf } from '../forms/schema';
import { compute } from '../formulas/compute';
import { formatNumber } from '../notation/numbers';
import { numberComparisons } from './number';
import type { QuestionType } from './question-type';

export const calculated: QuestionType<FieldOf<'calculated'>, number> = {
  ...numberComparisons,
  accept: () => ({}),
  compute,
  display: (value, field, { language }) => formatNumber(value, language, field),
};
