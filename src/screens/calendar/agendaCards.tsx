import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SESSION_MODE_NAMES, TYPE_NAMES } from '../../content/names';
import type { AgendaSession, FileDay } from '../../domain/agenda';
import { daysBetween, formatDayMonth } from '../../domain/day';
import { useStackNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/nowStore';
import type { Tone } from '../../theme/palettes';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { daysLeftText } from '../files/DeadlineBadge';
import { deadlineTone } from './DayMark';
import { DeadlineDayNotice } from './DeadlineDayNotice';

export function SessionCard({ session }: { session: AgendaSession }) {
  const { t } = useTranslation();
  const { time, durationMin, place, mode } = session;
  return (
    <AgendaCard
      about={session}
      tone="brand"
      when={[time, t('sessions.minutes', { minutes: durationMin })]}
      detail={place || SESSION_MODE_NAMES[mode]}
    />
  );
}

export function DueCard({ deadline }: { deadline: FileDay }) {
  const { t } = useTranslation();
  const daysLeft = daysBetween(useToday(), deadline.day);
  const left = daysLeftText(t, daysLeft);
  return (
    <AgendaCard
      about={deadline}
      tone={deadlineTone(daysLeft)}
      when={formatDayMonth(deadline.day).split(' ')}
      detail={daysLeft === 0 ? left : `${t('files.deadline.title')} · ${left}`}
    >
      <DeadlineDayNotice deadline={deadline.day} />
    </AgendaCard>
  );
}

interface AgendaCardProps {
  about: FileDay;
  tone: Tone;
  /** The two lines at the left. */
  when: string[];
  detail: string;
  children?: ReactNode;
}

function AgendaCard({
  about: { fileId, fileNo, type },
  tone,
  when: [figure, unit],
  detail,
  children,
}: AgendaCardProps) {
  const navigation = useStackNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('FileDetail', { fileId })}>
      <Card style={[styles.card, { borderLeftColor: useTheme().tones[tone].text }]}>
        <View style={layout.row}>
          <View style={styles.when}>
            <Text variant="rowTitle">{figure}</Text>
            <Text variant="caption" ink="secondary">
              {unit}
            </Text>
          </View>
          <View style={layout.fill}>
            <Text variant="rowTitle">
              {fileNo} · {TYPE_NAMES[type].short}
            </Text>
            <Text variant="caption" ink="secondary" numberOfLines={2}>
              {detail}
            </Text>
          </View>
          <Icon name="chevron-forward" ink="secondary" size={18} />
        </View>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radii.control, borderLeftWidth: 4 },
  when: { minWidth: 52 },
});
