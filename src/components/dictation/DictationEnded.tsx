import { useTranslation } from 'react-i18next';
import { useApp } from '../../stores/appCore';
import type { DictationEnding } from '../../stores/dictation/dictationStore';
import { Notice } from '../Notice';
import { MissingTurkishSheet } from './MissingTurkishSheet';

interface DictationEndedProps {
  ending: DictationEnding;
  onRestart(): unknown;
  onDismiss(): void;
}

/** Says why a dictation ended or could not begin. */
export function DictationEnded({ ending, onRestart, onDismiss }: DictationEndedProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useApp().services.notifications;

  if (ending === 'stopped' || ending === 'leftScreen') return null;
  if (ending === 'downloadable' || ending === 'unsupported')
    return <MissingTurkishSheet missing={ending} onAgreed={onRestart} onClose={onDismiss} />;

  const toSettings = { label: t('dictation.openSettings'), onPress: openSystemSettings };
  return (
    <Notice
      icon="mic-off"
      text={t(`dictation.ended.${ending}`)}
      action={ending === 'refused' ? toSettings : undefined}
    />
  );
}
