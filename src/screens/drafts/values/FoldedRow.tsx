import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../../components/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { printValue } from '../../../documents/values/printValue';
import { partiesById } from '../../../documents/values/valueLookup';
import { BareEntry } from './EntryField';
import { hasError, itemIn, type TypedRow } from './itemsFormat';
import { cellProps, type RowProps } from './RowCells';

interface FoldedRowProps extends RowProps {
  onOpen(index: number): void;
  onRemove(index: number, row: TypedRow): void;
}

/** A row's figure, labelled by the rest of it, so that Return leads from one owner's share to the next. */
export const FoldedRow = memo(function FoldedRow({ onOpen, onRemove, ...props }: FoldedRowProps) {
  const { row, index, columns, figure, form } = props;
  const { t } = useTranslation();
  const number = index + 1;

  const folded = columns.filter((column) => column !== figure);
  const parties = partiesById(form.draft.source.dossier.parties);
  const cells = Object.values(itemIn(row, folded)).flatMap((value) =>
    value ? printValue(value, parties) : [],
  );
  const label = cells.length > 0 ? `${number}. ${cells.join(' · ')}` : t('drafts.list.row', { number });

  return (
    <>
      <View style={[layout.row, figure && styles.besideField]}>
        <View style={layout.fill}>
          {figure ? (
            <BareEntry {...cellProps(props, { ...figure, label })} placeholder={figure.label} />
          ) : (
            <Text>{label}</Text>
          )}
        </View>
        {folded.length > 0 ? (
          <IconButton
            icon="chevron-down"
            label={t('drafts.list.open', { number })}
            onPress={() => onOpen(index)}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            tone="red"
            label={t('drafts.list.remove', { number })}
            onPress={() => onRemove(index, row)}
          />
        )}
      </View>
      {hasError(row, folded) && <ErrorText>{t('drafts.list.errorInside')}</ErrorText>}
    </>
  );
});

const styles = StyleSheet.create({
  besideField: { alignItems: 'flex-end' },
});
