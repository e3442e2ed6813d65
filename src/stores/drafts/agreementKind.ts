import { conflictsIn } from '../../content/templates/catalogue';
import { positionForNewClause } from '../../documents/agreement/addClause';
import { agreementBody } from '../../documents/agreement/agreementBody';
import { offeredClauses } from '../../documents/agreement/offeredClauses';
import { renderAgreement, valuesToStore, type Agreement } from '../../documents/agreement/renderAgreement';
import { searchLibrary } from '../../documents/agreement/searchLibrary';
import { seedAgreement } from '../../documents/agreement/seedAgreement';
import { ofKind } from '../../domain/value';
import { i18n } from '../../i18n';
import type { DraftKind, Remark } from './draftKind';

function conflicts({ dossier }: Agreement): Remark[] {
  return conflictsIn(dossier.file).map(([first, second]) => ({
    level: 'warning',
    text: i18n.t('drafts.conflict', { first: first.name, second: second.name }),
  }));
}

function signingEffect({ enforceability, valueOf }: Agreement): string {
  const court = ofKind('text', valueOf('annotationCourt'))?.text;
  return i18n.t(`drafts.enforceability.${enforceability}`, { court });
}

export const agreementKind: DraftKind<Agreement> = {
  numbered: true,
  needsBothSides: true,
  confirmedKeys: ['agreementDate', 'agreementPlace'],
  known: [],
  seed: seedAgreement,
  render: renderAgreement,
  body: agreementBody,
  positionForNewClause,
  remarks: conflicts,
  signers: ({ signers }) => signers,
  signingEffect,
  offeredClauses,
  searchLibrary,
  valuesToStore,
};
