import type { RecordType } from '../../content/records/documentSets';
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
import { answersBeyond } from './sharedAnswers';

export function recordKind(type: RecordType): DraftKind<RenderedRecord> {
  return {
    numbered: isNumbered(type),
    needsBothSides: true,
    confirmedKeys: CONFIRMED_KEYS[type],
    known: [...answersBeyond(type), ...(KNOWN_VALUES[type] ?? [])],
    seed: (document, { clauses }) => seedRecord(type, document, clauses),
    render: (source, { outcome }) => renderRecord(source, { type, outcome }),
    body: recordBody,
    positionForNewClause: positionBeforeClosing,
    findings: checkRecord,
    signers: ({ signers }) => signers,
    offeredClauses: offeredRecordClauses,
    onGenerated: type === 'finalRecord' ? endFile : undefined,
  };
}
