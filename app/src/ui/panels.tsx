import type { ReactNode } from 'react';
import { Card, Pane, Scroll } from './layout';
import { Text } from './text';

export function Panels({ children }: { children: ReactNode }): ReactNode {
  return (
    <Pane ground="canvas">
      <Scroll maxWidth={680}>{children}</Scroll>
    </Pane>
  );
}

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <Text variant="subtitle" level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
