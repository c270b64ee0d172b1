import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Paper, PaperCell } from '@intray/core/documents/paper';
import { baseLanguage, directionOf } from '@intray/core/languages/choose-language';
import { NodeCompiler, type CompileDocArgs } from '@myriaddreamin/typst-ts-node-compiler';
import { logoSize } from './logo';
import { pngOf, signatureSvg } from './pictures';

const FONTS = [
  'noto-sans',
  'noto-sans-arabic',
  'noto-sans-hebrew',
  'noto-sans-devanagari',
  'noto-sans-sc',
  'noto-sans-math',
  'noto-emoji',
];

/** In Typst. The paper comes in as data, so nothing in it can be markup. */
const LAYOUT = String.raw`
#let paper = json(bytes(sys.inputs.paper))
#let muted = rgb("#566172")
#set document(title: paper.title + " " + paper.reference, author: paper.organisation)
#set text(size: 10pt, fill: rgb("#17202b"), lang: paper.language, dir: if paper.direction == "rtl" { rtl } else { ltr },
  font: ("Noto Sans", "Noto Sans Arabic", "Noto Sans Hebrew", "Noto Sans Devanagari", "Noto Sans SC", "Noto Sans Math", "Noto Emoji"))
#set page(paper: "a4", margin: (x: 22mm, top: 20mm, bottom: 24mm), footer: context text(8pt, muted)[
  #box(text(dir: ltr, paper.reference)) #h(1fr) #box(text(dir: ltr, counter(page).display("1 / 1", both: true)))])
#show heading: set block(above: 1.7em, below: 0.8em)
#show heading: set text(10.5pt)
#show heading.where(level: 1): set text(19pt)
#show heading.where(level: 2): set text(12.5pt)
#set table(inset: (x: 0pt, y: 6.5pt), stroke: (_, _) => (bottom: 0.5pt + rgb("#ccd2da")))
// A word that is wider than its column may break anywhere.
#let breakable(words, longest) = {
  show regex("\\S{" + str(longest) + ",}"): word => word.text.clusters().join(box())
  words
}
#let cell(content, longest) = pad(x: 4pt, if "svg" in content {
  image(bytes(content.svg), format: "svg", alt: content.text, width: if longest < 30 { 100% } else { 54mm })
} else { breakable(content.text, longest) })

#grid(columns: (1fr, auto), align: horizon, strong(paper.organisation),
  if paper.hasLogo { image(read("/logo", encoding: none), alt: paper.organisation, width: paper.logoWidth * 1mm) })
#v(5mm)
#heading(breakable(paper.title, 36))
#text(muted)[#box(text(dir: ltr, paper.reference)) · #paper.date]
#v(3mm)
#for part in paper.blocks {
  if part.kind == "heading" { heading(level: part.level + 1, breakable(part.text, 50)) }
  else if part.kind == "paragraph" { par(breakable(part.text, 70)) }
  else if part.kind == "answers" {
    table(columns: (2fr, 3fr), ..part.rows.map(((label, answer)) => (text(muted, cell(label, 30)), cell(answer, 44))).flatten())
  } else {
    let longest = calc.quo(76, part.heads.len())
    let numeric(column) = part.rows.any(row => row.at(column).at("isNumber", default: false))
    table(columns: (1fr,) * part.heads.len(),
      align: range(part.heads.len()).map(column => if numeric(column) { end } else { start }), table.header(..part.heads.map(head => text(muted, cell((text: head), longest)))),
      ..part.rows.flatten().map(content => cell(content, longest)))
  }
}`;

const folders = FONTS.map((name) =>
  dirname(createRequire(import.meta.url).resolve(`@expo-google-fonts/${name}/package.json`)),
);
const workspace = import.meta.dirname;
const compiler = NodeCompiler.create({
  workspace,
  fontArgs: [
    {
      fontPaths: folders.flatMap((folder) => [join(folder, '400Regular'), join(folder, '700Bold')]),
    },
  ],
});

function sourceOf({ logo, ...paper }: Paper): CompileDocArgs {
  compiler.evictCache(10);
  compiler.mapShadow(join(workspace, 'logo'), Buffer.from(logo ?? []));
  const data = {
    ...paper,
    language: baseLanguage(paper.language),
    direction: directionOf(paper.language),
    hasLogo: Boolean(logo),
    logoWidth: logo && logoSize(logo).width,
  };
  const withSvg = (_: string, value: unknown): unknown => {
    const cell = value as PaperCell | undefined;
    return cell?.drawing ? { text: cell.text, svg: signatureSvg(cell.drawing) } : value;
  };
  return { mainFileContent: LAYOUT, inputs: { paper: JSON.stringify(data, withSvg) } };
}

export function pdfOf(paper: Paper): Buffer {
  return compiler.pdf(sourceOf(paper), { pdfTags: true });
}

/** The start of the PDF as a picture, which every screen can show. */
export function pictureOf(paper: Paper): Promise<Buffer> {
  return pngOf(compiler.plainSvg(sourceOf({ ...paper, blocks: paper.blocks.slice(0, 12) })), 700);
}
