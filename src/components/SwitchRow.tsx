import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { usePress } from './usePress';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const theme = useTheme();
  const { press } = usePress(onChange);
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={press}
          disabled={disabled}
          trackColor={{ true: theme.brandFill, false: theme.secondary }}
          thumbColor={theme.onBrand}
        />
      }
    />
  );
}
