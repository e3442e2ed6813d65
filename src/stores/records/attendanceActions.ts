import { sessions } from '../../db/sessions';
import { findRow } from '../../db/table';
import type { Attendance, Session } from '../../domain/session';
import type { AppCore } from '../appCore';

/** By party id. Null takes an answer back. */
type Answers = Record<string, Attendance | null>;

function changeAttendance(
  { db }: AppCore,
  sessionId: string,
  answer: (stored: Session['attendance']) => Answers,
) {
  return db.write(async (transaction) => {
    const attendance = { ...(await findRow(transaction, sessions, sessionId))?.attendance };
    for (const [partyId, given] of Object.entries(answer(attendance))) {
      if (given) attendance[partyId] = given;
      else delete attendance[partyId];
    }
    return transaction.update(sessions, sessionId, { attendance });
  });
}

export function saveAttendance(app: AppCore, sessionId: string, answers: Answers): Promise<Session> {
  return changeAttendance(app, sessionId, () => answers);
}

/** An excuse is saved a moment after it is typed, and must not undo an answer given in that moment. */
export function saveExcuse(
  app: AppCore,
  sessionId: string,
  partyId: string,
  excuse: string,
): Promise<Session> {
  return changeAttendance(app, sessionId, ({ [partyId]: stored }) =>
    stored?.presence === 'excused' ? { [partyId]: { ...stored, excuse } } : {},
  );
}
