import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Hairline } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { Notice } from '../../../components/Notice';
import { ofKind } from '../../../domain/value';
import { space } from '../../../theme/tokens';
import { FoldedRow } from './FoldedRow';
import { rowFrom, type TypedRow } from './itemsFormat';
import { OpenRow } from './OpenRow';
import type { ListProps } from './RowCells';
import { withEqualShares, withFirstFigure, withRowPerParty, withSharesHeld } from './rowShortcuts';

const withRowAt = (rows: TypedRow[], index: number, row: TypedRow) => [
  ...rows.slice(0, index),
  row,
  ...rows.slice(index),
];

/** Rows of which one at a time is open, so that a long list stays short. */
export function RowList({ rows, ...list }: ListProps & { rows: TypedRow[] }) {
  const { columns, figure, change, form } = list;
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(rows.length === 1 ? 0 : null);
  const [removed, setRemoved] = useState<{ row: TypedRow; index: number } | null>(null);

  /** The keyboard goes first, since a field in use would keep its text while its row changed under it. */
  const rearrange = useCallback(
    (update: (rows: TypedRow[]) => TypedRow[], indexToOpen: number | null = null) => {
      Keyboard.dismiss();
      change(update);
      setOpenIndex(indexToOpen);
      setRemoved(null);
    },
    [change],
  );
  const remove = useCallback(
    (index: number, row: TypedRow) => {
      rearrange((current) => current.filter((_, at) => at !== index));
      setRemoved({ row, index });
    },
    [rearrange],
  );
  const insert = (index: number, row: TypedRow) =>
    rearrange((current) => withRowAt(current, index, { ...row }), index);

  const { source, rendered } = form.draft;
  const owners = ofKind('items', rendered.valueOf('owners'))?.items.map(rowFrom) ?? [];
  const shortcuts = [
    { name: 'rowPerParty', icon: 'people', result: withRowPerParty(rows, columns, source.dossier.parties) },
    { name: 'sharesHeld', icon: 'pie-chart', result: withSharesHeld(rows, columns, owners) },
    { name: 'equalShares', icon: 'pie-chart', result: figure && withEqualShares(rows, columns) },
    { name: 'firstFigure', icon: 'copy', result: figure && withFirstFigure(rows, figure) },
  ] as const;
  return (
    <>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index === openIndex && columns.length > 1 ? (
            <OpenRow
              {...list}
              row={row}
              index={index}
              onCopy={() => insert(index + 1, row)}
              onRemove={() => remove(index, row)}
              onFold={() => setOpenIndex(null)}
            />
          ) : (
            <FoldedRow {...list} row={row} index={index} onOpen={setOpenIndex} onRemove={remove} />
          )}
          <Hairline />
        </Fragment>
      ))}
      {removed && (
        <Notice
          tone="neutral"
          icon="trash-outline"
          text={t('drafts.list.removed')}
          action={{ label: t('common.undo'), onPress: () => insert(removed.index, removed.row) }}
        />
      )}
      <View style={[layout.wrap, styles.links]}>
        <LinkButton icon="add" label={t('drafts.list.add')} onPress={() => insert(rows.length, {})} />
        {shortcuts.map(
          ({ name, icon, result }) =>
            result && (
              <LinkButton
                key={name}
                icon={icon}
                label={t(`drafts.list.${name}`)}
                onPress={() => rearrange(() => result)}
              />
            ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: space.lg, marginVertical: -space.sm },
});
