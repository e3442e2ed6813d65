import { useState } from 'react';
import { useEditorForm } from '../../../components/form/useEditorForm';
import { claimsIn } from '../../../documents/records/claimLists';
import { fileGapsOf, type FileGap } from '../../../documents/records/questionsOf';
import type { RenderedRecord } from '../../../documents/records/renderRecord';
import { useApp } from '../../../stores/appCore';
import { FileNoTakenError, updateFile } from '../../../stores/fileActions';
import { fileSchema, typedFile, type FileForm, type TypedFile } from '../../files/fileForm';

interface FileGapsOptions {
  record: RenderedRecord;
  formKey: string;
  unsaved: Partial<TypedFile>;
  onSaved(): void;
}

/** The file editor's form, for those of its fields that a record finds empty. */
export function useFileGaps({ record, formKey, ...options }: FileGapsOptions): {
  gaps: FileGap[];
  form: FileForm;
} {
  const { file } = record.source.dossier;
  const app = useApp();
  // Worked out once, or a field would vanish as soon as its first letters were saved.
  const [gaps] = useState(() => fileGapsOf(record));
  const [initial] = useState(() => ({
    ...typedFile(file),
    claims: claimsIn(record.values.fullyAgreedClaims ?? record.valueOf('disputedClaims')).join('\n'),
  }));

  const form = useEditorForm({
    ...options,
    id: { formKey, fileId: file.id },
    schema: fileSchema,
    initial,
    isNew: false,
    save: (parsed) => updateFile(app, file.id, Object.fromEntries(gaps.map((name) => [name, parsed[name]]))),
    fieldAtFault: (refusal) => (refusal instanceof FileNoTakenError ? 'bureau' : null),
  });
  return { gaps, form };
}
