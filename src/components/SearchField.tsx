import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { inkColor } from '../theme/palettes';
import { radii, space, TOUCH_SIZE, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { MAX_BAR_TEXT_SCALE } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
  onGradient?: boolean;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ label, value, onChange, onGradient }: SearchFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const faint = onGradient ? 'onBrandSecondary' : 'secondary';
  return (
    <View style={[layout.row, styles.box, { backgroundColor: onGradient ? theme.onBrandVeil : theme.input }]}>
      <Icon name="search" ink={faint} size={16} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={inkColor(theme, faint)}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[typography.input, styles.input, { color: onGradient ? theme.onBrand : theme.text }]}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={[layout.centred, styles.clear]}
        >
          <Icon name="close-circle" ink={faint} size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.control, paddingLeft: space.md },
  input: { flex: 1, minWidth: 0, minHeight: 46, outlineWidth: 0, outlineStyle: 'solid' },
  clear: { width: TOUCH_SIZE, height: TOUCH_SIZE },
});
