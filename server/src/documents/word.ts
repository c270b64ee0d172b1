import type { Block, Paper, PaperCell } from '@intray/core/documents/paper';
import { directionOf } from '@intray/core/languages/choose-language';
import { PAD } from '@intray/core/questions/signature';
import {
  BorderStyle,
  Document,
  Footer,
  HeadingLevel,
  ImageRun,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type IParagraphOptions,
} from 'docx';
import { logoSize } from './logo';
import { pngOf, signatureSvg } from './pictures';

/** Between the margins of an A4 page, in twentieths of a point. */
const WIDTH = 9_026;
const PIXELS_PER_MM = 96 / 25.4;
const [INK, MUTED] = ['17202B', '566172'];
const LINE = { style: BorderStyle.SINGLE, size: 4, color: 'CCD2DA' };
const NONE = { style: BorderStyle.NONE };

export async function wordOf(paper: Paper): Promise<Buffer> {
  const { organisation, title, reference, date, language, logo } = paper;
  const bidirectional = directionOf(language) === 'rtl';

  function paragraph(text: string, options: IParagraphOptions = {}, color?: string): Paragraph {
    const children = text.split('\n').map(
      (line, index) =>
        new TextRun({
          text: line,
          color,
          break: Number(index > 0),
          rightToLeft: bidirectional && /[\p{sc=Arabic}\p{sc=Hebrew}]/u.test(line),
        }),
    );
    return new Paragraph({ children, bidirectional, ...options });
  }

  async function cell({ text, drawing }: PaperCell, isLabel: boolean): Promise<TableCell> {
    const picture =
      drawing &&
      new ImageRun({
        type: 'png',
        data: await pngOf(signatureSvg(drawing), PAD.width),
        transformation: { width: 180, height: 60 },
        altText: { name: text, description: text },
      });
    return new TableCell({
      children: [
        picture
          ? new Paragraph({ children: [picture] })
          : paragraph(text, {}, isLabel ? MUTED : undefined),
      ],
    });
  }

  async function table(shares: number[], heads: string[], body: PaperCell[][]): Promise<Table> {
    const all = heads.length > 0 ? [heads.map((text) => ({ text })), ...body] : body;
    const rows = all.map(
      async (cells, row) =>
        new TableRow({
          tableHeader: heads.length > 0 && row === 0,
          children: await Promise.all(
            cells.map((content, column) => cell(content, (heads.length > 0 ? row : column) === 0)),
          ),
        }),
    );
    return new Table({
      rows: await Promise.all(rows),
      width: { size: WIDTH, type: WidthType.DXA },
      columnWidths: shares.map((share) => Math.round(share * WIDTH)),
      layout: TableLayoutType.FIXED,
      visuallyRightToLeft: bidirectional,
      margins: { top: 80, bottom: 80, left: 80, right: 80 },
      borders: {
        top: NONE,
        left: NONE,
        right: NONE,
        insideVertical: NONE,
        insideHorizontal: LINE,
        bottom: LINE,
      },
    });
  }

  /** Word would join two tables that touch, so a paragraph follows each. */
  async function partsOf(block: Block): Promise<(Paragraph | Table)[]> {
    switch (block.kind) {
      case 'heading':
        return [
          paragraph(block.text, {
            heading: block.level > 1 ? HeadingLevel.HEADING_2 : HeadingLevel.HEADING_1,
            keepNext: true,
            spacing: { before: 160, after: 80 },
          }),
        ];
      case 'paragraph':
        return [paragraph(block.text, { spacing: { after: 160 } })];
      case 'answers':
        return [await table([0.4, 0.6], [], block.rows), paragraph('')];
      case 'table':
        return [
          await table(
            block.heads.map(() => 1 / block.heads.length),
            block.heads,
            block.rows,
          ),
          paragraph(''),
        ];
    }
  }

  function letterhead(data: Uint8Array): Paragraph {
    const { type, width, height } = logoSize(data);
    const transformation = { width: width * PIXELS_PER_MM, height: height * PIXELS_PER_MM };
    return new Paragraph({
      alignment: 'end',
      bidirectional,
      children: [
        new ImageRun({
          type,
          data,
          transformation,
          altText: { name: organisation, description: organisation },
        }),
      ],
    });
  }

  const bold = (size: number): object => ({ run: { size, bold: true, color: INK } });
  const pageNumber = new TextRun({
    size: 16,
    color: MUTED,
    children: [`${reference} · `, PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES],
  });
  return Packer.toBuffer(
    new Document({
      title,
      creator: organisation,
      styles: {
        default: {
          document: { run: { font: 'Arial', size: 20, color: INK, language: { value: language } } },
          title: bold(38),
          heading1: bold(25),
          heading2: bold(21),
        },
      },
      sections: [
        {
          footers: {
            default: new Footer({
              children: [new Paragraph({ alignment: 'end', children: [pageNumber] })],
            }),
          },
          children: [
            ...(logo ? [letterhead(logo)] : []),
            paragraph(organisation, { spacing: { after: 400 } }),
            paragraph(title, { heading: HeadingLevel.TITLE }),
            paragraph(`${reference} · ${date}`, { spacing: { before: 80, after: 280 } }, MUTED),
            ...(await Promise.all(paper.blocks.map(partsOf))).flat(),
          ],
        },
      ],
    }),
  );
}
