import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { BundledClause } from '../../../content/templates/catalogue';
import { previewSegments } from '../../../documents/draft/previewSegments';
import { isSaid } from '../../../documents/draft/shownClauses';
import { i18n } from '../../../i18n';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { space } from '../../../theme/tokens';
import { OfferCard, type Offer } from './OfferCard';

interface AddClauseSheetProps {
  draft: Draft;
  onAdd(clause: BundledClause): unknown;
  onWriteOwn(): unknown;
  onClose(): void;
}

const offeredIn = ({ kind, document, rendered }: Draft) => kind.offeredClauses?.(document, rendered) ?? [];

/** An added clause keeps its place, or the next one would slide under the finger and take a double tap. */
function stillOffered(atFirst: readonly BundledClause[], draft: Draft): BundledClause[] {
  const now = offeredIn(draft);
  return [...new Set([...atFirst, ...now])].filter(
    (clause) => now.includes(clause) || isSaid(clause, draft.rendered.clauses),
  );
}

/** The clauses that can be added, each group under its heading. A search covers the whole library. */
function listedFor(
  query: string,
  draft: Draft,
  offeredAtFirst: readonly BundledClause[],
): (string | Offer)[] {
  const { kind, rendered } = draft;
  const offered = query.trim() === '' ? stillOffered(offeredAtFirst, draft) : [];
  const library =
    kind.searchLibrary?.(query, rendered).filter(({ clause }) => !offered.includes(clause)) ?? [];
  const group = (heading: string, offers: Offer[]) => (offers.length > 0 ? [heading, ...offers] : []);
  return [
    ...group(
      i18n.t('drafts.adding.offered'),
      offered.map((clause) => ({ clause, source: '', preview: previewSegments(clause.text) })),
    ),
    ...group(i18n.t('drafts.adding.library'), library),
  ];
}

export function AddClauseSheet({ draft, onAdd, onWriteOwn, onClose }: AddClauseSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('drafts.adding.title')}
      scrolls={false}
      footer={
        <Button variant="tinted" icon="create-outline" label={t('drafts.adding.own')} onPress={onWriteOwn} />
      }
      onClose={onClose}
    >
      <OfferList draft={draft} onAdd={onAdd} />
    </Sheet>
  );
}

function OfferList({ draft, onAdd }: Pick<AddClauseSheetProps, 'draft' | 'onAdd'>) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<string | Offer>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [offeredAtFirst] = useState(() => offeredIn(draft));
  const listed = useMemo(
    () => listedFor(deferredQuery, draft, offeredAtFirst),
    [deferredQuery, draft, offeredAtFirst],
  );

  function search(text: string) {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {draft.kind.searchLibrary && (
        <View style={styles.search}>
          <SearchField label={t('drafts.adding.search')} value={query} onChange={search} />
        </View>
      )}
      <FlashList
        ref={list}
        data={listed}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.clause.originKey)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="strong" role="heading" style={styles.heading}>
              {item}
            </Text>
          ) : (
            <OfferCard offer={item} isPresent={isSaid(item.clause, draft.rendered.clauses)} onAdd={onAdd} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('drafts.adding.noMatch')}
            text={t('drafts.adding.noMatchHint')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  heading: { paddingHorizontal: space.xl, paddingVertical: space.sm },
});
