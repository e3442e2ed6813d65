import { BODY_TEXT_SIZE, PAGE } from '../documents/documentBody';
import type { Block, Cell, DocumentBody, Table } from '../documents/documentBody';
import { cellShares } from './cellShares';
import { groupForPages } from './groupForPages';
import { paragraphHtml } from './paragraphHtml';

const STYLE = `
@page { margin: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { font: ${BODY_TEXT_SIZE}pt/1.15 "Times New Roman", Times, serif }
p { margin: 0; tab-size: 72pt; overflow-wrap: break-word; orphans: 2; widows: 2 }
img { max-width: 100% }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
td { padding: 1pt 3pt; vertical-align: top; box-sizing: border-box }
.bordered { margin-bottom: -1px }
.bordered > tbody > tr > td { border: 1px solid }
p + .whole > .whole:first-child > .bordered { margin-top: 4pt }
.tabbed { display: inline-block; box-sizing: border-box; padding-right: 3pt; text-indent: 0; text-align: left }
.whole { break-inside: avoid }
.new-page { break-before: page; height: 1px }`;

/** Each row is a table of its own: WebKit keeps a block on one page, but cuts through a table's rows. */
function rowHtml(table: Table, row: readonly Cell[]): string {
  const cells = cellShares(table, row).map(
    ({ blocks, share }) => `<td style="width:${(100 * share).toFixed(2)}%">${blocksHtml(blocks)}</td>`,
  );
  return `<div class="whole"><table${table.bordered ? ' class="bordered"' : ''}><tr>${cells.join('')}</tr></table></div>`;
}

function blockHtml(block: Block): string {
  switch (block.type) {
    case 'paragraph':
      return paragraphHtml(block);
    case 'table':
      return block.rows.map((row) => rowHtml(block, row)).join('');
    case 'pageBreak':
      return '<div class="new-page"></div>';
  }
}

function blocksHtml(blocks: readonly Block[]): string {
  return blocks.map(blockHtml).join('');
}

function groupHtml(group: readonly Block[]): string {
  return group.length > 1 ? `<div class="whole">${blocksHtml(group)}</div>` : blocksHtml(group);
}

/** A page that loads nothing and runs nothing. Its top and bottom margins are added after it is printed. */
export function documentHtml({ header = [], blocks, footer = [], sideMargins }: DocumentBody): string {
  const { left = PAGE.margin, right = PAGE.margin } = sideMargins ?? {};
  return `<!DOCTYPE html>
<html lang="tr">
<head><meta charset="utf-8"><style>${STYLE}</style></head>
<body style="margin:0 ${right}pt 0 ${left}pt">
${blocksHtml(header)}${groupForPages(blocks).map(groupHtml).join('\n')}${blocksHtml(footer)}
</body>
</html>`;
}
