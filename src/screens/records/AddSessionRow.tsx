import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useStackNavigation } from '../../navigation/routes';

export function AddSessionRow({ fileId, needed }: { fileId: string; needed: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow
      icon="calendar"
      tone={needed ? 'amber' : 'neutral'}
      title={t('sessions.add')}
      subtitle={t(needed ? 'records.meeting.needed' : 'records.meeting.noneHeld')}
      onPress={() => navigation.navigate('SessionEditor', { fileId })}
    />
  );
}
