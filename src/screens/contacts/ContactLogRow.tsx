import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { reachByParty } from '../../domain/contacts/reach';
import type { Dossier } from '../../domain/dossier';
import { isDisputant } from '../../domain/party';
import { useStackNavigation } from '../../navigation/routes';

export function ContactLogRow({ dossier }: { dossier: Dossier }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const reach = reachByParty(dossier);
  const disputants = dossier.parties.filter(isDisputant);
  const reached = disputants.filter(({ id }) => reach.has(id) && reach.get(id) !== 'notReached');
  const openCount = dossier.contacts.filter(({ result }) => !result).length;

  function summary() {
    if (dossier.contacts.length === 0) return t('contacts.log.hint');
    if (openCount > 0) return t('contacts.log.openCount', { number: openCount });
    return t('contacts.log.reachedCount', { reached: reached.length, total: disputants.length });
  }

  return (
    <ListRow
      icon="chatbubbles"
      tone={openCount > 0 ? 'amber' : 'blue'}
      title={t('contacts.log.title')}
      subtitle={summary()}
      onPress={() => navigation.navigate('ContactLog', { fileId: dossier.file.id })}
    />
  );
}
