import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { NumberField } from '../../ui/typed-fields';

interface Range {
  min?: number;
  max?: number;
}

interface Props {
  range: Range;
  labels: Record<keyof Range, string>;
  countsTo?: number;
  onChange: (change: Range) => void;
}

export function RangeFields({ range, labels, countsTo, onChange }: Props): ReactNode {
  return (
    <Row align="flex-end">
      {(['min', 'max'] as const).map((end) => (
        <Stack key={end} fill>
          <NumberField
            label={labels[end]}
            countsTo={countsTo}
            value={range[end]}
            onChange={(value) => onChange({ [end]: value })}
          />
        </Stack>
      ))}
    </Row>
  );
}
