import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { disk } from '../../test/support/memoryFileSystem';
import { expoFileExchange } from './fileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../test/support/memoryFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ORIGINAL = 'content://drive/TUTANAK.UDF';

beforeEach(() => disk.clear());

function share(name, write = (append) => append(Buffer.from('metin'))) {
  return expoFileExchange.share({ name, mimeType: 'application/pdf', write });
}

function pick(details) {
  disk.set(ORIGINAL, Buffer.from('tutanak'));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: ORIGINAL, ...details }] });
  return expoFileExchange.pick();
}

test('the share sheet gets the file under its name, and the file outlasts the sheet', async () => {
  await share('belge.pdf');

  expect(shareAsync).toHaveBeenLastCalledWith('cache/copies/shared/belge.pdf', {
    mimeType: 'application/pdf',
  });
  expect(String(disk.get('cache/copies/shared/belge.pdf'))).toBe('metin');
});

test('shared files do not pile up', async () => {
  await share('birinci.pdf');
  await share('ikinci.pdf');

  expect([...disk.keys()]).toEqual(['cache/copies/shared/ikinci.pdf']);
});

test('a file that could not be written whole is deleted', async () => {
  await expect(share('yarim.pdf', () => Promise.reject(new Error('ENOSPC')))).rejects.toThrow('ENOSPC');

  expect(disk.size).toBe(0);
});

test('backing out of the picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFileExchange.pick()).toBeNull();
});

test('a picked file with no type is read from any offset', async () => {
  const file = await pick({ size: 7 });

  expect(String(await file.read(2, 3))).toBe('tan');
});

test('its size is known before it is copied', async () => {
  const { size } = await pick({ size: 7 });

  expect(size).toBe(7);
  expect([...disk.keys()]).toEqual([ORIGINAL]);
});

test('a size that the provider does not tell is measured', async () => {
  expect((await pick({})).size).toBe(7);
});

test('discarding the copies leaves only the mediator’s own file', async () => {
  await share('belge.pdf');
  await (await pick({ size: 7 })).read(0, 7);

  await expoFileExchange.discardCopies();

  expect([...disk.keys()]).toEqual([ORIGINAL]);
});
