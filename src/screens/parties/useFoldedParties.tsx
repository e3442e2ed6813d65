import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/LinkButton';

/** A co-ownership file's sixty parties would push whatever follows them out of reach. */
const SHOWN_AT_FIRST = 6;

/** The first rows of a list of parties, any that need attention, and the button that shows the rest. */
export function useFoldedParties<T>(rows: readonly T[], needsAttention?: (row: T) => boolean) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded
    ? rows
    : rows.filter((row, index) => index < SHOWN_AT_FIRST || needsAttention?.(row));
  const unfold = () => setUnfolded(true);
  const unfoldButton = shown.length < rows.length && (
    <LinkButton icon="chevron-down" label={t('parties.showAll', { total: rows.length })} onPress={unfold} />
  );
  return { shown, unfold, unfoldButton };
}
