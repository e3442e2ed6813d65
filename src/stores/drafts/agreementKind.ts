import { positionForNewClause } from '../../documents/agreement/addClause';
import { agreementBody } from '../../documents/agreement/agreementBody';
import { offeredClauses } from '../../documents/agreement/offeredClauses';
import { renderAgreement, valuesToStore, type Agreement } from '../../documents/agreement/renderAgreement';
import { searchLibrary } from '../../documents/agreement/searchLibrary';
import { seedAgreement } from '../../documents/agreement/seedAgreement';
import { checkAgreement } from '../../documents/checks/checkAgreement';
import { withoutOverruledFee } from '../../documents/fees/feeClauseValues';
import { textIn } from '../../domain/value';
import { i18n } from '../../i18n';
import { feeInAgreement } from '../fees/knownFees';
import { answersOutside, scopeInFinalRecord, startInInformationRecord } from '../records/sharedAnswers';
import type { DraftKind } from './draftKind';

function signingEffect({ enforceability, valueOf }: Agreement): string {
  const court = textIn(valueOf('annotationCourt')) ?? '';
  return i18n.t(`drafts.enforceability.${enforceability}`, { court });
}

export const agreementKind: DraftKind<Agreement> = {
  numbered: true,
  needsBothSides: true,
  confirmedKeys: ['agreementDate', 'agreementPlace'],
  known: [startInInformationRecord, answersOutside('agreement'), scopeInFinalRecord, feeInAgreement],
  seed: seedAgreement,
  render: (source) => renderAgreement(withoutOverruledFee(source)),
  body: agreementBody,
  positionForNewClause,
  findings: checkAgreement,
  signers: ({ signers }) => signers,
  signingEffect,
  offeredClauses,
  searchLibrary,
  valuesToStore,
};
