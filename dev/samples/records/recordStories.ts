import type { RecordType } from '../../../src/content/records/documentSets';
import { GROUND_KEYS, GROUND_NAMES, GROUNDS_BY_KIND } from '../../../src/content/records/grounds';
import { claimsOf } from '../../../src/content/templates/catalogue';
import type { CaseFile, Ground, Outcome } from '../../../src/domain/caseFile';
import { deadlineOf } from '../../../src/domain/deadline';
import type { Dossier } from '../../../src/domain/dossier';
import type { PartyRole } from '../../../src/domain/party';
import { SAMPLE_DAY, sampleParty } from '../sampleDossier';
import { withAbsent, withFirstSession, type RecordOptions } from './sampleRecord';

/** What happened in an invented file, as far as one document tells it. */
interface Story extends RecordOptions {
  dossier?: Dossier;
}

/** By the suffix of the sample's name. */
type Stories = Record<string, Story>;

const idOf = ({ parties }: Dossier, role: PartyRole) =>
  parties.find((party) => party.role === role)?.id ?? '';

const withFile = (dossier: Dossier, changes: Partial<CaseFile>): Dossier => ({
  ...dossier,
  file: { ...dossier.file, ...changes },
});

const duringSuit = (dossier: Dossier) =>
  withFile(dossier, { suitCourt: 'Örnek Mahkemesi', suitNo: '2026/418' });

const VENUE_OBJECTION = {
  venueObjectionDate: SAMPLE_DAY,
  venueDocuments: 'yerleşim yeri belgesi',
  venueAnswer: 'itirazı kabul etmemiştir',
};

const withdrawalBy = (partyId: string) => ({
  withdrawingParty: partyId,
  withdrawalStage: 'müzakereler başladıktan sonra',
  withdrawalDate: SAMPLE_DAY,
  withdrawalAddressee: 'arabulucuya ve diğer tarafa',
  withdrawalManner: 'toplantıda sözlü olarak',
});

function determinationStories(dossier: Dossier): Stories {
  const impartialityDisclosure =
    'Arabulucu, başvurucunun vekiliyle 2019 yılına kadar aynı büroda çalışmıştır.';
  return {
    '': {},
    all: { dossier: duringSuit(dossier), withOptionalClauses: true, answers: { impartialityDisclosure } },
  };
}

function invitationStories(dossier: Dossier): Stories {
  const to = idOf(dossier, 'respondent');
  const parties = dossier.parties.map((party) =>
    party.id === to
      ? { ...party, entityType: 'publicBody' as const, name: 'Örnek Belediye Başkanlığı' }
      : party,
  );
  const byLink = withFirstSession(
    { ...dossier, parties },
    { mode: 'remote', place: 'https://example.com/oturum' },
  );
  const today = '2026-12-29';
  return {
    '': { to, today },
    applicant: { to: idOf(dossier, 'applicant'), today },
    lawyer: { to: 'Deniz Emsal', today },
    publicBody: { to, today, dossier: byLink },
  };
}

function firstMeetingStories(dossier: Dossier): Stories {
  const respondent = idOf(dossier, 'respondent');
  const nobody = Object.fromEntries(dossier.parties.map(({ id }) => [id, 'absent' as const]));
  return {
    '': { answers: { afterInformation: 'Müzakerelere geçildi' } },
    teleconference: {
      dossier: withFirstSession(dossier, { mode: 'remote' }),
      answers: {
        afterInformation: 'Müzakereler başka güne bırakıldı',
        nextMeetingDate: '2027-01-11',
        remoteMeans: 'görüntülü görüşme',
        identityCheck: 'kimlik belgesinin kameraya gösterilmesi',
      },
    },
    all: {
      dossier: dossier.file.kind === 'voluntary' ? duringSuit(dossier) : dossier,
      answers: {
        ...VENUE_OBJECTION,
        venueObjector: respondent,
        processStartDate: '2026-12-22',
        afterInformation: 'Müzakerelere geçilmedi',
      },
    },
    oneSide: { dossier: withAbsent(dossier, { [respondent]: 'excused' }) },
    nobody: { dossier: withAbsent(dossier, nobody) },
  };
}

