import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import * as rules from '../../components/form/rules';
import type { EditorForm } from '../../components/form/useEditorForm';
import { BLANK_FILE } from '../../domain/blankRows';
import { DISPUTE_TYPES, FILE_KINDS, type CaseFile } from '../../domain/caseFile';
import type { Day } from '../../domain/day';
import { normaliseFileNo } from '../../domain/fileNumber';
import { formatAmount } from '../../domain/money';
import { i18n } from '../../i18n';
import { FileNoTakenError } from '../../stores/fileActions';

export const fileNoRule = rules
  .requiredLine(i18n.t('files.editor.fileNoRequired'))
  .transform(normaliseFileNo);

export const fileSchema = z
  .object({
    kind: z.enum(FILE_KINDS),
    type: z
      .enum(DISPUTE_TYPES)
      .nullable()
      .pipe(z.enum(DISPUTE_TYPES, i18n.t('files.editor.typeRequired'))),
    subTopics: z.array(z.string()),
    fileNo: fileNoRule,
    assignmentDate: z
      .string()
      .nullable()
      .pipe(z.string(i18n.t('files.editor.assignmentDateRequired'))),
    manualDeadline: z.string().nullable(),
    extended: z.boolean(),
    subject: rules.paragraphs,
    bureau: rules.line,
    mediationNo: rules.line.transform(normaliseFileNo),
    applicationDate: z.string().nullable(),
    claims: rules.oneALine,
    agreedAmount: rules.optionalMoney,
    suitCourt: rules.line,
    suitNo: rules.line,
  })
  .refine(
    ({ applicationDate, assignmentDate }) => applicationDate === null || applicationDate <= assignmentDate,
    {
      path: ['applicationDate'],
      message: i18n.t('files.editor.applicationAfterAssignment'),
    },
  )
  .refine(
    ({ kind, manualDeadline, assignmentDate }) =>
      kind === 'precondition' || manualDeadline === null || manualDeadline >= assignmentDate,
    {
      path: ['manualDeadline'],
      message: i18n.t('files.editor.deadlineBeforeAssignment'),
    },
  )
  // What was typed for the other kind is hidden, and must not reach a document.
  .transform((file) =>
    file.kind === 'voluntary'
      ? { ...file, bureau: '', mediationNo: '', extended: false }
      : { ...file, manualDeadline: null },
  );

export type TypedFile = z.input<typeof fileSchema>;
export type ParsedFile = z.output<typeof fileSchema>;
export type FileFields = UseFormReturn<TypedFile, unknown, ParsedFile>;
export type FileForm = EditorForm<TypedFile, ParsedFile>;

export const fieldAtFault = (refusal: Error) => (refusal instanceof FileNoTakenError ? 'fileNo' : null);

export function typedFile(file: CaseFile): TypedFile {
  return {
    ...file,
    claims: file.claims.join('\n'),
    agreedAmount: file.agreedAmount === null ? '' : formatAmount(file.agreedAmount),
  };
}

export function blankTypedFile(assignmentDate: Day | null): TypedFile {
  return {
    ...BLANK_FILE,
    kind: 'precondition',
    type: null,
    fileNo: '',
    assignmentDate,
    claims: '',
    agreedAmount: '',
  };
}
