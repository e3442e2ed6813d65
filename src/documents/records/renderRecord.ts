import type { RecordType } from '../../content/records/documentSets';
import { referencesOn } from '../../content/references';
import { statutoryPeriod } from '../../domain/deadline';
import { isDisputant } from '../../domain/party';
import { mediatorName } from '../../domain/profile';
import { countValue, dateValue, textValue, type Values } from '../../domain/value';
import { renderDraft, type DraftSource, type RenderedDraft } from '../draft/renderDraft';
import { dottedBlank } from '../values/dottedBlank';
import { partiesById, valueLookup } from '../values/valueLookup';
import { valuesFromDossier } from '../values/valuesFromDossier';
import { determinationFacts } from './determinationFacts';
import { finalFacts } from './finalFacts';
import { firstMeetingFacts } from './firstMeetingFacts';
import { invitationFacts } from './invitationFacts';
import { partiesWho, type Meeting } from './meeting';
import { partiesValue } from './partyLists';
import { receiptFacts } from './receiptFacts';
import type { RecordFacts, RecordSource } from './recordFacts';

type WantedRecord = Pick<RecordSource, 'outcome' | 'addressee'> & { type: RecordType };

/** A record or a letter as it now reads. */
export interface RenderedRecord extends RenderedDraft, Pick<RecordFacts, 'meetings' | 'signers' | 'result'> {
  type: RecordType;
  source: RecordSource;
}

const FACTS: Record<RecordType, (source: RecordSource) => RecordFacts> = {
  determinationRecord: determinationFacts,
  informationRecord: firstMeetingFacts,
  invitationLetter: invitationFacts,
  firstSessionRecord: firstMeetingFacts,
  finalRecord: finalFacts,
  receiptCoverLetter: receiptFacts,
};

function commonValues({ dossier, today }: DraftSource, meetings: readonly Meeting[]): Values {
  const { file, profile } = dossier;
  const { weeks, extensionWeeks } = statutoryPeriod(file);
  return {
    ...valuesFromDossier(dossier, today),
    recordDate: dateValue(today),
    recordPlace: textValue(profile.city),
    mediatorName: textValue(profile.name ? mediatorName(profile) : dottedBlank('Adı soyadı')),
    mediatorRegistryNo: textValue(profile.registryNo || dottedBlank('Sicil no')),
    remoteParties: partiesValue(partiesWho(({ remote }) => remote, meetings)),
    periodWeeks: countValue(weeks),
    extensionWeeks: countValue(extensionWeeks),
    periodReferences: textValue(referencesOn('period', file, 'brief')),
    absenceReferences: textValue(referencesOn('absence', file, 'brief')),
  };
}

export function renderRecord(draft: DraftSource, { type, ...wanted }: WantedRecord): RenderedRecord {
  const { values, known = {} } = draft;
  // Naming a surety would give away a term of the agreement.
  const parties = draft.dossier.parties.filter(isDisputant);
  const source = {
    ...draft,
    ...wanted,
    dossier: { ...draft.dossier, parties },
    given: valueLookup(parties, [values, known]),
  };

  const { presumed, binding = {}, ...facts } = FACTS[type](source);
  const valueOf = valueLookup(parties, [
    binding,
    values,
    known,
    { ...commonValues(source, facts.meetings), ...presumed },
  ]);
  return {
    ...renderDraft(draft.clauses, { valueOf, parties: partiesById(parties) }),
    ...facts,
    type,
    source,
  };
}
