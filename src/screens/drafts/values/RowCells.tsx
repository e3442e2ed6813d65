import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Column } from '../../../content/templates/template';
import { space } from '../../../theme/tokens';
import { EMPTY_ENTRY } from './entry';
import { EntryField } from './EntryField';
import type { TypedRow } from './itemsFormat';
import type { EntryProps } from './useEntryText';
import type { ValueForm } from './useValueForm';

/** What all the rows of one list have in common. */
export interface ListProps {
  columns: readonly Column[];
  /** The column that can be typed in without opening the row. */
  figure?: Column;
  /** For a row of short answers. */
  sideBySide?: boolean;
  change(update: (rows: TypedRow[]) => TypedRow[]): void;
  form: ValueForm;
}

export interface RowProps extends ListProps {
  row: TypedRow;
  index: number;
}

export function cellProps({ row, index, change, form }: RowProps, column: Column): EntryProps {
  const { key } = column;
  return {
    column,
    form,
    entry: row[key] ?? EMPTY_ENTRY,
    onChange: (fields) =>
      change((rows) =>
        rows.map((other, at) =>
          at === index ? { ...other, [key]: { ...EMPTY_ENTRY, ...other[key], ...fields } } : other,
        ),
      ),
  };
}

export function RowCells(props: RowProps) {
  const { t } = useTranslation();
  const cells = props.columns.map((column) => {
    const label = column.optional ? t('drafts.value.optional', { label: column.label }) : column.label;
    return <EntryField key={column.key} {...cellProps(props, { ...column, label })} />;
  });
  if (!props.sideBySide) return cells;
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.key} style={styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
