import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFileNumbered } from '../../stores/formImport';
import type { FileFields } from '../files/fileForm';

interface ReviewFooterProps {
  form: FileFields;
  onSave(): unknown;
  onOpen(fileId: string): void;
}

/** Creates the file, or offers the one that this application already has. */
export function ReviewFooter({ form, onSave, onOpen }: ReviewFooterProps) {
  const { t } = useTranslation();
  const [fileNo, bureau] = useWatch({ control: form.control, name: ['fileNo', 'bureau'] });
  const twin = useFileNumbered(fileNo, bureau);
  if (!twin) return <Button label={t('formImport.review.save')} onPress={onSave} />;

  const certainty = twin.bureau && bureau.trim() ? 'sameApplication' : 'sameNumber';
  return (
    <>
      <Notice
        tone="blue"
        icon="folder-open"
        text={t(`formImport.twin.${certainty}`, { fileNo: twin.fileNo })}
      />
      <Button label={t('formImport.twin.open')} onPress={() => onOpen(twin.id)} />
    </>
  );
}
