import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { SectionHeader } from '../../components/SectionHeader';
import { DOCUMENT_NAMES } from '../../content/names';
import type { CaseDocument, DocumentType } from '../../domain/caseDocument';
import type { CaseFile } from '../../domain/caseFile';
import type { LabelledVersion } from '../../domain/labelVersions';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import {
  useFileDocuments,
  useUnfilledCount,
  type ListedDocument,
} from '../../stores/documents/documentQueries';
import { useIsOutdated } from '../../stores/documents/outdatedVersion';
import { shareVersion } from '../../stores/documents/shareVersion';
import { useBeginDocument } from '../records/useBeginDocument';
import { useOpenDraft } from '../records/useOpenDraft';
import { stepsOf } from './stepsOf';
import { versionDay } from './versionDay';

const GENERATED_LOOK = { icon: 'checkmark-done', tone: 'green' } as const;
const OUTDATED_LOOK = { icon: 'alert-circle', tone: 'amber' } as const;
const DRAFT_LOOK = { icon: 'create', tone: 'amber' } as const;

export function DocumentsSection({ file }: { file: CaseFile }) {
  const { t } = useTranslation();
  const documents = useFileDocuments(file.id);
  return (
    <>
      <SectionHeader title={t('documents.title')} />
      <Loaded from={documents}>{(loaded) => <DocumentRows file={file} documents={loaded} />}</Loaded>
    </>
  );
}

/** Nothing for a file's first document, which is picked from its whole set, or for one that has a row already. */
function nextToBegin(file: CaseFile, documents: readonly ListedDocument[]): DocumentType | undefined {
  if (file.status !== 'active' || documents.length === 0) return undefined;
  const next = stepsOf(file, documents).find(({ mark }) => mark === 'next')?.docType;
  return documents.some(({ docType }) => docType === next) ? undefined : next;
}

function DocumentRows({ file, documents }: { file: CaseFile; documents: ListedDocument[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { begin, outcomeSheet } = useBeginDocument(file, documents);
  const fileId = file.id;
  const next = nextToBegin(file, documents);
  const letters = documents.filter(({ docType }) => docType === 'invitationLetter');
  const others = documents.filter(({ docType }) => docType !== 'invitationLetter');
  return (
    <>
      <RowGroup>
        {letters.length > 0 && <LettersRow fileId={fileId} letters={letters} />}
        {others.map((document) =>
          document.currentVersion ? (
            <GeneratedRow key={document.id} document={document} version={document.currentVersion} />
          ) : (
            <DraftRow key={document.id} document={document} />
          ),
        )}
        {next && (
          <ListRow
            icon="add"
            title={t('documents.next', { name: DOCUMENT_NAMES[next] })}
            onPress={() => begin(next)}
          />
        )}
        {documents.length === 0 && (
          <ListRow
            icon="document-text"
            title={t('documents.createFirst')}
            subtitle={t('documents.createFirstHint')}
            onPress={() => navigation.navigate('DocumentPicker', { fileId })}
          />
        )}
      </RowGroup>
      {outcomeSheet}
    </>
  );
}

/** One row for them all, since a file can have sixty. */
function LettersRow({ fileId, letters }: { fileId: string; letters: ListedDocument[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = letters.filter(({ currentVersion }) => currentVersion).length;
  return (
    <ListRow
      {...(count > 0 ? GENERATED_LOOK : DRAFT_LOOK)}
      title={DOCUMENT_NAMES.invitationLetter}
      subtitle={count > 0 ? t('documents.letterCount', { count }) : t('documents.draft')}
      onPress={() => navigation.navigate('InvitationLetters', { fileId })}
    />
  );
}

function GeneratedRow({ document, version }: { document: CaseDocument; version: LabelledVersion }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const name = DOCUMENT_NAMES[document.docType];
  const outdated = useIsOutdated(version, { wanted: useIsFocused() });
  const facts = [
    versionDay(version),
    t('documents.version.name', { label: version.label }),
    outdated && t('documents.outdated.short'),
  ];
  return (
    <ListRow
      {...(outdated ? OUTDATED_LOOK : GENERATED_LOOK)}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('DocumentPreview', { documentId: document.id })}
      trailing={
        <IconButton
          icon="share-outline"
          label={t('documents.shareNamed', { name })}
          onPress={() => shareVersion(app, version)}
        />
      }
    />
  );
}

function DraftRow({ document }: { document: CaseDocument }) {
  const { t } = useTranslation();
  const openDraft = useOpenDraft();
  const count = useUnfilledCount(document.id, { live: useIsFocused() });
  return (
    <ListRow
      {...DRAFT_LOOK}
      title={DOCUMENT_NAMES[document.docType]}
      subtitle={
        count > 0 ? `${t('documents.draft')} · ${t('drafts.unfilledCount', { count })}` : t('documents.draft')
      }
      onPress={() => openDraft({ fileId: document.fileId, docType: document.docType })}
    />
  );
}
