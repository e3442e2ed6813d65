import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { placeholderOf } from '../../../content/templates/catalogue';
import type { Column } from '../../../content/templates/template';
import type { Line, Segment } from '../../../documents/draft/clauseLines';
import { dottedBlank } from '../../../documents/values/dottedBlank';
import { radii, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { ClauseText } from './ClauseText';

const MOST_ROWS = 12;
/** More would not fit a phone, so each row of a wider table is written out with its headings. */
const MOST_COLUMNS = 3;

interface ClauseTableProps {
  table: Extract<Line, { type: 'table' }>;
  onPress(): unknown;
}

function cellSegment({ key, label }: Column, text = ''): Segment {
  return text === dottedBlank(label) ? { type: 'blank', key, label } : { type: 'value', key, text };
}

function writtenOut(columns: readonly Column[], cells: readonly string[]): Segment[] {
  return columns.flatMap((column, index): Segment[] => [
    { type: 'text', text: `${index > 0 ? '\n' : ''}${column.label}: ` },
    cellSegment(column, cells[index]),
  ]);
}

function cellStyle({ kind }: Column): TextStyle {
  if (kind === 'money') return styles.sum;
  return kind === 'count' || kind === 'share' ? styles.narrow : styles.wide;
}

export function ClauseTable({ table: { key, columns, rows, totalRow }, onPress }: ClauseTableProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isGrid = columns.length <= MOST_COLUMNS;
  const plainRow = [styles.row, { backgroundColor: theme.card }];
  const shadedRow = [styles.row, { backgroundColor: theme.input }];

  return (
    <Touchable
      aria-label={t('drafts.clause.value', {
        label: placeholderOf(key).label,
        text: t('drafts.list.rowCount', { count: rows.length }),
      })}
      onPress={onPress}
      style={[styles.table, { backgroundColor: theme.hairline, borderColor: theme.hairline }]}
    >
      {isGrid && (
        <View style={shadedRow}>
          {columns.map((column) => (
            <Text key={column.key} variant="small" ink="secondary" style={cellStyle(column)}>
              {column.label}
            </Text>
          ))}
        </View>
      )}
      {rows.slice(0, MOST_ROWS).map((cells, rowIndex) => (
        <View key={rowIndex} style={plainRow}>
          {isGrid ? (
            columns.map((column, index) => (
              <ClauseText
                key={column.key}
                variant="caption"
                segments={[cellSegment(column, cells[index])]}
                style={cellStyle(column)}
              />
            ))
          ) : (
            <ClauseText variant="caption" segments={writtenOut(columns, cells)} style={styles.wide} />
          )}
        </View>
      ))}
      {rows.length > MOST_ROWS && (
        <Text variant="caption" ink="secondary" style={plainRow}>
          {t('drafts.clause.moreRows', { count: rows.length - MOST_ROWS })}
        </Text>
      )}
      {totalRow && (
        <Text variant="label" style={[shadedRow, styles.total]}>
          {totalRow.filter(Boolean).join(': ')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  table: { gap: 1, borderWidth: 1, borderRadius: radii.tile, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: space.xs, padding: space.sm },
  narrow: { flex: 2 },
  wide: { flex: 4 },
  sum: { flex: 5, textAlign: 'right' },
  total: { textAlign: 'right' },
});
