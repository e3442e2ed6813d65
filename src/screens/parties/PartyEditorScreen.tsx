import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useEditorForm } from '../../components/form/useEditorForm';
import { LoadedScreen } from '../../components/LoadedScreen';
import type { Dossier } from '../../domain/dossier';
import type { PartyRole } from '../../domain/party';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { removeParty, saveParty } from '../../stores/partyActions';
import { showToast } from '../../stores/toastStore';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { AllPartyFields } from './AllPartyFields';
import { NameSuggestions } from './NameSuggestions';
import { blankTypedParty, partySchema, typedParty, typedRepresentative, type TypedParty } from './partyForm';

export function PartyEditorScreen({ route }: ScreenProps<'PartyEditor'>) {
  const [addedCount, setAddedCount] = useState(0);
  // The key gives each further party a form and an id of its own.
  return (
    <PartyLoader
      key={addedCount}
      {...route.params}
      followsAnother={addedCount > 0}
      onAddAnother={() => setAddedCount(addedCount + 1)}
    />
  );
}

interface VisitProps {
  fileId: string;
  partyId?: string;
  role?: PartyRole;
  followsAnother: boolean;
  onAddAnother(): void;
}

function PartyLoader(visit: VisitProps) {
  const { t } = useTranslation();
  const formKey = `party/${visit.fileId}/${visit.partyId ?? 'new'}`;
  const loaded = together(useDossier(visit.fileId), useUnsavedForm<TypedParty>(formKey));
  return (
    <LoadedScreen title={t('parties.one')} from={loaded}>
      {([dossier, unsaved]) => (
        <PartyEditor {...visit} dossier={dossier} formKey={formKey} unsaved={unsaved} />
      )}
    </LoadedScreen>
  );
}

interface PartyEditorProps extends VisitProps {
  dossier: Dossier;
  formKey: string;
  unsaved: Partial<TypedParty>;
}

function PartyEditor(props: PartyEditorProps) {
  const { fileId, partyId, role, followsAnother, onAddAnother, dossier, formKey, unsaved } = props;
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const [id] = useState(() => partyId ?? app.services.random.uuid());
  const wantsAnother = useRef(false);
  const party = dossier.parties.find((candidate) => candidate.id === partyId);
  const inFile = dossier.representatives.map(typedRepresentative);

  const form = useEditorForm({
    id: { formKey, fileId },
    schema: partySchema,
    initial: party ? typedParty(party, dossier) : blankTypedParty(dossier, role),
    unsaved,
    isNew: !party,
    save: ({ representatives, ...fields }) => saveParty(app, { ...fields, id, fileId }, representatives),
    onSaved: leave,
  });

  function leave() {
    if (!wantsAnother.current) return navigation.goBack();
    showToast(app, {
      message: t('parties.added', { number: dossier.parties.filter((other) => other.id !== id).length + 1 }),
    });
    onAddAnother();
  }

  async function saveAndAddAnother() {
    wantsAnother.current = true;
    await form.submit().finally(() => (wantsAnother.current = false));
  }

  return (
    <EditorScreen
      form={form}
      title={t(partyId ? 'parties.edit' : 'parties.new')}
      subtitle={dossier.file.fileNo}
      removal={party && { label: t('parties.remove'), onPress: () => removeParty(app, id) }}
      aboveSave={<NameSuggestions form={form} fileId={fileId} inFile={inFile} />}
      besideSave={
        !partyId && <Button variant="tinted" label={t('parties.saveAndAdd')} onPress={saveAndAddAnother} />
      }
    >
      <AllPartyFields form={form} type={dossier.file.type} autoFocus={followsAnother} inFile={inFile} />
    </EditorScreen>
  );
}
