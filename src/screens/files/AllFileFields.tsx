import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { FieldRow } from '../../components/form/Field';
import { Segmented } from '../../components/Segmented';
import { DeadlineFields } from './DeadlineFields';
import { FileField } from './FileField';
import type { FileFields } from './fileForm';
import { KIND_OPTIONS } from './fileOptions';
import { MatterFields } from './MatterFields';
import { OptionalFileFields } from './OptionalFileFields';

export function AllFileFields({ form }: { form: FileFields }) {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <>
      <Card>
        <Bound form={form} name="kind">
          {(field) => <Segmented {...field} label={t('files.editor.kind')} options={KIND_OPTIONS} />}
        </Bound>
        <MatterFields form={form} />
      </Card>
      <Card>
        <FieldRow>
          <FileField form={form} name="fileNo" />
          <FileField form={form} name="assignmentDate" />
        </FieldRow>
        <DeadlineFields form={form} />
      </Card>
      <Card>
        <FileField form={form} name="subject" />
      </Card>
      <OptionalFileFields form={form} kind={kind} />
    </>
  );
}
