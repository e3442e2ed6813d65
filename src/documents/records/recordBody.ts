import { DOCUMENT_NAMES, OUTCOME_NAMES } from '../../content/names';
import type { RecordType } from '../../content/records/documentSets';
import { UNPAID_GROUNDS } from '../../content/records/grounds';
import { resultName } from '../../content/records/result';
import { BEFORE_TALKS } from '../../content/records/withdrawal';
import { claimsOf } from '../../content/templates/catalogue';
import { upperTr } from '../../domain/turkishText';
import { dayIn, optionIn, textIn } from '../../domain/value';
import type { Block, DocumentBody } from '../documentBody';
import { fieldBlock, type HeaderField } from '../layout/fieldBlock';
import {
  dayAndPlaceFields,
  dayField,
  disputeBlock,
  fileBlock,
  mediatorBlock,
  partiesBlock,
  startFields,
} from '../layout/headerBlocks';
import { spaced } from '../layout/paragraphs';
import { signatureBlocks } from '../layout/signatureBlocks';
import { dottedBlank } from '../values/dottedBlank';
import { claimsIn } from './claimLists';
import { invitationSections, receiptSections } from './letterSections';
import { hadTalks } from './minutesOfTalks';
import { partiesIn } from './partyLists';
import { clauseSections, firstMeetingFields, recordTitle } from './recordBlocks';
import type { RenderedRecord } from './renderRecord';

const ROOM_FOR_A_DATE = 'İmza tarihi: …/…/……';

function drawingUpFields({ valueOf }: RenderedRecord): HeaderField[] {
  return dayAndPlaceFields(dayIn(valueOf('recordDate')), textIn(valueOf('recordPlace')));
}

function signatures({ signers, clauses }: RenderedRecord): Block[] {
  const signedLater = clauses.some(({ originKey }) => originKey === 'recordClosing.lateSigning');
  const withDates = signers.map((signer) => ({
    ...signer,
    detail: `${signer.detail}\n${ROOM_FOR_A_DATE}`.trim(),
  }));
  return signatureBlocks(signedLater ? withDates : signers);
}

/** Practice tells no agreement after talks from none without them. */
function noAgreementHeading({ result, meetings, values }: RenderedRecord): string {
  if (!result?.ground) return `${OUTCOME_NAMES.noAgreement}, ${dottedBlank('Sebebi')}`;

  const leftBeforeTalks = optionIn(values.withdrawalStage) === BEFORE_TALKS;
  const talked = result.ground === 'talksFailed' || (meetings.some(hadTalks) && !leftBeforeTalks);
  return talked ? 'Görüşme sonunda anlaşamama' : 'Görüşme yapılmadan anlaşamama';
}

function resultHeading(record: RenderedRecord): string {
  const { result, source, values } = record;
  if (!result) return '';
  if (result.outcome === 'noAgreement' && !UNPAID_GROUNDS.includes(result.ground))
    return noAgreementHeading(record);

  const withdrawing = partiesIn(values.withdrawingParty, source.dossier.parties);
  const byApplicant = withdrawing.length > 0 && withdrawing.every(({ role }) => role === 'applicant');
  if (!byApplicant) return resultName(result);
  return withdrawing.length > 1 ? 'Başvurucuların vazgeçmesi' : 'Başvurucunun vazgeçmesi';
}

function determinationSections(record: RenderedRecord): Block[][] {
  const { dossier } = record.source;
  return [
    recordTitle(dossier.file, DOCUMENT_NAMES.determinationRecord),
    partiesBlock(dossier),
    disputeBlock(dossier.file, claimsOf(dossier.file)),
    fieldBlock(drawingUpFields(record)),
    ...clauseSections(record),
    signatures(record),
  ];
}

function underFullHeader(
  record: RenderedRecord,
  title: string,
  claims: string[],
  lastFields: HeaderField[],
): Block[][] {
  const { dossier } = record.source;
  const { file } = dossier;
  return [
    recordTitle(file, title),
    fileBlock(file),
    mediatorBlock(dossier.profile),
    partiesBlock(dossier),
    disputeBlock(file, claims),
    fieldBlock([...startFields(file, dayIn(record.values.processStartDate)), ...lastFields]),
    ...clauseSections(record),
    signatures(record),
  ];
}

function firstMeetingSections(record: RenderedRecord): Block[][] {
  return underFullHeader(record, DOCUMENT_NAMES[record.type], claimsOf(record.source.dossier.file), [
    ...firstMeetingFields(record),
    ...drawingUpFields(record),
  ]);
}

function finalSections(record: RenderedRecord): Block[][] {
  const { result, values, valueOf } = record;
  const lists = [values.disputedClaims, values.fullyAgreedClaims, values.settledClaims, values.openMatters];
  const title = `${DOCUMENT_NAMES.finalRecord}${result ? ` (${resultName(result)})` : ''}`;
  return underFullHeader(
    record,
    title,
    [...new Set(lists.flatMap(claimsIn))],
    [
      dayField('Sürecin bittiği tarih', dayIn(valueOf('processEndDate'))),
      ...drawingUpFields(record),
      { label: 'Sonuç', value: upperTr(resultHeading(record)) },
    ],
  );
}

const SECTIONS: Record<RecordType, (record: RenderedRecord) => Block[][]> = {
  determinationRecord: determinationSections,
  informationRecord: firstMeetingSections,
  invitationLetter: invitationSections,
  firstSessionRecord: firstMeetingSections,
  finalRecord: finalSections,
  receiptCoverLetter: receiptSections,
};

export function recordBody(record: RenderedRecord): DocumentBody {
  return { blocks: spaced(SECTIONS[record.type](record)) };
}
