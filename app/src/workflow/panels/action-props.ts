import type { Action, Params } from '@intray/core/workflow/schema';

export interface ActionProps<Type extends Action['type']> {
  params: Params<Type>;
  set: (change: Partial<Params<Type>>) => void;
}
