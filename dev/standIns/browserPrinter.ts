import { PDFDocument } from '@cantoo/pdf-lib';
import type { Printer } from '../../src/services/printer';

interface Size {
  width: number;
  height: number;
}

const PIXELS_PER_POINT = 4 / 3;
const SHARPNESS = 2;

/** One wide picture of the HTML, flowed into columns of a page's size. Columns break where pages would. */
async function drawPagesSideBySide(html: string, page: Size): Promise<HTMLImageElement> {
  const frame = Object.assign(document.createElement('iframe'), page);
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html.replaceAll('break-before: page', 'break-before: column');
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));

  const root = frame.contentDocument?.documentElement;
  if (!root) throw new Error('The page to print did not load');
  root.style.cssText = `width: ${page.width}px; height: ${page.height}px; columns: ${page.width}px; gap: 0; column-fill: auto`;
  const width = Math.ceil(root.scrollWidth / page.width) * page.width;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${page.height}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject>
  </svg>`;
  frame.remove();

  const picture = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await picture.decode();
  return picture;
}

function cutOutJpeg(picture: HTMLImageElement, left: number, { width, height }: Size): string {
  const canvas = document.createElement('canvas');
  canvas.width = width * SHARPNESS;
  canvas.height = height * SHARPNESS;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser has no canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(picture, left, 0, width, height, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

/** A browser hands no PDF back from printing, so this one's pages are pictures. To print, it opens in a new tab. */
export const browserPrinter: Printer = {
  async printHtml({ html, width, height }) {
    const page = {
      width: Math.round(width * PIXELS_PER_POINT),
      height: Math.round(height * PIXELS_PER_POINT),
    };
    const pages = await drawPagesSideBySide(html, page);
    const pdf = await PDFDocument.create();
    for (let left = 0; left < pages.width; left += page.width) {
      const picture = await pdf.embedJpg(cutOutJpeg(pages, left, page));
      pdf.addPage([width, height]).drawImage(picture, { width, height });
    }
    return pdf.save();
  },

  async print(_name, pdf) {
    window.open(URL.createObjectURL(new Blob([pdf.slice()], { type: 'application/pdf' })));
  },
};
