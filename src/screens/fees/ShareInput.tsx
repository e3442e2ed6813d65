import { useContext, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useInputBox } from '../../components/form/Field';
import { MAX_TEXT_SCALE } from '../../components/Text';
import { space, typography } from '../../theme/tokens';
import { SchemeContext, useTheme } from '../../theme/useTheme';

/** Holds `%33,33`. */
const WIDTH = 66;

export function useShareWidth(): number {
  return WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

interface ShareInputProps {
  label: string;
  value: string;
  /** The equal part that the party bears while nothing is typed. */
  placeholder: string;
  error?: string;
  onChange(text: string): void;
  onBlur(): void;
}

/** Too narrow for a `TextField`'s label and message, which its row shows instead. */
export function ShareInput({ label, error, onChange, onBlur, ...input }: ShareInputProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useInputBox({ error, focused }), styles.box, { width: useShareWidth() }]}>
      <TextInput
        {...input}
        aria-label={label}
        selectTextOnFocus
        keyboardType="decimal-pad"
        keyboardAppearance={useContext(SchemeContext)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        placeholderTextColor={focused ? theme.secondary : theme.text}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[typography.input, styles.input, { color: theme.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  input: {
    width: '100%',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
