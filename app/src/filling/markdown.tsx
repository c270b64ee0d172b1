import { parseMarkdown, type MarkdownNode } from '@intray/core/markdown/markdown';
import { memo, type ReactNode } from 'react';
import { Linking, Text as Span } from 'react-native';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';

const BLOCKS = ['p', 'heading', 'ul', 'ol'];

function Inline({ nodes }: { nodes: MarkdownNode[] }): ReactNode {
  const styles: Partial<Record<string, object>> = useStyles();
  return nodes.map((node, index) => {
    if (typeof node === 'string') return node;
    const link =
      node.tag === 'a' &&
      ({ role: 'link', onPress: () => void Linking.openURL(node.href) } as const);
    return (
      <Span key={index} style={styles[node.tag]} {...link}>
        <Inline nodes={node.children} />
      </Span>
    );
  });
}

function Blocks({ nodes, isHelp }: { nodes: MarkdownNode[]; isHelp?: boolean }): ReactNode {
  const look = isHelp ? ({ variant: 'caption', ink: 'muted' } as const) : {};
  const hasBlocks = nodes.some((node) => typeof node !== 'string' && BLOCKS.includes(node.tag));
  if (!hasBlocks)
    return (
      <Text {...look}>
        <Inline nodes={nodes} />
      </Text>
    );

  return nodes.map((node, index) => {
    if (typeof node === 'string' || !BLOCKS.includes(node.tag))
      return <Blocks key={index} nodes={[node]} isHelp={isHelp} />;
    if (node.tag === 'p') return <Blocks key={index} nodes={node.children} isHelp={isHelp} />;
    if (node.tag === 'heading')
      return (
        <Text key={index} variant="subtitle" level={3}>
          <Inline nodes={node.children} />
        </Text>
      );
    return (
      <Stack key={index} role="list">
        {node.children.map((item, position) => (
          <Row key={position} role="listitem" align="flex-start">
            <Text {...look}>{node.tag === 'ol' ? `${node.start + position}.` : '•'}</Text>
            <Stack fill>
              <Blocks nodes={typeof item === 'string' ? [item] : item.children} isHelp={isHelp} />
            </Stack>
          </Row>
        ))}
      </Stack>
    );
  });
}

export const Markdown = memo(function Markdown({
  source,
  isHelp,
}: {
  source: string;
  isHelp?: boolean;
}): ReactNode {
  return (
    <Stack gap={2}>
      <Blocks nodes={parseMarkdown(source)} isHelp={isHelp} />
    </Stack>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  strong: { fontWeight: '600' },
  em: { fontStyle: 'italic' },
  code: { backgroundColor: colours.canvas },
  a: { color: colours.accent, textDecorationLine: 'underline' },
}));
