import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { ROLE_NAMES } from '../../../content/names';
import { canComeInPerson } from '../../../documents/records/attendanceShortcuts';
import {
  absenceOf,
  ABSENCES,
  attendanceOf,
  lacksOfficer,
  type Participation,
} from '../../../documents/records/meeting';
import { titledName, type Representative } from '../../../domain/party';
import type { Attendance, Session } from '../../../domain/session';
import { useStackNavigation } from '../../../navigation/routes';
import { useApp } from '../../../stores/appCore';
import { saveAttendance, saveExcuse } from '../../../stores/records/attendanceActions';
import { space } from '../../../theme/tokens';
import { AutosavedField } from './AutosavedField';

interface PartyAttendanceProps {
  session: Pick<Session, 'id' | 'mode'>;
  participation: Participation;
  /** All who act for the party, whether or not they came. */
  representatives: Representative[];
}

export function PartyAttendance({ session, participation, representatives }: PartyAttendanceProps) {
  const { party, status, inPerson, remote, excuse } = participation;
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const cameIds = participation.representatives.map(({ id }) => id);
  const toggled = (id: string) =>
    cameIds.includes(id) ? cameIds.filter((other) => other !== id) : [...cameIds, id];
  const save = (attendance: Attendance | null) => saveAttendance(app, session.id, { [party.id]: attendance });

  return (
    <View
      role="group"
      aria-label={t('records.meeting.attendanceOf', { name: party.name })}
      style={styles.party}
    >
      <Text variant="rowTitle">
        {party.name}
        <Text variant="caption" ink="secondary">{` · ${ROLE_NAMES[party.role]}`}</Text>
      </Text>
      <View style={layout.wrap}>
        {(inPerson || canComeInPerson({ party, representatives })) && (
          <Chip
            label={t(
              party.entityType === 'person' ? 'records.meeting.inPerson' : 'records.meeting.unnamedOfficer',
            )}
            selected={inPerson}
            onPress={() => save(attendanceOf(!inPerson, cameIds, remote))}
          />
        )}
        {representatives.map((person) => (
          <Chip
            key={person.id}
            label={titledName(person)}
            selected={cameIds.includes(person.id)}
            onPress={() =>
              save(attendanceOf(inPerson && !lacksOfficer(participation), toggled(person.id), remote))
            }
          />
        ))}
        {status === 'present' && session.mode === 'mixed' && (
          <Chip
            label={t('records.meeting.remote')}
            selected={remote}
            onPress={() => save(attendanceOf(inPerson, cameIds, !remote))}
          />
        )}
        {ABSENCES.map((absence) => (
          <Chip
            key={absence}
            role="radio"
            label={t(`records.meeting.absence.${absence}`)}
            selected={status === absence}
            onPress={() => save(status === absence ? null : absenceOf(absence))}
          />
        ))}
      </View>
      {status === 'excused' && (
        <AutosavedField
          label={t('records.meeting.excuse')}
          value={excuse}
          onSave={(text) => saveExcuse(app, session.id, party.id, text)}
        />
      )}
      {lacksOfficer(participation) && representatives.length === 0 && (
        <LinkButton
          ink="amber"
          icon="person-add"
          label={t('records.meeting.addOfficer')}
          onPress={() => navigation.navigate('PartyEditor', { fileId: party.fileId, partyId: party.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  party: { paddingTop: space.md, paddingBottom: space.sm, gap: space.xs },
});
