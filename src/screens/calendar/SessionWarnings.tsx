import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { CaseFile } from '../../domain/caseFile';
import { formatDay, plusDays, timeOf } from '../../domain/day';
import { runningDeadlineOf } from '../../domain/deadline';
import { endOf, sessionsOverlap, type SessionSlot } from '../../domain/sessionsOverlap';
import { useAgenda } from '../../stores/calendarQueries';
import { HolidayNotice } from './HolidayNotice';

interface SessionWarningsProps {
  file: CaseFile;
  sessionId: string;
  slot: SessionSlot;
}

/** What the mediator should know of the time that they are picking. None of it stops the save. */
export function SessionWarnings({ file, sessionId, slot }: SessionWarningsProps) {
  const { t } = useTranslation();
  const deadline = runningDeadlineOf(file);
  // A session can run past midnight, though never for more than a day.
  const nearDays = useAgenda(plusDays(slot.day, -1), plusDays(slot.day, 1));
  const near =
    nearDays.status === 'ready' ? [...nearDays.data.values()].flatMap(({ sessions }) => sessions) : [];
  const overlapping = near.filter((other) => other.id !== sessionId && sessionsOverlap(slot, other));

  return (
    <>
      {deadline !== null && slot.day > deadline && (
        <Notice
          tone="red"
          text={t('calendar.sessionWarnings.afterDeadline', { deadline: formatDay(deadline) })}
        />
      )}
      {overlapping.map((other) => (
        <Notice
          key={other.id}
          text={t('calendar.sessionWarnings.overlap', {
            fileNo: other.fileNo,
            from: other.time,
            to: timeOf(endOf(other)),
          })}
        />
      ))}
      <HolidayNotice day={slot.day} />
    </>
  );
}
