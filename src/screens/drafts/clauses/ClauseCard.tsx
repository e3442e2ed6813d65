import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCramped } from '../../../components/useIsCramped';
import { usePress } from '../../../components/usePress';
import { useApp } from '../../../stores/appCore';
import { titleOf } from '../../../stores/drafts/edits';
import type { ClauseView } from '../../../stores/drafts/shownDraft';
import { fonts, space, TOUCH_SIZE } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { FieldChips } from '../FieldChips';
import { ClauseFindings } from './ClauseFindings';
import { ClauseTable } from './ClauseTable';
import { ClauseText } from './ClauseText';

const HOLD_TO_DRAG_MS = 150;

/** Must keep its identity between renders, or every card is drawn again. */
export interface CardActions {
  fill(key: string): unknown;
  rewrite(clauseId: string): unknown;
  openMenu(clauseId: string): unknown;
}

interface ClauseCardProps {
  clause: ClauseView;
  actions: CardActions;
}

export const ClauseCard = memo(function ClauseCard({ clause, actions }: ClauseCardProps) {
  const { press: fill } = usePress(actions.fill);
  return (
    <Card style={styles.card}>
      <Heading clause={clause} actions={actions} />
      {/* As one control, it would hide the blanks inside it from a screen reader. */}
      <Touchable
        accessible={false}
        role="none"
        onPress={() => actions.rewrite(clause.id)}
        style={styles.lines}
      >
        {clause.lines.map((line, index) =>
          line.type === 'table' ? (
            <ClauseTable key={index} table={line} onPress={() => fill(line.key)} />
          ) : (
            <ClauseText key={index} segments={line.segments} onPressField={fill} />
          ),
        )}
      </Touchable>
      <FieldChips fields={clause.asides} onPress={fill} />
      <ClauseFindings findings={clause.findings} />
    </Card>
  );
});

function Heading({ clause, actions }: ClauseCardProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { haptics } = useApp().services;
  const drag = useReorderableDrag();
  const cramped = useIsCramped();
  const title = titleOf(clause);

  function pickUp() {
    haptics.pickUp();
    drag();
  }

  return (
    <View style={styles.heading}>
      <Touchable role="heading" onPress={() => actions.rewrite(clause.id)} style={[layout.row, styles.name]}>
        {clause.number !== null && (
          <View
            style={[layout.centred, styles.numberTile, { backgroundColor: theme.tones.brand.background }]}
          >
            <Text variant="label" ink="brand" style={styles.number}>
              {clause.number}
            </Text>
          </View>
        )}
        <Text variant="rowTitle" ink={clause.title ? 'text' : 'secondary'} style={layout.shrink}>
          {title}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('drafts.clause.menu', { title })}
        onPress={() => actions.openMenu(clause.id)}
        style={[layout.centred, styles.tool]}
      >
        <Icon name="ellipsis-horizontal" ink="secondary" />
      </Touchable>
      {/* A large title needs the handle's room, and the menu moves a clause too. */}
      {!cramped && (
        <Touchable
          aria-label={t('drafts.clause.drag', { title })}
          onPress={() => actions.openMenu(clause.id)}
          onLongPress={pickUp}
          delayLongPress={HOLD_TO_DRAG_MS}
          style={[layout.centred, styles.tool]}
        >
          <Icon name="reorder-three" ink="secondary" size={22} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    marginBottom: -space.md,
    marginRight: -space.md,
  },
  name: { flex: 1, gap: space.md, minHeight: TOUCH_SIZE, paddingVertical: space.xs },
  numberTile: { minWidth: 26, minHeight: 26, paddingHorizontal: space.xs, borderRadius: space.sm },
  number: { fontFamily: fonts.bold },
  tool: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  lines: { gap: space.sm },
});
