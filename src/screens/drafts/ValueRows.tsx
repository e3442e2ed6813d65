import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { placeholderOf } from '../../content/templates/catalogue';
import type { Draft } from '../../stores/drafts/loadDraft';
import { valueSummary } from '../../stores/drafts/shownFields';

interface ValueRowsProps {
  draft: Draft;
  keys: readonly string[];
  onPress(key: string): unknown;
  /** More rows, after the values. */
  children?: ReactNode;
}

export function ValueRows({ draft, keys, onPress, children }: ValueRowsProps) {
  const { t } = useTranslation();
  if (keys.length === 0 && !children) return null;
  return (
    <RowGroup>
      {keys.map((key) => (
        <ListRow
          key={key}
          title={placeholderOf(key).label}
          subtitle={valueSummary(draft, key) || t('drafts.value.empty')}
          onPress={() => onPress(key)}
        />
      ))}
      {children}
    </RowGroup>
  );
}
