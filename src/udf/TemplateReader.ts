import type { Block, Cell, DocumentBody, Paragraph, Run, Table } from '../documents/documentBody';
import { paragraphsOf } from '../documents/plainText';
import { createListLabeller } from './createListLabeller';
import { DataSection } from './DataSection';
import { MAX_PIECES, MAX_REPEATED_CHARACTERS } from './limits';
import { childNamed } from './parseXml';
import type { XmlElement } from './parseXml';
import { readLayout, readWidths } from './readLayout';
import { readLook, styledRun } from './readLook';
import type { Look } from './readLook';
import { readPicture } from './readPicture';
import { readStyles } from './readStyles';
import { splitIntoLines } from './splitIntoLines';
import { isRun, TextPool } from './TextPool';
import { UdfError } from './UdfError';

const STRUCTURE = new Set(['table', 'row', 'cell', 'paragraph']);

/** A table's rows or a row's cells, looking through any unknown element around them. */
function partsOf(parent: XmlElement): XmlElement[] {
  return parent.children.flatMap((child) =>
    STRUCTURE.has(child.name) || isRun(child) ? child : partsOf(child),
  );
}

/** In document order. */
function runsOf(element: XmlElement, found: XmlElement[] = []): XmlElement[] {
  if (isRun(element)) found.push(element);
  else element.children.forEach((child) => runsOf(child, found));
  return found;
}

/** Turns one parsed `template` into a document. `record` is the entry of a form's data that is being shown. */
export class TemplateReader {
  private readonly elements: XmlElement | undefined;
  private readonly pool: TextPool;
  private readonly data: DataSection | undefined;
  private readonly styles: Map<string | undefined, Look>;
  private readonly bodyLook: Look;
  private readonly listLabelOf = createListLabeller();
  private readonly headerAndFooter: Record<'header' | 'footer', Block[][]> = { header: [], footer: [] };
  private charactersLeft: number;
  private linesLeft = MAX_PIECES;

  constructor(template: XmlElement, poolText: string) {
    this.elements = childNamed(template, 'elements');
    const runs = this.elements ? runsOf(this.elements) : [];
    this.pool = new TextPool(poolText, runs);
    this.styles = readStyles(childNamed(template, 'styles')?.children ?? []);
    this.bodyLook = this.styles.get(this.elements?.attributes.resolver) ?? {};
    this.charactersLeft = template.size + MAX_REPEATED_CHARACTERS;

    // A filled form has its values in the pool, a field run for each word. Its data would repeat them.
    const data = childNamed(template, 'data');
    const isUnfilled = (run: XmlElement) => this.pool.textOf(run).trim() === run.attributes.fieldName;
    this.data = data && runs.some(isUnfilled) ? new DataSection(data) : undefined;
  }

  read(): DocumentBody {
    const leading = this.pool.strayAfter(null);
    const opening = leading ? this.linesOf([{ text: leading }]) : [];
    const body: DocumentBody = {
      blocks: [
        ...opening.map((runs): Paragraph => ({ type: 'paragraph', runs })),
        ...(this.elements ? this.readContent(this.elements) : []),
      ],
    };
    for (const part of ['header', 'footer'] as const) {
      const paragraphs = paragraphsOf(this.headerAndFooter[part].flat());
      if (paragraphs.length > 0) body[part] = paragraphs;
    }
    return body;
  }

  private readBlock(element: XmlElement, record?: XmlElement): Block[] {
    switch (element.name) {
      case 'paragraph':
        if (!this.data) return this.readParagraph(element);
        return this.recordsFor(element, record).flatMap((each) => this.readParagraph(element, each));
      case 'table':
        return this.readTable(element, record);
      case 'page-break': {
        const inside = paragraphsOf(this.readContent(element, record));
        return [{ type: 'pageBreak' }, ...inside.filter(({ runs }) => runs.length > 0)];
      }
      case 'header':
      case 'footer':
        this.headerAndFooter[element.name].push(this.readContent(element, record));
        return [];
      default:
        return this.readContent(element, record);
    }
  }

