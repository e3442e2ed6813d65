import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { GradientScreen } from '../../components/GradientScreen';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { Agenda } from '../../domain/agenda';
import type { Day } from '../../domain/day';
import { monthOf } from '../../domain/month';
import { useAgenda, useNearestDeadlines } from '../../stores/calendarQueries';
import { useToday } from '../../stores/nowStore';
import type { CalendarViewProps } from './calendarView';
import { DayHeading } from './DayHeading';
import { DueCard } from './DueCard';
import { MonthGrid } from './MonthGrid';
import { SessionCard } from './SessionCard';

const COMING_DEADLINES = 5;

export function MonthView({ header, day, onSelect, onAddSession }: CalendarViewProps) {
  const month = monthOf(day);
  const days = useAgenda(month.first, month.last);
  return (
    <GradientScreen header={header}>
      <MonthGrid
        month={month}
        days={days.status === 'ready' ? days.data : null}
        selected={day}
        onSelect={onSelect}
      />
      <DayHeading day={day} onAddSession={onAddSession} />
      <Loaded from={days}>{(loaded) => <AgendaCards agenda={loaded.get(day)} />}</Loaded>
      <ComingDeadlines shownDay={day} />
    </GradientScreen>
  );
}

function AgendaCards({ agenda }: { agenda: Agenda | undefined }) {
  const { t } = useTranslation();
  if (!agenda) {
    return (
      <Card style={layout.row}>
        <Icon name="calendar-clear-outline" ink="secondary" size={18} />
        <Text variant="caption" ink="secondary" style={layout.shrink}>
          {t('calendar.emptyDay')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      {agenda.deadlines.map((deadline) => (
        <DueCard key={deadline.fileId} deadline={deadline} />
      ))}
      {agenda.sessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
    </>
  );
}

function ComingDeadlines({ shownDay }: { shownDay: Day }) {
  const { t } = useTranslation();
  const nearest = useNearestDeadlines(useToday(), COMING_DEADLINES);
  const deadlines = nearest.status === 'ready' ? nearest.data.filter(({ day }) => day !== shownDay) : [];
  if (deadlines.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('calendar.comingDeadlines')} />
      <AgendaCards agenda={{ deadlines, sessions: [] }} />
    </>
  );
}
