import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { EditorScreen } from '../../components/form/EditorScreen';
import { TextField } from '../../components/form/TextField';
import { useEditorForm } from '../../components/form/useEditorForm';
import { LoadedScreen } from '../../components/LoadedScreen';
import { SwitchRow } from '../../components/SwitchRow';
import type { Dossier } from '../../domain/dossier';
import type { PartyRole } from '../../domain/party';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { removeParty, saveParty } from '../../stores/partyActions';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { ContactFields } from './ContactFields';
import { IdentityFields } from './IdentityFields';
import { blankTypedParty, partySchema, typedParty, type PartyForm, type TypedParty } from './partyForm';
import { RepresentativeFields } from './RepresentativeFields';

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

  const form: PartyForm = useEditorForm({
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
    >
      <IdentityFields form={form} type={dossier.file.type} />
      <Card>
        <ContactFields form={form} />
      </Card>
      <RepresentativeFields form={form} inFile={dossier.representatives} />
      <Card>
        <Bound form={form} name="withholdingAgent">
          {(field) => (
            <SwitchRow
              {...field}
              title={t('parties.withholdingAgent')}
              subtitle={t('parties.withholdingHint')}
            />
          )}
        </Bound>
        <Bound form={form} name="note">
          {(field) => (
            <TextField {...field} multiline label={t('parties.note')} hint={t('parties.noteHint')} />
          )}
        </Bound>
      </Card>
    </EditorScreen>
  );
}
