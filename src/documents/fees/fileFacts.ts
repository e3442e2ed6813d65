import { isAgreement } from '../../content/records/documentSets';
import type { Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import type { FileFacts } from '../../domain/fees/feeCalculation';
import type { Payer } from '../../domain/fees/feeCase';
import { isDisputant, type Party } from '../../domain/party';
import { ofKind, type Values } from '../../domain/value';
import type { Agreement } from '../agreement/renderAgreement';
import { meetingAt } from '../records/meeting';
import { minutesOfTalks } from '../records/minutesOfTalks';
import { partiesIn } from '../records/partyLists';
import { valueLookup, type ValueOf } from '../values/valueLookup';
import { NO_SUMS, sumsInAgreement, type AgreedSums } from './sumsInAgreement';
import { unreachedParties } from './unreachedParties';

interface FactSources {
  dossier: Dossier;
  today: Day;
  /** Null until its draft is begun. */
  agreement: Agreement | null;
  /** What the mediator has told the file's documents. */
  answers: Values;
}

/** An agreement cannot charge a party who stays outside it. */
function payersOf(parties: readonly Party[], given: ValueOf): Payer[] {
  const consumers = new Set(partiesIn(given('consumer'), parties));
  const outside = new Set(partiesIn(given('partiesOutside'), parties));
  return parties.map((party) => ({
    partyId: party.id,
    name: party.name,
    shareBp: outside.has(party) ? 0 : null,
    withholds: party.withholdingAgent,
    isConsumer: consumers.has(party),
  }));
}

/** The final record has the real length, where the sessions may have the planned one. */
function timeSpent(dossier: Dossier, given: ValueOf, lastDay: Day): Pick<FileFacts, 'minutes'> {
  const recorded = ofKind('count', given('talksMinutes'));
  if (recorded) return { minutes: recorded.count };

  const past = dossier.sessions.filter(({ day }) => day <= lastDay);
  return past.length > 0
    ? { minutes: minutesOfTalks(past.map((session) => meetingAt(session, dossier))) }
    : {};
}

function agreedSums({ dossier: { file }, agreement }: FactSources): AgreedSums {
  const drafted = agreement
    ? sumsInAgreement(agreement)
    : {
        eviction: file.subTopics.includes('eviction'),
        rentDetermination: file.subTopics.includes('rentDetermination'),
        ...NO_SUMS,
      };
  return { ...drafted, agreedAmount: file.agreedAmount ?? drafted.agreedAmount };
}

export function fileFacts(sources: FactSources): FileFacts {
  const parties = sources.dossier.parties.filter(isDisputant);
  const dossier = { ...sources.dossier, parties };
  const { kind, type, ending } = dossier.file;
  const sums = agreedSums(sources);
  const given = valueLookup(parties, [sources.answers]);

  return {
    kind,
    type,
    endDay: ending?.day ?? null,
    ...(ending && { outcome: isAgreement(ending.outcome) ? 'agreement' : 'noAgreement' }),
    ...sums,
    ...(sums.agreedAmount ? { nonMonetary: false } : {}),
    ...timeSpent(dossier, given, ending?.day ?? sources.today),
    unreachedCount: unreachedParties(dossier, given).length,
    payers: payersOf(parties, given),
  };
}
