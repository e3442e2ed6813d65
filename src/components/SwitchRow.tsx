import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The switch alone is smaller than a thumb, so a tap on its row flips it too, unless the row has its own action. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const theme = useTheme();
  const { press } = usePress(onChange);
  return (
    <Touchable role="none" accessible={false} onPress={() => press(!value)}>
      <ListRow
        {...row}
        trailing={
          <Switch
            aria-label={row.title}
            value={value}
            onValueChange={press}
            trackColor={{ true: theme.brandFill, false: theme.switchOff }}
            thumbColor={theme.onBrand}
          />
        }
      />
    </Touchable>
  );
}
