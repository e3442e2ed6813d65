import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Touchable } from '../Touchable';

/** Stands in the lower corner of a field's box. */
export function MicrophoneButton({ fieldLabel, onPress }: { fieldLabel: string; onPress(): unknown }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('dictation.start', { label: fieldLabel })}
      onPress={onPress}
      style={[layout.centred, styles.button]}
    >
      <Icon name="mic-outline" ink="brand" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignSelf: 'flex-end',
    marginLeft: -space.sm,
    marginRight: -space.md,
  },
});
