import type { Printer } from '../../src/services/printer';

const BLANK_PAGE = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 700] >> endobj
trailer << /Root 1 0 R >>`;

interface MemoryPrinter extends Printer {
  /** The HTML of each document that was turned into a PDF. */
  laidOut: string[];
  printed: { name: string; pdf: Uint8Array }[];
}

/** Lays nothing out: every document comes back as one blank page. */
export function createMemoryPrinter(): MemoryPrinter {
  const printer: MemoryPrinter = {
    laidOut: [],
    printed: [],
    async printHtml({ html }) {
      printer.laidOut.push(html);
      return Uint8Array.from(Buffer.from(BLANK_PAGE));
    },
    print: async (name, pdf) => void printer.printed.push({ name, pdf }),
  };
  return printer;
}
