import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { KIND_NAMES } from '../../content/names';
import { documentSteps, type DocumentStep } from '../../documents/records/documentSteps';
import type { DocumentType } from '../../domain/caseDocument';
import type { CaseFile, Outcome } from '../../domain/caseFile';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useFileDocuments, type ListedDocument } from '../../stores/documents/documentQueries';
import { documentIdOf } from '../../stores/drafts/documentIdOf';
import { useHasOutdatedLetters } from '../../stores/records/invitationQueries';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { DocumentStepRow } from '../records/DocumentStepRow';
import { OutcomeSheet } from '../records/OutcomeSheet';
import { useOpenDraft } from '../records/useOpenDraft';
import { useSubscriptionGate } from '../subscription/useSubscriptionGate';

export function DocumentPickerScreen({ route: { params } }: ScreenProps<'DocumentPicker'>) {
  const { t } = useTranslation();
  const loaded = together(useDossier(params.fileId), useFileDocuments(params.fileId));
  return (
    <LoadedScreen title={t('files.detail.newDocument')} from={loaded}>
      {([{ file }, documents]) => <DocumentPicker file={file} documents={documents} />}
    </LoadedScreen>
  );
}

interface DocumentPickerProps {
  file: CaseFile;
  documents: ListedDocument[];
}

function DocumentPicker({ file, documents }: DocumentPickerProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const passGate = useSubscriptionGate();
  const openDraft = useOpenDraft();
  const hasOutdatedLetters = useHasOutdatedLetters(file.id);
  const [askingOutcome, setAskingOutcome] = useState(false);
  const fileId = file.id;
  const generated = documents.filter(({ currentVersion }) => currentVersion).map(({ docType }) => docType);
  const draftOf = (docType: DocumentType) => documents.find((document) => document.docType === docType);

  /** The one way in which a new document is begun. */
  async function begin(docType: DocumentType, outcome?: Outcome) {
    if (await passGate()) await openDraft({ fileId, docType, outcome });
  }

  function openGenerated(docType: DocumentType) {
    if (docType === 'invitationLetter') navigation.navigate('InvitationLetters', { fileId });
    else navigation.navigate('DocumentPreview', { documentId: documentIdOf({ fileId, docType }) });
  }

  function choose({ docType, mark }: DocumentStep) {
    if (mark === 'done') return openGenerated(docType);
    return docType === 'finalRecord' ? setAskingOutcome(true) : begin(docType);
  }

  return (
    <Screen title={t('files.detail.newDocument')} subtitle={`${file.fileNo} · ${KIND_NAMES[file.kind]}`}>
      <RowGroup>
        {documentSteps(file, generated).map((step) => (
          <DocumentStepRow
            key={step.docType}
            step={step}
            result={file.ending}
            hasDraft={draftOf(step.docType) !== undefined}
            outdated={step.docType === 'invitationLetter' && hasOutdatedLetters}
            onPress={() => choose(step)}
          />
        ))}
      </RowGroup>
      {file.ending && (
        <RowGroup>
          <ListRow
            icon="swap-horizontal"
            tone="neutral"
            title={t('records.picker.otherOutcome')}
            onPress={() => setAskingOutcome(true)}
          />
        </RowGroup>
      )}
      {askingOutcome && (
        <OutcomeSheet
          file={file}
          initial={draftOf('finalRecord')?.outcome ?? null}
          onChoose={(outcome) => begin('finalRecord', outcome)}
          onClose={() => setAskingOutcome(false)}
        />
      )}
    </Screen>
  );
}
