import { memo, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Bound } from '../../../components/form/Bound';
import { ResumedNotice } from '../../../components/form/ResumedNotice';
import * as rules from '../../../components/form/rules';
import { TextField, type TextRange } from '../../../components/form/TextField';
import { useEditorForm } from '../../../components/form/useEditorForm';
import { layout } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import type { ClauseRow } from '../../../documents/draft/shownClauses';
import { fromEditableText, toEditableText } from '../../../documents/notation/editableText';
import { i18n } from '../../../i18n';
import { useApp } from '../../../stores/appCore';
import { finishDictation } from '../../../stores/dictation/dictationStore';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import { clauseEdit } from '../../../stores/drafts/edits';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { useUnsavedForm } from '../../../stores/unsavedForms';
import { BlankSheet } from './BlankSheet';
import { withWordAt } from './withWordAt';

const clauseSchema = z.object({
  title: rules.line,
  text: rules.paragraphs.refine((text) => text !== '', i18n.t('drafts.writing.textRequired')),
});

/** A longer clause scrolls inside its field, so that the cursor stays above the keyboard. */
const TEXT_LINES = 9;

type TypedClause = z.input<typeof clauseSchema>;

interface ClauseSheetProps {
  /** Both as they stood when the sheet opened, so that neither autosave nor sync renders a field in use. */
  draft: Draft;
  clause: ClauseRow;
  actions: DraftActions;
  onClose(): void;
}

/** A clause joins the draft only once it has words. */
const isNew = ({ text }: ClauseRow) => text === '';

const formKeyOf = ({ draft, clause }: ClauseSheetProps) =>
  `draftClause:${isNew(clause) ? draft.document.id : clause.id}`;

export const ClauseSheet = memo(function ClauseSheet(props: ClauseSheetProps) {
  const unsaved = useUnsavedForm<TypedClause>(formKeyOf(props));
  if (unsaved.status === 'loading') return null;
  return <ClauseForm {...props} unsaved={unsaved.status === 'ready' ? unsaved.data : {}} />;
});

function ClauseForm({ unsaved, ...props }: ClauseSheetProps & { unsaved: Partial<TypedClause> }) {
  const { draft, clause, actions, onClose } = props;
  const { t } = useTranslation();
  const app = useApp();
  const visit = useId();
  const initial = { title: clause.title, text: toEditableText(clause.text) };
  const saved = useRef(initial);
  const cursor = useRef<TextRange>(null);
  const [choosingBlank, setChoosingBlank] = useState(false);

  /** Writes only what was changed here, so that a new title does not undo another phone's new text. */
  async function save(typed: TypedClause) {
    const written = { ...clause, title: typed.title, text: fromEditableText(typed.text) };
    const fields = {
      ...(typed.title !== saved.current.title && { title: written.title }),
      ...(typed.text !== saved.current.text && { text: written.text }),
    };
    if (Object.keys(fields).length > 0) await actions.edit(() => clauseEdit(written, fields), visit);
    saved.current = typed;
  }

  const form = useEditorForm({
    id: { formKey: formKeyOf(props), fileId: draft.document.fileId },
    schema: clauseSchema,
    initial,
    unsaved,
    isNew: false,
    save,
    onSaved: onClose,
  });

  async function chooseBlank() {
    await finishDictation(app);
    setChoosingBlank(true);
  }

  function insertBlank(blankFor: (text: string) => string) {
    const text = form.getValues('text');
    const inserted = withWordAt(text, cursor.current?.end ?? text.length, blankFor(text));
    cursor.current = { start: inserted.cursor, end: inserted.cursor };
    form.setValue('text', inserted.text, { shouldValidate: true });
    setChoosingBlank(false);
  }

  const footer = (
    <View style={layout.row}>
      <Button variant="tinted" icon="add" label={t('drafts.writing.insert')} onPress={chooseBlank} />
      <Button label={t('common.done')} onPress={form.submit} style={layout.fill} />
    </View>
  );

  return (
    <Sheet
      title={t(isNew(clause) ? 'drafts.writing.newTitle' : 'drafts.writing.editTitle')}
      footer={footer}
      onClose={onClose}
    >
      <ResumedNotice form={form} />
      <Card>
        <Bound form={form} name="title">
          {(field) => <TextField {...field} label={t('drafts.writing.title')} autoFocus={isNew(clause)} />}
        </Bound>
        <Bound form={form} name="text">
          {(field) => (
            <TextField
              {...field}
              multiline
              numberOfLines={TEXT_LINES}
              label={t('drafts.writing.text')}
              hint={t(
                initial.text.includes('‹') ? 'drafts.writing.optionalNotation' : 'drafts.writing.notation',
              )}
              dictation
              cursor={cursor}
            />
          )}
        </Bound>
      </Card>
      {choosingBlank && (
        <BlankSheet draft={draft} onChoose={insertBlank} onClose={() => setChoosingBlank(false)} />
      )}
    </Sheet>
  );
}
