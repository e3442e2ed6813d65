import { ParseSpeeds, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { PAGE } from '../documents/documentBody';

const NUMBER_SIZE = 10;

/** Centres each printed page on an A4 sheet and numbers it, `2 / 5`. */
export async function finishPages(printed: Uint8Array): Promise<Uint8Array> {
  // By default pdf-lib waits for a timer after every few objects, which on a phone is a whole frame each time.
  const pdf = await PDFDocument.load(printed, { updateMetadata: false, parseSpeed: ParseSpeeds.Fastest });
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  const pages = pdf.getPages();

  pages.forEach((page, index) => {
    const { width, height } = page.getSize();
    const label = `${index + 1} / ${pages.length}`;

    page.setSize(PAGE.width, PAGE.height);
    page.translateContent((PAGE.width - width) / 2, (PAGE.height - height) / 2);
    // Without this, the number would be moved along with the content.
    page.resetPosition();
    page.drawText(label, {
      font,
      size: NUMBER_SIZE,
      x: (PAGE.width - font.widthOfTextAtSize(label, NUMBER_SIZE)) / 2,
      y: PAGE.margin / 2,
    });
  });
  return pdf.save({ objectsPerTick: Infinity });
}
