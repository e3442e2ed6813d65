import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { resultName } from '../../../content/records/result';
import type { CaseFile, Ending } from '../../../domain/caseFile';
import { formatDay } from '../../../domain/day';
import { ministryDueDay } from '../../../domain/ending';
import { useApp } from '../../../stores/appCore';
import { archiveFile, updateFile } from '../../../stores/fileActions';
import { useToday } from '../../../stores/nowStore';
import { reopenFile } from '../../../stores/records/endingActions';
import { space } from '../../../theme/tokens';
import { OUTCOME_LOOKS } from '../outcomeLooks';
import { ReassignmentSheet } from './ReassignmentSheet';

interface EndedFileProps {
  file: CaseFile;
  ending: Ending;
}

/** On File detail, in place of the deadline once the file has ended. */
export function OutcomeCard({ file, ending }: EndedFileProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View style={[layout.row, styles.row]}>
        <IconTile {...OUTCOME_LOOKS[ending.outcome]} />
        <View style={layout.fill}>
          <Text variant="caption" ink="secondary">
            {t('files.card.endedOn', { day: formatDay(ending.day) })}
          </Text>
          <Text variant="heading">{resultName(ending)}</Text>
        </View>
      </View>
      <MinistryTick file={file} ending={ending} />
      {file.status === 'active' && <ClosingActions file={file} ending={ending} />}
    </RowGroup>
  );
}

function MinistryTick({ file, ending }: EndedFileProps) {
  const { t } = useTranslation();
  const app = useApp();
  const sent = ending.sentToMinistry;
  const today = useToday();
  const dueDay = ministryDueDay(ending);
  const isOverdue = !sent && dueDay < today;
  return (
    <Touchable
      role="checkbox"
      aria-checked={sent}
      onPress={() => updateFile(app, file.id, { ending: { ...ending, sentToMinistry: !sent } })}
      style={[layout.row, styles.row]}
    >
      <View style={[layout.centred, styles.tick]}>
        <Icon name={sent ? 'checkbox' : 'square-outline'} ink={sent ? 'green' : 'secondary'} size={26} />
      </View>
      <View style={layout.fill}>
        <Text variant="rowTitle">{t('records.ending.sent')}</Text>
        <Text variant="caption" ink={isOverdue ? 'red' : 'secondary'}>
          {t(isOverdue ? 'records.ending.ministryOverdue' : 'records.ending.ministryDue', {
            day: formatDay(dueDay),
          })}
        </Text>
      </View>
    </Touchable>
  );
}

function ClosingActions({ file, ending }: EndedFileProps) {
  const { t } = useTranslation();
  const app = useApp();
  const [askingReassignment, setAskingReassignment] = useState(false);
  return (
    <View style={layout.spread}>
      <LinkButton
        icon="archive-outline"
        label={t('records.ending.archive')}
        onPress={() => archiveFile(app, file)}
      />
      <LinkButton
        ink="secondary"
        label={t('records.reopen.start')}
        onPress={() =>
          ending.outcome === 'lackOfAuthority' ? setAskingReassignment(true) : reopenFile(app, file)
        }
      />
      {askingReassignment && <ReassignmentSheet file={file} onClose={() => setAskingReassignment(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.md },
  tick: { width: 40 },
});
