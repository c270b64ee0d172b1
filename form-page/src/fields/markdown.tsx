import type { MarkdownNode } from '@intray/core/markdown/markdown';
import { h, type ComponentChild, type VNode } from 'preact';
import { useSurroundings } from '../page/surroundings';

function draw(node: MarkdownNode): ComponentChild {
  if (typeof node === 'string') return node;
  const children = node.children.map(draw);
  switch (node.tag) {
    case 'heading':
      return <h2>{children}</h2>;
    case 'ol':
      return <ol start={node.start}>{children}</ol>;
    case 'a':
      // In a new tab, so that reading up on something does not leave the form.
      return (
        <a href={node.href} target="_blank" rel="noreferrer">
          {children}
        </a>
      );
    default:
      return h(node.tag, null, children);
  }
}

export function Markdown({ source }: { source: string }): VNode {
  const nodes = useSurroundings().markdown.get(source);
  return <div class="prose">{nodes ? nodes.map(draw) : <p>{source}</p>}</div>;
}
