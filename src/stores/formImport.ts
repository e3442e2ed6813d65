import { useCallback } from 'react';
import { files, findTwin } from '../db/files';
import type { Reader } from '../db/sql';
import { plainText } from '../documents/plainText';
import type { ApplicationForm } from '../domain/applicationForm/applicationForm';
import { readApplicationForm } from '../domain/applicationForm/readApplicationForm';
import type { CaseFile } from '../domain/caseFile';
import { i18n } from '../i18n';
import type { AppCore } from './appCore';
import { Refusal } from './describeFailure';
import { pickUdf } from './documents/pickUdf';
import { insertFile, type NewFile } from './fileActions';
import { insertParties, type NewParty } from './partyActions';
import { useLiveQuery } from './useLiveQuery';

const TABLES = [files];

function formIn(text: string): ApplicationForm {
  const reading = readApplicationForm(text);
  if (!reading.ok) throw new Refusal(i18n.t(`formImport.refusal.${reading.reason}`));
  return reading.form;
}

/** Null if the mediator backs out. */
export async function pickApplicationForm(app: AppCore): Promise<ApplicationForm | null> {
  const udf = await pickUdf(app);
  return udf && formIn(plainText(udf.body));
}

export async function pasteApplicationForm({ services }: AppCore): Promise<ApplicationForm> {
  const text = await services.clipboard.paste();
  if (text.trim() === '') throw new Refusal(i18n.t('formImport.refusal.nothingCopied'));
  return formIn(text);
}

/** The file that already has this number at this bureau. */
export function useFileNumbered(fileNo: string, bureau: string): CaseFile | null {
  const query = useCallback(
    (reader: Reader) => findTwin(reader, { id: '', fileNo, bureau }),
    [fileNo, bureau],
  );
  const twin = useLiveQuery(TABLES, query);
  return twin.status === 'ready' ? twin.data : null;
}

export function importFile(
  { db, services }: AppCore,
  fields: Omit<NewFile, 'id'>,
  parties: readonly NewParty[],
): Promise<CaseFile> {
  return db.write(async (transaction) => {
    const file = await insertFile(
      transaction,
      { ...fields, id: services.random.uuid() },
      services.clock.now(),
    );
    await insertParties(transaction, file, parties, services.random);
    return file;
  });
}
