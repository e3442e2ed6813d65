import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { layout } from './layout';
import { ScreenStatusBar } from './ScreenStatusBar';
import { MAX_BAR_TEXT_SCALE, Text } from './Text';

export interface GradientHeaderProps {
  title: string;
  subtitle?: string;
  /** A row above the title, for the way back and the screen's menu. */
  toolbar?: ReactNode;
  /** Beside the title. */
  actions?: ReactNode;
  /** The first card of the body will overlap the header. */
  overlapped?: boolean;
  children?: ReactNode;
}

const OVERLAP = 40;

export function GradientHeader({
  title,
  subtitle,
  toolbar,
  actions,
  overlapped,
  children,
}: GradientHeaderProps) {
  const paddingTop = useSafeAreaInsets().top + space.md;
  return (
    <LinearGradient
      colors={useTheme().gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, overlapped && styles.overlapped, { paddingTop }]}
    >
      <ScreenStatusBar onGradient />
      {toolbar && <View style={layout.row}>{toolbar}</View>}
      <View style={layout.spread}>
        <View style={styles.words}>
          <Text variant="display" ink="onBrand" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" ink="onBrandSecondary" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  words: { flexGrow: 1, flexBasis: '48%' },
  overlapped: { paddingBottom: space.lg + OVERLAP, marginBottom: -space.lg - OVERLAP },
});
