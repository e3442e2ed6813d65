import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Loaded } from '../../components/Loaded';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { DOCUMENT_NAMES } from '../../content/names';
import type { CaseDocument } from '../../domain/caseDocument';
import { isTwin, type LabelledVersion } from '../../domain/labelVersions';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import {
  useVersionBody,
  useVersionedDocument,
  type VersionedDocument,
} from '../../stores/documents/documentQueries';
import { useIsOutdated } from '../../stores/documents/outdatedVersion';
import { documentIdOf } from '../../stores/drafts/documentIdOf';
import { space } from '../../theme/tokens';
import { Paper, PAPER_SURROUND } from './paper/Paper';
import { PreviewFooter } from './PreviewFooter';
import { VersionChooser } from './VersionChooser';
import { versionDay } from './versionDay';

/** On a narrower screen, the version beside the title would fold the header into four lines. */
const NARROWEST_SHARED_HEADER = 350;

export function DocumentPreviewScreen({ route }: ScreenProps<'DocumentPreview'>) {
  const { t } = useTranslation();
  const versioned = useVersionedDocument(route.params.documentId);
  return (
    <LoadedScreen title={t('documents.one')} from={versioned}>
      {(loaded) => {
        const [current] = loaded.versions;
        // The key makes a new version take the place of an old one that was being read.
        return current ? (
          <Preview key={current.id} {...loaded} current={current} />
        ) : (
          <NotGenerated document={loaded.document} />
        );
      }}
    </LoadedScreen>
  );
}

function useEditDraft({ fileId, docType }: CaseDocument): () => void {
  const navigation = useStackNavigation();
  return () => {
    // With no addressee, since a file's invitation letters share one draft.
    const draft = { documentId: documentIdOf({ fileId, docType }) };
    if (navigation.getState().routes.at(-2)?.name === 'DraftEditor') navigation.popTo('DraftEditor', draft);
    else navigation.navigate('DraftEditor', draft);
  };
}

function Preview({ document, fileNo, versions, current }: VersionedDocument & { current: LabelledVersion }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const editDraft = useEditDraft(document);
  const [shownId, setShownId] = useState(current.id);
  const shown = versions.find(({ id }) => id === shownId) ?? current;
  const navigation = useStackNavigation();
  // A letter has no draft of its own, and the list of letters says which are outdated.
  const outdated = useIsOutdated(current, { wanted: useIsFocused() && !document.addressee });

  const toFile = {
    icon: 'folder-open-outline',
    label: t('documents.toFile'),
    onPress: () => navigation.popTo('FileDetail', { fileId: document.fileId }),
  } as const;
  const chooser = <VersionChooser versions={versions} shown={shown} onChoose={setShownId} />;
  const chooserFitsHeader = width / fontScale >= NARROWEST_SHARED_HEADER;

  return (
    <Screen
      title={DOCUMENT_NAMES[document.docType]}
      subtitle={`${document.addressee?.name ?? fileNo} · ${versionDay(shown)}`}
      actions={chooserFitsHeader && chooser}
      footer={<PreviewFooter document={document} version={shown} />}
      scrolls={false}
    >
      <View style={[layout.spread, styles.toolbar]}>
        {chooserFitsHeader ? <LinkButton {...toFile} /> : <IconButton {...toFile} />}
        {!chooserFitsHeader && chooser}
        <LinkButton icon="create-outline" label={t('documents.editDraft')} onPress={editDraft} />
      </View>
      <View style={styles.body}>
        {shown.number < current.number ? (
          <Notice
            icon="time"
            text={t('documents.version.old')}
            action={{ label: t('documents.version.openCurrent'), onPress: () => setShownId(current.id) }}
          />
        ) : (
          isTwin(shown) && <Notice text={t('documents.version.twins')} />
        )}
        {outdated && shown.id === current.id && (
          <Notice
            text={t('documents.outdated.text')}
            action={{ label: t('documents.outdated.renew'), onPress: editDraft }}
          />
        )}
        <VersionPaper key={shown.id} versionId={shown.id} />
      </View>
    </Screen>
  );
}

function VersionPaper({ versionId }: { versionId: string }) {
  const body = useVersionBody(versionId);
  const content = <Loaded from={body}>{(loaded) => <Paper body={loaded} />}</Loaded>;
  return body.status === 'failed' ? <ScrollView>{content}</ScrollView> : content;
}

function NotGenerated({ document }: { document: CaseDocument }) {
  const { t } = useTranslation();
  const editDraft = useEditDraft(document);
  return (
    <Screen title={DOCUMENT_NAMES[document.docType]}>
      <EmptyState
        icon="document-outline"
        title={t('documents.notGenerated')}
        text={t('documents.notGeneratedHint')}
      >
        <Button label={t('documents.editDraft')} onPress={editDraft} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: PAPER_SURROUND, paddingVertical: space.xs },
  body: { flex: 1, gap: space.sm, paddingHorizontal: PAPER_SURROUND, paddingBottom: space.md },
});
