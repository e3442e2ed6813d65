import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { DateField } from '../../components/form/DateField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FieldRow } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { useEditorForm } from '../../components/form/useEditorForm';
import { LoadedScreen } from '../../components/LoadedScreen';
import type { CaseFile } from '../../domain/caseFile';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { createFile, FileNoTakenError, updateFile } from '../../stores/fileActions';
import { useToday } from '../../stores/nowStore';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { DeadlineFields } from './DeadlineFields';
import { blankTypedFile, fileSchema, typedFile, type FileForm, type TypedFile } from './fileForm';
import { MatterFields } from './MatterFields';
import { OptionalFileFields } from './OptionalFileFields';

const formKeyOf = (fileId = 'new') => `file/${fileId}`;

export function FileEditorScreen({ route }: ScreenProps<'FileEditor'>) {
  return route.params ? <ExistingFile fileId={route.params.fileId} /> : <NewFile />;
}

function NewFile() {
  const { t } = useTranslation();
  const unsaved = useUnsavedForm<TypedFile>(formKeyOf());
  return (
    <LoadedScreen title={t('files.new')} from={unsaved}>
      {(typed) => <FileEditor unsaved={typed} />}
    </LoadedScreen>
  );
}

function ExistingFile({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const loaded = together(useDossier(fileId), useUnsavedForm<TypedFile>(formKeyOf(fileId)));
  return (
    <LoadedScreen title={t('files.editor.edit')} from={loaded}>
      {([{ file }, unsaved]) => <FileEditor file={file} unsaved={unsaved} />}
    </LoadedScreen>
  );
}

function FileEditor({ file, unsaved }: { file?: CaseFile; unsaved: Partial<TypedFile> }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const today = useToday();
  const [fileId] = useState(() => file?.id ?? app.services.random.uuid());

  const form: FileForm = useEditorForm({
    id: { formKey: formKeyOf(file?.id), fileId: file?.id ?? null },
    schema: fileSchema,
    initial: file ? typedFile(file) : blankTypedFile(today),
    unsaved,
    isNew: !file,
    save: (fields) => (file ? updateFile(app, fileId, fields) : createFile(app, { ...fields, id: fileId })),
    fieldAtFault: (error) => (error instanceof FileNoTakenError ? 'fileNo' : null),
    onSaved: () => (file ? navigation.goBack() : navigation.replace('FileDetail', { fileId })),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <EditorScreen form={form} title={t(file ? 'files.editor.edit' : 'files.new')}>
      <MatterFields form={form} />
      <Card>
        <FieldRow>
          <Bound form={form} name="fileNo">
            {(field) => (
              <TextField
                {...field}
                label={t(`files.editor.fileNo.${kind}`)}
                placeholder={t('files.editor.fileNoExample')}
                keyboardType="numbers-and-punctuation"
              />
            )}
          </Bound>
          <Bound form={form} name="assignmentDate">
            {(field) => <DateField {...field} label={t(`files.editor.assignmentDate.${kind}`)} />}
          </Bound>
        </FieldRow>
        <DeadlineFields form={form} />
      </Card>
      <Card>
        <Bound form={form} name="subject">
          {(field) => <TextField {...field} multiline dictation label={t('files.editor.subject')} />}
        </Bound>
      </Card>
      <OptionalFileFields form={form} kind={kind} />
    </EditorScreen>
  );
}
