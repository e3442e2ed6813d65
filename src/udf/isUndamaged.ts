import { buf as crc32 } from 'crc-32';

/** A zip ends with a directory that has one such record for each entry. */
const DIRECTORY_RECORD = { signature: 0x02014b50, checksumAt: 16, length: 46 };

/** In bytes, with room for every entry that a file may have and for the zip's closing comment. */
const LONGEST_DIRECTORY = 200_000;

/**
 * Whether the zip's directory lists the checksum of what an entry unpacked to. Damaged data often unpacks to
 * well-formed XML with other words or figures in it. JSZip keeps an entry's checksum private, and its `checkCRC32`
 * unpacks everything once more with no limit on size.
 */
export function isUndamaged(unpacked: readonly Uint8Array[], zip: Uint8Array): boolean {
  const checksum = unpacked.reduce((soFar, chunk) => crc32(chunk, soFar), 0);
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const numberAt = (offset: number) => view.getInt32(offset, true);

  const { signature, checksumAt, length } = DIRECTORY_RECORD;
  const earliest = Math.max(0, zip.length - LONGEST_DIRECTORY);
  for (let start = zip.length - length; start >= earliest; start -= 1) {
    if (numberAt(start) === signature && numberAt(start + checksumAt) === checksum) return true;
  }
  return false;
}
