import type { TestConfig } from 'yup';
import type { Fault } from '../answers/faults';
import type { RuleContext } from './question-type';

/** A yup test from a function that names the fault, or gives `false` when there is none. */
export function rule<Value>(
  findFault: (value: Value, context: RuleContext) => Fault | false,
): TestConfig<Value> {
  return {
    name: 'rule',
    test(value, { options, createError }) {
      const fault = findFault(value, options.context as RuleContext);
      return !fault || createError({ message: fault.code, params: { fault } });
    },
  };
}
