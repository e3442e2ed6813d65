import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { GradientHeader } from '../../components/GradientHeader';
import { GradientScreen } from '../../components/GradientScreen';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Notice } from '../../components/Notice';
import { KIND_NAMES, TYPE_NAMES } from '../../content/names';
import { chosenSubTopics } from '../../content/templates/catalogue';
import type { CaseFile } from '../../domain/caseFile';
import type { Dossier } from '../../domain/dossier';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { unarchiveFile } from '../../stores/fileActions';
import { useDossier } from '../../stores/useDossier';
import { DocumentsSection } from '../documents/DocumentsSection';
import { FeeSection } from '../fees/FeeSection';
import { PermissionOffer } from '../notifications/PermissionOffer';
import { PartiesSection } from '../parties/PartiesSection';
import { OutcomeCard } from '../records/ending/OutcomeCard';
import { SessionsSection } from '../sessions/SessionsSection';
import { TwinNotice } from '../sync/TwinNotice';
import { DeadlineCard } from './DeadlineCard';
import { FileMenu } from './FileMenu';
import { FileSummary } from './FileSummary';
import { QuickActions } from './QuickActions';
import { TrashedFileCard } from './TrashedFileCard';

export function FileDetailScreen({ route }: ScreenProps<'FileDetail'>) {
  const { t } = useTranslation();
  const dossier = useDossier(route.params.fileId);
  return (
    <LoadedScreen title={t('files.one')} from={dossier}>
      {(loaded) => (
        <GradientScreen header={<FileHeader file={loaded.file} />}>
          {loaded.file.status === 'trashed' ? (
            <TrashedFileCard dossier={loaded} />
          ) : (
            <FileSections dossier={loaded} />
          )}
          <FileSummary file={loaded.file} />
        </GradientScreen>
      )}
    </LoadedScreen>
  );
}

function FileHeader({ file }: { file: CaseFile }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const subTopics = chosenSubTopics(file).map(({ name, shortName }) => shortName ?? name);
  const subtitle = [TYPE_NAMES[file.type].short, KIND_NAMES[file.kind], subTopics.join(', ')]
    .filter(Boolean)
    .join(' · ');

  const toolbar = (
    <>
      <View style={layout.fill}>
        <BackButton tone="onBrand" />
      </View>
      {file.status !== 'trashed' && (
        <>
          <IconButton
            tone="onBrand"
            icon="create-outline"
            label={t('files.editor.edit')}
            onPress={() => navigation.navigate('FileEditor', { fileId: file.id })}
          />
          <FileMenu file={file} />
        </>
      )}
    </>
  );
  return <GradientHeader overlapped title={file.fileNo} subtitle={subtitle} toolbar={toolbar} />;
}

function FileSections({ dossier }: { dossier: Dossier }) {
  const { t } = useTranslation();
  const app = useApp();
  const { file } = dossier;
  return (
    <>
      {file.ending ? <OutcomeCard file={file} ending={file.ending} /> : <DeadlineCard file={file} />}
      <TwinNotice fileId={file.id} />
      {file.status === 'archived' && (
        <Notice
          tone="blue"
          icon="archive"
          text={t('files.detail.archived')}
          action={{ label: t('files.detail.unarchive'), onPress: () => unarchiveFile(app, file) }}
        />
      )}
      <QuickActions fileId={file.id} />
      <PartiesSection dossier={dossier} />
      <DocumentsSection file={file} />
      <SessionsSection dossier={dossier} />
      <FeeSection file={file} />
      <PermissionOffer />
    </>
  );
}
