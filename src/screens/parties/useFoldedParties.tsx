import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/LinkButton';

/** A co-ownership file's sixty parties would push whatever follows them out of reach. */
const SHOWN_AT_FIRST = 6;

/** The first rows of a list of parties, and the button that shows the rest. */
export function useFoldedParties<T>(rows: readonly T[]) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? rows : rows.slice(0, SHOWN_AT_FIRST);
  const unfold = () => setUnfolded(true);
  const unfoldButton = shown.length < rows.length && (
    <LinkButton icon="chevron-down" label={t('parties.showAll', { total: rows.length })} onPress={unfold} />
  );
  return { shown, unfold, unfoldButton };
}
