import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { CaseFile } from '../../domain/caseFile';
import { useApp } from '../../stores/appCore';
import { FileNoTakenError, restoreFile } from '../../stores/fileActions';
import { fileNoRule } from './fileForm';

const schema = z.object({ fileNo: fileNoRule });

export function RenumberSheet({ file, onClose }: { file: CaseFile; onClose(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { fileNo: '' } });

  const restore = form.handleSubmit(async ({ fileNo }) => {
    try {
      await restoreFile(app, file, fileNo);
    } catch (error) {
      if (!(error instanceof FileNoTakenError)) throw error;
      form.setError('fileNo', { message: error.message });
    }
  });

  return (
    <Sheet
      title={t('files.renumber.title')}
      onClose={onClose}
      footer={<Button label={t('files.detail.restore')} onPress={restore} />}
    >
      <Card>
        <Text>{t('files.renumber.text', { fileNo: file.fileNo })}</Text>
        <Bound form={form} name="fileNo">
          {(field) => (
            <TextField
              {...field}
              autoFocus
              label={t('files.renumber.label')}
              keyboardType="numbers-and-punctuation"
            />
          )}
        </Bound>
      </Card>
    </Sheet>
  );
}
