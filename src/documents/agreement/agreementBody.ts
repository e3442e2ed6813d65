import { titleOpening } from '../../content/documentWords';
import { DOCUMENT_NAMES } from '../../content/names';
import { upperTr } from '../../domain/turkishText';
import { ofKind } from '../../domain/value';
import type { DocumentBody } from '../documentBody';
import { numberedClauseBlocks } from '../layout/clauseBlocks';
import { fieldBlock } from '../layout/fieldBlock';
import {
  dayField,
  disputeBlock,
  fileBlock,
  mediatorBlock,
  partiesBlock,
  startFields,
} from '../layout/headerBlocks';
import { spaced, titleBlocks } from '../layout/paragraphs';
import { signatureBlocks } from '../layout/signatureBlocks';
import { dottedBlank } from '../values/dottedBlank';
import type { Agreement } from './renderAgreement';
import { textsInColumn } from './scopeValues';

export function agreementBody({ dossier, clauses, signers, values, valueOf }: Agreement): DocumentBody {
  const { file, profile } = dossier;
  const claims = [valueOf('settledClaims'), values.openMatters].flatMap((list) =>
    textsInColumn(list, 'claim'),
  );

  return {
    blocks: spaced([
      titleBlocks(titleOpening(file), `Arabuluculuk ${DOCUMENT_NAMES.agreement}`),
      fileBlock(file),
      mediatorBlock(profile),
      partiesBlock(dossier),
      disputeBlock(file, claims),
      fieldBlock([
        ...startFields(file, ofKind('date', valueOf('processStartDate'))?.day),
        dayField('Düzenlendiği tarih', ofKind('date', valueOf('agreementDate'))?.day),
        {
          label: 'Düzenlendiği yer',
          value: ofKind('text', valueOf('agreementPlace'))?.text ?? dottedBlank('Yer'),
        },
        { label: 'Sonuç', value: upperTr(ofKind('choice', valueOf('agreementExtent'))?.option ?? '') },
      ]),
      ...clauses.map(numberedClauseBlocks),
      signatureBlocks(signers),
    ]),
  };
}
