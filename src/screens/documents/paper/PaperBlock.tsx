import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import type { Cell } from '../../../documents/documentBody';
import { sum } from '../../../domain/money';
import { cellShares } from '../../../pdf/cellShares';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { itemsOf, type PaperItem, type TableRows } from './paperItems';
import { PaperParagraph } from './PaperParagraph';
import type { Room } from './room';
import { CELL_PADDING, tableColumnWidths } from './tableColumnWidths';

const BORDER = StyleSheet.hairlineWidth;

export function PaperBlock({ item, ...room }: Room & { item: PaperItem }) {
  switch (item.type) {
    case 'paragraph':
      return <PaperParagraph paragraph={item} {...room} />;
    case 'tableRows':
      return <PaperTable {...item} {...room} />;
    case 'pageBreak':
      return <PageBreakMark />;
    case 'rule':
      return (
        <View style={[layout.row, styles.rule]}>
          <FaintLine />
        </View>
      );
  }
}

function FaintLine() {
  return <View style={[styles.line, { backgroundColor: useTheme().onPaperSecondary }]} />;
}

function PageBreakMark() {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.pageBreak]}>
      <FaintLine />
      <Text variant="small" style={{ color: useTheme().onPaperSecondary }}>
        {t('documents.paper.pageBreak')}
      </Text>
      <FaintLine />
    </View>
  );
}

/** Scrolls sideways when its columns cannot fit the paper. */
function PaperTable({ table, rows, width, scale }: Room & TableRows) {
  const borderColor = useTheme().onPaper;
  const columns = useMemo(() => tableColumnWidths(table, width, scale.text), [table, width, scale.text]);
  const tableWidth = sum(columns);

  function cellWidths(row: Cell[]): number[] {
    const hasMergedCells = row.length < columns.length;
    return hasMergedCells ? cellShares(table, row).map(({ share }) => share * tableWidth) : columns;
  }

  const grid = rows.map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {cellWidths(row).map((cellWidth, column) => (
        <View
          key={column}
          style={[
            styles.cell,
            { width: cellWidth, borderColor },
            table.bordered && [
              styles.bordered,
              column === 0 && styles.leftmost,
              row === table.rows[0] && styles.topmost,
            ],
          ]}
        >
          {itemsOf(row[column]?.blocks ?? []).map((item, index) => (
            <PaperBlock
              key={index}
              item={item}
              width={cellWidth - 2 * (CELL_PADDING + BORDER)}
              scale={scale}
            />
          ))}
        </View>
      ))}
    </View>
  ));

  if (Math.round(tableWidth) <= Math.ceil(width)) return grid;
  return (
    <>
      <WideTableHint />
      <ScrollView horizontal persistentScrollbar indicatorStyle="black">
        <View>{grid}</View>
      </ScrollView>
    </>
  );
}

/** The column that is out of sight is often the one with the sums. */
function WideTableHint() {
  const { t } = useTranslation();
  return (
    <Text variant="small" style={[styles.hint, { color: useTheme().onPaperSecondary }]}>
      {t('documents.paper.wideTable')}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: BORDER, opacity: 0.5 },
  rule: { paddingVertical: space.sm },
  pageBreak: { paddingVertical: space.xl },
  hint: { textAlign: 'right', marginTop: space.xs },
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 2 },
  bordered: { borderRightWidth: BORDER, borderBottomWidth: BORDER },
  leftmost: { borderLeftWidth: BORDER },
  topmost: { borderTopWidth: BORDER, marginTop: space.xs },
});
