import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { CONTACT_RESULTS, type Contact } from '../../domain/contacts/contact';
import { spacedPhone } from '../../domain/contacts/dialling';
import type { Unstamped } from '../../domain/row';
import { useApp } from '../../stores/appCore';
import { discardContact, saveContacts } from '../../stores/contacts/contactActions';
import { mannerOf, RESULT_LOOKS } from './contactLooks';

/** What the mediator finds on coming back from a call or a message. */
export function ResultSheet({ contact, onClose }: { contact: Unstamped<Contact>; onClose(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  const manner = mannerOf(contact.means);
  return (
    <Sheet
      title={t('contacts.question.title')}
      subtitle={[contact.person.name, spacedPhone(contact.target)].filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        <Button
          variant="tinted"
          label={t(`contacts.question.notTried.${manner}`)}
          onPress={() => discardContact(app, contact.id).then(onClose)}
        />
      }
    >
      <RowGroup>
        {CONTACT_RESULTS.map((result) => (
          <ListRow
            key={result}
            {...RESULT_LOOKS[result]}
            title={t(`contacts.results.${manner}.${result}`)}
            subtitle={result === 'reached' ? t(`contacts.question.reachedHint.${manner}`) : undefined}
            trailing={null}
            onPress={() => saveContacts(app, [{ ...contact, result }]).then(onClose)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
