import { screen } from '@testing-library/react-native';
import { fill, launch, pickDay, tap } from '../../../test/support/screens';
import { givenFile, givenParty, givenSession, openTestApp } from '../../../test/support/testApp';
import { readDossier } from '../../db/dossier';
import { files } from '../../db/files';
import { selectRows } from '../../db/table';

const MATTER = { kind: 'precondition', type: 'labour', subTopics: ['severanceNotice'], bureau: 'İzmir' };

async function beginSimilarFile(fields = {}) {
  const app = await openTestApp();
  const ownFacts = {
    mediationNo: '2027/900',
    applicationDate: '2027-01-04',
    agreedAmount: 8_500_000,
    extended: true,
  };
  const { id: fileId } = await givenFile(app, { ...MATTER, ...ownFacts, ...fields });
  await givenParty(app, { fileId, role: 'applicant', name: 'Elif Kurgusal' }, [
    { id: 'hers', name: 'İlker Misal' },
  ]);
  await givenParty(app, { fileId, role: 'respondent', name: 'Deneme A.Ş.' }, [
    { id: 'theirs', name: 'Şule Taslak' },
  ]);
  await givenSession(app, { fileId });
  await launch(app.services);
  await tap('2027/41');
  await tap('Dosya işlemleri');
  await tap('Benzer dosya aç');
  await fill('Büro dosya no', '2027/42');
  return app;
}

test('a number and a date open the next file of a series, with its respondent and nothing of the first applicant', async () => {
  const { db } = await beginSimilarFile();
  await pickDay('Görevlendirme', '2027-01-06');
  await tap('Kaydet');

  const [{ id }] = await selectRows(db, files, "WHERE fileNoKey = '2027/42'");
  expect(await readDossier(db, id)).toMatchObject({
    file: { ...MATTER, mediationNo: '', applicationDate: null, agreedAmount: null, extended: false },
    parties: [{ role: 'respondent', name: 'Deneme A.Ş.' }],
    representatives: [{ name: 'Şule Taslak' }],
    sessions: [],
  });
  expect(screen.getByText('Başvurucuyu ekleyin')).toBeOnTheScreen();
});

test('the assignment date is asked, not presumed', async () => {
  await beginSimilarFile();
  await tap('Kaydet');

  expect(screen.getByText('Görevlendirme tarihini seçin.')).toBeOnTheScreen();
});

test('the subject is left out, since it can tell of the first applicant without a name', async () => {
  await beginSimilarFile({ subject: 'Hamile olduğu için işten çıkarıldı' });

  expect(screen.getByLabelText('Uyuşmazlık konusu')).toHaveDisplayValue('');
});

test('claims that name the first applicant are left out, and the screen says so', async () => {
  await beginSimilarFile({ claims: ['elif kurgusalın kıdem tazminatı'] });

  expect(screen.getByText(/^Talepler, ilk dosyaya özgü/)).toBeOnTheScreen();
});
