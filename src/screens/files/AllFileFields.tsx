import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/form/Field';
import { Segmented } from '../../components/Segmented';
import type { FileKind } from '../../domain/caseFile';
import { DeadlineFields } from './DeadlineFields';
import { FileField } from './FileField';
import type { FileFields } from './fileForm';
import { KIND_OPTIONS } from './fileOptions';
import { MatterFields } from './MatterFields';
import { OptionalFileFields } from './OptionalFileFields';

export function AllFileFields({ form }: { form: FileFields }) {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });

  /** A precondition file goes by the bureau's number and a voluntary one by its own, so the two change places. */
  function chooseKind(chosen: FileKind) {
    if (chosen === kind) return;
    form.setValue('kind', chosen);
    const { fileNo, mediationNo } = form.getValues();
    if (mediationNo === '') return;
    form.setValue('fileNo', mediationNo);
    form.setValue('mediationNo', fileNo);
  }

  return (
    <>
      <Card>
        <Segmented label={t('files.editor.kind')} options={KIND_OPTIONS} value={kind} onChange={chooseKind} />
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
