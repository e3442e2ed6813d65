import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../stores/appCore';
import { radii, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { BarTitle } from './BarTitle';
import { ErrorBoundary } from './ErrorBoundary';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Notice } from './Notice';
import { createSheetStore } from './sheetStore';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Beside the title, such as a step counter. */
  badge?: ReactNode;
  footer?: ReactNode;
  /** False when the child is a list that scrolls itself; the sheet then takes its full height. */
  scrolls?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is rendered. `SheetHost` draws it, so its children get the app's
 * and the navigator's contexts but none that the screen provides.
 */
export function Sheet(props: SheetProps) {
  const { show, close } = useApp().store(createSheetStore).getState();
  const screen = useContext(NavigationContext);
  const id = useId();
  const { onClose } = props;

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      close(id);
    };
  }, [close, id]);
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={screen}>
        <ErrorBoundary fallback={() => <FailedPanel {...props} />}>
          <SheetPanel {...props} />
        </ErrorBoundary>
      </NavigationContext>
    );
    show({ id, content, onClose, open: true });
  });
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

  return null;
}

/** A sheet is drawn outside its screen's guard, so one that threw would close the whole app. */
function FailedPanel({ title, onClose }: SheetProps) {
  const { t } = useTranslation();
  return (
    <SheetPanel title={title} onClose={onClose}>
      <Notice tone="red" text={t('common.sheetFailed')} />
    </SheetPanel>
  );
}

function SheetPanel({ title, subtitle, badge, footer, scrolls = true, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const edges = {
    marginTop: insets.top + space.xxl,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + space.md,
  };
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        !scrolls && layout.fill,
        edges,
        { backgroundColor: theme.page, boxShadow: `0 -1px 0 ${theme.hairline}` },
      ]}
    >
      <View style={[styles.handle, { backgroundColor: theme.hairline }]} />
      <View style={[layout.row, styles.inset]}>
        <BarTitle title={title} subtitle={subtitle} />
        {badge}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {scrolls ? (
        <SheetBody keyboardIsUp={keyboardHeight > 0}>{children}</SheetBody>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && <View style={[styles.inset, styles.footer]}>{footer}</View>}
    </View>
  );
}

function SheetBody({ keyboardIsUp, children }: { keyboardIsUp: boolean; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  /** The keyboard shrinks the body, which can push the field in use out of it. */
  function revealFieldInUse({ nativeEvent }: LayoutChangeEvent) {
    if (!keyboardIsUp || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      scroller.current?.scrollTo({ y: Math.max(0, top + height + space.page - nativeEvent.layout.height) });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={revealFieldInUse}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={content} collapsable={false} style={[styles.inset, styles.body]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: space.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignSelf: 'center', width: 40, height: 5, marginTop: space.sm, borderRadius: radii.pill },
  inset: { paddingHorizontal: space.lg },
  scroll: { flexGrow: 0 },
  body: { gap: space.md, paddingVertical: space.xs },
  footer: { gap: space.sm },
});
