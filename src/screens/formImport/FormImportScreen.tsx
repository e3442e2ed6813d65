import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ApplicationForm } from '../../domain/applicationForm/applicationForm';
import { useApp } from '../../stores/appCore';
import { pasteApplicationForm, pickApplicationForm } from '../../stores/formImport';
import { showToast } from '../../stores/toastStore';
import { FormReview } from './FormReview';

export function FormImportScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const [application, setApplication] = useState<ApplicationForm | null>(null);
  if (application) return <FormReview application={application} />;

  async function readWith(read: typeof pickApplicationForm) {
    // The refusal of an earlier try must not stand over a form that was read.
    showToast(app, null);
    setApplication(await read(app));
  }

  const footer = (
    <>
      <Button
        icon="folder-open-outline"
        label={t('formImport.source.pick')}
        onPress={() => readWith(pickApplicationForm)}
      />
      <Button
        variant="tinted"
        icon="clipboard-outline"
        label={t('formImport.source.paste')}
        onPress={() => readWith(pasteApplicationForm)}
      />
    </>
  );
  return (
    <Screen title={t('formImport.title')} footer={footer}>
      <EmptyState
        icon="document-attach-outline"
        title={t('formImport.source.title')}
        text={t('formImport.source.text')}
      >
        <Notice tone="neutral" icon="information-circle" text={t('formImport.source.pdfHint')} />
      </EmptyState>
    </Screen>
  );
}
