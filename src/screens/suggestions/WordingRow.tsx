import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { toEditableText } from '../../documents/notation/editableText';
import type { Suggestion } from '../../stores/suggestions/suggestionListStore';
import { radii, space, TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ClauseText } from '../drafts/clauses/ClauseText';
import { wordingSegments } from './wordingSegments';

/** The draft that the drawer adds to. */
export interface TargetDraft {
  has(suggestion: Suggestion): boolean;
  numberReplacedBy(suggestion: Suggestion): number | undefined;
  add(suggestion: Suggestion): Promise<void>;
}

interface WordingRowProps {
  suggestion: Suggestion;
  fileCount: number;
  comparedWith?: Suggestion;
  target: TargetDraft;
  onHide(): unknown;
}

/** The wording is never cut short: a Turkish sentence says "not" in its last word. */
export function WordingRow({ suggestion, fileCount, comparedWith, target, onHide }: WordingRowProps) {
  const { title, text } = suggestion;
  const { t } = useTranslation();
  const { green } = useTheme().tones;
  const name = toEditableText(text);
  const isAdded = target.has(suggestion);
  const replacedNumber = isAdded ? undefined : target.numberReplacedBy(suggestion);

  return (
    <View style={styles.wording}>
      <View style={styles.heading}>
        <View style={styles.count}>
          <Pill tone="blue" icon="trending-up" label={t('suggestions.fileCount', { count: fileCount })} />
        </View>
        <Touchable
          aria-label={t('suggestions.hide', { name })}
          onPress={onHide}
          style={[layout.centred, styles.circle]}
        >
          <Icon name="eye-off-outline" ink="secondary" size={18} />
        </Touchable>
        {isAdded ? (
          <View
            accessible
            role="img"
            aria-label={t('suggestions.added', { name })}
            style={[layout.centred, styles.circle, { backgroundColor: green.background }]}
          >
            <Icon name="checkmark" ink="green" />
          </View>
        ) : (
          <IconButton
            icon="add"
            tone="brand"
            label={t('suggestions.add', { name })}
            onPress={() => target.add(suggestion)}
          />
        )}
      </View>
      {title ? <Text variant="rowTitle">{title}</Text> : null}
      <ClauseText segments={wordingSegments(text, comparedWith?.text)} />
      {replacedNumber !== undefined && (
        <Text variant="caption" ink="secondary">
          {t('suggestions.replaces', { number: replacedNumber })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { gap: space.xs, paddingBottom: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  count: { flex: 1, alignItems: 'flex-start' },
  circle: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radii.pill },
});