function noAgreementStories(dossier: Dossier): Stories {
  const { file, parties } = dossier;
  const respondent = idOf(dossier, 'respondent');
  const on = (ground: Ground, story: Story = {}): Story => ({
    ...story,
    outcome: 'noAgreement',
    answers: { [GROUND_KEYS[file.kind]]: GROUND_NAMES[ground], ...story.answers },
  });
  const told = (account: string) => ({ contactAttempts: parties.map(({ id }) => ({ party: id, account })) });
  const invited = told('29.12.2026: davet mektubu postayla gönderildi, 31.12.2026 tarihinde teslim edildi.');

  const byGround: Partial<Record<Ground, Story>> = {
    absence: { dossier: withAbsent(dossier, { [respondent]: 'excused' }), answers: invited },
    notReached: {
      dossier: withAbsent(dossier, { [respondent]: 'notReached' }),
      answers: told(
        '29.12.2026: telefonla arandı, hat kapalıydı. 30.12.2026: mektup gönderildi, iade edildi.',
      ),
    },
    respondentWithdrew: { answers: withdrawalBy(respondent) },
    periodOver: {
      dossier: withFile(dossier, { extended: true }),
      today: deadlineOf({ ...file, extended: true }) ?? SAMPLE_DAY,
    },
    unfit: {
      answers: { unfitnessGround: 'tarafların uyuşmazlık konusu üzerinde serbestçe tasarruf edememesi' },
    },
    mistakenEntry: {
      dossier: { ...dossier, sessions: [] },
      answers: { entryMistake: 'başvurunun başka bir uyuşmazlık türünde açılması' },
    },
    duplicateEntry: { dossier: { ...dossier, sessions: [] }, answers: { earlierFile: '2026/49087' } },
  };
  const nobodyCame = withAbsent(
    dossier,
    Object.fromEntries(parties.map(({ id }) => [id, 'absent' as const])),
  );

  return {
    noAgreement: on('talksFailed'),
    ...Object.fromEntries(
      GROUNDS_BY_KIND[file.kind]
        .slice(1)
        .map((ground) => [`noAgreement-${ground}`, on(ground, byGround[ground])]),
    ),
    'noAgreement-nobody': on('absence', { dossier: nobodyCame, answers: invited }),
    'noAgreement-all': on('talksFailed', {
      withOptionalClauses: true,
      values: {
        signing: {
          kind: 'signing',
          methods: { [idOf(dossier, 'applicant')]: 'none', 'Deniz Emsal': 'none' },
        },
      },
      answers: {
        missingSignatureReason: 'imzadan kaçınılması',
        expertAttendee: 'mali müşavir Orhan Temsili',
        requestedStatement: 'Taraflar, yazışmaların yukarıdaki adreslere yapılmasını istemiştir.',
        noticeMeans: 'posta',
      },
    }),
  };
}

function finalStories(dossier: Dossier): Stories {
  const [first, ...rest] = claimsOf(dossier.file).map((claim) => ({ claim }));
  const partial: Story = {
    outcome: 'partialAgreement',
    answers: { settledClaims: [first ?? null], openMatters: rest },
  };
  const outsider = sampleParty(['sevgi', 'respondent', null], dossier.parties.length);
  const objection = { ...VENUE_OBJECTION, venueObjector: idOf(dossier, 'respondent') };
  const venue: Stories = {
    lackOfAuthority: {
      outcome: 'lackOfAuthority',
      today: '2027-01-15',
      answers: {
        ...objection,
        venueStage: 'Mahkeme itirazı kabul etti',
        rulingCourt: 'İzmir 3. Sulh Hukuk Mahkemesi',
        rulingDate: '2027-01-13',
        rulingNo: 'E. 2027/12, K. 2027/9',
        competentBureau: 'Manisa',
      },
    },
    'agreement-reassigned': {
      outcome: 'agreement',
      dossier: withFile(dossier, { assignmentDate: '2027-01-05' }),
      answers: { venueObjectionDate: '2026-12-29' },
    },
    'lackOfAuthority-awaitingRuling': {
      outcome: 'lackOfAuthority',
      answers: { ...objection, venueStage: 'Mahkemeye gönderilecek' },
    },
  };

  return {
    agreement: { outcome: 'agreement' },
    partialAgreement: partial,
    'partialAgreement-severalParties': {
      ...partial,
      dossier: withAbsent({ ...dossier, parties: [...dossier.parties, outsider] }, { sevgi: 'absent' }),
      answers: {
        ...partial.answers,
        contactAttempts: [{ party: 'sevgi', account: '29.12.2026: telefonla görüşüldü ve davet edildi.' }],
      },
    },
    ...noAgreementStories(dossier),
    withdrawal: { outcome: 'withdrawal', answers: withdrawalBy(idOf(dossier, 'applicant')) },
    ...(dossier.file.kind === 'precondition' && venue),
  };
}

function receiptStories(dossier: Dossier): Stories {
  const ended = (outcome: Outcome) =>
    withFile(dossier, { ending: { outcome, day: SAMPLE_DAY, recordDay: SAMPLE_DAY, sentToMinistry: false } });
  const today = '2027-01-11';
  const answers = { receiptDate: '2027-01-08', receiptNo: 'SMM2027000000012', ministryFee: 6000 };
  const profile = { ...dossier.profile, publicServant: true };
  return {
    '': { dossier: ended('noAgreement'), today, answers },
    publicServant: { dossier: { ...ended('noAgreement'), profile }, today, answers: { ministryFee: 6000 } },
    ...(dossier.file.type === 'consumer' && {
      consumersShare: { dossier: ended('agreement'), today, answers: { ...answers, ministryFee: 3000 } },
    }),
  };
}

export const STORIES: Record<RecordType, (dossier: Dossier) => Stories> = {
  determinationRecord: determinationStories,
  informationRecord: firstMeetingStories,
  invitationLetter: invitationStories,
  firstSessionRecord: firstMeetingStories,
  finalRecord: finalStories,
  receiptCoverLetter: receiptStories,
};
