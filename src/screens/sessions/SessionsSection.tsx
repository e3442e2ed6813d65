import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { Dossier } from '../../domain/dossier';
import { useStackNavigation } from '../../navigation/routes';
import { SessionRow } from './SessionRow';

export function SessionsSection({ dossier: { file, sessions } }: { dossier: Dossier }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <SectionHeader title={t('sessions.title')} />
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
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
