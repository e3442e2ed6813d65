import { fold } from '../domain/turkishText';

interface FileNameParts {
  fileNo: string;
  documentName: string;
  /** Tells one invitation letter from the file's others. */
  addressee?: string | null;
  /** Its label, such as `2` or `2b`. */
  version: string;
  extension: 'udf' | 'pdf';
}

/** Keeps the whole name well under the 255 characters that a file system allows. */
const LONGEST_PART = 48;

function asciiPart(text: string): string {
  // Decomposing keeps the base letter of a foreign name's accented one.
  const letters = fold(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
  const words = letters.match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, LONGEST_PART).replace(/-$/, '');
}

/** `2027-41_davet-mektubu_isil-ornek_v2.udf`: plain ASCII, which every mail client and upload form keeps. */
export function sharedFileName({
  fileNo,
  documentName,
  addressee,
  version,
  extension,
}: FileNameParts): string {
  const parts = [fileNo, documentName, addressee ?? '', `v${version}`].map(asciiPart);
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}
