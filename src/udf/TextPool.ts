import type { XmlElement } from './parseXml';

export function isRun({ name, attributes, children }: XmlElement): boolean {
  return children.length === 0 && (attributes.startOffset !== undefined || name === 'image');
}

/** Zero for what is absent, negative or no number: `slice` would count a negative offset from the end. */
function offset(value: string | undefined): number {
  const number = Number(value);
  return number > 0 ? number : 0;
}

function spanOf(run: XmlElement) {
  const start = offset(run.attributes.startOffset);
  return { run, start, end: start + offset(run.attributes.length) };
}

/** The document's whole text. Other writers leave some of it outside any run; that stray text is shown too. */
export class TextPool {
  private readonly text: string;
  private readonly strayAfterRun = new Map<XmlElement | null, string>();

  constructor(text: string, runs: readonly XmlElement[]) {
    this.text = text;

    let previous: XmlElement | null = null;
    let coveredTo = 0;
    const spans = runs.map(spanOf);
    for (const { run, start, end } of spans.sort((a, b) => a.start - b.start)) {
      if (start > coveredTo) this.keepStray(previous, text.slice(coveredTo, start));
      if (end > coveredTo) {
        previous = run;
        coveredTo = end;
      }
    }
    this.keepStray(previous, text.slice(coveredTo));
  }

  textOf(run: XmlElement): string {
    const { start, end } = spanOf(run);
    return this.text.slice(start, end);
  }

  /** With `null`, what comes before the first run. */
  strayAfter(run: XmlElement | null): string {
    return this.strayAfterRun.get(run) ?? '';
  }

  private keepStray(previous: XmlElement | null, stray: string) {
    if (/[^\n]/.test(stray)) this.strayAfterRun.set(previous, stray);
  }
}
