import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import type { EditorControls } from './useEditorForm';

/** Says that a form shows text from an earlier visit, which its record does not have. */
export function ResumedNotice({ form }: { form: EditorControls }) {
  const { t } = useTranslation();
  if (!form.resumed) return null;
  return (
    <Notice
      tone="blue"
      icon="time"
      text={t('common.resumed')}
      action={{ label: t('common.startOver'), onPress: form.startOver }}
    />
  );
}
