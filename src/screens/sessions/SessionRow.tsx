import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SESSION_MODE_NAMES } from '../../content/names';
import { formatDayNear } from '../../domain/day';
import type { Session } from '../../domain/session';
import { useStackNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/nowStore';

export function SessionRow({
  session: { id, fileId, day, time, durationMin, mode, place },
}: {
  session: Session;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  return (
    <ListRow
      icon={mode === 'remote' ? 'videocam' : 'people'}
      tone={day < today ? 'neutral' : 'blue'}
      title={`${formatDayNear(day, today)} ${time}`}
      subtitle={`${t('sessions.minutes', { minutes: durationMin })} · ${place || SESSION_MODE_NAMES[mode]}`}
      onPress={() => navigation.navigate('SessionEditor', { fileId, sessionId: id })}
    />
  );
}
