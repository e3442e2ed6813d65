import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Bound } from '../../../components/form/Bound';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { SectionHeader } from '../../../components/SectionHeader';
import type { FileGap } from '../../../documents/records/questionsOf';
import { BureauField } from '../../files/BureauField';
import type { FileForm } from '../../files/fileForm';

export function FileGapsSection({ gaps, form }: { gaps: FileGap[]; form: FileForm }) {
  const { t } = useTranslation();
  if (gaps.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('records.questions.fileGaps')} />
      <Card>
        {gaps.includes('bureau') && <BureauField form={form} />}
        {gaps.includes('mediationNo') && (
          <Bound form={form} name="mediationNo">
            {(field) => (
              <TextField
                {...field}
                label={t('files.editor.mediationNo')}
                keyboardType="numbers-and-punctuation"
              />
            )}
          </Bound>
        )}
        {gaps.includes('applicationDate') && (
          <Bound form={form} name="applicationDate">
            {(field) => (
              <DateField
                {...field}
                label={t('files.editor.applicationDate')}
                onClear={() => field.onChange(null)}
              />
            )}
          </Bound>
        )}
        {gaps.includes('claims') && (
          <Bound form={form} name="claims">
            {(field) => (
              <TextField
                {...field}
                multiline
                dictation
                label={t('files.editor.claims')}
                hint={t('records.questions.claimsHint')}
              />
            )}
          </Bound>
        )}
      </Card>
    </>
  );
}
