import iconv from 'iconv-lite';
import { startLibxslt } from './libxslt';

/** As xsltproc parses: entities replaced, CDATA as text. No outside DTD is loaded. */
const PARSING = 2 | 16_384;

/** Run over a stylesheet, it says what that declares. */
const PROBE = Buffer.from(`
  <stylesheet version="1.0" xmlns="http://www.w3.org/1999/XSL/Transform" xmlns:x="http://www.w3.org/1999/XSL/Transform">
    <output method="text"/>
    <template match="/">
      <value-of select="concat(/x:*/@version | /*/@x:version, '|', (/*/x:output/@method)[last()], '|', (/*/x:output/@encoding)[last()], '|', (/*/x:output/@media-type)[last()])"/>
    </template>
  </stylesheet>`);

export interface Output {
  content: Uint8Array;
  extension: string;
  type: string;
}

/** Without `xml`, it only compiles the stylesheet. */
function run(stylesheet: Uint8Array, xml: Uint8Array | undefined, xmlName = 'input.xml'): string {
  const lib = startLibxslt();
  function need(name: string, ...values: number[]): number {
    const result = lib.call(name, ...values);
    // For document(''), libxslt looks for the stylesheet's file before it takes the one in memory.
    const outside = lib.refused.find((address) => address !== 'stylesheet.xsl');
    if (outside) throw new Error(`A stylesheet cannot reach files or addresses: ${outside}`);
    if (!result) throw new Error(lib.messages());
    return result;
  }
  const parse = (bytes: Uint8Array, name: string): number =>
    need('xmlReadMemory', lib.put(bytes), bytes.length, lib.put(Buffer.from(name)), 0, PARSING);

  const compiled = need('xsltParseStylesheetDoc', parse(stylesheet, 'stylesheet.xsl'));
  if (!xml) return '';
  const result = need('xsltApplyStylesheet', compiled, parse(xml, xmlName), 0);
  const output = need('xmlAllocOutputBuffer', 0);
  if (lib.call('xsltSaveResultTo', output, result, compiled) < 0) throw new Error(lib.messages());
  return lib
    .take(lib.call('xmlOutputBufferGetContent', output), lib.call('xmlOutputBufferGetSize', output))
    .toString();
}

function declarationsOf(stylesheet: Uint8Array): {
  method?: string;
  encoding: string;
  type?: string;
} {
  const [version, method, encoding, type] = run(PROBE, stylesheet, 'stylesheet.xsl').split('|');
  // libxslt would skip what it does not know, and so lose content without a word.
  if (Number(version) >= 2)
    throw new Error(`The stylesheet is XSLT ${version}. Only 1.0 is supported.`);
  if (encoding && !iconv.encodingExists(encoding))
    throw new Error(`The encoding ${String(encoding)} is unknown.`);
  return {
    method,
    encoding: encoding || 'UTF-8',
    type: /^[\w.+-]+\/[\w.+-]+$/.exec(type ?? '')?.[0],
  };
}

export function checkStylesheet(stylesheet: Uint8Array): void {
  declarationsOf(stylesheet);
  run(stylesheet, undefined);
}

/** This build writes only UTF-8. As in libxml2, a character that the encoding lacks becomes a reference. */
function encode(text: string, encoding: string): Uint8Array {
  if (/^utf/i.test(encoding)) return iconv.encode(text, encoding);
  const lacking = new Set(
    [...new Set(text.match(/\P{ASCII}/gu))].filter(
      (letter) => iconv.decode(iconv.encode(letter, encoding), encoding) !== letter,
    ),
  );
  return iconv.encode(
    text.replace(/\P{ASCII}/gu, (letter) =>
      lacking.has(letter) ? `&#${letter.codePointAt(0)};` : letter,
    ),
    encoding,
  );
}

export function transform(stylesheet: Uint8Array, xml: string): Output {
  const { method, encoding, type } = declarationsOf(stylesheet);
  const text = run(stylesheet, Buffer.from(xml));
  const isHtml = method ? method === 'html' : /^\s*<(!doctype )?html/i.test(text);
  const [extension, usualType] =
    method === 'text'
      ? [type === 'text/csv' ? 'csv' : 'txt', 'text/plain']
      : isHtml
        ? ['html', 'text/html']
        : ['xml', 'application/xml'];
  return {
    content: encode(text, encoding),
    extension,
    type: `${type ?? usualType}; charset=${encoding}`,
  };
}
