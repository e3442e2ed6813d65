import { sum } from '../../domain/money';
import { isDisputant, type Party } from '../../domain/party';
import { formatPercent } from '../../domain/quantity';
import { joinWithAnd } from '../../domain/turkishText';

const WHOLE_BP = 10_000;

/** Who pays the mediator's fee, as a phrase before "ödenecektir". */
export function feeSplit(parties: readonly Party[], hasTableOfShares: boolean): string {
  if (hasTableOfShares) return 'aşağıdaki paylaşıma göre';

  const disputants = parties.filter(isDisputant);
  if (new Set(disputants.map(({ shareBp }) => shareBp)).size <= 1)
    return 'uyuşmazlığın taraflarınca eşit olarak';

  const parts = disputants.flatMap(({ name, shareBp }) =>
    shareBp ? `${formatPercent(shareBp)} oranında ${name}` : [],
  );
  const others = disputants.filter(({ shareBp }) => shareBp === null).map(({ name }) => name);
  if (others.length > 0 && sum(disputants.map(({ shareBp }) => shareBp ?? 0)) < WHOLE_BP) {
    const payers = others.length > 1 ? `eşit olarak ${joinWithAnd(others)}` : joinWithAnd(others);
    parts.push(parts.length > 0 ? `kalan kısmı ${payers}` : payers);
  }
  return `${parts.join(', ')} tarafından`;
}
