import type { Block, Cell } from '../documentBody';
import type { Signer } from '../signers';
import { EMPTY_LINE, paragraph } from './paragraphs';

const MOST_IN_A_ROW = 3;
const DETAIL_TEXT_SIZE = 10;

function slot({ role, name, detail, method }: Signer): Cell {
  return {
    blocks: [
      paragraph('center', { text: role, bold: true }),
      paragraph('center', { text: name }),
      ...(detail ? [paragraph('center', { text: detail, size: DETAIL_TEXT_SIZE })] : []),
      method === 'electronic' ? paragraph('center', { text: '(e-imza)', italic: true }) : EMPTY_LINE,
      EMPTY_LINE,
    ],
  };
}

/** Rows of three, but four signers sit two and two, so that nobody signs alone on the last row. */
function inRows(signers: readonly Signer[]): Signer[][] {
  const rows: Signer[][] = [];
  for (let start = 0; start < signers.length;) {
    const size = signers.length - start === MOST_IN_A_ROW + 1 ? 2 : MOST_IN_A_ROW;
    rows.push(signers.slice(start, start + size));
    start += size;
  }
  return rows;
}

/** A slot for each who signs. Each row is a table of its own, and the court's editor wants a paragraph after it. */
export function signatureBlocks(signers: readonly Signer[]): Block[] {
  return inRows(signers.filter(({ method }) => method !== 'none')).flatMap((row): Block[] => [
    { type: 'table', bordered: false, columnWidths: row.map(() => 1), rows: [row.map(slot)] },
    EMPTY_LINE,
  ]);
}
