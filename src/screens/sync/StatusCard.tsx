import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/palettes';
import { space } from '../../theme/tokens';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function StatusCard({ icon, tone, title, subtitle, children }: StatusCardProps) {
  return (
    <Card>
      <View style={[layout.centred, styles.head]}>
        <IconTile icon={icon} tone={tone} size={72} />
        <Text variant="title" role="heading" aria-live="polite" style={[layout.centredText, styles.title]}>
          {title}
        </Text>
        <Text ink="secondary" style={layout.centredText}>
          {subtitle}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs, paddingVertical: space.sm },
  title: { marginTop: space.sm },
});
