import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { CaseFile } from '../../domain/caseFile';
import { daysBetween, formatDay, formatDayNear } from '../../domain/day';
import { deadlineOf, runningDeadlineOf, statutoryPeriod, urgencyOf } from '../../domain/deadline';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { setExtended } from '../../stores/fileActions';
import { useToday } from '../../stores/nowStore';
import { space, TOUCH_SIZE } from '../../theme/tokens';
import { DeadlineDayNotice } from '../calendar/DeadlineDayNotice';
import { NextReminder } from '../notifications/NextReminder';
import { DeadlineBadge } from './DeadlineBadge';

export function DeadlineCard({ file }: { file: CaseFile }) {
  const { t } = useTranslation();
  const today = useToday();
  const deadline = deadlineOf(file);
  const running = runningDeadlineOf(file);
  const daysLeft = daysBetween(today, running ?? today);
  const daysInAll = Math.max(1, daysBetween(file.assignmentDate, running ?? today));

  return (
    <Card style={styles.card}>
      <View style={[layout.spread, styles.head]}>
        <View style={layout.shrink}>
          <Text variant="caption" ink="secondary">
            {t('files.deadline.title')}
          </Text>
          <Text variant="heading">
            {deadline ? formatDayNear(deadline, today) : t('files.deadline.none')}
          </Text>
        </View>
        {running && <DeadlineBadge daysLeft={daysLeft} />}
      </View>
      {running && (
        <ProgressBar
          label={t('files.deadline.progress')}
          fraction={1 - daysLeft / daysInAll}
          tone={urgencyOf(daysLeft) ?? 'brand'}
        />
      )}
      <View style={[layout.spread, styles.foot]}>
        <Text variant="caption" ink="secondary">
          {t(`files.editor.assignmentDate.${file.kind}`)} {formatDay(file.assignmentDate)}
        </Text>
        <DeadlineAction file={file} />
      </View>
      {running && <DeadlineDayNotice deadline={running} style={styles.notice} />}
      {running && <NextReminder file={file} />}
    </Card>
  );
}

function DeadlineAction({ file }: { file: CaseFile }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const weeks = statutoryPeriod(file).extensionWeeks;

  if (file.extended)
    return (
      <Text variant="label" ink="secondary">
        {t('files.deadline.extended', { weeks })}
      </Text>
    );
  if (file.status !== 'active' || file.ending) return null;
  if (file.kind === 'precondition')
    return (
      <LinkButton
        label={t('files.deadline.extend', { weeks })}
        onPress={() => setExtended(app, file.id, true)}
      />
    );
  return (
    <LinkButton
      label={t(file.manualDeadline ? 'files.deadline.change' : 'files.deadline.set')}
      onPress={() => navigation.navigate('FileEditor', { fileId: file.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  head: { marginBottom: space.sm, rowGap: space.xs },
  notice: { marginBottom: space.md },
  foot: { minHeight: TOUCH_SIZE },
});
