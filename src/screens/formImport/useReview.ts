import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApplicationForm } from '../../domain/applicationForm/applicationForm';
import { isSameData } from '../../domain/isSameData';
import { useApp } from '../../stores/appCore';
import { Refusal } from '../../stores/describeFailure';
import { finishDictation } from '../../stores/dictation/dictationStore';
import { importFile } from '../../stores/formImport';
import { reportFailure } from '../../stores/toastStore';
import { blankTypedFile, fileSchema, type ParsedFile, type TypedFile } from '../files/fileForm';
import { partySchema } from '../parties/partyForm';
import { fittedTo, importedParties } from './importedParties';

/** The form has no assignment date, and any guess at it would give a wrong deadline. */
function typedFileOf(application: ApplicationForm): TypedFile {
  const { proposedType, applicationNo, bureau, applicationDate, subject, claims } = application;
  return {
    ...blankTypedFile(null),
    type: proposedType,
    fileNo: applicationNo,
    bureau,
    applicationDate,
    subject,
    claims: claims.join('\n'),
  };
}

/** What was read, as the mediator corrects it. None of it is stored before `save`. */
export function useReview(application: ApplicationForm, onSaved: (fileId: string) => void) {
  const { t } = useTranslation();
  const app = useApp();
  const form = useForm({ resolver: zodResolver(fileSchema), defaultValues: typedFileOf(application) });
  const type = useWatch({ control: form.control, name: 'type' });
  const [asRead] = useState(() => importedParties(application));
  const [corrected, changeParties] = useState(asRead);
  const parties = fittedTo(type, corrected);

  /** It names the cause, since the field at fault can be sixty parties away. */
  const refusal = (reason = '') => new Refusal(t('formImport.review.notSaved', { reason }));

  async function create(fields: ParsedFile) {
    const parsed = partySchema.array().safeParse(parties);
    if (!parsed.success) throw refusal(t('formImport.review.partyAtFault'));
    onSaved((await importFile(app, fields, parsed.data)).id);
  }

  async function save() {
    await finishDictation(app);
    await form.handleSubmit(create, (errors) =>
      reportFailure(app, refusal(Object.values(errors)[0]?.message)),
    )();
  }

  const isEdited = form.formState.isDirty || !isSameData(corrected, asRead);
  return { form, type, parties, changeParties, isEdited, save };
}
