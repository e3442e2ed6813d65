import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { layout } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { optionsOf } from '../../../components/options';
import { Text } from '../../../components/Text';
import { ROLE_NAMES } from '../../../content/names';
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
  const [askingWhy, setAskingWhy] = useState(false);
  const isAway = status === 'unknown' ? askingWhy : status !== 'present';
  const isPerson = party.entityType === 'person';
  const hasOfficer = representatives.some(({ kind }) => kind !== 'lawyer');
  const cameIds = participation.representatives.map(({ id }) => id);
  const save = (attendance: Attendance | null) => saveAttendance(app, session.id, { [party.id]: attendance });

  function toggle({ id, kind }: Representative) {
    const ids = cameIds.includes(id) ? cameIds.filter((other) => other !== id) : [...cameIds, id];
    const namesTheOfficer = !isPerson && kind !== 'lawyer';
    return save(attendanceOf(inPerson && !namesTheOfficer, ids, remote));
  }

  /** Nothing is recorded until the mediator says which kind of absence it was. */
  function toggleAway() {
    setAskingWhy(!isAway);
    return save(null);
  }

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
        {(isPerson || inPerson || !hasOfficer) && (
          <Chip
            label={t(isPerson ? 'records.meeting.inPerson' : 'records.meeting.unnamedOfficer')}
            selected={inPerson}
            onPress={() => save(attendanceOf(!inPerson, cameIds, remote))}
          />
        )}
        {representatives.map((person) => (
          <Chip
            key={person.id}
            label={titledName(person)}
            selected={cameIds.includes(person.id)}
            onPress={() => toggle(person)}
          />
        ))}
        {status === 'present' && session.mode === 'mixed' && (
          <Chip
            label={t('records.meeting.remote')}
            selected={remote}
            onPress={() => save(attendanceOf(inPerson, cameIds, !remote))}
          />
        )}
        <Chip label={t('records.meeting.away')} selected={isAway} onPress={toggleAway} />
      </View>
      {isAway && (
        <ChoiceField
          label={t('records.meeting.whyAway')}
          options={optionsOf(ABSENCES, (absence) => t(`records.meeting.absence.${absence}`))}
          value={ABSENCES.find((absence) => absence === status) ?? null}
          onChange={(absence) => save(absenceOf(absence, excuse))}
        />
      )}
      {status === 'excused' && (
        <AutosavedField
          label={t('records.meeting.excuse')}
          value={excuse}
          onSave={(text) => saveExcuse(app, session.id, party.id, text)}
        />
      )}
      {lacksOfficer(participation) && !hasOfficer && (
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
