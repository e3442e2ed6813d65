import { files, findTwin } from '../../src/db/files';
import { profile, readProfile } from '../../src/db/profile';
import { sessions } from '../../src/db/sessions';
import type { Transaction } from '../../src/db/transaction';
import { BLANK_FILE, BLANK_PROFILE, BLANK_SESSION } from '../../src/domain/blankRows';
import type { CaseFile } from '../../src/domain/caseFile';
import { dayOf, plusDays, toDate, type Day } from '../../src/domain/day';
import { isProfileComplete, type Profile } from '../../src/domain/profile';
import { derivedId } from '../../src/domain/row';
import type { AppCore } from '../../src/stores/appCore';
import { Refusal } from '../../src/stores/describeFailure';
import { writeParty } from '../../src/stores/partyActions';
import { OWN_CLAUSES, writeAgreement } from './archivedAgreements';
import { INVENTED_FILES, type InventedFile } from './inventedFiles';

export const INVENTED_PROFILE: Profile = {
  ...BLANK_PROFILE,
  name: 'Selin Timsal',
  titles: ['Av.'],
  registryNo: '00000',
  city: 'İzmir',
  address: 'Deneme Mah. Uzlaşı Cad. No: 12/4 Konak/İzmir',
  phone: '0500 000 00 00',
  email: 'selin.timsal@example.com',
  bank: 'Örnek Bankası',
  iban: 'TR330006100519786457841326',
};

const ID_NUMBERS = {
  person: ['11111111110', '22222222220', '33333333330', '44444444440'],
  company: ['1234567890', '1111111114'],
};

/** A profile that is already filled in stays. */
export function loadPractice({ db, services }: Pick<AppCore, 'db' | 'services'>): Promise<void> {
  const today = dayOf(services.clock.now());
  return db.write(async (transaction) => {
    if (!isProfileComplete(await readProfile(transaction))) await transaction.save(profile, INVENTED_PROFILE);
    for (const invented of INVENTED_FILES) {
      const file = await writeFile(transaction, invented, services.random.uuid(), today);
      if (await findTwin(transaction, file)) throw new Refusal('Örnek büro zaten yüklü.');
      await writeParties(transaction, invented, file.id);
      const ownClauses = OWN_CLAUSES[invented.serial];
      if (ownClauses) await writeAgreement(transaction, file.id, ownClauses);
      for (const { inDays, time, remote } of invented.sessions) {
        await transaction.save(sessions, {
          ...BLANK_SESSION,
          id: derivedId(file.id, time),
          fileId: file.id,
          day: plusDays(today, inDays),
          time,
          mode: remote ? 'remote' : 'inPerson',
          place: remote ? '' : INVENTED_PROFILE.address,
        });
      }
    }
  });
}

function writeFile(
  transaction: Transaction,
  invented: InventedFile,
  id: string,
  today: Day,
): Promise<CaseFile> {
  const { serial, kind, type, subTopics, subject, assignedDaysAgo, closed, trashedDaysAgo } = invented;
  const instantOf = (daysAgo: number) => toDate(plusDays(today, -daysAgo)).toISOString();
  const assignmentDate = plusDays(today, -assignedDaysAgo);
  const year = assignmentDate.slice(0, 4);
  return transaction.save(files, {
    ...BLANK_FILE,
    id,
    fileNo: `${year}/${serial}`,
    kind,
    type,
    subTopics,
    subject,
    assignmentDate,
    createdAt: instantOf(assignedDaysAgo),
    ...(kind === 'precondition' && {
      bureau: 'İzmir',
      mediationNo: `${year}/${serial * 3}`,
      applicationDate: plusDays(assignmentDate, -1),
    }),
    ...(closed && {
      status: 'archived',
      archivedAt: instantOf(closed.daysAgo - 1),
      ending: {
        outcome: closed.outcome,
        day: plusDays(today, -closed.daysAgo),
        recordDay: plusDays(today, -closed.daysAgo),
        sentToMinistry: true,
      },
    }),
    ...(trashedDaysAgo !== undefined && { status: 'trashed', trashedAt: instantOf(trashedDaysAgo) }),
  });
}

async function writeParties(
  transaction: Transaction,
  { applicants, respondents }: InventedFile,
  fileId: string,
) {
  for (const [index, { name, capacity, lawyer }] of [...applicants, ...respondents].entries()) {
    const entityType = /A\.Ş\.|Şti\./.test(name) ? 'company' : 'person';
    await writeParty(
      transaction,
      {
        id: derivedId(fileId, name),
        fileId,
        role: index < applicants.length ? 'applicant' : 'respondent',
        name,
        capacity,
        entityType,
        idNumber: ID_NUMBERS[entityType][index] ?? '',
        address: `Örnek Mah. ${101 + index}. Sok. No: ${index + 3} Bornova/İzmir`,
        phones: [`0500 000 00 1${index}`],
        withholdingAgent: entityType === 'company',
      },
      lawyer
        ? [
            {
              id: derivedId(fileId, lawyer),
              name: lawyer,
              bar: 'İzmir',
              barNo: `000${lawyer.length}`,
              phones: ['0500 000 00 20'],
            },
          ]
        : [],
    );
  }
}
