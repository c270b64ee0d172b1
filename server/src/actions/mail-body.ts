import { decide } from '@intray/core/answers/decide';
import { describePages, type Line } from '@intray/core/answers/describe';
import escapeHtml from 'escape-html';
import type { Mail } from '../platform/mail/mailer';
import type { CallContext } from './performer';
import { readerFor, TABLE_MARK } from './templates';

type Row = [label: string, answer?: string];

function rowsOf(lines: Line[]): Row[] {
  return lines.flatMap((line): Row[] =>
    line.kind === 'group'
      ? [[line.label], ...rowsOf(line.lines)]
      : [[line.label, line.text ?? '–']],
  );
}

function withBreaks(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

function htmlRow([label, answer]: Row): string {
  const cell =
    'style="padding:6px 16px 6px 0;border-top:1px solid #e2e5ea;text-align:start;vertical-align:top"';
  if (answer === undefined) return `<tr><th colspan="2" ${cell}>${withBreaks(label)}</th></tr>`;
  return `<tr><td ${cell}>${withBreaks(label)}</td><td ${cell}>${withBreaks(answer)}</td></tr>`;
}

/** The HTML is made from the finished text, so nothing in a template or an answer can be markup. */
export function mailBody(
  { item, services }: CallContext,
  filledIn: string,
): Pick<Mail, 'text' | 'html'> {
  const parts = filledIn.split(TABLE_MARK);
  const pages =
    parts.length > 1
      ? describePages(decide(item.design.definition, item.values).pages, readerFor(item))
      : [];
  const rows = pages.flatMap(({ label, lines }): Row[] =>
    label ? [[label], ...rowsOf(lines)] : rowsOf(lines),
  );
  const withOwnLinks = (text: string): string =>
    withBreaks(text).replace(/https?:[^\s<]*\w/g, (url) =>
      url.startsWith(`${services.settings.PUBLIC_URL}/`) ? `<a href="${url}">${url}</a>` : url,
    );

  const table = `<table style="border-collapse:collapse">${rows.map(htmlRow).join('')}</table>`;
  return {
    text: parts.join(
      rows
        .map(([label, answer]) => (answer === undefined ? `\n${label}` : `${label}: ${answer}`))
        .join('\n'),
    ),
    html: `<div dir="auto" style="font:16px/1.5 system-ui,sans-serif">${parts.map(withOwnLinks).join(table)}</div>`,
  };
}
