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
  /** One line of the header that stays in view once the header has scrolled away. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function GradientScreen({ header, pinned, children }: GradientScreenProps) {
  const theme = useTheme();
  const statusBarHeight = useSafeAreaInsets().top;
  const paddingBottom = useBottomClearance() + space.lg;
  const [scrolled, setScrolled] = useState(false);
  const [titleIsGone, setTitleIsGone] = useState(false);

  function followScroll(offset: number) {
    setScrolled(offset !== 0);
    setTitleIsGone(offset > space.page);
  }

  return (
    <View style={[layout.fill, { backgroundColor: theme.page }]}>
      <KeyboardAwareScrollView
        style={layout.fill}
        bottomOffset={space.page}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
      >
        {header}
        <View style={[styles.body, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {scrolled && (
        <LinearGradient
          colors={theme.gradient}
          end={{ x: 1, y: 0 }}
          style={[styles.statusBarGround, { paddingTop: statusBarHeight }]}
        >
          {titleIsGone && pinned}
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  statusBarGround: { position: 'absolute', top: 0, left: 0, right: 0 },
});
