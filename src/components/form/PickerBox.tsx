import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useInputBox } from './Field';

interface PickerBoxProps {
  /** Undefined until something is chosen. */
  text: string | undefined;
  icon?: IconName;
  error?: string;
}

/** How a chosen date, time or option looks in a form. */
export function PickerBox({ text, icon, error }: PickerBoxProps) {
  const { t } = useTranslation();
  return (
    <View style={useInputBox({ error })}>
      <Text variant="input" ink={text ? 'text' : 'secondary'} style={styles.text}>
        {text ?? t('common.choose')}
      </Text>
      {icon && <Icon name={icon} ink="secondary" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: space.sm },
});
