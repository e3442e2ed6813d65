import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAppStore } from '../stores/appCore';
import { layout } from './layout';
import { createSheetStore, type HostedSheet } from './sheetStore';

const SLIDE_OUT_MS = 200;

/**
 * Draws the open sheets over its children, inside the app's own window. iOS shows one native modal at a time, so
 * as modals a sheet could not open another or the share sheet, and would hide toasts and the app lock.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useAppStore(createSheetStore, (state) => state.sheets);
  const top = sheets.findLast(({ open }) => open);
  return (
    <>
      <View collapsable={false} aria-hidden={top !== undefined} style={layout.fill}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.id} {...sheet} isTop={sheet === top} />
      ))}
    </>
  );
}

function SheetLayer({ id, content, open, onClose, isTop }: HostedSheet & { isTop: boolean }) {
  const remove = useAppStore(createSheetStore, (state) => state.remove);
  const { width, height } = useSafeAreaFrame();

  useEffect(() => {
    if (open) return;
    const timer = setTimeout(() => remove(id), SLIDE_OUT_MS);
    return () => clearTimeout(timer);
  }, [id, open, remove]);

  // While it slides away it swallows taps, so the second of a double tap cannot land on what was beneath it.
  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      pointerEvents={open ? 'auto' : 'box-only'}
      style={StyleSheet.absoluteFill}
    >
      <Modal
        isVisible={open}
        coverScreen={false}
        useNativeDriver
        animationOutTiming={SLIDE_OUT_MS}
        backdropTransitionOutTiming={SLIDE_OUT_MS}
        backdropOpacity={0.5}
        customBackdrop={<Pressable accessible={false} onPress={onClose} style={styles.backdrop} />}
        deviceWidth={width}
        deviceHeight={height}
        onBackButtonPress={onClose}
        style={styles.modal}
      >
        {content}
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  modal: { margin: 0, justifyContent: 'flex-end' },
});
