import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bound } from '../../components/form/Bound';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import type { FileFields } from './fileForm';

interface FileFieldProps {
  form: FileFields;
  name: 'fileNo' | 'mediationNo' | 'assignmentDate' | 'applicationDate' | 'subject' | 'claims';
}

const NUMBER_KEYS = 'numbers-and-punctuation';

/** One of the fields that the file editor and the review of an application form lay out differently. */
export function FileField({ form, name }: FileFieldProps) {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const label =
    name === 'fileNo' || name === 'assignmentDate'
      ? t(`files.editor.${name}.${kind}`)
      : t(`files.editor.${name}`);

  if (name === 'assignmentDate' || name === 'applicationDate') {
    const isOptional = name === 'applicationDate';
    return (
      <Bound form={form} name={name}>
        {(field) => (
          <DateField {...field} label={label} onClear={isOptional ? () => field.onChange(null) : undefined} />
        )}
      </Bound>
    );
  }

  const inputs = {
    fileNo: { placeholder: t('files.editor.fileNoExample'), keyboardType: NUMBER_KEYS },
    mediationNo: { placeholder: t('files.editor.fileNoExample'), keyboardType: NUMBER_KEYS },
    subject: { multiline: true, dictation: true },
    claims: { multiline: true, hint: t('files.editor.claimsHint') },
  } as const;
  return (
    <Bound form={form} name={name}>
      {(field) => <TextField {...field} {...inputs[name]} label={label} />}
    </Bound>
  );
}
