import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone, children }: EmptyStateProps) {
  return (
    <View style={[layout.centred, styles.state]}>
      <IconTile icon={icon} tone={tone} size={96} />
      <Text variant="title" role="heading" style={[layout.centredText, styles.title]}>
        {title}
      </Text>
      {text ? (
        <Text ink="secondary" style={layout.centredText}>
          {text}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  title: { marginTop: space.md },
  actions: { alignSelf: 'stretch', gap: space.md, marginTop: space.lg },
});
