import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { CaseDocument, DocumentType } from '../../domain/caseDocument';
import { useStackNavigation } from '../../navigation/routes';

const WITH_ATTENDANCE: DocumentType[] = ['informationRecord', 'firstSessionRecord', 'finalRecord'];

/** In a record's draft, the way back to its questions. */
export function AnswersRow({ document: { id, docType } }: { document: CaseDocument }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (docType === 'agreement') return null;
  return (
    <RowGroup>
      <ListRow
        icon="list"
        title={t(WITH_ATTENDANCE.includes(docType) ? 'records.questions.open' : 'records.questions.title')}
        onPress={() => navigation.navigate('RecordQuestions', { documentId: id })}
      />
    </RowGroup>
  );
}
