import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { EmptyState } from '../../../components/EmptyState';
import type { ClauseView } from '../../../stores/drafts/shownDraft';
import { space } from '../../../theme/tokens';
import { ClauseCard, type CardActions } from './ClauseCard';

const TIME_TO_DRAW_MS = 100;
const PAN_DISTANCE = 10;
/** The list would fade a dragged card, and two texts would show through each other. */
const OPAQUE = { opacity: 1 };

export interface ClauseListHandle {
  reveal(clauseId: string): void;
}

interface ClauseListProps {
  ref: Ref<ClauseListHandle>;
  clauses: ClauseView[];
  actions: CardActions;
  header: ReactElement;
  onMove(from: number, to: number): void;
}

export function ClauseList({ ref, clauses, actions, header, onMove }: ClauseListProps) {
  const { t } = useTranslation();
  const list = useRef<FlatList<ClauseView>>(null);
  const [wantedId, setWantedId] = useState<string | null>(null);
  // A pan that began sideways would take iOS's back swipe, and one that began on a hold would cancel every slow tap.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-PAN_DISTANCE, PAN_DISTANCE]), []);

  useImperativeHandle(ref, () => ({ reveal: setWantedId }), []);
  useEffect(() => {
    const index = clauses.findIndex(({ id }) => id === wantedId);
    if (index >= 0) list.current?.scrollToIndex({ index, viewOffset: space.md });
    setWantedId(null);
  }, [clauses, wantedId]);

  /** A card that has not been drawn yet has no place to scroll to, so go near it and try again. */
  function approach({ index, averageItemLength }: { index: number; averageItemLength: number }) {
    if (averageItemLength === 0) return;
    list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => setWantedId(clauses[index]?.id ?? null), TIME_TO_DRAW_MS);
  }

  return (
    <ReorderableList
      ref={list}
      data={clauses}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ClauseCard clause={item} actions={actions} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="document-text-outline"
          title={t('drafts.noClauses.title')}
          text={t('drafts.noClauses.text')}
        />
      }
      panGesture={panGesture}
      cellAnimations={OPAQUE}
      onReorder={({ from, to }) => onMove(from, to)}
      onScrollToIndexFailed={approach}
    />
  );
}
