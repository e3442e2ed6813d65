import { isDisputant, type Party } from '../../domain/party';
import { joinWithAnd } from '../../domain/turkishText';

/** Who pays the mediator's fee, as a phrase before "ödenecektir". Those in `exemptIds` pay none of it. */
export function feeSplit(
  parties: readonly Party[],
  hasTableOfShares: boolean,
  exemptIds: readonly string[],
): string {
  if (hasTableOfShares) return 'aşağıdaki paylaşıma göre';

  const disputants = parties.filter(isDisputant);
  const payers = disputants.filter(({ id }) => !exemptIds.includes(id)).map(({ name }) => name);
  if (payers.length === 0 || payers.length === disputants.length)
    return 'uyuşmazlığın taraflarınca eşit olarak';
  return `${joinWithAnd(payers)} tarafından${payers.length > 1 ? ' eşit olarak' : ''}`;
}
