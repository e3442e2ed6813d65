import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { RowWords } from '../../../components/RowWords';
import { Touchable } from '../../../components/Touchable';
import type { BundledClause } from '../../../content/templates/catalogue';
import type { LibraryEntry } from '../../../documents/agreement/searchLibrary';
import { space, TOUCH_SIZE } from '../../../theme/tokens';
import { ClauseText } from './ClauseText';

const LINES_AT_FIRST = 4;

export type Offer = Pick<LibraryEntry, 'clause' | 'source' | 'preview'>;

interface OfferCardProps {
  offer: Offer;
  isPresent: boolean;
  onAdd(clause: BundledClause): unknown;
}

export const OfferCard = memo(function OfferCard({
  offer: { clause, source, preview },
  isPresent,
  onAdd,
}: OfferCardProps) {
  const { t } = useTranslation();
  const [whole, setWhole] = useRecyclingState(false, [clause]);
  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.heading]}>
        <RowWords title={clause.title} subtitle={source} />
        {isPresent ? (
          <Pill tone="green" icon="checkmark" label={t('drafts.adding.present')} />
        ) : (
          <IconButton
            icon="add"
            tone="brand"
            label={t('drafts.adding.add', { title: clause.title })}
            onPress={() => onAdd(clause)}
          />
        )}
      </View>
      <Touchable aria-expanded={whole} onPress={() => setWhole(!whole)}>
        <ClauseText segments={preview} numberOfLines={whole ? undefined : LINES_AT_FIRST} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, marginHorizontal: space.lg, marginBottom: space.md, paddingTop: space.md },
  heading: { minHeight: TOUCH_SIZE },
});
