import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import type { WantedDocument } from '../../stores/drafts/documentIdOf';
import { beginDocument } from '../../stores/records/beginDocument';

/** Goes to a document's draft, by way of its questions while any is open. */
export function useOpenDraft(): (wanted: WantedDocument) => Promise<void> {
  const app = useApp();
  const navigation = useStackNavigation();

  return async (wanted) => {
    const { document, hasQuestions } = await beginDocument(app, wanted);
    const { id: documentId, fileId, docType } = document;
    if (hasQuestions) navigation.navigate('RecordQuestions', { documentId });
    else if (docType === 'invitationLetter') navigation.navigate('InvitationLetters', { fileId });
    else navigation.navigate('DraftEditor', { documentId });
  };
}
