import { isAgreement } from '../../content/records/documentSets';
import type { Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import type { FileFacts } from '../../domain/fees/feeCalculation';
import type { Payer } from '../../domain/fees/feeCase';
import { sum } from '../../domain/money';
import { isDisputant, type Party } from '../../domain/party';
import type { Values } from '../../domain/value';
import type { Agreement } from '../agreement/renderAgreement';
import { hasAttendance, meetingAt, turnoutOf } from '../records/meeting';
import { valueLookup } from '../values/valueLookup';
import { NO_SUMS, sumsInAgreement, type AgreedSums } from './sumsInAgreement';
import { unreachedParties } from './unreachedParties';

interface FactSources {
  dossier: Dossier;
  today: Day;
  /** Null until its draft is begun. */
  agreement: Agreement | null;
  finalRecordAnswers: Values;
}

function payerOf({ id, name, shareBp, withholdingAgent, capacity }: Party): Payer {
  return { partyId: id, name, shareBp, withholds: withholdingAgent, isConsumer: capacity === 'tüketici' };
}

/** A session to which one side did not come held no talks, so its time is charged to nobody. */
function timeSpent(dossier: Dossier, lastDay: Day): Pick<FileFacts, 'minutes'> {
  const past = dossier.sessions.filter(({ day }) => day <= lastDay);
  const held = past.filter(
    (session) => !hasAttendance(session) || turnoutOf(meetingAt(session, dossier)) === 'bothSides',
  );
  return past.length > 0 ? { minutes: sum(held.map(({ durationMin }) => durationMin)) } : {};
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

  return {
    kind,
    type,
    endDay: ending?.day ?? null,
    ...(ending && { outcome: isAgreement(ending.outcome) ? 'agreement' : 'noAgreement' }),
    ...sums,
    ...(sums.agreedAmount ? { nonMonetary: false } : {}),
    ...timeSpent(dossier, ending?.day ?? sources.today),
    unreachedCount: unreachedParties(dossier, valueLookup(parties, [sources.finalRecordAnswers])).length,
    payers: parties.map(payerOf),
  };
}
