import type { EnforceabilityFacts } from '../../content/enforceability';
import { placeholderOf } from '../../content/templates/catalogue';
import { valueKeyOf } from '../../content/templates/freePlaceholders';
import type { Dossier } from '../../domain/dossier';
import type { Party } from '../../domain/party';
import { fold } from '../../domain/turkishText';
import { textIn } from '../../domain/value';
import type { ShownClause } from '../draft/shownClauses';
import type { Signer } from '../signers';
import type { ValueOf } from '../values/valueLookup';

const LAND_WORDS =
  /\b(tasinmaz|gayrimenkul|tapu|parsel|bagimsiz bolum|ipote[kg]|irtifak|intifa|oturma hakki|ust hakki)/;

/** Whether an employee's or a commission's signature is the party's own under md. 18/4 is not settled. */
const SIGNS_AS_THE_PARTY: readonly Signer['kind'][] = ['party', 'legalRepresentative', 'companyOfficer'];

/** The parties for whom none of these signers signs. */
export function partiesNotBound(parties: readonly Party[], signers: readonly Signer[]): Party[] {
  const bound = new Set(signers.flatMap(({ method, partyIds }) => (method === 'none' ? [] : partyIds)));
  return parties.filter(({ id }) => !bound.has(id));
}

/** The app cannot tell what the mediator's own words do with land, only that they speak of it. */
function speaksOfLand({ id, rewritten, template, text, keys }: ShownClause, valueOf: ValueOf): boolean {
  if (!rewritten && template?.setKey !== 'freeTerms') return false;
  if (keys.some((key) => placeholderOf(key).kind === 'parcel')) return true;

  const typed = keys.flatMap((key) => textIn(valueOf(valueKeyOf(key, id))) ?? []);
  return [text, ...typed].some((words) => LAND_WORDS.test(fold(words)));
}

function conveyance(clauses: readonly ShownClause[], valueOf: ValueOf): EnforceabilityFacts['conveysLand'] {
  if (clauses.some(({ template }) => template?.conveysLand)) return 'yes';
  return clauses.some((clause) => speaksOfLand(clause, valueOf)) ? 'perhaps' : 'no';
}

export function enforceabilityFacts(
  { file, parties, profile }: Dossier,
  clauses: readonly ShownClause[],
  signers: readonly Signer[],
  valueOf: ValueOf,
): EnforceabilityFacts {
  const allAreBoundBy = (kinds: readonly Signer['kind'][]) =>
    parties.length > 0 &&
    partiesNotBound(
      parties,
      signers.filter(({ kind }) => kinds.includes(kind)),
    ).length === 0;
  const hasSet = (setKey: string) => clauses.some(({ template }) => template?.setKey === setKey);
  const conveysLand = conveyance(clauses, valueOf);

  function property(): EnforceabilityFacts['property'] {
    if (valueOf('commonParcels')) return 'land';
    if (hasSet('estatePartition')) return 'unknown';
    return hasSet('movablesPartition') && conveysLand === 'no' ? 'movables' : 'land';
  }

  return {
    file,
    international: clauses.some(({ originKey }) => originKey === 'extraTerms.international'),
    conveysLand,
    property: property(),
    suitPending: Boolean(file.suitCourt || file.suitNo) || hasSet('pendingSuit'),
    everyPartySigns: allAreBoundBy(SIGNS_AS_THE_PARTY),
    everyPartysLawyerSigns: allAreBoundBy(['lawyer']),
    mediatorCity: profile.city,
  };
}
