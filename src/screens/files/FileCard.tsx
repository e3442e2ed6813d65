import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Hairline } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { RowTile } from '../../components/RowTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { KIND_NAMES, TYPE_NAMES } from '../../content/names';
import { resultName } from '../../content/records/result';
import { dayOf, daysBetween, formatDay, formatDayWeekday } from '../../domain/day';
import { runningDeadlineOf, urgencyOf } from '../../domain/deadline';
import { useStackNavigation } from '../../navigation/routes';
import type { ListedFile } from '../../stores/fileListStore';
import { useToday } from '../../stores/nowStore';
import { space } from '../../theme/tokens';
import { TwinFlag } from '../sync/TwinFlag';
import { DeadlineBadge } from './DeadlineBadge';
import { sidesOf } from './sidesOf';
import { TYPE_LOOKS } from './typeLooks';
import { usePurgeText } from './usePurgeText';

export function FileCard({ file, parties, nextSession }: ListedFile) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const footnote = useFootnote({ file, nextSession });
  const sides = sidesOf(parties);

  return (
    <Touchable onPress={() => navigation.navigate('FileDetail', { fileId: file.id })} style={styles.item}>
      <Card style={styles.card}>
        <View style={[layout.row, styles.head]}>
          <RowTile {...TYPE_LOOKS[file.type]} />
          <View style={layout.fill}>
            <View style={layout.spread}>
              <Text variant="strong" style={layout.shrink}>
                {file.fileNo}
              </Text>
              <StatusBadge file={file} />
            </View>
            <Text variant="caption" ink="secondary">
              {TYPE_NAMES[file.type].short} · {KIND_NAMES[file.kind]}
            </Text>
          </View>
        </View>
        <Text ink={sides ? 'text' : 'secondary'} numberOfLines={3}>
          {sides || t('files.card.noParties')}
        </Text>
        <TwinFlag fileId={file.id} />
        <Hairline />
        <View style={layout.row}>
          <Icon name={file.trashedAt ? 'trash-outline' : 'calendar-outline'} ink="secondary" size={14} />
          <Text variant="caption" ink="secondary" style={layout.fill}>
            {footnote}
          </Text>
          <Icon name="chevron-forward" ink="secondary" size={18} />
        </View>
      </Card>
    </Touchable>
  );
}

function StatusBadge({ file }: Pick<ListedFile, 'file'>) {
  const today = useToday();
  const deadline = runningDeadlineOf(file);
  if (file.ending) return <Pill tone="neutral" label={resultName(file.ending)} />;
  if (!deadline) return null;
  const daysLeft = daysBetween(today, deadline);
  return urgencyOf(daysLeft) && <DeadlineBadge daysLeft={daysLeft} />;
}

function useFootnote({ file, nextSession }: Omit<ListedFile, 'parties'>): string {
  const { t } = useTranslation();
  const today = useToday();
  const purgeText = usePurgeText(file);
  if (purgeText) return purgeText;
  if (nextSession?.day === today) return t('files.card.sessionToday', { time: nextSession.time });
  if (nextSession)
    return t('files.card.sessionOn', { day: formatDayWeekday(nextSession.day), time: nextSession.time });
  if (file.ending) return t('files.card.endedOn', { day: formatDay(file.ending.day) });
  if (file.archivedAt)
    return t('files.card.archivedOn', { day: formatDay(dayOf(new Date(file.archivedAt))) });
  return t('files.card.noSession');
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.md },
  card: { gap: 10 },
  head: { gap: space.md },
});
