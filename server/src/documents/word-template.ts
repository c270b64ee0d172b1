import { WITHIN, type Filler, type Fillers } from '@intray/core/documents/word-template';
import { MEGABYTE } from '@intray/core/limits';
import { PAD } from '@intray/core/questions/signature';
import {
  TagDisposition,
  TemplateHandler,
  type ImageContent,
  type ScopeDataResolver,
} from 'easy-template-x';
import { unzipSync } from 'fflate';
import { pngOf, signatureSvg } from './pictures';

const delimiters = { tagStart: '{{', tagEnd: '}}' };
const LARGEST_UNPACKED = 50 * MEGABYTE;

function drawingsIn(fillers: Fillers): string[] {
  return [...fillers.values()].flatMap(
    ({ drawing, rows = [] }) => drawing ?? rows.flatMap(drawingsIn),
  );
}

export async function fillTemplate(template: Uint8Array, fillers: Fillers): Promise<Buffer> {
  const pictures = new Map<string | undefined, ImageContent>();
  for (const path of drawingsIn(fillers)) {
    pictures.set(path, {
      _type: 'image',
      format: 'image/png',
      source: await pngOf(signatureSvg(path), PAD.width),
      width: 180,
      height: 60,
    });
  }

  // The library is given only text and our own pictures, since other objects can insert raw XML.
  const scopeDataResolver: ScopeDataResolver = ({ path }) => {
    let filler: Filler | undefined;
    let row: Fillers | undefined;
    let opens = false;
    for (const part of path) {
      if (typeof part === 'number') row = filler?.rows?.[part] ?? row;
      else
        [filler, opens] = [
          row?.get(part.name) ?? fillers.get(part.name),
          part.disposition === TagDisposition.Open,
        ];
    }
    if (opens) return filler?.rows?.map(() => ({})) ?? filler?.holds ?? false;
    return pictures.get(filler?.drawing) ?? filler?.text ?? '';
  };
  return new TemplateHandler({ delimiters, scopeDataResolver }).process(Buffer.from(template), {});
}

/** Throws unless the file is a Word template that can be filled in. */
export async function placeholdersIn(template: Uint8Array): Promise<string[]> {
  let size = 0;
  try {
    unzipSync(template, { filter: ({ originalSize }) => (size += originalSize) < 0 });
  } catch (cause) {
    throw new Error('It is not a Word file (.docx).', { cause });
  }
  if (size > LARGEST_UNPACKED) throw new Error('Unpacked, it has more than 50 MB.');
  await fillTemplate(template, new Map());
  const tags = await new TemplateHandler({ delimiters }).parseTags(Buffer.from(template));
  const open: string[] = [];
  const names = tags.flatMap(({ name, disposition }) => {
    if (disposition === TagDisposition.Close) {
      open.pop();
      return [];
    }
    const placed = name.startsWith('row.') ? [...open, name].join(WITHIN) : name;
    if (disposition === TagDisposition.Open) open.push(name);
    return placed;
  });
  return [...new Set(names)];
}