  private readContent(element: XmlElement, record?: XmlElement): Block[] {
    if (isRun(element) || element.children.some(isRun)) return this.readParagraph(element, record);
    return element.children.flatMap((child) => this.readBlock(child, record));
  }

  private readTable(table: XmlElement, record?: XmlElement): Table[] {
    const rows = partsOf(table)
      .flatMap((row) => this.recordsFor(row, record).map((each) => this.readRow(row, each)))
      .filter((cells) => cells.length > 0);
    if (rows.length === 0) return [];

    const columnCount = rows.reduce((most, cells) => Math.max(most, cells.length), 0);
    const columnWidths = readWidths(table.attributes, columnCount) ?? Array<number>(columnCount).fill(1);
    return [{ type: 'table', bordered: table.attributes.border !== 'borderNone', columnWidths, rows }];
  }

  private readRow(row: XmlElement, record?: XmlElement): Cell[] {
    const cells = partsOf(row);
    const ownWidths = readWidths(row.attributes, cells.length);
    return cells.map((cell, column) => ({
      blocks: this.readBlock(cell, record),
      ...(ownWidths && { width: ownWidths[column] }),
    }));
  }

  /** A paragraph element can hold inner line feeds, and then gives several. */
  private readParagraph(paragraph: XmlElement, record?: XmlElement): Paragraph[] {
    const paragraphLook = this.lookOf(paragraph, this.bodyLook);
    const runs: Run[] = [];
    let label = this.listLabelOf(paragraph.attributes);

    for (const run of runsOf(paragraph)) {
      const look = this.lookOf(run, paragraphLook);
      const picture = run.name === 'image' && readPicture(run.attributes);
      if (label) runs.push(styledRun(`${label} `, look));
      if (picture) runs.push({ text: '', picture });
      runs.push(styledRun(this.textOf(run, paragraph, record) + this.pool.strayAfter(run), look));
      label = undefined;
    }

    const layout = readLayout(paragraph.attributes);
    return this.linesOf(runs).map((line) => ({ type: 'paragraph', runs: line, ...layout }));
  }

  private lookOf({ attributes }: XmlElement, parentLook: Look): Look {
    const style = attributes.resolver && this.styles.get(attributes.resolver);
    return readLook(attributes, style ? { ...parentLook, ...style } : parentLook);
  }

  private textOf(run: XmlElement, paragraph: XmlElement, record?: XmlElement): string {
    if (run.name === 'image') return '';
    if (run.name === 'barcode') return run.attributes.barcodeData ?? '';

    const poolText = this.pool.textOf(run);
    const text = this.data?.textOf(run, poolText, paragraph, record) ?? poolText;
    this.spendCharacters(Math.max(text.length, poolText.length));
    return text;
  }

  /** The line feed that ends a paragraph opens no further line. */
  private linesOf(runs: readonly Run[]): Run[][] {
    for (const { text } of runs) this.spendLines(text);
    const lines = splitIntoLines(runs);
    if (lines.length > 1 && lines.at(-1)?.length === 0) lines.pop();
    return lines;
  }

  private recordsFor(element: XmlElement, record?: XmlElement): (XmlElement | undefined)[] {
    const records = this.data?.recordsFor(element, record) ?? [undefined];
    this.spendCharacters((records.length - 1) * element.size);
    return records;
  }

  private spendCharacters(count: number) {
    this.charactersLeft -= count;
    if (this.charactersLeft < 0) throw new UdfError('contentTooLarge');
  }

  private spendLines(text: string) {
    for (let at = text.indexOf('\n'); at !== -1; at = text.indexOf('\n', at + 1)) {
      this.linesLeft -= 1;
      if (this.linesLeft < 0) throw new UdfError('contentTooLarge');
    }
  }
}
