import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { placeholderOf } from '../../../content/templates/catalogue';
import { candidatesFor } from '../../../documents/records/questionsOf';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { recordIn } from '../../../stores/records/recordIn';
import { space } from '../../../theme/tokens';
import type { Entry } from '../../drafts/values/entry';
import { EntryField } from '../../drafts/values/EntryField';
import type { EntryProps } from '../../drafts/values/useEntryText';
import type { Question } from '../../drafts/values/useFilling';
import { useValueForm, type InputHandle } from '../../drafts/values/useValueForm';
import { simpleFormat } from '../../drafts/values/valueFormat';

interface AnswerFieldProps {
  answerKey: string;
  draft: Draft;
  actions: DraftActions;
  ref: Ref<InputHandle>;
}

/** An input offers the parties of its question's draft. */
function questionFor(key: string, draft: Draft): Question {
  const dossier = { ...draft.source.dossier, parties: candidatesFor(key, recordIn(draft)) };
  return { key, draft: { ...draft, source: { ...draft.source, dossier } }, keptInput: undefined };
}

/** The draft editor's input for one placeholder, outside its sheet. */
export function AnswerField({ answerKey, draft, actions, ref }: AnswerFieldProps) {
  const placeholder = placeholderOf(answerKey);
  const column = placeholder as EntryProps['column'];
  const [question] = useState(() => questionFor(answerKey, draft));
  const { typed, change, form } = useValueForm({ question, actions, ref }, simpleFormat(column.kind));

  function answer(fields: Partial<Entry>) {
    change((entry) => ({ ...entry, ...fields }));
    // What is picked is whole at once, and can bring further questions.
    if (['choice', 'party', 'date'].includes(column.kind)) form.onBlur();
  }

  return (
    <View style={styles.answer}>
      <EntryField column={column} entry={typed} form={form} onChange={answer} />
      {placeholder.hint && (
        <Text variant="caption" ink="secondary">
          {placeholder.hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.xs },
});
