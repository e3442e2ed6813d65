import { memo, useContext, type RefObject } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { space, typography } from '../../theme/tokens';
import { SchemeContext, useTheme } from '../../theme/useTheme';
import { MAX_TEXT_SCALE } from '../Text';

type InputEvents = Required<
  Pick<TextInputProps, 'onChangeText' | 'onSelectionChange' | 'onFocus' | 'onBlur' | 'onSubmitEditing'>
>;

interface SteadyInputProps extends TextInputProps {
  /** In a ref, since new handlers come with each render of the screen. */
  events: RefObject<InputEvents>;
  large?: boolean;
}

/** A native input that is not drawn again when its screen is, as happens after each autosave. */
export const SteadyInput = memo(function SteadyInput({ events, large, ...input }: SteadyInputProps) {
  const theme = useTheme();
  const scheme = useContext(SchemeContext);
  return (
    <TextInput
      onChangeText={(text) => events.current.onChangeText(text)}
      onSelectionChange={(event) => events.current.onSelectionChange(event)}
      onFocus={(event) => events.current.onFocus(event)}
      onBlur={(event) => events.current.onBlur(event)}
      onSubmitEditing={(event) => events.current.onSubmitEditing(event)}
      placeholderTextColor={theme.secondary}
      keyboardAppearance={scheme}
      // Android's autofill would offer to keep the parties' details in the mediator's online account.
      importantForAutofill="no"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        large ? typography.title : typography.input,
        styles.input,
        input.multiline && styles.multiline,
        { color: theme.text },
      ]}
      {...input}
    />
  );
});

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
