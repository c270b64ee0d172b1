/** Markdown as a tree of the few things that we draw. HTML and unsafe links stay plain text. */
import { Lexer, type MarkedToken, type Token } from 'marked';

export type MarkdownNode =
  | string
  | { tag: 'p' | 'heading' | 'ul' | 'li' | 'strong' | 'em' | 'code'; children: MarkdownNode[] }
  | { tag: 'ol'; start: number; children: MarkdownNode[] }
  | { tag: 'a'; href: string; children: MarkdownNode[] };

const SAFE_LINK = /^(https?:\/\/|mailto:)/i;

function nodesOf(tokens: Token[]): MarkdownNode[] {
  return (tokens as MarkedToken[]).flatMap(nodeOf);
}

function nodeOf(token: MarkedToken): MarkdownNode | MarkdownNode[] {
  switch (token.type) {
    case 'space':
    case 'def':
    case 'hr':
      return [];
    case 'br':
      return '\n';
    case 'paragraph':
      return { tag: 'p', children: nodesOf(token.tokens) };
    case 'heading':
    case 'strong':
    case 'em':
      return { tag: token.type, children: nodesOf(token.tokens) };
    case 'list':
      return token.ordered
        ? { tag: 'ol', start: Number(token.start), children: nodesOf(token.items) }
        : { tag: 'ul', children: nodesOf(token.items) };
    case 'list_item':
      return { tag: 'li', children: nodesOf(token.tokens) };
    case 'link':
      if (!SAFE_LINK.test(token.href)) return nodesOf(token.tokens);
      return { tag: 'a', href: token.href, children: nodesOf(token.tokens) };
    case 'codespan':
      return { tag: 'code', children: [token.text] };
    case 'blockquote':
      return nodesOf(token.tokens);
    case 'text':
      return token.tokens ? nodesOf(token.tokens) : token.text;
    case 'escape':
    case 'image':
      return token.text;
    case 'code':
      return { tag: 'p', children: [token.text] };
    default:
      return token.raw;
  }
}

export function parseMarkdown(source: string): MarkdownNode[] {
  const nodes = nodesOf(Lexer.lex(source, { gfm: true, breaks: true }));
  return nodes.map((node) =>
    typeof node === 'string' ? { tag: 'p', children: [node.trim()] } : node,
  );
}
