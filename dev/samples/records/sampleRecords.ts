import { DOCUMENT_SETS } from '../../../src/content/records/documentSets';
import type { RenderedRecord } from '../../../src/documents/records/renderRecord';
import {
  FILE_KINDS,
  OUTCOMES,
  type CaseFile,
  type DisputeType,
  type FileKind,
} from '../../../src/domain/caseFile';
import type { Dossier } from '../../../src/domain/dossier';
import { sampleDossier } from '../sampleDossier';
import { SCENARIOS } from '../values';
import { STORIES } from './recordStories';
import { sampleRecord, withFirstSession } from './sampleRecord';

/** What each type's invented file is about. Each has several claims, so that it can end in a partial agreement. */
export const MATTERS: Record<DisputeType, { subTopic: string; claims: string[] }> = {
  rent: { subTopic: 'rentArrears', claims: ['kira alacağı', 'gecikme faizi'] },
  labour: { subTopic: 'severanceNotice', claims: [] },
  commercial: { subTopic: 'invoiceAccount', claims: ['fatura alacağı', 'temerrüt faizi'] },
  consumer: { subTopic: 'goodsRefund', claims: ['satış bedelinin iadesi', 'taşıma gideri'] },
  coownership: { subTopic: 'shareBuyout', claims: ['ortaklığın giderilmesi', 'ecrimisil'] },
  family: { subTopic: 'divorceDamages', claims: ['maddi tazminat', 'manevi tazminat'] },
  agricultural: { subTopic: 'producePayment', claims: ['ürün bedeli', 'gecikme faizi'] },
  other: { subTopic: 'instalments', claims: ['ödünç alacağı', 'gecikme faizi'] },
};

/** Everyone came to its one session, at the mediator's office. */
export function recordDossier(kind: FileKind, type: DisputeType, changes: Partial<CaseFile> = {}): Dossier {
  const { subTopic, claims } = MATTERS[type];
  const { parties, subject = '' } = { ...SCENARIOS[type], ...SCENARIOS[type].bySubTopic[subTopic] };
  const dossier = sampleDossier({ kind, type, subject, claims, subTopics: [subTopic], ...changes }, parties);
  return withFirstSession(dossier, { place: dossier.profile.address });
}

interface SampleRecord {
  /** `precondition-labour-finalRecord-noAgreement` */
  name: string;
  record: RenderedRecord;
}

/** Each record and letter of both kinds, and each outcome; with `everyBranch`, each ground and variant too. */
export function sampleRecords(type: DisputeType, { everyBranch = false } = {}): SampleRecord[] {
  const isWanted = (suffix: string) =>
    everyBranch || suffix === '' || OUTCOMES.some((outcome) => outcome === suffix);

  return FILE_KINDS.flatMap((kind) => {
    const dossier = recordDossier(kind, type);
    return DOCUMENT_SETS[kind]
      .filter((docType) => docType !== 'agreement')
      .flatMap((docType) =>
        Object.entries(STORIES[docType](dossier))
          .filter(([suffix]) => isWanted(suffix))
          .map(([suffix, story]) => ({
            name: [kind, type, docType, suffix].filter(Boolean).join('-'),
            record: sampleRecord(docType, story.dossier ?? dossier, story),
          })),
      );
  });
}
