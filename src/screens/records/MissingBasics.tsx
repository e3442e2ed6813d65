import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { lacksBasics } from '../../documents/records/questionsOf';
import type { Dossier } from '../../domain/dossier';
import { isProfileComplete } from '../../domain/profile';
import { useStackNavigation } from '../../navigation/routes';

const SIDES = ['applicant', 'respondent'] as const;

/** What no document can be generated without. */
export function MissingBasics({ dossier }: { dossier: Dossier }) {
  const { file, parties, profile } = dossier;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const look = { tone: 'amber', subtitle: t('records.questions.needed') } as const;
  if (!lacksBasics(dossier)) return null;

  return (
    <RowGroup>
      {SIDES.filter((side) => !parties.some(({ role }) => role === side)).map((role) => (
        <ListRow
          key={role}
          {...look}
          icon="person-add"
          title={t(`drafts.generate.add.${role}`)}
          onPress={() => navigation.navigate('PartyEditor', { fileId: file.id, role })}
        />
      ))}
      {!isProfileComplete(profile) && (
        <ListRow
          {...look}
          icon="id-card"
          title={t('records.questions.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </RowGroup>
  );
}
