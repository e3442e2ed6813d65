import { InputCard } from './InputCard';
import { PARCEL_COLUMNS, parcelFormat } from './parcelFormat';
import { RowCells } from './RowCells';
import { RowList } from './RowList';
import { useValueForm, type InputProps } from './useValueForm';

export function ParcelInput({ several, ...props }: InputProps & { several?: boolean }) {
  const { typed: rows, change, form } = useValueForm(props, parcelFormat);
  const list = { columns: PARCEL_COLUMNS, sideBySide: true, change, form };
  return (
    <InputCard question={props.question}>
      {several ? <RowList {...list} rows={rows} /> : <RowCells {...list} row={rows[0] ?? {}} index={0} />}
    </InputCard>
  );
}
