import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useEditorForm } from '../../components/form/useEditorForm';
import { ListRow } from '../../components/ListRow';
import { LoadedScreen } from '../../components/LoadedScreen';
import type { CaseFile } from '../../domain/caseFile';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { createFile, updateFile } from '../../stores/fileActions';
import { useToday } from '../../stores/nowStore';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { AllFileFields } from './AllFileFields';
import {
  blankTypedFile,
  fieldAtFault,
  fileSchema,
  typedFile,
  type FileForm,
  type TypedFile,
} from './fileForm';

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
    fieldAtFault,
    onSaved: () => (file ? navigation.goBack() : navigation.replace('FileDetail', { fileId })),
  });

  return (
    <EditorScreen form={form} title={t(file ? 'files.editor.edit' : 'files.new')}>
      {!file && (
        <RowGroup>
          <ListRow
            icon="document-attach"
            title={t('formImport.title')}
            subtitle={t('formImport.hint')}
            onPress={() => navigation.replace('FormImport')}
          />
        </RowGroup>
      )}
      <AllFileFields form={form} />
    </EditorScreen>
  );
}
