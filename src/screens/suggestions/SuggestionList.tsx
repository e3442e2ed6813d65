import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { fold } from '../../domain/turkishText';
import { useApp, useAppStore } from '../../stores/appCore';
import type { DraftActions } from '../../stores/drafts/draftStore';
import type { Draft } from '../../stores/drafts/loadDraft';
import { createLearningStore } from '../../stores/suggestions/learningStore';
import { addSuggestion } from '../../stores/suggestions/suggestionActions';
import { clauseReplacedBy } from '../../stores/suggestions/suggestionEdit';
import { createSuggestionListStore, type ListedGroup } from '../../stores/suggestions/suggestionListStore';
import { space } from '../../theme/tokens';
import { SuggestionCard } from './SuggestionCard';
import type { TargetDraft } from './WordingRow';

export interface SuggestionListProps {
  draft: Draft;
  actions: DraftActions;
}

export function SuggestionList({ draft, actions }: SuggestionListProps) {
  const { t } = useTranslation();
  const app = useApp();
  const list = useRef<FlashListRef<ListedGroup>>(null);
  const [store] = useState(() => createSuggestionListStore(app, draft));
  const { search, groups, find, showMore, toggle, follow } = useStore(store);
  useEffect(follow, [follow]);

  const target = useMemo((): TargetDraft => {
    const texts = new Set(draft.rendered.clauses.map(({ text }) => fold(text)));
    return {
      has: ({ text }) => texts.has(fold(text)),
      numberReplacedBy: (suggestion) => clauseReplacedBy(suggestion, draft)?.number,
      add: (suggestion) => addSuggestion(app, actions, suggestion),
    };
  }, [app, actions, draft]);

  function searchFor(text: string) {
    void find(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const empty = search.trim() ? (
    <EmptyState icon="search" title={t('suggestions.noMatch')} text={t('suggestions.noMatchHint')} />
  ) : (
    <EmptyState icon="sparkles-outline" title={t('suggestions.empty')} text={t('suggestions.emptyHint')} />
  );

  return (
    <>
      <View style={styles.top}>
        <SearchField label={t('suggestions.search')} value={search} onChange={searchFor} />
        <LearningNotice />
      </View>
      <Loaded from={groups}>
        {(listed) => (
          <FlashList
            ref={list}
            data={listed}
            extraData={target}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => <SuggestionCard group={item} target={target} onToggle={toggle} />}
            onEndReached={showMore}
            ListEmptyComponent={empty}
            contentContainerStyle={styles.list}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        )}
      </Loaded>
    </>
  );
}

function LearningNotice() {
  const { t } = useTranslation();
  const status = useAppStore(createLearningStore, (learning) => learning.status);
  const catchUp = useAppStore(createLearningStore, (learning) => learning.catchUp);
  if (status === 'upToDate') return null;
  if (status === 'learning') return <Notice tone="blue" icon="time" text={t('suggestions.learning')} />;
  return <Notice text={t('suggestions.failed')} action={{ label: t('common.retry'), onPress: catchUp }} />;
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingTop: space.xs },
});
