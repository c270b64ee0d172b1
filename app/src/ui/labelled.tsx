import type { ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './text';
import { fontFamily, radius, themedStyles } from './theme';

export interface Labelling {
  label: string;
  /** Follows the label in a lighter ink, as "(optional)" does. */
  remark?: string;
  /** The label is then only read out. */
  isLabelHidden?: boolean;
  hint?: ReactNode;
  error?: string;
}

interface Props extends Labelling {
  /** The control names this in `aria-describedby`. */
  descriptionId: string;
  children?: ReactNode;
}

export function Labelled(props: Props): ReactNode {
  const { label, remark, isLabelHidden, hint, error, descriptionId, children } = props;
  const hasCaptions = !isLabelHidden || Boolean(hint) || Boolean(error);
  return (
    <Stack gap={hasCaptions ? 1 : 0}>
      <Stack>
        {!isLabelHidden && (
          <Text variant="label">
            {label}
            {remark ? <Text ink="muted"> {remark}</Text> : null}
          </Text>
        )}
        <Stack id={descriptionId}>
          {typeof hint === 'string' ? <Hint>{hint}</Hint> : hint}
          {error ? (
            <Text variant="label" ink="danger" aria-live="polite">
              {error}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}

export function Hint({ children }: { children: ReactNode }): ReactNode {
  return children ? (
    <Text variant="caption" ink="muted">
      {children}
    </Text>
  ) : null;
}

/** The box that text fields and selects share. */
export const useControlStyles = themedStyles(({ colours, controlHeight, textSize }) => ({
  box: {
    minHeight: controlHeight,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  invalid: { borderWidth: 2, borderColor: colours.danger },
  text: { fontFamily, fontSize: textSize, color: colours.ink },
}));
