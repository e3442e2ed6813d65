import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import type { Column } from '../../../content/templates/template';
import { amountsIn, totalsOf } from '../../../documents/values/totals';
import { amountInFigures } from '../../../domain/amountInWords';
import { InputCard } from './InputCard';
import { itemsFormat } from './itemsFormat';
import { RowList } from './RowList';
import { useValueForm, type InputProps } from './useValueForm';

/** The one cell that differs from row to row: its sum or share, or all that it has. */
function figureAmong(columns: readonly Column[]): Column | undefined {
  return columns.length === 1
    ? columns[0]
    : columns.findLast(({ kind }) => kind === 'money' || kind === 'share');
}

export function ItemsInput({ columns, ...props }: InputProps & { columns: readonly Column[] }) {
  const { t } = useTranslation();
  const format = itemsFormat(columns);
  const { typed: rows, change, form } = useValueForm(props, format);
  const amounts = amountsIn(format.read(rows).value ?? undefined) ?? [];
  return (
    <InputCard question={props.question}>
      <RowList rows={rows} columns={columns} figure={figureAmong(columns)} change={change} form={form} />
      {amounts.length > 1 && (
        <Text variant="rowTitle">
          {t('drafts.list.total', { total: totalsOf(amounts).map(amountInFigures).join(' + ') })}
        </Text>
      )}
    </InputCard>
  );
}
