import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { KIND_NAMES } from '../../content/names';
import type { DocumentStep } from '../../documents/records/documentSteps';
import type { DocumentType } from '../../domain/caseDocument';
import type { CaseFile } from '../../domain/caseFile';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useFileDocuments, type ListedDocument } from '../../stores/documents/documentQueries';
import { documentIdOf } from '../../stores/drafts/documentIdOf';
import { useHasOutdatedLetters } from '../../stores/records/invitationQueries';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { DocumentStepRow } from '../records/DocumentStepRow';
import { useBeginDocument } from '../records/useBeginDocument';
import { stepsOf } from './stepsOf';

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
  const { begin, outcomeSheet } = useBeginDocument(file, documents);
  const hasOutdatedLetters = useHasOutdatedLetters(file.id);
  const fileId = file.id;

  function openGenerated(docType: DocumentType) {
    if (docType === 'invitationLetter') navigation.navigate('InvitationLetters', { fileId });
    else navigation.navigate('DocumentPreview', { documentId: documentIdOf({ fileId, docType }) });
  }

  function choose({ docType, mark }: DocumentStep) {
    return mark === 'done' ? openGenerated(docType) : begin(docType);
  }

  return (
    <Screen title={t('files.detail.newDocument')} subtitle={`${file.fileNo} · ${KIND_NAMES[file.kind]}`}>
      <RowGroup>
        {stepsOf(file, documents).map((step) => (
          <DocumentStepRow
            key={step.docType}
            step={step}
            result={file.ending}
            hasDraft={documents.some(({ docType }) => docType === step.docType)}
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
            onPress={() => begin('finalRecord')}
          />
        </RowGroup>
      )}
      {outcomeSheet}
    </Screen>
  );
}
