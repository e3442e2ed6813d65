import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type TextInputProps,
  type TextInputSelectionChangeEvent,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useApp } from '../../stores/appCore';
import { finishDictation } from '../../stores/dictation/dictationStore';
import { useTheme } from '../../theme/useTheme';
import { DictationBox } from '../dictation/DictationBox';
import { DictationEnded } from '../dictation/DictationEnded';
import { MicrophoneButton } from '../dictation/MicrophoneButton';
import { useDictation } from '../dictation/useDictation';
import { Text } from '../Text';
import { useLatest } from '../useLatest';
import { Field, useInputBox, type FieldProps } from './Field';
import { SteadyInput } from './SteadyInput';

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

export interface TextRange {
  start: number;
  end: number;
}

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
  /** Shows the microphone. */
  dictation?: boolean;
  /** Where the field keeps its cursor, for an owner that also inserts text there. */
  cursor?: RefObject<TextRange | null>;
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
  onSelectionChange,
  suffix,
  large,
  dictation,
  cursor: sharedCursor,
  retype,
  autoFocus,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const app = useApp();
  const look = `${useTheme().text} ${useWindowDimensions().fontScale}`;
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState({ text: value, initialText: value, generation: 0, look });
  const [lastValue, setLastValue] = useState(value);
  const ownCursor = useRef<TextRange>(null);
  const cursor = sharedCursor ?? ownCursor;
  const box = useInputBox({ error, focused });

  const speech = useDictation({
    onStart() {
      const { start, end } = cursor.current ?? { start: shown.text.length, end: shown.text.length };
      setFocused(false);
      setShown({ ...shown, initialText: shown.text });
      return {
        // A selection that can no longer be seen must not be spoken over.
        before: shown.text.slice(0, focused ? start : end),
        after: shown.text.slice(end),
        multiline: input.multiline ?? false,
        capitalisesWords: input.autoCapitalize === 'words',
      };
    },
    onText(text, cursorAt) {
      cursor.current = { start: cursorAt, end: cursorAt };
      setShown({ ...shown, text, initialText: text });
      onChange(text);
    },
    onEnd: () => onBlur?.(),
  });

  const isInUse = focused || speech.live !== null;
  if (value !== lastValue && (!isInUse || value === shown.text)) {
    setLastValue(value);
    if (value !== shown.text)
      setShown({ text: value, initialText: value, generation: shown.generation + 1, look });
  } else if (look !== shown.look) {
    // A new colour or text size makes the native input go back to its `defaultValue`.
    setShown({ ...shown, initialText: shown.text, look });
  }

  useEffect(() => {
    ownCursor.current = null;
  }, [shown.generation]);

  function enter() {
    setFocused(true);
    void finishDictation(app);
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

  function select(event: TextInputSelectionChangeEvent) {
    cursor.current = event.nativeEvent.selection;
    onSelectionChange?.(event);
  }

  const events = useLatest({
    onChangeText: type,
    onSelectionChange: select,
    onFocus: enter,
    onBlur: leave,
    onSubmitEditing: () => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next')),
  });
  const returnKeyType = onSubmit ? 'done' : 'next';
  const returnKey: TextInputProps = {
    returnKeyType,
    submitBehavior: 'submit',
    // An iPhone's keypad has no Return, and the button that React Native puts over it would be in English.
    inputAccessoryViewButtonLabel: t(`common.${returnKeyType}`),
  };

  return (
    <Field label={label} labelHidden={labelHidden} error={error} warning={warning} hint={hint}>
      {speech.live ? (
        <DictationBox {...speech.live} />
      ) : (
        <View style={box}>
          <SteadyInput
            key={shown.generation}
            aria-label={label}
            events={events}
            large={large}
            autoFocus={autoFocus && shown.generation === 0 && !speech.ending}
            {...(retype ? { value: shown.text } : { defaultValue: shown.initialText })}
            {...(!input.multiline && returnKey)}
            {...input}
          />
          {suffix ? (
            <Text variant="label" ink="secondary">
              {suffix}
            </Text>
          ) : null}
          {dictation && <MicrophoneButton fieldLabel={label} onPress={speech.start} />}
        </View>
      )}
      {speech.ending && (
        <DictationEnded ending={speech.ending} onRestart={speech.start} onDismiss={speech.dismissEnding} />
      )}
    </Field>
  );
}
