import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function DraftEditorScreen() {
  const { t } = useTranslation();
  return <Screen title={t('drafts.title')}>{null}</Screen>;
}
