import { useRecyclingState } from '@shopify/flash-list';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Hairline } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApp } from '../../stores/appCore';
import { hideGroupOf, hideWording } from '../../stores/suggestions/suggestionActions';
import type { ListedGroup } from '../../stores/suggestions/suggestionListStore';
import { space, TOUCH_SIZE } from '../../theme/tokens';
import { WordingRow, type TargetDraft } from './WordingRow';

const WORDINGS_AT_A_TIME = 5;

interface SuggestionCardProps {
  group: ListedGroup;
  target: TargetDraft;
  onToggle(groupId: number): unknown;
}

export const SuggestionCard = memo(function SuggestionCard({ group, target, onToggle }: SuggestionCardProps) {
  const { id, lead, others, wordingCount } = group;
  const { t } = useTranslation();
  const app = useApp();
  const [shownCount, setShownCount] = useRecyclingState(WORDINGS_AT_A_TIME, [id]);

  return (
    <Card style={styles.card}>
      <WordingRow
        suggestion={lead}
        fileCount={others ? lead.fileCount : group.fileCount}
        target={target}
        onHide={() => (others ? hideWording : hideGroupOf)(app, lead)}
      />
      {wordingCount > 1 && (
        <>
          <Hairline />
          <Touchable
            aria-expanded={others !== undefined}
            onPress={() => onToggle(id)}
            style={[layout.spread, styles.toggle]}
          >
            <Text variant="caption" ink="secondary">
              {t('suggestions.similar', { count: wordingCount - 1 })}
            </Text>
            <Icon name={others ? 'chevron-up' : 'chevron-down'} ink="secondary" size={16} />
          </Touchable>
        </>
      )}
      {others?.slice(0, shownCount).map((other) => (
        <Fragment key={other.wordingKey}>
          <Hairline />
          <WordingRow
            suggestion={other}
            fileCount={other.fileCount}
            comparedWith={lead}
            target={target}
            onHide={() => hideWording(app, other)}
          />
        </Fragment>
      ))}
      {others && others.length > shownCount && (
        <LinkButton
          label={t('suggestions.more')}
          onPress={() => setShownCount(shownCount + WORDINGS_AT_A_TIME)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.md, paddingVertical: space.md },
  toggle: { minHeight: TOUCH_SIZE, marginVertical: -space.md },
});
