import { idNumberProblem } from '../../domain/idNumber';
import { i18n } from '../../i18n';
import { partySchema } from '../parties/partyForm';
import type { ImportedParty } from './importedParties';

interface Remark {
  text: string;
  /** The file cannot be created until it is mended. */
  blocks: boolean;
}

export interface PartyReview {
  party: ImportedParty;
  /** What the mediator should look at. */
  remarks: Remark[];
}

export function reviewParty(party: ImportedParty): PartyReview {
  const { data, error } = partySchema.safeParse(party);
  const fault = error?.issues[0]?.message;
  const idProblem = idNumberProblem(data?.idNumber ?? party.idNumber);

  const remarks: Remark[] = [];
  if (fault) remarks.push({ text: fault, blocks: true });
  if (party.flagged && party.note)
    remarks.push({ text: i18n.t('formImport.party.clerksNote', { note: party.note }), blocks: false });
  if (idProblem) remarks.push({ text: i18n.t(`formImport.party.idProblem.${idProblem}`), blocks: false });
  return { party, remarks };
}
