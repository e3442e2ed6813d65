import { useTranslation } from 'react-i18next';
import type { CaseFile } from '../../domain/caseFile';
import { daysUntilPurge } from '../../domain/trash';
import { useNow } from '../../stores/nowStore';

/** How long a trashed file has left; null for any other file. */
export function usePurgeText({ trashedAt }: CaseFile): string | null {
  const { t } = useTranslation();
  const now = useNow();
  if (!trashedAt) return null;
  const days = daysUntilPurge(trashedAt, now);
  return days === 0 ? t('files.card.purgeNext') : t('files.card.purgeIn', { days });
}
