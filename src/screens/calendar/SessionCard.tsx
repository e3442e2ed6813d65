import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { SESSION_MODE_NAMES } from '../../content/names';
import type { AgendaSession } from '../../domain/agenda';
import { AgendaCard } from './AgendaCard';

export function SessionCard({ session }: { session: AgendaSession }) {
  const { t } = useTranslation();
  const { time, durationMin, place, mode } = session;
  const where = (
    <Text variant="caption" ink="secondary" numberOfLines={2}>
      {place || SESSION_MODE_NAMES[mode]}
    </Text>
  );
  return (
    <AgendaCard
      about={session}
      tone="brand"
      when={[time, t('sessions.minutes', { minutes: durationMin })]}
      detail={where}
    />
  );
}
