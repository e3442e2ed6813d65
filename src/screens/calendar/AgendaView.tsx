import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Loaded } from '../../components/Loaded';
import { useBottomClearance } from '../../components/useBottomClearance';
import type { Agenda, AgendaSession, FileDay } from '../../domain/agenda';
import { plusDays, type Day } from '../../domain/day';
import { DAYS_IN_WEEK } from '../../domain/month';
import { useAgenda } from '../../stores/calendarQueries';
import { useToday } from '../../stores/nowStore';
import { space } from '../../theme/tokens';
import type { CalendarViewProps } from './calendarView';
import { DayHeading } from './DayHeading';
import { DueCard } from './DueCard';
import { SessionCard } from './SessionCard';

type Row = { key: string } & (
  | { type: 'day'; day: Day }
  | { type: 'deadline'; deadline: FileDay }
  | { type: 'session'; session: AgendaSession }
);

function rowsOf(days: Map<Day, Agenda>): Row[] {
  return [...days].flatMap(([day, { deadlines, sessions }]): Row[] => [
    { type: 'day', key: day, day },
    ...deadlines.map((deadline): Row => ({ type: 'deadline', key: deadline.fileId, deadline })),
    ...sessions.map((session): Row => ({ type: 'session', key: session.id, session })),
  ]);
}

export function AgendaView({ header, day, onSelect, onAddSession }: CalendarViewProps) {
  const { t } = useTranslation();
  const today = useToday();
  const days = useAgenda(day);
  const paddingBottom = useBottomClearance();

  return (
    <View style={layout.fill}>
      {header}
      <View style={[layout.spread, styles.links]}>
        <LinkButton
          icon="chevron-up"
          label={t('calendar.agenda.earlier')}
          onPress={() => onSelect(plusDays(day, -DAYS_IN_WEEK))}
        />
        {day !== today && <LinkButton label={t('calendar.backToToday')} onPress={() => onSelect(today)} />}
      </View>
      <Loaded from={days}>
        {(loaded) => (
          <FlashList
            key={day}
            data={rowsOf(loaded)}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={({ item }) => (
              <View style={[layout.stack, styles.row]}>
                {item.type === 'day' && <DayHeading day={item.day} onAddSession={onAddSession} />}
                {item.type === 'deadline' && <DueCard deadline={item.deadline} />}
                {item.type === 'session' && <SessionCard session={item.session} />}
              </View>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="calendar-outline"
                title={t('calendar.agenda.empty')}
                text={t('calendar.agenda.emptyHint')}
              >
                <Button icon="add" label={t('sessions.add')} onPress={() => onAddSession(day)} />
              </EmptyState>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
          />
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { paddingHorizontal: space.xl },
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
