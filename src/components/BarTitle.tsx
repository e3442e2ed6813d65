import { View } from 'react-native';
import { layout } from './layout';
import { MAX_BAR_TEXT_SCALE, Text } from './Text';

interface BarTitleProps {
  title: string;
  subtitle?: string;
  numberOfLines?: number;
}

/** The words at the head of a screen or a sheet. */
export function BarTitle({ title, subtitle, numberOfLines }: BarTitleProps) {
  const limits = { numberOfLines, maxFontSizeMultiplier: MAX_BAR_TEXT_SCALE };
  return (
    <View style={layout.fill}>
      <Text variant="heading" role="heading" {...limits}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" ink="secondary" {...limits}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
