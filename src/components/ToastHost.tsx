import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp, useAppStore } from '../stores/appCore';
import { useIsCovered } from '../stores/lock/lockStore';
import { createToastStore, showToast } from '../stores/toastStore';
import { radii, shadows, space, TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { LinkButton } from './LinkButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
/** Clears the tab bar. */
const LIFT = 88;

export function ToastHost() {
  const { t } = useTranslation();
  const app = useApp();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const footerHeight = useAppStore(createToastStore, (state) => state.footerHeight);
  const covered = useIsCovered();
  // Under the app lock a toast waits, or a screen reader would speak it to whoever holds the phone.
  const toast = useAppStore(createToastStore, (state) => (covered ? null : state.toast));

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(app, null), toast.undo || toast.isFailure ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [app, toast]);

  if (!toast) return null;

  const dismiss = () => showToast(app, null);
  const undo = () => {
    dismiss();
    return toast.undo?.();
  };
  const lift = Math.max(LIFT, footerHeight - insets.bottom + space.sm);
  const bottom = Math.max(keyboardHeight, insets.bottom) + lift;
  const backgroundColor = toast.isFailure ? theme.dangerFill : theme.toast;
  return (
    <View style={[layout.row, styles.toast, { bottom, backgroundColor }]}>
      <Text variant="label" ink="onBrand" role="alert" style={styles.message}>
        {toast.message}
      </Text>
      {toast.undo && <LinkButton ink="onBrand" icon="arrow-undo" label={t('common.undo')} onPress={undo} />}
      <Touchable aria-label={t('common.dismiss')} onPress={dismiss} style={[layout.centred, styles.dismiss]}>
        <Icon name="close" ink="onBrand" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    borderRadius: radii.control,
    paddingLeft: space.lg,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: space.md },
  dismiss: { width: TOUCH_SIZE, height: TOUCH_SIZE },
});
