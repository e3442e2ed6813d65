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

/** `satıcı A ve ithalatçı B`; `kiracılar A ve B ile kefil C` */
export function titledParties(partyIds: readonly string[], parties: PartiesById): string {
  const chosen = partyIds.flatMap((id) => parties.get(id) ?? []);
  const groups = [...new Set(chosen.map(({ capacity }) => capacity))].map((capacity) => {
    const names = chosen.filter((party) => party.capacity === capacity).map(({ name }) => name);
    if (!capacity) return joinWithAnd(names);
    return `${names.length > 1 ? pluralCapacity(capacity) : capacity} ${joinWithAnd(names)}`;
  });
  return groups.length === chosen.length ? joinWithAnd(groups) : groups.join(' ile ');
}
