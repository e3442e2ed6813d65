import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import type { Option } from '../options';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface SelectFieldProps<T extends string> extends FieldProps {
  options: readonly Option<T>[];
  value: T | null;
  onChange(value: T): void;
}

export function SelectField<T extends string>(props: SelectFieldProps<T>) {
  return (
    <Field {...props}>
      {Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DialogSelect {...props} />}
    </Field>
  );
}

function chosenLabel<T extends string>({ options, value }: SelectFieldProps<T>) {
  return options.find((option) => option.value === value)?.label;
}

function pickerItems<T extends string>(options: readonly Option<T>[]) {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

/** On iOS the picker is a wheel, which needs a sheet around it. */
function WheelSelect<T extends string>(props: SelectFieldProps<T>) {
  const { label, error, options, value, onChange } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const [turnedTo, setTurnedTo] = useState<T>();
  const close = () => setTurnedTo(undefined);
  const text = chosenLabel(props);

  function confirm(chosen: T) {
    close();
    onChange(chosen);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={() => setTurnedTo(value ?? options[0]?.value)}
      >
        <PickerBox text={text} icon="chevron-down" error={error} />
      </Touchable>
      {turnedTo !== undefined && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={() => confirm(turnedTo)} />}
        >
          <Picker
            accessibilityLabel={label}
            selectedValue={turnedTo}
            onValueChange={(turned) => setTurnedTo(turned)}
            itemStyle={{ color: theme.text }}
          >
            {pickerItems(options)}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

/** On Android the picker opens its own dialog, so it lies unseen over a box in the app's style. */
function DialogSelect<T extends string>(props: SelectFieldProps<T>) {
  const { label, error, options, value, onChange } = props;
  const { t } = useTranslation();
  const text = chosenLabel(props);
  // Android would cut a long option off after one line, and TalkBack reads the label in place of the choice.
  const android = { numberOfLines: 4, accessibilityLabel: `${label}: ${text ?? t('common.choose')}` };
  return (
    <View>
      <View aria-hidden>
        <PickerBox text={text} icon="chevron-down" error={error} />
      </View>
      <Picker<T | ''>
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value ?? ''}
        onValueChange={(chosen) => chosen !== '' && onChange(chosen)}
        style={styles.unseen}
        {...Platform.select({ android })}
      >
        {value === null && <Picker.Item value="" label={t('common.choose')} enabled={false} />}
        {pickerItems(options)}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
