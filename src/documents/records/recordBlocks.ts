import { KIND_NAMES } from '../../content/names';
import type { RecordType } from '../../content/records/documentSets';
import { MEETING_MODES } from '../../content/records/recordWords';
import type { CaseFile } from '../../domain/caseFile';
import { formatDay } from '../../domain/day';
import { capitalise } from '../../domain/turkishText';
import type { Block } from '../documentBody';
import { lineBlocks, numberedClauseBlocks } from '../layout/clauseBlocks';
import type { HeaderField } from '../layout/fieldBlock';
import { titleBlocks } from '../layout/paragraphs';
import { dottedBlank } from '../values/dottedBlank';
import type { RenderedRecord } from './renderRecord';

export function recordTitle({ kind }: CaseFile, name: string): Block[] {
  return titleBlocks(`${KIND_NAMES[kind]} arabuluculuk`, name);
}

/** The long list of explanations reads best under headings; the other documents are plain paragraphs. */
export function isNumbered(type: RecordType): boolean {
  return type === 'informationRecord' || type === 'firstSessionRecord';
}

export function clauseSections({ type, clauses }: RenderedRecord): Block[][] {
  return clauses.map((clause) =>
    isNumbered(type) ? numberedClauseBlocks(clause) : lineBlocks(clause.lines),
  );
}

export function firstMeetingFields({ type, meetings }: RenderedRecord): HeaderField[] {
  const session = meetings[0]?.session;
  if (!session) return [{ label: 'Toplantı', value: dottedBlank('Tarih, saat ve yer') }];

  const link = type === 'invitationLetter' ? session.place : null;
  return [
    { label: 'Toplantı tarihi ve saati', value: `${formatDay(session.day)}, ${session.time}` },
    { label: 'Toplantı biçimi', value: capitalise(MEETING_MODES[session.mode]) },
    session.mode === 'remote'
      ? { label: 'Bağlantı', value: link }
      : { label: 'Toplantı yeri', value: session.place },
  ];
}
