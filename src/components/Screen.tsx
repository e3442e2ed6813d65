import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../stores/appCore';
import { createToastStore } from '../stores/toastStore';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { BackButton } from './BackButton';
import { BarTitle } from './BarTitle';
import { layout } from './layout';
import { ScreenStatusBar } from './ScreenStatusBar';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** At the right of the header. */
  actions?: ReactNode;
  /** The primary action. It stays in reach of the thumb, above the keyboard when that is up. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls itself. */
  scrolls?: boolean;
  children: ReactNode;
}

function useToastsAbove(footerHeight: number) {
  const toasts = useApp().store(createToastStore);
  useFocusEffect(
    useCallback(() => {
      toasts.setState({ footerHeight });
      return () => toasts.setState({ footerHeight: 0 });
    }, [toasts, footerHeight]),
  );
}

/** A screen of the stack: a plain header with a way back, a body and a footer. */
export function Screen({ title, subtitle, actions, footer, scrolls = true, children }: ScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bar = { backgroundColor: theme.card, borderColor: theme.hairline };
  useToastsAbove(footerHeight);

  return (
    <View style={[layout.fill, { backgroundColor: theme.page }]}>
      <ScreenStatusBar />
      <View style={[layout.row, styles.header, bar, { paddingTop: insets.top + space.md }]}>
        <BackButton />
        <BarTitle title={title} subtitle={subtitle} numberOfLines={2} />
        {actions}
      </View>
      {scrolls ? (
        <KeyboardAwareScrollView
          style={layout.fill}
          bottomOffset={footerHeight + space.section}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, !footer && { paddingBottom: insets.bottom + space.lg }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, bar, { paddingBottom: insets.bottom + space.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md, borderBottomWidth: 1 },
  body: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, borderTopWidth: 1 },
});
