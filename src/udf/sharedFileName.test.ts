import fc from 'fast-check';
import { sharedFileName } from './sharedFileName';

const agreement = { fileNo: '2027/41', documentName: 'Anlaşma Belgesi', version: '2', extension: 'udf' };

test('the name holds the file number, the document and its version', () => {
  expect(sharedFileName(agreement)).toBe('2027-41_anlasma-belgesi_v2.udf');
});

test('a letter is named after its addressee, without accents', () => {
  const letter = { ...agreement, documentName: 'Davet Mektubu', addressee: 'IŞIL Çağrı & José A.Ş.' };
  expect(sharedFileName(letter)).toBe('2027-41_davet-mektubu_isil-cagri-jose-a-s_v2.udf');
});

test('any text gives a short ASCII name that is no path', () => {
  const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(text, fc.lorem({ maxCount: 60 }), (fileNo, addressee) => {
      const name = sharedFileName({ ...agreement, fileNo: `../${fileNo}`, addressee, extension: 'pdf' });
      expect(name).toMatch(/^[a-z0-9][\w-]{0,160}\.pdf$/);
    }),
    { seed: 1 },
  );
});
