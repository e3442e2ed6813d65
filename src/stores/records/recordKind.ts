import type { RecordType } from '../../content/records/documentSets';
import { SETS_BY_RECORD } from '../../content/records/recordSets';
import { checkRecord } from '../../documents/records/checkRecord';
import { CONFIRMED_KEYS } from '../../documents/records/questionsOf';
import { isNumbered } from '../../documents/records/recordBlocks';
import { recordBody } from '../../documents/records/recordBody';
import {
  offeredRecordClauses,
  positionBeforeClosing,
  seedRecord,
} from '../../documents/records/recordClauses';
import { renderRecord, type RenderedRecord } from '../../documents/records/renderRecord';
import type { DraftKind } from '../drafts/draftKind';
import { endFile } from './endingActions';
import { KNOWN_VALUES } from './knownValues';
import { refuseOtherKind } from './refuseOtherKind';
import { answersOutside } from './sharedAnswers';

export function recordKind(type: RecordType): DraftKind<RenderedRecord> {
  const hasOffers = SETS_BY_RECORD[type].some(({ clauses }) => clauses.some(({ optional }) => optional));
  return {
    numbered: isNumbered(type),
    needsBothSides: true,
    confirmedKeys: CONFIRMED_KEYS[type],
    known: [...(KNOWN_VALUES[type] ?? []), answersOutside(type)],
    seed: (document, { clauses }) => seedRecord(type, document, clauses),
    render: (source, { outcome }) => renderRecord(source, { type, outcome }),
    body: recordBody,
    positionForNewClause: positionBeforeClosing,
    findings: checkRecord,
    signers: ({ signers }) => signers,
    offeredClauses: hasOffers ? offeredRecordClauses : undefined,
    async onGenerated(transaction, record) {
      refuseOtherKind(record);
      if (type === 'finalRecord') await endFile(transaction, record);
    },
  };
}
