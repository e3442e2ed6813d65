import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { space, typography } from '../../theme/tokens';
import { SchemeContext, useTheme } from '../../theme/useTheme';
import { MAX_TEXT_SCALE, Text } from '../Text';
import { Field, useInputBox, type FieldProps } from './Field';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'multiline'
  | 'numberOfLines'
  | 'onSelectionChange'
  | 'selection'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  /** A new value from outside is shown once the field is not in use. */
  value: string;
  onChange(text: string): void;
  onBlur?: () => void;
  /** What Return does, in place of moving to the next field. */
  onSubmit?: () => void;
  /** A unit, such as TL. */
  suffix?: string;
  /** The one figure that a sheet asks for. */
  large?: boolean;
  /** Rewrites the text at each edit. Only for a keypad, which has no dictation to stop. */
  retype?: (before: string, after: string) => string;
}

/** The native input owns its text while it is in use: setting it again would stop the keyboard's dictation. */
export function TextField({
  label,
  labelHidden,
  error,
  warning,
  hint,
  value,
  onChange,
  onBlur,
  onSubmit,
  suffix,
  large,
  retype,
  autoFocus,
  ...input
}: TextFieldProps) {
  const theme = useTheme();
  const scheme = useContext(SchemeContext);
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState({ text: value, initialText: value, generation: 0 });
  const [lastValue, setLastValue] = useState(value);
  const box = useInputBox({ error, focused });

  if (value !== lastValue && (!focused || value === shown.text)) {
    setLastValue(value);
    if (value !== shown.text) setShown({ text: value, initialText: value, generation: shown.generation + 1 });
  }

  function type(typed: string) {
    const text = retype?.(shown.text, typed) ?? typed;
    setShown({ ...shown, text });
    onChange(text);
  }

  function leave() {
    setFocused(false);
    onBlur?.();
  }

  const returnKey: TextInputProps = {
    returnKeyType: onSubmit ? 'done' : 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next')),
  };

  return (
    <Field label={label} labelHidden={labelHidden} error={error} warning={warning} hint={hint}>
      <View style={box}>
        <TextInput
          key={shown.generation}
          aria-label={label}
          {...(retype ? { value: shown.text } : { defaultValue: shown.initialText })}
          onChangeText={type}
          autoFocus={autoFocus && shown.generation === 0}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          placeholderTextColor={theme.secondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[
            large ? typography.title : typography.input,
            styles.input,
            input.multiline && styles.multiline,
            { color: theme.text },
          ]}
          {...(!input.multiline && returnKey)}
          {...input}
        />
        {suffix ? (
          <Text variant="label" ink="secondary">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
