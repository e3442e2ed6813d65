import { PAGE, TEXT_AREA } from '../documents/documentBody';
import type { DocumentBody } from '../documents/documentBody';
import { documentHtml } from './documentHtml';

/** Prints HTML to a PDF's bytes. The argument is what expo-print's `printToFileAsync` takes; lengths are in points. */
export type PrintHtml = (page: {
  html: string;
  width: number;
  height: number;
  textZoom: number;
}) => Promise<Uint8Array>;

/**
 * The web view prints only the band between the top and bottom margins, and the rest of the sheet is added here.
 * iOS and Android take margins in different ways, and iOS cannot number pages from CSS.
 */
export async function writePdf(body: DocumentBody, printHtml: PrintHtml): Promise<Uint8Array> {
  const printed = await printHtml({
    html: documentHtml(body),
    width: Math.round(PAGE.width),
    height: Math.round(TEXT_AREA.height),
    // Android would otherwise print at the text size that the phone's owner chose for the screen.
    textZoom: 100,
  });

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- pdf-lib is too large to evaluate at start-up
  const { finishPages } = require('./finishPages') as typeof import('./finishPages');
  return finishPages(printed);
}
