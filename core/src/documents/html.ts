import { escapeXml } from '../exports/xml';
import { PAD } from '../questions/signature';
import type { Block, PaperCell } from './paper';

const withBreaks = (text: string): string => text.split('\n').map(escapeXml).join('<br>');

function cellHtml({ text, drawing }: PaperCell): string {
  const content = drawing
    ? `<svg width="200" viewBox="0 0 ${PAD.width} ${PAD.height}"><path d="${escapeXml(drawing)}" fill="none" stroke="black" stroke-width="3"/></svg>`
    : withBreaks(text);
  return `<td dir="auto">${content}</td>`;
}

function blockHtml(block: Block): string {
  if (block.kind === 'paragraph') return `<p>${withBreaks(block.text)}</p>`;
  if (block.kind === 'heading')
    return block.level > 1
      ? `<h3>${withBreaks(block.text)}</h3>`
      : `<h2>${withBreaks(block.text)}</h2>`;
  const head =
    block.kind === 'table'
      ? `<tr>${block.heads.map((text) => `<th>${withBreaks(text)}</th>`).join('')}</tr>`
      : '';
  return `<table>${head}${block.rows.map((row) => `<tr>${row.map(cellHtml).join('')}</tr>`).join('')}</table>`;
}

/** A page for a browser to print. */
export function printableHtml(title: string, blocks: Block[]): string {
  const style =
    'body{font:10pt sans-serif}table{width:100%;table-layout:fixed;border-collapse:collapse}td,th{padding:4pt;border-bottom:1px solid #ccc;text-align:start;vertical-align:top;overflow-wrap:anywhere}';
  return `<!doctype html><meta charset="utf-8"><title>${escapeXml(title)}</title><style>${style}</style><h1>${escapeXml(title)}</h1>${blocks.map(blockHtml).join('')}`;
}
