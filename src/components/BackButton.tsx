import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ tone }: { tone?: 'onBrand' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      tone={tone}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
