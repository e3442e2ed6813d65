import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../stores/appCore';
import { SchemeContext, useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { layout } from '../layout';
import { Sheet } from '../Sheet';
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

  if (picker.presentation === 'dialog') return <picker.View {...shared} onChange={pick} />;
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
