import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { layout } from './layout';
import { useBottomClearance } from './useBottomClearance';

interface GradientScreenProps {
  /** A `GradientHeader`. It scrolls with the body, so that large text and the keyboard leave room. */
  header: ReactNode;
  children: ReactNode;
}

export function GradientScreen({ header, children }: GradientScreenProps) {
  const theme = useTheme();
  const statusBarHeight = useSafeAreaInsets().top;
  const paddingBottom = useBottomClearance() + space.lg;
  const [scrolled, setScrolled] = useState(false);
  return (
    <View style={[layout.fill, { backgroundColor: theme.page }]}>
      <KeyboardAwareScrollView
        style={layout.fill}
        bottomOffset={space.page}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y !== 0)}
      >
        {header}
        <View style={[styles.body, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {scrolled && (
        <LinearGradient
          colors={theme.gradient}
          end={{ x: 1, y: 0 }}
          style={[styles.statusBarGround, { height: statusBarHeight }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  statusBarGround: { position: 'absolute', top: 0, left: 0, right: 0 },
});
