import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PrintHtml } from '../pdf/writePdf';
import { placeForCopy } from './cachedCopies';

export interface Printer {
  printHtml: PrintHtml;
  /** Opens the phone's print dialog. Backing out of it is no failure. */
  print(name: string, pdf: Uint8Array): Promise<void>;
}

const IOS_BACKED_OUT = 'ERR_PRINT_INCOMPLETE';
const ANDROID_DIALOG_OPENING_MS = 2000;

export const expoPrinter: Printer = {
  async printHtml(page) {
    const printed = new File((await printToFileAsync(page)).uri);
    try {
      return await printed.bytes();
    } finally {
      printed.delete();
    }
  },

  async print(name, pdf) {
    const file = placeForCopy('printed', name);
    file.create();
    file.write(pdf);
    await printAsync({ uri: file.uri }).catch((error: { code?: string }) => {
      if (error.code !== IOS_BACKED_OUT) throw error;
    });
    // Android answers before its dialog is up, and the app lock would take that dialog for leaving the app.
    if (Platform.OS === 'android') await new Promise((done) => setTimeout(done, ANDROID_DIALOG_OPENING_MS));
  },
};
