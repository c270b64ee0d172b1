import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PAD } from '@intray/core/questions/signature';
import { initWasm, Resvg } from '@resvg/resvg-wasm';

let loading: Promise<void> | undefined;

export function signatureSvg(path: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PAD.width}" height="${PAD.height}"><path d="${path}" fill="none" stroke="#17202b" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

export async function pngOf(svg: string, width: number): Promise<Buffer> {
  await (loading ??= initWasm(
    readFile(createRequire(import.meta.url).resolve('@resvg/resvg-wasm/index_bg.wasm')),
  ));
  const drawing = new Resvg(svg, { fitTo: { mode: 'width', value: width }, background: 'white' });
  const picture = drawing.render();
  const png = Buffer.from(picture.asPng());
  picture.free();
  drawing.free();
  return png;
}
