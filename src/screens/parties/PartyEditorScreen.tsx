import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useEditorForm } from '../../components/form/useEditorForm';
import { LoadedScreen } from '../../components/LoadedScreen';
import type { Dossier } from '../../domain/dossier';
import type { PartyRole } from '../../domain/party';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { removeParty, saveParty } from '../../stores/partyActions';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { AllPartyFields } from './AllPartyFields';
import { NameSuggestions } from './NameSuggestions';
import { blankTypedParty, partySchema, typedParty, typedRepresentative, type TypedParty } from './partyForm';

export function PartyEditorScreen({ route }: ScreenProps<'PartyEditor'>) {
  const { t } = useTranslation();
  const { fileId, partyId, role } = route.params;
  const formKey = `party/${fileId}/${partyId ?? 'new'}`;
  const loaded = together(useDossier(fileId), useUnsavedForm<TypedParty>(formKey));
  return (
    <LoadedScreen title={t('parties.one')} from={loaded}>
      {([dossier, unsaved]) => (
        <PartyEditor dossier={dossier} partyId={partyId} role={role} formKey={formKey} unsaved={unsaved} />
      )}
    </LoadedScreen>
  );
}

interface PartyEditorProps {
  dossier: Dossier;
  partyId: string | undefined;
  role: PartyRole | undefined;
  formKey: string;
  unsaved: Partial<TypedParty>;
}

function PartyEditor({ dossier, partyId, role, formKey, unsaved }: PartyEditorProps) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const [id] = useState(() => partyId ?? app.services.random.uuid());
  const fileId = dossier.file.id;
  const party = dossier.parties.find((candidate) => candidate.id === partyId);
  const inFile = dossier.representatives.map(typedRepresentative);

  const form = useEditorForm({
    id: { formKey, fileId },
    schema: partySchema,
    initial: party ? typedParty(party, dossier) : blankTypedParty(dossier, role),
    unsaved,
    isNew: !party,
    save: ({ representatives, ...fields }) => saveParty(app, { ...fields, id, fileId }, representatives),
    onSaved: () => navigation.goBack(),
  });

  return (
    <EditorScreen
      form={form}
      title={t(partyId ? 'parties.edit' : 'parties.new')}
      subtitle={dossier.file.fileNo}
      removal={party && { label: t('parties.remove'), onPress: () => removeParty(app, id) }}
      aboveSave={<NameSuggestions form={form} fileId={fileId} inFile={inFile} />}
    >
      <AllPartyFields form={form} type={dossier.file.type} inFile={inFile} />
    </EditorScreen>
  );
}
