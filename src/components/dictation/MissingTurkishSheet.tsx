import { useTranslation } from 'react-i18next';
import { useApp } from '../../stores/appCore';
import type { MissingTurkish } from '../../stores/dictation/dictationStore';
import { downloadTurkish } from '../../stores/dictation/downloadTurkish';
import { changePreferences } from '../../stores/preferencesStore';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface MissingTurkishSheetProps {
  missing: MissingTurkish;
  onAgreed(): unknown;
  onClose(): void;
}

/** The one place where the mediator can agree to the phone's online recogniser. */
export function MissingTurkishSheet({ missing, onAgreed, onClose }: MissingTurkishSheetProps) {
  const { t } = useTranslation();
  const app = useApp();

  async function download() {
    await downloadTurkish(app);
    onClose();
  }

  async function agree() {
    await changePreferences(app, { onlineDictation: true });
    onAgreed();
  }

  const footer = (
    <>
      {missing === 'downloadable' && (
        <Button icon="download-outline" label={t('dictation.download.start')} onPress={download} />
      )}
      <Button variant="tinted" label={t('dictation.missingTurkish.agree')} onPress={agree} />
      {missing === 'unsupported' && <Button label={t('common.cancel')} onPress={onClose} />}
    </>
  );

  return (
    <Sheet title={t('dictation.missingTurkish.title')} footer={footer} onClose={onClose}>
      <Text>{t(`dictation.missingTurkish.${missing}`)}</Text>
      <Notice icon="cloud-upload" text={t('dictation.missingTurkish.warning')} />
      <Text variant="caption" ink="secondary">
        {t('dictation.missingTurkish.revocable')}
      </Text>
    </Sheet>
  );
}
