import { titleOpening } from '../../content/documentWords';
import { DOCUMENT_NAMES } from '../../content/names';
import { upperTr } from '../../domain/turkishText';
import { dayIn, optionIn, textIn } from '../../domain/value';
import type { DocumentBody } from '../documentBody';
import { numberedClauseBlocks } from '../layout/clauseBlocks';
import { fieldBlock } from '../layout/fieldBlock';
import {
  dayAndPlaceFields,
  disputeBlock,
  fileBlock,
  mediatorBlock,
  partiesBlock,
  startFields,
} from '../layout/headerBlocks';
import { spaced, titleBlocks } from '../layout/paragraphs';
import { signatureBlocks } from '../layout/signatureBlocks';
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
        ...startFields(file, dayIn(valueOf('processStartDate'))),
        ...dayAndPlaceFields(dayIn(valueOf('agreementDate')), textIn(valueOf('agreementPlace'))),
        { label: 'Sonuç', value: upperTr(optionIn(valueOf('agreementExtent')) ?? '') },
      ]),
      ...clauses.map(numberedClauseBlocks),
      signatureBlocks(signers),
    ]),
  };
}
