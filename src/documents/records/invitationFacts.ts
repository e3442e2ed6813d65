import { bureauPlace, MEETING_MODES } from '../../content/records/recordWords';
import { referencesOn } from '../../content/references';
import { formatDayInFull } from '../../domain/day';
import type { Party } from '../../domain/party';
import type { Session } from '../../domain/session';
import { dateValue, textValue, type Values } from '../../domain/value';
import { dottedBlank } from '../values/dottedBlank';
import { addresseesOf } from './addressees';
import { hasAttendance } from './meeting';
import { partiesIn, partiesValue, without } from './partyLists';
import type { RecordFacts, RecordSource } from './recordFacts';
import { mediatorAlone } from './recordSigners';

function whereToCome({ mode, place }: Session): string {
  if (mode === 'inPerson') return `${place || dottedBlank('Toplantı yeri')} adresinde ${MEETING_MODES[mode]}`;
  return place ? `${MEETING_MODES[mode]} (${place})` : MEETING_MODES[mode];
}

function arrangements(session: Session | undefined): string {
  if (!session) return dottedBlank('Tarih, saat ve yer');
  return `${formatDayInFull(session.day)} günü, başlangıç saati ${session.time} olmak üzere, ${whereToCome(session)}`;
}

function invitedValues({ dossier, addressee, given }: RecordSource): Values {
  const addressees = addressee ? [addressee] : addresseesOf(dossier);
  const themselves = addressees.flatMap(({ isLawyer, parties }) => (isLawyer ? [] : parties));
  const clients = addressees.find(({ isLawyer }) => isLawyer)?.parties ?? [];
  const all = [...themselves, ...clients];
  const consumers = dossier.file.type === 'consumer' ? partiesIn(given('consumer'), all) : [];
  const invited = (test: (party: Party) => boolean) => partiesValue(themselves.filter(test));

  return {
    invitedApplicants: invited(({ role }) => role === 'applicant'),
    invitedRespondents: invited(({ role }) => role === 'respondent'),
    invitedCompanies: invited(({ entityType }) => entityType === 'company'),
    invitedPublicBodies: partiesValue(all.filter(({ entityType }) => entityType === 'publicBody')),
    invitedClients: partiesValue(clients),
    invitedUnderSanction: partiesValue(without(all, consumers)),
  };
}

export function invitationFacts(source: RecordSource): RecordFacts {
  const { file, parties, sessions } = source.dossier;
  const session =
    sessions.find((planned) => planned.day >= source.today && !hasAttendance(planned)) ?? sessions[0];

  return {
    meetings: [{ session, participations: [] }],
    signers: mediatorAlone(source),
    presumed: {
      ...invitedValues(source),
      applicantParties: partiesValue(parties.filter(({ role }) => role === 'applicant')),
      bureauName: textValue(`${bureauPlace(file.bureau) || dottedBlank('Yer')} Arabuluculuk Bürosu`),
      applicationDate: file.applicationDate ? dateValue(file.applicationDate) : undefined,
      assignmentDate: dateValue(file.assignmentDate),
      meetingArrangements: textValue(arrangements(session)),
      recordReferences: textValue(referencesOn('invitation', file, 'brief')),
    },
  };
}
