import { View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[layout.centred, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} ink={tone} size={size / 2} />
    </View>
  );
}
