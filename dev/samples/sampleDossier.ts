import {
  BLANK_FILE,
  BLANK_PARTY,
  BLANK_PROFILE,
  BLANK_REPRESENTATIVE,
  BLANK_SESSION,
} from '../../src/domain/blankRows';
import type { CaseFile } from '../../src/domain/caseFile';
import type { Dossier } from '../../src/domain/dossier';
import { PARTY_ROLES, type Party, type Representative } from '../../src/domain/party';
import type { Profile } from '../../src/domain/profile';
import type { Attendance, Session } from '../../src/domain/session';
import { CAST } from './cast';
import { inventedIban } from './inventedIban';
import type { SampleParty } from './scenario';

export const SAMPLE_DAY = '2027-01-07';

const STAMP = '2027-01-07T09:00:00.000Z';
const FILE_ROW = { fileId: 'file', updatedAt: STAMP };

const PROFILE: Profile = {
  ...BLANK_PROFILE,
  name: 'Selin Timsal',
  titles: ['Av.'],
  registryNo: '00000',
  city: 'İzmir',
  address: 'Örnek Mah. Adliye Cad. No: 7/3, Bayraklı/İzmir',
  phone: '0232 000 00 00',
  email: 'selin@example.com',
  bank: 'Örnek Bankası',
  iban: inventedIban(99),
};

export function sampleParty([id, role, capacity]: SampleParty, position: number): Party {
  return { ...BLANK_PARTY, ...FILE_ROW, ...CAST[id], id, role, capacity, position };
}

export function sampleRepresentative(
  fields: Pick<Representative, 'name' | 'partyIds'> & Partial<Representative>,
): Representative {
  return { ...BLANK_REPRESENTATIVE, ...FILE_ROW, id: fields.name, createdAt: STAMP, ...fields };
}

export function sampleSession(attendance: Record<string, Attendance>): Session {
  return { ...BLANK_SESSION, ...FILE_ROW, id: 'session', day: SAMPLE_DAY, time: '10:00', attendance };
}

/** The applicants share a lawyer, and each company has an officer. */
function usualRepresentatives(parties: readonly Party[]): Representative[] {
  const officerNames = ['Burak Temsil', 'Aslı Örnekli', 'Cem Varsayım', 'Nur Taslak'];
  const officers = parties
    .filter(({ entityType }) => entityType === 'company')
    .map(({ id }, index) =>
      sampleRepresentative({ kind: 'companyOfficer', name: officerNames[index] ?? id, partyIds: [id] }),
    );
  const applicantIds = parties.filter(({ role }) => role === 'applicant').map(({ id }) => id);
  return [
    ...officers,
    sampleRepresentative({ name: 'Deniz Emsal', bar: 'İzmir', barNo: '00001', partyIds: applicantIds }),
  ];
}

function cameInFull({ id, entityType }: Party, representatives: readonly Representative[]): Attendance {
  const representativeIds = representatives
    .filter(({ partyIds }) => partyIds.includes(id))
    .map((person) => person.id);
  const withRepresentatives = entityType === 'person' ? 'both' : 'represented';
  return {
    presence: representativeIds.length > 0 ? withRepresentatives : 'inPerson',
    representativeIds,
    remote: false,
    excuse: '',
  };
}

/** An invented file in which everyone came to one session, on `SAMPLE_DAY`. */
export function sampleDossier(
  file: Pick<CaseFile, 'kind' | 'type'> & Partial<CaseFile>,
  cast: readonly SampleParty[],
): Dossier {
  const parties = PARTY_ROLES.flatMap((role) => cast.filter((member) => member[1] === role)).map(sampleParty);
  const representatives = usualRepresentatives(parties);
  const bureauFields = {
    fileNo: '2026/49102',
    bureau: 'İzmir',
    mediationNo: '2026/118734',
    applicationDate: '2026-12-24',
  };

  return {
    file: {
      ...BLANK_FILE,
      id: FILE_ROW.fileId,
      createdAt: STAMP,
      updatedAt: STAMP,
      fileNo: '2026/118734',
      assignmentDate: '2026-12-28',
      ...(file.kind === 'precondition' ? bureauFields : {}),
      ...file,
    },
    parties,
    representatives,
    sessions: [
      sampleSession(
        Object.fromEntries(parties.map((party) => [party.id, cameInFull(party, representatives)])),
      ),
    ],
    contacts: [],
    profile: PROFILE,
  };
}
