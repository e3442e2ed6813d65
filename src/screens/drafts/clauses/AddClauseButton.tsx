import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export function AddClauseButton({ onPress }: { onPress(): unknown }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones.brand.background;
  return (
    <Touchable
      aria-label={t('drafts.adding.title')}
      onPress={onPress}
      style={[layout.centred, styles.button, { backgroundColor }]}
    >
      <Icon name="add" ink="brand" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 52, minHeight: 52, borderRadius: radii.control },
});
