import { useCallback } from 'react';
import type { Result } from '../../content/records/recordWords';
import { documentVersions } from '../../db/documentVersions';
import { files } from '../../db/files';
import type { Reader } from '../../db/sql';
import { findRow } from '../../db/table';
import { resultOf } from '../../documents/records/resultOf';
import type { CaseFile } from '../../domain/caseFile';
import { useLiveQuery, type Loadable } from '../useLiveQuery';
import { resultAnswers } from './sharedAnswers';

interface FileResult {
  file: CaseFile;
  /** Null until the file has ended. */
  result: Result | null;
}

/** A final record that is generated again can change the ground and leave the file as it was. */
const TABLES = [files, documentVersions];

async function readFileResult(reader: Reader, fileId: string): Promise<FileResult | null> {
  const file = await findRow(reader, files, fileId);
  const answers = await resultAnswers.read(reader, fileId);
  return (
    file && { file, result: file.ending && resultOf(file.ending.outcome, file.kind, (key) => answers[key]) }
  );
}

export function useFileResult(fileId: string): Loadable<FileResult | null> {
  const query = useCallback((reader: Reader) => readFileResult(reader, fileId), [fileId]);
  return useLiveQuery(TABLES, query);
}
