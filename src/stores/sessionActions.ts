import { sessions } from '../db/sessions';
import { findRow } from '../db/table';
import { BLANK_SESSION } from '../domain/blankRows';
import type { Session } from '../domain/session';
import { i18n } from '../i18n';
import type { AppCore } from './appCore';
import { showToast } from './toastStore';

type SessionFields = Pick<Session, 'id' | 'fileId' | 'day' | 'time'> & Partial<Session>;

export function saveSession({ db }: AppCore, fields: SessionFields): Promise<Session> {
  return db.write(async (transaction) => {
    const base = (await findRow(transaction, sessions, fields.id)) ?? BLANK_SESSION;
    return transaction.save(sessions, { ...base, ...fields });
  });
}

export async function removeSession(app: AppCore, sessionId: string): Promise<void> {
  const undo = await app.db.write(async (transaction) => {
    const session = await findRow(transaction, sessions, sessionId);
    if (!session) return undefined;
    await transaction.remove(sessions, sessionId);
    return () => saveSession(app, session);
  });
  showToast(app, { message: i18n.t('sessions.removed'), undo });
}
