import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { PrintHtml } from '../pdf/writePdf';
import { placeForCopy } from './cachedCopies';
import { untilDialogIsUp } from './untilDialogIsUp';

export interface Printer {
  printHtml: PrintHtml;
  /** Opens the phone's print dialog. Backing out of it is no failure. */
  print(name: string, pdf: Uint8Array): Promise<void>;
}

const IOS_BACKED_OUT = 'ERR_PRINT_INCOMPLETE';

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
    await untilDialogIsUp();
  },
};
