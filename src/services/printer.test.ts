import { printAsync, printToFileAsync } from 'expo-print';
import { disk } from '../../test/support/memoryFileSystem';
import { expoPrinter } from './printer';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/memoryFileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const PDF = Buffer.from('%PDF');

test('laying out gives the PDF’s bytes and leaves no file behind', async () => {
  disk.set('cache/Print/1.pdf', PDF);
  printToFileAsync.mockResolvedValue({ uri: 'cache/Print/1.pdf' });

  expect(await expoPrinter.printHtml({ html: '' })).toEqual(PDF);
  expect(disk.has('cache/Print/1.pdf')).toBe(false);
});

test('the print dialog gets the finished PDF', async () => {
  printAsync.mockResolvedValue();

  await expoPrinter.print('belge.pdf', PDF);

  expect(disk.get(printAsync.mock.lastCall[0].uri)).toEqual(PDF);
});

test('backing out of the dialog on iOS is no failure', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(expoPrinter.print('belge.pdf', PDF)).resolves.toBeUndefined();
});

test('a job that fails is one', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(expoPrinter.print('belge.pdf', PDF)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
