import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { GradientHeader } from '../../components/GradientHeader';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDayInFull, formatDayNear, type Day } from '../../domain/day';
import type { TabProps } from '../../navigation/routes';
import { useToday } from '../../stores/nowStore';
import { PermissionOffer } from '../notifications/PermissionOffer';
import { AgendaView } from './AgendaView';
import { MonthView } from './MonthView';
import { PickFileSheet } from './PickFileSheet';

const VIEWS = ['month', 'agenda'] as const;

export function CalendarScreen({ navigation, route: { params } }: TabProps<'Calendar'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useState(params?.view ?? 'month');
  // Null follows today, so that a calendar left open overnight does not open on yesterday.
  const [otherDay, setOtherDay] = useState(params?.day ?? null);
  const [newSessionDay, setNewSessionDay] = useState<Day | null>(null);
  const day = otherDay ?? today;
  const select = useCallback((chosen: Day) => setOtherDay(chosen === today ? null : chosen), [today]);

  useEffect(() => {
    if (!params) return;
    setView(params.view);
    setOtherDay(params.day);
  }, [params]);

  const viewTabs = (
    <View role="tablist" style={layout.row}>
      {VIEWS.map((option) => (
        <Chip
          key={option}
          role="tab"
          label={t(`calendar.views.${option}`)}
          selected={option === view}
          onPress={() => setView(option)}
        />
      ))}
    </View>
  );
  const header = (
    <GradientHeader title={t('common.tabs.Calendar')} actions={viewTabs} overlapped={view === 'month'}>
      {view === 'agenda' && (
        <Text variant="caption" ink="onBrandSecondary">
          {t('calendar.agenda.from', { day: formatDayNear(day, today) })}
        </Text>
      )}
    </GradientHeader>
  );
  const ChosenView = view === 'month' ? MonthView : AgendaView;

  return (
    <>
      <ChosenView header={header} day={day} onSelect={select} onAddSession={setNewSessionDay} />
      <PermissionOffer />
      {newSessionDay && (
        <PickFileSheet
          title={t('calendar.pickFile.title')}
          subtitle={formatDayInFull(newSessionDay)}
          onPick={(fileId) => navigation.navigate('SessionEditor', { fileId, day: newSessionDay })}
          onClose={() => setNewSessionDay(null)}
        />
      )}
    </>
  );
}
