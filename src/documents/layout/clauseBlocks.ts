import type { Block, Paragraph, Run } from '../documentBody';
import type { Line, Segment } from '../draft/clauseLines';
import type { RenderedClause } from '../draft/renderDraft';
import { dottedBlank } from '../values/dottedBlank';
import { paragraph } from './paragraphs';
import { tableBlocks } from './tableBlocks';

function justified(segments: readonly Segment[]): Paragraph {
  const text = segments.map((segment) =>
    segment.type === 'blank' ? dottedBlank(segment.label) : segment.text,
  );
  return paragraph('justify', { text: text.join('') });
}

/** A clause's text alone, as a record or a letter prints it. */
export function lineBlocks(lines: readonly Line[]): Block[] {
  return lines.flatMap((line) => (line.type === 'table' ? tableBlocks(line) : justified(line.segments)));
}

/** `2. Tahliye.` in bold, running into the first paragraph. */
export function numberedClauseBlocks({ number, title, lines }: RenderedClause): Block[] {
  const name = title.trim().replace(/[.:]$/, '');
  const heading: Run = { text: name ? `${number}. ${name}. ` : `${number}. `, bold: true };

  const blocks = lineBlocks(lines);
  const [first, ...rest] = blocks;
  if (lines[0]?.type === 'paragraph' && first?.type === 'paragraph')
    return [{ ...first, runs: [heading, ...first.runs] }, ...rest];
  return [paragraph('justify', heading), ...blocks];
}
