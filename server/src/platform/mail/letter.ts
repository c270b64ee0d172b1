import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

export type Paragraph = string | { highlight: string } | { link: string; label: string };

function asText(paragraph: Paragraph): string {
  if (typeof paragraph === 'string') return paragraph;
  return 'link' in paragraph ? `${paragraph.label}: ${paragraph.link}` : paragraph.highlight;
}

function asHtml(paragraph: Paragraph): string {
  if (typeof paragraph === 'string') return `<p>${escapeHtml(paragraph)}</p>`;
  if ('link' in paragraph) {
    return `<p><a href="${escapeHtml(paragraph.link)}">${escapeHtml(paragraph.label)}</a></p>`;
  }
  const style = 'font-size:28px;font-weight:600;letter-spacing:4px';
  return `<p style="${style}">${escapeHtml(paragraph.highlight)}</p>`;
}

/** The body of a mail that the product itself writes, as text and as HTML. */
export function letter(paragraphs: Paragraph[]): Pick<Mail, 'text' | 'html'> {
  return {
    text: paragraphs.map(asText).join('\n\n'),
    html: `<div style="font:16px/1.5 system-ui,sans-serif">${paragraphs.map(asHtml).join('')}</div>`,
  };
}
