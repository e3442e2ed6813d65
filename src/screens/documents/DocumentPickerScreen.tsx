import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { KIND_NAMES } from '../../content/names';
import type { Result } from '../../content/records/recordWords';
import { documentSteps, type DocumentStep } from '../../documents/records/documentSteps';
import type { DocumentType } from '../../domain/caseDocument';
import type { CaseFile, Outcome } from '../../domain/caseFile';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { useFileDocuments, type ListedDocument } from '../../stores/documents/documentQueries';
import { documentIdOf } from '../../stores/drafts/openDraft';
import { beginDocument } from '../../stores/records/beginDocument';
import { useFileResult } from '../../stores/records/useFileResult';
import { together } from '../../stores/useLiveQuery';
import { DocumentStepRow } from '../records/DocumentStepRow';
import { OutcomeSheet } from '../records/OutcomeSheet';
import { useSubscriptionGate } from '../subscription/useSubscriptionGate';

export function DocumentPickerScreen({ route: { params } }: ScreenProps<'DocumentPicker'>) {
  const { t } = useTranslation();
  const loaded = together(useFileResult(params.fileId), useFileDocuments(params.fileId));
  return (
    <LoadedScreen title={t('files.detail.newDocument')} from={loaded}>
      {([{ file, result }, documents]) => (
        <DocumentPicker file={file} result={result} documents={documents} />
      )}
    </LoadedScreen>
  );
}

interface DocumentPickerProps {
  file: CaseFile;
  result: Result | null;
  documents: ListedDocument[];
}

function DocumentPicker({ file, result, documents }: DocumentPickerProps) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const passGate = useSubscriptionGate();
  const [askingOutcome, setAskingOutcome] = useState(false);
  const fileId = file.id;
  const generated = documents.filter(({ currentVersion }) => currentVersion).map(({ docType }) => docType);
  const draftOf = (docType: DocumentType) => documents.find((document) => document.docType === docType);

  /** The one way in which a new document is begun. */
  async function begin(docType: DocumentType, outcome?: Outcome) {
    if (!(await passGate())) return;
    const { document, hasQuestions } = await beginDocument(app, { fileId, docType, outcome });
    if (hasQuestions) navigation.navigate('RecordQuestions', { documentId: document.id });
    else if (docType === 'invitationLetter') navigation.navigate('InvitationLetters', { fileId });
    else navigation.navigate('DraftEditor', { documentId: document.id });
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
        {documentSteps(file, result, generated).map((step) => (
          <DocumentStepRow
            key={step.docType}
            step={step}
            result={result}
            hasDraft={draftOf(step.docType) !== undefined}
            onPress={() => choose(step)}
          />
        ))}
      </RowGroup>
      {result && (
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
