import { valueKeyOf } from '../../content/templates/freePlaceholders';
import type { Dossier } from '../../domain/dossier';
import { representativesOf } from '../../domain/party';
import type { FillSource, LearnedClause } from '../../domain/suggestions/learnedClause';
import { partyIdsIn, textValue, type Value } from '../../domain/value';
import type { ValueOf } from '../values/valueLookup';

/** Where the new file has two tenants or two lawyers, the mediator chooses. */
const onlyOne = <T>(items: readonly T[]) => (items.length === 1 ? items[0] : undefined);

function textFrom(source: FillSource, dossier: Dossier, valueOf: ValueOf): string | undefined {
  if (!('partyKey' in source)) return dossier.file[source.field];

  const partyId = onlyOne(partyIdsIn(valueOf(source.partyKey)));
  const party = dossier.parties.find(({ id }) => id === partyId);
  if (!party) return undefined;
  if (source.field === 'representative')
    return onlyOne(representativesOf(party.id, dossier.representatives))?.name;
  return source.field === 'phone' ? party.phones[0] : party[source.field];
}

/** What a new file puts in the free blanks of a learned clause that is added to its draft as `clauseId`. */
export function filledValues(
  { fills }: LearnedClause,
  clauseId: string,
  dossier: Dossier,
  valueOf: ValueOf,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(fills).flatMap(([key, source]) => {
      const text = textFrom(source, dossier, valueOf);
      return text ? [[valueKeyOf(key, clauseId), textValue(text)]] : [];
    }),
  );
}
