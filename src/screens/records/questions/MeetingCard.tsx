import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { LinkButton } from '../../../components/LinkButton';
import { optionsOf } from '../../../components/options';
import { attendanceShortcuts } from '../../../documents/records/attendanceShortcuts';
import { isComplete, type Meeting } from '../../../documents/records/meeting';
import type { Dossier } from '../../../domain/dossier';
import { representativesOf } from '../../../domain/party';
import { useApp } from '../../../stores/appCore';
import { saveAttendance } from '../../../stores/records/attendanceActions';
import { removeSession } from '../../../stores/sessionActions';
import { space } from '../../../theme/tokens';
import { SessionRow } from '../../sessions/SessionRow';
import { AddSessionRow } from '../AddSessionRow';
import { PartyAttendance } from './PartyAttendance';

const SHOWN_AT_FIRST = 4;

export function MeetingCard({ meeting, dossier }: { meeting: Meeting; dossier: Dossier }) {
  const { session, participations } = meeting;
  const { t } = useTranslation();
  const app = useApp();
  const unknownCount = participations.filter(({ status }) => status === 'unknown').length;
  // What an earlier record has asked is not laid out again.
  const [shownCount, setShownCount] = useState(isComplete(meeting) ? 0 : SHOWN_AT_FIRST);

  if (!session) {
    return (
      <RowGroup>
        <AddSessionRow needed fileId={dossier.file.id} />
      </RowGroup>
    );
  }

  const isUntouched = unknownCount === participations.length;
  const counts = {
    count: participations.length,
    present: participations.filter(({ status }) => status === 'present').length,
  };
  return (
    <RowGroup>
      <SessionRow session={session} />
      {unknownCount > 1 && (
        <View style={styles.shortcuts}>
          <ChoiceField
            label={
              isUntouched
                ? t('records.meeting.forAll')
                : t('records.meeting.forTheRest', { count: unknownCount })
            }
            options={optionsOf(attendanceShortcuts(meeting, dossier), ({ key }) =>
              t(`records.meeting.shortcut.${key}`),
            )}
            value={null}
            onChange={({ answers }) => saveAttendance(app, session.id, answers)}
          />
        </View>
      )}
      {participations.slice(0, shownCount).map((participation) => (
        <PartyAttendance
          key={participation.party.id}
          session={session}
          participation={participation}
          representatives={representativesOf(participation.party.id, dossier.representatives)}
        />
      ))}
      {shownCount < participations.length && (
        <LinkButton
          icon="chevron-down"
          label={
            unknownCount > 0
              ? t('parties.showAll', { total: counts.count })
              : t('records.meeting.review', counts)
          }
          onPress={() => setShownCount(Infinity)}
        />
      )}
      {isUntouched && unknownCount > 0 && (
        <LinkButton
          ink="red"
          icon="trash-outline"
          label={t('records.meeting.notHeld')}
          onPress={() => removeSession(app, session.id)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingTop: space.md, paddingBottom: space.sm },
});
