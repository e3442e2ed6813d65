import type { DocumentType } from '../domain/caseDocument';
import type { DisputeType, FileKind, Outcome } from '../domain/caseFile';
import type { PartyRole, RepresentativeKind } from '../domain/party';
import type { SessionMode } from '../domain/session';

// The profession's words for the app's enums. Screens and documents use the same ones.

export const KIND_NAMES: Record<FileKind, string> = { precondition: 'Dava şartı', voluntary: 'İhtiyari' };

export const TYPE_NAMES: Record<DisputeType, { full: string; short: string }> = {
  rent: { full: 'Kira ve kat mülkiyeti', short: 'Kira' },
  labour: { full: 'İşçi–işveren', short: 'İşçi–işveren' },
  commercial: { full: 'Ticari', short: 'Ticari' },
  consumer: { full: 'Tüketici', short: 'Tüketici' },
  coownership: { full: 'Ortaklığın giderilmesi', short: 'Ortaklık' },
  family: { full: 'Aile', short: 'Aile' },
  agricultural: { full: 'Tarım', short: 'Tarım' },
  other: { full: 'Diğer', short: 'Diğer' },
};

export const ROLE_NAMES: Record<PartyRole, string> = {
  applicant: 'Başvurucu',
  respondent: 'Karşı taraf',
  signer: 'İmzayla katılan',
};

export const REPRESENTATIVE_NAMES: Record<RepresentativeKind, string> = {
  lawyer: 'Avukat',
  legalRepresentative: 'Kanuni temsilci',
  companyOfficer: 'Şirket yetkilisi',
  authorisedEmployee: 'Yetkili çalışan',
  commissionMember: 'Komisyon üyesi',
};

export const SESSION_MODE_NAMES: Record<SessionMode, string> = {
  inPerson: 'Yüz yüze',
  remote: 'Telekonferans',
  mixed: 'Karma',
};

export const OUTCOME_NAMES: Record<Outcome, string> = {
  agreement: 'Anlaşma',
  partialAgreement: 'Kısmi anlaşma',
  noAgreement: 'Anlaşamama',
  withdrawal: 'Vazgeçme',
  lackOfAuthority: 'Yetkisizlik',
};

export const DOCUMENT_NAMES: Record<DocumentType, string> = {
  determinationRecord: 'Arabulucu Belirleme Tutanağı',
  informationRecord: 'Bilgilendirme Tutanağı',
  invitationLetter: 'Davet Mektubu',
  firstSessionRecord: 'İlk Oturum ve Bilgilendirme Tutanağı',
  finalRecord: 'Son Tutanak',
  agreement: 'Anlaşma Belgesi',
  receiptCoverLetter: 'Makbuz Üst Yazısı',
};
