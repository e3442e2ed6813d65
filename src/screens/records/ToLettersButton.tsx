import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { useStackNavigation } from '../../navigation/routes';

/** In place of "Oluştur" under the draft that all invitation letters share. */
export function ToLettersButton({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      label={t('records.letters.backToList')}
      onPress={() => navigation.popTo('InvitationLetters', { fileId })}
      style={layout.fill}
    />
  );
}
