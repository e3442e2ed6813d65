import * as base64 from 'base64-js';
import { TEXT_AREA } from '../documents/documentBody';
import type { Picture } from '../documents/documentBody';
import type { Attributes } from './parseXml';

type Size = Omit<Picture, 'uri'>;

const PNG_HEADER = /^iVBORw0KGg[A-Za-z0-9+/]{22}/;
const JPEG_START = '/9j/';
const UNKNOWN_SIZE: Size = { width: 72, height: 72 };

function isUsable({ width, height }: Size): boolean {
  return width > 0 && height > 0 && Number.isFinite(width + height);
}

function pngSize(data: string): Size {
  const header = PNG_HEADER.exec(data)?.[0];
  if (!header) return UNKNOWN_SIZE;
  const bytes = new DataView(base64.toByteArray(header).buffer);
  return { width: bytes.getUint32(16), height: bytes.getUint32(20) };
}

function fittedToPage({ width, height }: Size): Size {
  const scale = Math.min(1, TEXT_AREA.width / width, TEXT_AREA.height / height);
  return { width: width * scale, height: height * scale };
}

export function readPicture({ imageData = '', width, height }: Attributes): Picture | undefined {
  const data = imageData.replace(/\s+/g, '');
  if (data === '' || /[^A-Za-z0-9+/=]/.test(data)) return undefined;

  const size =
    [{ width: Number(width), height: Number(height) }, pngSize(data)].find(isUsable) ?? UNKNOWN_SIZE;
  const format = data.startsWith(JPEG_START) ? 'jpeg' : 'png';
  return { uri: `data:image/${format};base64,${data}`, ...fittedToPage(size) };
}
