import { placeholderOf } from '../../content/templates/catalogue';
import type { Party } from '../../domain/party';
import { choiceValue, partyValue, type Value, type Values } from '../../domain/value';

/** Gives nothing for a placeholder that is empty. */
export type ValueOf = (key: string) => Value | undefined;

export type PartiesById = ReadonlyMap<string, Party>;

export function partiesById(parties: readonly Party[]): PartiesById {
  return new Map(parties.map((party) => [party.id, party]));
}

/** The value without the parties that have left the file, or nothing if that leaves it empty. */
export function ifFilled<T extends Value>(value: T | undefined, parties: PartiesById): T | undefined {
  switch (value?.kind) {
    case 'party': {
      const partyIds = value.partyIds.filter((id) => parties.has(id));
      return partyIds.length > 0 ? { ...value, partyIds } : undefined;
    }
    case 'text':
      return value.text.trim() ? value : undefined;
    case 'iban':
      return value.iban ? value : undefined;
    case 'items':
      return value.items.length > 0 ? value : undefined;
    case 'parcel':
      return value.parcels.length > 0 ? value : undefined;
    case 'plan':
      return value.instalments.length > 0 ? value : undefined;
    default:
      return value;
  }
}

/**
 * Looks in each of `layers` in turn, and last at the placeholder's defaults. An empty value in a layer stands, so
 * the mediator can clear what the file filled in.
 */
export function valueLookup(parties: readonly Party[], layers: readonly Values[]): ValueOf {
  const byId = partiesById(parties);
  const found = new Map<string, Value | undefined>();

  function defaultOf(key: string): Value | undefined {
    const placeholder = placeholderOf(key);
    if (placeholder.kind === 'choice' && placeholder.initial) return choiceValue(placeholder.initial);
    if (placeholder.kind === 'party') {
      const holders = parties.filter(
        ({ capacity }) => capacity && placeholder.capacities?.includes(capacity),
      );
      if (holders.length > 0) return partyValue(holders.map(({ id }) => id));
    }
    return placeholder.defaultFrom ? valueOf(placeholder.defaultFrom) : undefined;
  }

  function valueOf(key: string): Value | undefined {
    if (!found.has(key)) {
      const given = layers.find((layer) => layer[key])?.[key];
      found.set(key, given ? ifFilled(given, byId) : defaultOf(key));
    }
    return found.get(key);
  }

  return valueOf;
}
