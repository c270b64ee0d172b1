/** Markdown as a tree of the few things that we draw. HTML and unsafe links stay plain text. */
import { Lexer, type MarkedToken, type Token } from 'marked';

export type MarkdownNode =
  | string
  | { tag: 'p' | 'heading' | 'ul' | 'li' | 'strong' | 'em' | 'code'; children: MarkdownNode[] }
  | { tag: 'ol'; start: number; children: MarkdownNode[] }
  | { tag: 'a'; href: string; children: MarkdownNode[] };

const SAFE_LINK = /^(https?:\/\/|mailto:)/i;

const DEEPEST = 20;

function nodesOf(tokens: Token[], levels: number): MarkdownNode[] {
  return (tokens as MarkedToken[]).flatMap((token) =>
    levels > 0 ? nodeOf(token, (inner) => nodesOf(inner, levels - 1)) : token.raw,
  );
}

function nodeOf(
  token: MarkedToken,
  within: (tokens: Token[]) => MarkdownNode[],
): MarkdownNode | MarkdownNode[] {
  switch (token.type) {
    case 'space':
    case 'def':
    case 'hr':
      return [];
    case 'br':
      return '\n';
    case 'paragraph':
      return { tag: 'p', children: within(token.tokens) };
    case 'heading':
    case 'strong':
    case 'em':
      return { tag: token.type, children: within(token.tokens) };
    case 'list':
      return token.ordered
        ? { tag: 'ol', start: Number(token.start), children: within(token.items) }
        : { tag: 'ul', children: within(token.items) };
    case 'list_item':
      return { tag: 'li', children: within(token.tokens) };
    case 'link':
      if (!SAFE_LINK.test(token.href)) return within(token.tokens);
      return { tag: 'a', href: token.href, children: within(token.tokens) };
    case 'codespan':
      return { tag: 'code', children: [token.text] };
    case 'blockquote':
      return within(token.tokens);
    case 'text':
      return token.tokens ? within(token.tokens) : token.text;
    case 'escape':
    case 'image':
      return token.text;
    case 'code':
      return { tag: 'p', children: [token.text] };
    default:
      return token.raw;
  }
}

function blocksOf(source: string): MarkdownNode[] {
  try {
    return nodesOf(Lexer.lex(source, { gfm: true, breaks: true }), DEEPEST);
  } catch (error) {
    // The lexer recurses, so marks nested thousands deep overflow the stack.
    if (error instanceof RangeError) return [source];
    throw error;
  }
}

export function parseMarkdown(source: string): MarkdownNode[] {
  return blocksOf(source).map((node) =>
    typeof node === 'string' ? { tag: 'p', children: [node.trim()] } : node,
  );
}
