import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): unknown;
  onClose(): void;
}

/** Only for what cannot be undone. Anything else acts at once and offers "Geri al". */
export function ConfirmSheet({ title, text, confirmLabel, onConfirm, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();
  async function confirm() {
    await onConfirm();
    onClose();
  }
  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={confirm} />
      <Button variant="tinted" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text>{text}</Text>
    </Sheet>
  );
}
