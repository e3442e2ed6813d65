import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Bound } from '../../../components/form/Bound';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { SectionHeader } from '../../../components/SectionHeader';
import type { FileGap } from '../../../documents/records/questionsOf';
import type { FileForm } from '../../files/fileForm';

export function FileGapsSection({ gaps, form }: { gaps: FileGap[]; form: FileForm }) {
  const { t } = useTranslation();
  if (gaps.length === 0) return null;

  const inputs = {
    bureau: { hint: t('files.editor.bureauHint'), autoCapitalize: 'words' },
    mediationNo: { keyboardType: 'numbers-and-punctuation' },
    claims: { hint: t('records.questions.claimsHint'), multiline: true },
  } as const;

  return (
    <>
      <SectionHeader title={t('records.questions.fileGaps')} />
      <Card>
        {gaps.map((name) =>
          name === 'applicationDate' ? (
            <Bound key={name} form={form} name={name}>
              {(field) => (
                <DateField
                  {...field}
                  label={t(`files.editor.${name}`)}
                  onClear={() => field.onChange(null)}
                />
              )}
            </Bound>
          ) : (
            <Bound key={name} form={form} name={name}>
              {(field) => <TextField {...field} {...inputs[name]} label={t(`files.editor.${name}`)} />}
            </Bound>
          ),
        )}
      </Card>
    </>
  );
}
