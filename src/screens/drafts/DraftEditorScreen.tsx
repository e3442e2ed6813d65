import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { usePress } from '../../components/usePress';
import { DOCUMENT_NAMES } from '../../content/names';
import type { BundledClause } from '../../content/templates/catalogue';
import type { ScreenProps } from '../../navigation/routes';
import type { DraftState } from '../../stores/drafts/draftStore';
import { additionEdit } from '../../stores/drafts/edits';
import type { ShownDraft } from '../../stores/drafts/shownDraft';
import { useDraft } from '../../stores/drafts/useDraft';
import { space } from '../../theme/tokens';
import { ToLettersButton } from '../records/ToLettersButton';
import { SuggestionsButton } from '../suggestions/SuggestionsButton';
import { BlanksBar } from './BlanksBar';
import { AddClauseButton } from './clauses/AddClauseButton';
import { AddClauseSheet } from './clauses/AddClauseSheet';
import { ClauseList, type ClauseListHandle } from './clauses/ClauseList';
import { ClauseMenu } from './clauses/ClauseMenu';
import { ClauseSheet } from './clauses/ClauseSheet';
import { DraftNotices } from './DraftNotices';
import { GenerateButton } from './generate/GenerateButton';
import { useClauseSheets } from './useClauseSheets';
import { useFilling } from './values/useFilling';
import { ValueSheet } from './values/ValueSheet';

export function DraftEditorScreen({ route }: ScreenProps<'DraftEditor'>) {
  const { t } = useTranslation();
  const { draft, ...state } = useDraft(route.params.documentId);

  return (
    <LoadedScreen title={t('drafts.title')} from={draft}>
      {(loaded) => <DraftEditor {...state} draft={loaded} />}
    </LoadedScreen>
  );
}

interface DraftEditorProps extends Omit<DraftState, 'draft' | 'follow'> {
  draft: ShownDraft;
}

function DraftEditor({ draft, actions, history, lastSaveFailed, addedClauseId }: DraftEditorProps) {
  const { document, kind, source } = draft;
  const { t } = useTranslation();
  const list = useRef<ClauseListHandle>(null);
  const revealClause = useCallback((id: string) => list.current?.reveal(id), []);
  const { question, filling } = useFilling(actions, revealClause);
  const { sheet, sheets } = useClauseSheets(actions);
  const cardActions = useMemo(() => ({ ...sheets, fill: filling.ask }), [sheets, filling]);
  const { press: moveClause } = usePress(actions.moveClause);

  useEffect(() => {
    if (addedClauseId) revealClause(addedClauseId);
  }, [addedClauseId, revealClause]);

  const addBundled = (clause: BundledClause) => actions.edit((current) => additionEdit(current, clause));

  const status = t(lastSaveFailed ? 'drafts.status.failed' : 'drafts.status.saved');
  const footer = (
    <View style={styles.footer}>
      {document.docType === 'agreement' && <SuggestionsButton draft={draft} actions={actions} />}
      <AddClauseButton
        onPress={kind.offeredClauses || kind.searchLibrary ? sheets.openAdding : sheets.writeOwn}
      />
      {document.docType === 'invitationLetter' ? (
        <ToLettersButton fileId={document.fileId} />
      ) : (
        <GenerateButton draft={draft} actions={actions} filling={filling} revealClause={revealClause} />
      )}
    </View>
  );

  return (
    <Screen
      title={DOCUMENT_NAMES[document.docType]}
      subtitle={`${source.dossier.file.fileNo} · ${status}`}
      actions={
        <IconButton
          icon="arrow-undo-outline"
          label={t('drafts.undo')}
          disabled={history.length === 0}
          onPress={actions.undo}
        />
      }
      footer={footer}
      scrolls={false}
    >
      <BlanksBar count={draft.rendered.unfilled.length} onFill={filling.walk} />
      <ClauseList
        ref={list}
        clauses={draft.views}
        actions={cardActions}
        header={<DraftNotices draft={draft} filling={filling} />}
        onMove={moveClause}
      />
      {sheet?.type === 'menu' && (
        <ClauseMenu
          draft={draft}
          clauseId={sheet.clauseId}
          actions={actions}
          cardActions={cardActions}
          onClose={sheets.close}
        />
      )}
      {sheet?.type === 'writing' && (
        <ClauseSheet draft={sheet.draft} clause={sheet.clause} actions={actions} onClose={sheets.close} />
      )}
      {sheet?.type === 'adding' && (
        <AddClauseSheet
          draft={draft}
          onAdd={addBundled}
          onWriteOwn={sheets.writeOwn}
          onClose={sheets.close}
        />
      )}
      {question && <ValueSheet question={question} actions={actions} filling={filling} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
