import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAppStore } from '../stores/appCore';
import { layout } from './layout';
import { createSheetStore } from './sheetStore';

/**
 * Draws the open sheets over its children, inside the app's own window. iOS shows one native modal at a time, so
 * as modals a sheet could not open another or the share sheet, and would hide toasts and the app lock.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const { sheets, remove } = useAppStore(createSheetStore, (state) => state);
  const { width, height } = useSafeAreaFrame();
  const top = sheets.findLast(({ open }) => open);

  return (
    <>
      <View collapsable={false} aria-hidden={top !== undefined} style={layout.fill}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          collapsable={false}
          aria-hidden={sheet !== top}
          pointerEvents={sheet.open ? 'auto' : 'box-only'}
          style={StyleSheet.absoluteFill}
        >
          <Modal
            isVisible={sheet.open}
            coverScreen={false}
            useNativeDriver
            backdropOpacity={0.5}
            animationOutTiming={200}
            backdropTransitionOutTiming={200}
            deviceWidth={width}
            deviceHeight={height}
            onBackdropPress={sheet.onClose}
            onBackButtonPress={sheet.onClose}
            onModalHide={() => remove(sheet.id)}
            style={styles.modal}
          >
            {sheet.content}
          </Modal>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
});
