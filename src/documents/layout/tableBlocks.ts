import type { Column } from '../../content/templates/template';
import type { Block, Cell, Paragraph } from '../documentBody';
import type { ValueTable } from '../values/valueTable';
import { paragraph } from './paragraphs';

const LETTERS = 'abcçdefgğhıijklmnoöprsştuüvyz';
const LIST_INDENT = 18;
const TABLE_TEXT_SIZE = 10;

const COLUMN_WIDTHS: Record<Column['kind'], number> = {
  count: 2,
  decimal: 3,
  percent: 2,
  share: 3,
  date: 4,
  choice: 4,
  money: 5,
  party: 6,
  text: 7,
  iban: 8,
};

/** After "z" come "aa" and "bb", as in statutes. */
function letterOf(index: number): string {
  return LETTERS.charAt(index % LETTERS.length).repeat(Math.floor(index / LETTERS.length) + 1);
}

function letteredItem([text = '']: readonly string[], index: number): Paragraph {
  return { ...paragraph('justify', { text: `${letterOf(index)}) ${text}` }), leftIndent: LIST_INDENT };
}

/** A bordered table, or a lettered list where there is only one column. */
export function tableBlocks({ columns, rows, totalRow }: ValueTable): Block[] {
  if (columns.length === 1) return rows.map(letteredItem);

  const cells = (texts: readonly string[], bold: boolean): Cell[] =>
    texts.map((text, index) => ({
      blocks: [
        paragraph(columns[index]?.kind === 'money' ? 'right' : 'left', { text, bold, size: TABLE_TEXT_SIZE }),
      ],
    }));

  return [
    {
      type: 'table',
      bordered: true,
      columnWidths: columns.map(({ kind }) => COLUMN_WIDTHS[kind]),
      rows: [
        cells(
          columns.map(({ label }) => label),
          true,
        ),
        ...rows.map((row) => cells(row, false)),
        ...(totalRow ? [cells(totalRow, true)] : []),
      ],
    },
  ];
}
