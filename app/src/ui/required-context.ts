import { createContext, use, type Provider } from 'react';

/** A context without a default: its provider, and the hook that reads it. */
export function requiredContext<Value>(name: string): [Provider<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`No ${name} has been provided`);
    return value;
  }
  return [context.Provider, useValue];
}
