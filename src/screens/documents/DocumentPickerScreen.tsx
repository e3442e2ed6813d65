import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { DOCUMENT_NAMES } from '../../content/names';
import type { ScreenProps } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { openDraft } from '../../stores/drafts/openDraft';

export function DocumentPickerScreen({ navigation, route }: ScreenProps<'DocumentPicker'>) {
  const { t } = useTranslation();
  const app = useApp();

  async function openAgreement() {
    const { id } = await openDraft(app, { fileId: route.params.fileId, docType: 'agreement' });
    navigation.replace('DraftEditor', { documentId: id });
  }

  return (
    <Screen title={t('files.detail.newDocument')}>
      <RowGroup>
        <ListRow icon="document-text" title={DOCUMENT_NAMES.agreement} onPress={openAgreement} />
      </RowGroup>
    </Screen>
  );
}
