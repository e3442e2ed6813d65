import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SESSION_MODE_NAMES } from '../../content/names';
import { formatDayNear } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import { useStackNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/nowStore';

export function SessionsSection({ dossier: { file, sessions } }: { dossier: Dossier }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  return (
    <>
      <SectionHeader title={t('sessions.title')} />
      <RowGroup>
        {sessions.map(({ id, day, time, durationMin, mode, place }) => (
          <ListRow
            key={id}
            icon={mode === 'remote' ? 'videocam' : 'people'}
            tone={day < today ? 'neutral' : 'blue'}
            title={`${formatDayNear(day, today)} ${time}`}
            subtitle={`${t('sessions.minutes', { minutes: durationMin })} · ${place || SESSION_MODE_NAMES[mode]}`}
            onPress={() => navigation.navigate('SessionEditor', { fileId: file.id, sessionId: id })}
          />
        ))}
        {sessions.length === 0 && (
          <ListRow
            icon="calendar"
            title={t('sessions.planFirst')}
            subtitle={t('sessions.planFirstHint')}
            onPress={() => navigation.navigate('SessionEditor', { fileId: file.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
