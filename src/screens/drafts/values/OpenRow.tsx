import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { RowCells, type RowProps } from './RowCells';

interface OpenRowProps extends RowProps {
  onCopy(): void;
  onRemove(): void;
  onFold(): void;
}

export function OpenRow({ onCopy, onRemove, onFold, ...row }: OpenRowProps) {
  const { t } = useTranslation();
  const number = row.index + 1;
  return (
    <>
      <View style={layout.row}>
        <Text variant="rowTitle" role="heading" style={layout.fill}>
          {t('drafts.list.row', { number })}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="red"
          label={t('drafts.list.remove', { number })}
          onPress={onRemove}
        />
        <IconButton icon="copy-outline" label={t('drafts.list.copy', { number })} onPress={onCopy} />
        <IconButton icon="chevron-up" label={t('drafts.list.fold', { number })} onPress={onFold} />
      </View>
      <RowCells {...row} />
    </>
  );
}
