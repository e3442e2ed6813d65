import { dativeCapacity } from '../../content/dativeCapacity';
import { pluralCapacity } from '../../content/pluralCapacity';
import { amountInFiguresAndWords } from '../../domain/amountInWords';
import { formatDay } from '../../domain/day';
import { formatShare } from '../../domain/fraction';
import { formatIban } from '../../domain/iban';
import { formatPercent, formatQuantity } from '../../domain/quantity';
import { joinWithAnd } from '../../domain/turkishText';
import type { SimpleValue } from '../../domain/value';
import type { PartiesById } from './valueLookup';

/** As it stands in a sentence. */
export function printValue(value: SimpleValue, parties: PartiesById): string {
  switch (value.kind) {
    case 'text':
      return value.text.trim();
    case 'choice':
      return value.option;
    case 'count':
      return formatQuantity(value.count);
    case 'decimal':
      return formatQuantity(value.decimal);
    case 'percent':
      return formatPercent(value.basisPoints);
    case 'date':
      return formatDay(value.day);
    case 'money':
      return amountInFiguresAndWords(value);
    case 'share':
      return formatShare(value.share);
    case 'iban': {
      const account = [value.bank, value.holder].filter(Boolean).join(', ');
      return formatIban(value.iban) + (account && ` (${account})`);
    }
    case 'party':
      return joinWithAnd(value.partyIds.flatMap((id) => parties.get(id)?.name ?? []));
  }
}

function namesByCapacity(partyIds: readonly string[], parties: PartiesById) {
  const chosen = partyIds.flatMap((id) => parties.get(id) ?? []);
  return [...new Set(chosen.map(({ capacity }) => capacity))].map((capacity) => ({
    capacity,
    names: chosen.filter((party) => party.capacity === capacity).map(({ name }) => name),
  }));
}

/** `satıcı A ve ithalatçı B`; `kiracılar A ve B ile kefil C` */
export function titledParties(partyIds: readonly string[], parties: PartiesById): string {
  const groups = namesByCapacity(partyIds, parties);
  const phrases = groups.map(({ capacity, names }) => {
    if (!capacity) return joinWithAnd(names);
    return `${names.length > 1 ? pluralCapacity(capacity) : capacity} ${joinWithAnd(names)}`;
  });
  return groups.some(({ names }) => names.length > 1) ? phrases.join(' ile ') : joinWithAnd(phrases);
}

/** `kiracılara (A ve B)`. The ending goes on the capacity, since a name's spelling does not tell how it sounds. */
export function dativeParties(partyIds: readonly string[], parties: PartiesById): string {
  const phrases = namesByCapacity(partyIds, parties).map(({ capacity, names }) => {
    const several = names.length > 1;
    return capacity
      ? `${dativeCapacity(capacity, several)} (${joinWithAnd(names)})`
      : `${joinWithAnd(names)} adlı ${several ? 'taraflara' : 'tarafa'}`;
  });
  return joinWithAnd(phrases);
}
