import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { Contact } from '../../domain/contacts/contact';
import { spacedPhone } from '../../domain/contacts/dialling';
import { formatDay } from '../../domain/day';
import { useStackNavigation } from '../../navigation/routes';
import { mannerOf, MEANS_ICONS, RESULT_LOOKS } from './contactLooks';

export function ContactRow({
  contact: { id, fileId, person, day, time, means, target, result },
}: {
  contact: Contact;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const outcome = result ? t(`contacts.results.${mannerOf(means)}.${result}`) : t('contacts.log.noResult');
  const how = [t(`contacts.means.${means}`), spacedPhone(target)].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon={MEANS_ICONS[means]}
      tone={result ? RESULT_LOOKS[result].tone : 'amber'}
      title={person.name}
      subtitle={`${outcome}\n${how}\n${formatDay(day)} ${time}`}
      onPress={() => navigation.navigate('ContactEditor', { fileId, contactId: id })}
    />
  );
}
