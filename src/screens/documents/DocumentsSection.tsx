import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { SectionHeader } from '../../components/SectionHeader';
import { DOCUMENT_NAMES } from '../../content/names';
import type { CaseDocument } from '../../domain/caseDocument';
import type { LabelledVersion } from '../../domain/labelVersions';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import {
  useFileDocuments,
  useUnfilledCount,
  type ListedDocument,
} from '../../stores/documents/documentQueries';
import { shareVersion } from '../../stores/documents/shareVersion';
import { useOpenDraft } from '../records/useOpenDraft';
import { versionDay } from './versionDay';

const GENERATED_LOOK = { icon: 'checkmark-done', tone: 'green' } as const;
const DRAFT_LOOK = { icon: 'create', tone: 'amber' } as const;

export function DocumentsSection({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const documents = useFileDocuments(fileId);
  return (
    <>
      <SectionHeader title={t('documents.title')} />
      <Loaded from={documents}>{(loaded) => <DocumentRows fileId={fileId} documents={loaded} />}</Loaded>
    </>
  );
}

function DocumentRows({ fileId, documents }: { fileId: string; documents: ListedDocument[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const letters = documents.filter(({ docType }) => docType === 'invitationLetter');
  const others = documents.filter(({ docType }) => docType !== 'invitationLetter');
  return (
    <RowGroup>
      {letters.length > 0 && <LettersRow fileId={fileId} letters={letters} />}
      {others.map((document) =>
        document.currentVersion ? (
          <GeneratedRow key={document.id} document={document} version={document.currentVersion} />
        ) : (
          <DraftRow key={document.id} document={document} />
        ),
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
  return (
    <ListRow
      {...GENERATED_LOOK}
      title={name}
      subtitle={`${versionDay(version)} · ${t('documents.version.name', { label: version.label })}`}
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
