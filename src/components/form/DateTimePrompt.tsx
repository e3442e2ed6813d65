import { useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { DatePickerProps } from '../../services/datePicker';
import { useApp } from '../../stores/appCore';
import { SchemeContext, useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { layout } from '../layout';
import { Sheet } from '../Sheet';
import { useLatest } from '../useLatest';
import { usePress } from '../usePress';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  initial: Date;
  onPick(value: Date): unknown;
  onClose(): void;
}

/** The phone's own picker, open for as long as it is rendered. */
export function DateTimePrompt({ title, mode, initial, onPick, onClose }: DateTimePromptProps) {
  const { t } = useTranslation();
  const picker = useApp().services.datePicker;
  const [value, setValue] = useState(initial);
  const shared = {
    mode,
    value,
    scheme: useContext(SchemeContext),
    accentColor: useTheme().brand,
    onDismiss: onClose,
  };
  const { press: pick } = usePress((picked: Date) => {
    onClose();
    return onPick(picked);
  });

  if (picker.presentation === 'dialog') return <SteadyDialog {...shared} onChange={pick} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => pick(value)} />}
    >
      <View style={layout.centred}>
        <picker.View {...shared} onChange={setValue} />
      </View>
    </Sheet>
  );
}

/** An autosave renders the screen behind the dialog, and new handlers would undo the day that is marked in it. */
function SteadyDialog(props: DatePickerProps) {
  const picker = useApp().services.datePicker;
  const latest = useLatest(props);
  const onChange = useCallback((picked: Date) => latest.current.onChange(picked), [latest]);
  const onDismiss = useCallback(() => latest.current.onDismiss(), [latest]);
  useEffect(() => Keyboard.dismiss(), []);
  return <picker.View {...props} onChange={onChange} onDismiss={onDismiss} />;
}
