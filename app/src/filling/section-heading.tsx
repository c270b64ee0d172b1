import type { ReactNode } from 'react';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { Markdown } from './markdown';

interface Props {
  label: string;
  help: string;
  message?: string;
}

export function SectionHeading({ label, help, message }: Props): ReactNode {
  if (!label && !help) return null;
  return (
    <Stack>
      {label ? (
        <Text variant="subtitle" level={3}>
          {label}
        </Text>
      ) : null}
      {help ? <Markdown source={help} isHelp /> : null}
      {message ? (
        <Text variant="label" ink="danger">
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}
