import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LoadedScreen } from '../../../components/LoadedScreen';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { DOCUMENT_NAMES, OUTCOME_NAMES } from '../../../content/names';
import { placeholderOf } from '../../../content/templates/catalogue';
import { askedKeysOf, hasOpenQuestions, isLeadingKey } from '../../../documents/records/questionsOf';
import { useStackNavigation, type ScreenProps } from '../../../navigation/routes';
import { Refusal } from '../../../stores/describeFailure';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { useDraft } from '../../../stores/drafts/useDraft';
import { recordIn } from '../../../stores/records/recordIn';
import { useUnsavedForm } from '../../../stores/unsavedForms';
import { together } from '../../../stores/useLiveQuery';
import type { InputHandle } from '../../drafts/values/useValueForm';
import type { TypedFile } from '../../files/fileForm';
import { MissingBasics } from '../MissingBasics';
import { AnswerField } from './AnswerField';
import { ClaimResultsSection } from './ClaimResultsSection';
import { ContactAttemptsSection } from './ContactAttemptsSection';
import { FileGapsSection } from './FileGapsSection';
import { MeetingsSection } from './MeetingsSection';
import { useFileGaps } from './useFileGaps';

/** Asks what a record or a letter needs and its file does not know. Each answer is saved as it is given. */
export function RecordQuestionsScreen({ route: { params } }: ScreenProps<'RecordQuestions'>) {
  const { t } = useTranslation();
  const { draft, actions } = useDraft(params.documentId);
  const formKey = `fileGaps/${params.documentId}`;
  return (
    <LoadedScreen
      title={t('records.questions.title')}
      from={together(draft, useUnsavedForm<TypedFile>(formKey))}
    >
      {([loaded, unsaved]) => (
        <RecordQuestions draft={loaded} actions={actions} formKey={formKey} unsaved={unsaved} />
      )}
    </LoadedScreen>
  );
}

interface RecordQuestionsProps {
  draft: Draft;
  actions: DraftActions;
  formKey: string;
  unsaved: Partial<TypedFile>;
}

function RecordQuestions({ draft, actions, formKey, unsaved }: RecordQuestionsProps) {
  const { id: documentId, fileId, docType, outcome } = draft.document;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const record = recordIn(draft);
  const { dossier } = record.source;
  const [inputs] = useState(() => new Map<string, InputHandle | null>());
  const { gaps, form } = useFileGaps({ record, formKey, unsaved, onSaved: leave });

  function leave() {
    if (docType === 'invitationLetter') navigation.popTo('InvitationLetters', { fileId });
    else navigation.popTo('DraftEditor', { documentId });
  }

  async function goOn() {
    const readable = await Promise.all([...inputs.values()].map((input) => input?.submit()));
    if (readable.includes(false)) throw new Refusal(t('common.invalid.form'));
    await form.submit();
  }

  const askedKeys = askedKeysOf(record);
  const laterKeys = askedKeys.filter((key) => !isLeadingKey(key));
  // An input keeps the draft that it first saw, so a choice of parties starts again when they or their attendance change.
  const peopleStamp = [...dossier.parties, ...dossier.sessions].map(({ updatedAt }) => updatedAt).join();
  const answerFields = (keys: string[]) =>
    keys.length > 0 && (
      <Card>
        {keys.map((key) => (
          <AnswerField
            key={placeholderOf(key).kind === 'party' ? key + peopleStamp : key}
            ref={(input) => void inputs.set(key, input)}
            answerKey={key}
            draft={draft}
            actions={actions}
          />
        ))}
      </Card>
    );

  return (
    <Screen
      title={DOCUMENT_NAMES[docType]}
      subtitle={outcome ? `${dossier.file.fileNo} · ${OUTCOME_NAMES[outcome]}` : dossier.file.fileNo}
      footer={<Button label={t('records.goOn')} onPress={goOn} />}
    >
      <MissingBasics dossier={dossier} />
      {answerFields(askedKeys.filter(isLeadingKey))}
      <FileGapsSection gaps={gaps} form={form} />
      <ClaimResultsSection record={record} actions={actions} />
      <MeetingsSection record={record} actions={actions} />
      {laterKeys.length > 0 && <SectionHeader title={t('records.questions.others')} />}
      {answerFields(laterKeys)}
      <ContactAttemptsSection record={record} actions={actions} />
      {!hasOpenQuestions(record) && (
        <Notice tone="green" icon="checkmark-circle" text={t('records.questions.nothingLeft')} />
      )}
    </Screen>
  );
}
