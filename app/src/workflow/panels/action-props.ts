import type { Action, Params, Trigger } from '@intray/core/workflow/schema';

export interface ActionProps<Type extends Action['type']> {
  params: Params<Type>;
  set: (change: Partial<Params<Type>>) => void;
}

export interface TriggerProps {
  trigger: Trigger;
  set: (change: Partial<Trigger>) => void;
}
