import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../../components/layout';
import { MAX_TEXT_SCALE, Text } from '../../../components/Text';
import { BODY_TEXT_SIZE, PAGE, type DocumentBody } from '../../../documents/documentBody';
import { shadows, space, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { PaperBlock } from './PaperBlock';
import { paperItems } from './paperItems';
import type { Room } from './room';

/** The gap that the screen leaves on each side of the paper. */
export const PAPER_SURROUND = space.lg;
const MARGIN = space.lg;
/** Counted at the usual text size. On a shorter line, the labels of a document's header break in two. */
const SHORTEST_LINE = 210;

function useRoom({ sideMargins }: DocumentBody): Room {
  const window = useWindowDimensions();
  const { left = PAGE.margin, right = PAGE.margin } = sideMargins ?? {};
  const width = window.width - 2 * (PAPER_SURROUND + MARGIN);
  const bodySize =
    typography.caption.fontSize * Math.min(window.fontScale, MAX_TEXT_SCALE, width / SHORTEST_LINE);
  return { width, scale: { text: bodySize / BODY_TEXT_SIZE, across: width / (PAGE.width - left - right) } };
}

/** A document on one long sheet. It is pale in the dark theme too, since its own colours and pictures assume so. */
export function Paper({ body }: { body: DocumentBody }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const room = useRoom(body);
  const items = useMemo(() => paperItems(body), [body]);

  return (
    <View style={[styles.sheet, { backgroundColor: theme.paper }]}>
      <FlashList
        data={items}
        getItemType={({ type }) => type}
        // Without a key, a recycled table would keep the sideways scroll of the one before.
        renderItem={({ item, index }) => (
          <PaperBlock key={item.type === 'tableRows' ? index : undefined} item={item} {...room} />
        )}
        contentContainerStyle={styles.margins}
        indicatorStyle="black"
        ListEmptyComponent={
          <Text style={[layout.centredText, styles.blank, { color: theme.onPaperSecondary }]}>
            {t('documents.paper.blank')}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, borderRadius: 6, boxShadow: shadows.card },
  margins: { paddingHorizontal: MARGIN, paddingVertical: space.xl },
  blank: { paddingVertical: space.page },
});
