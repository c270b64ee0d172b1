import type { ReactNode } from 'react';
import { useNames } from '../../drafting/names';
import { Select } from '../../ui/select';
import { useWorkflow } from '../commands';

interface Props {
  label: string;
  /** The name of the choice that names no status, if there is one. */
  any?: string;
  value: string | undefined;
  onChange: (key: string | undefined) => void;
}

export function StatusSelect({ any, ...select }: Props): ReactNode {
  const names = useNames();
  const states = useWorkflow().states.map(({ key, label }) => ({
    value: key,
    label: names.text(label),
  }));
  return (
    <Select<string | undefined>
      {...select}
      options={any ? [{ value: undefined, label: any }, ...states] : states}
    />
  );
}
