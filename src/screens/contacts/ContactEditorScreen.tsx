import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useEditorForm } from '../../components/form/useEditorForm';
import { LoadedScreen } from '../../components/LoadedScreen';
import type { ContactMeans, ContactPerson } from '../../domain/contacts/contact';
import { peopleOf, usualTarget, type Person } from '../../domain/contacts/peopleOf';
import type { Dossier } from '../../domain/dossier';
import { isDisputant } from '../../domain/party';
import { i18n } from '../../i18n';
import { useStackNavigation, type ScreenProps, type StackRoutes } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { removeContact, saveContacts } from '../../stores/contacts/contactActions';
import { Refusal } from '../../stores/describeFailure';
import { useToday } from '../../stores/nowStore';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { AttemptFields } from './AttemptFields';
import {
  blankTypedContact,
  contactSchema,
  EVERY_PARTY,
  typedContact,
  type ContactForm,
  type ParsedContact,
  type TypedContact,
} from './contactForm';

export function ContactEditorScreen({ route: { params } }: ScreenProps<'ContactEditor'>) {
  const { t } = useTranslation();
  const formKey = `contact/${params.fileId}/${params.contactId ?? params.personId ?? 'new'}`;
  const loaded = together(useDossier(params.fileId), useUnsavedForm<TypedContact>(formKey));
  return (
    <LoadedScreen title={t('contacts.log.title')} from={loaded}>
      {([dossier, unsaved]) => (
        <ContactEditor {...params} dossier={dossier} formKey={formKey} unsaved={unsaved} />
      )}
    </LoadedScreen>
  );
}

/** A final record must not say that a letter went to a party whose address is unknown. */
function everyoneReachableBy(means: ContactMeans, people: readonly Person[]) {
  const sought = people
    .map((person) => ({ person, target: usualTarget(person, means) }))
    .filter(({ target }) => target !== '');
  if (sought.length === 0) throw new Refusal(i18n.t('contacts.editor.nobodyReachable'));
  return sought;
}

type ContactEditorProps = StackRoutes['ContactEditor'] & {
  dossier: Dossier;
  formKey: string;
  unsaved: Partial<TypedContact>;
};

function ContactEditor({ fileId, contactId, personId, dossier, formKey, unsaved }: ContactEditorProps) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const [openedAt] = useState(() => app.services.clock.now());
  const contact = dossier.contacts.find(({ id }) => id === contactId);
  const people = peopleOf(dossier);
  const disputants = peopleOf({ parties: dossier.parties.filter(isDisputant), representatives: [] });
  const hasLeftTheFile = contact && !people.some(({ id }) => id === contact.person.id);
  const candidates: ContactPerson[] = hasLeftTheFile ? [...people, contact.person] : people;

  const personOptions = candidates.map(({ id, name }) => ({ value: id, label: name }));
  if (!contact && disputants.length > 1)
    personOptions.unshift({
      value: EVERY_PARTY,
      label: t('contacts.editor.everyParty', { total: disputants.length }),
    });

  function save({ personId: chosenId, target, ...fields }: ParsedContact) {
    const sought =
      chosenId === EVERY_PARTY
        ? everyoneReachableBy(fields.means, disputants)
        : candidates.filter(({ id }) => id === chosenId).map((person) => ({ person, target }));
    return saveContacts(
      app,
      sought.map((whom) => ({ id: app.services.random.uuid(), fileId, ...contact, ...fields, ...whom })),
    );
  }

  const form: ContactForm = useEditorForm({
    id: { formKey, fileId },
    schema: contactSchema(
      useToday(),
      personOptions.map(({ value }) => value),
    ),
    initial: contact
      ? typedContact(contact)
      : blankTypedContact(
          openedAt,
          people.find(({ id }) => id === personId),
        ),
    unsaved,
    isNew: !contact,
    save,
    onSaved: () => navigation.goBack(),
  });

  return (
    <EditorScreen
      form={form}
      title={t(contactId ? 'contacts.editor.edit' : 'contacts.editor.new')}
      subtitle={dossier.file.fileNo}
      removal={contact && { label: t('contacts.editor.remove'), onPress: () => removeContact(app, contact) }}
    >
      <AttemptFields form={form} people={people} personOptions={personOptions} />
    </EditorScreen>
  );
}
