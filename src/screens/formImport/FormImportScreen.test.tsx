import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { fill, launch, pickDay, select, tap } from '../../../test/support/screens';
import { givenFile, openTestApp } from '../../../test/support/testApp';
import { readDossier } from '../../db/dossier';
import { files } from '../../db/files';
import { selectRows } from '../../db/table';

const FORM = readFileSync(require.resolve('../../../test/fixtures/application-form.txt'), 'utf8');

const withLines = (...lines) => FORM.replace('BAŞVURU BİLGİLERİ', `${lines.join('\n')}\n$&`);
const respondent = (name) => `KARŞI TARAF BİLGİLERİ\nAdı Soyadı: ${name}`;

async function paste(text, existingFile = { fileNo: '2026/1' }) {
  const phone = await openTestApp();
  await givenFile(phone, existingFile);
  const app = await launch(phone.services);
  app.services.clipboard.text = text;
  await tap('Formdan aktar');
  await tap('Kopyalanan metni yapıştır');
  return app;
}

async function create({ db }) {
  await pickDay('Görevlendirme', '2027-01-06');
  await tap('Dosyayı oluştur');
  const [file] = await selectRows(db, files, "WHERE fileNoKey = '2027/58' AND bureauKey = 'ornekkent'");
  return file && readDossier(db, file.id);
}

const storedRows = ({ db }) =>
  db.all('SELECT tableName AS name FROM ledger UNION ALL SELECT formKey FROM unsavedForms');
const ONLY_THE_EXISTING_FILE = [{ name: 'files' }];

describe('what is refused', () => {
  test.each([
    [
      'other text',
      'Sayın yetkili, ekteki faturayı bilgilerinize sunarız.',
      /^Bu bir arabuluculuk başvuru formu değil/,
    ],
    ['an empty clipboard', '', /^Yapıştırılacak metin yok/],
    ['a whole book', FORM.repeat(1000), /^Bu metin bir başvuru formu için çok uzun/],
  ])('%s is refused with its cause, and nothing is saved', async (_, text, message) => {
    const app = await paste(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(await storedRows(app)).toEqual(ONLY_THE_EXISTING_FILE);
  });

  test('a PDF is not taken for a UDF', async () => {
    const { services } = await launch();
    services.fileExchange.toPick = Buffer.from('%PDF-1.7');
    await tap('Dosya oluştur');
    await tap('Başvuru formundan aktar');
    await tap('UDF dosyası seç');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Dosya geçerli bir UDF değil/);
  });

  test('no file is created until the assignment date is picked', async () => {
    const app = await paste(FORM);
    await tap('Dosyayı oluştur');

    expect(screen.getByText('Dosya oluşturulmadı. Görevlendirme tarihini seçin.')).toBeOnTheScreen();
    expect(await storedRows(app)).toEqual(ONLY_THE_EXISTING_FILE);
  });

  test('a missing assignment date is marked under its field', async () => {
    await paste(FORM);
    await tap('Dosyayı oluştur');

    expect(screen.getByText('Görevlendirme tarihini seçin.')).toBeOnTheScreen();
  });

  test('a party with no name stops the import', async () => {
    await create(await paste(withLines('KARŞI TARAF BİLGİLERİ', 'Adres: Defne Sok. No:4')));

    expect(screen.getByText('Dosya oluşturulmadı. Kırmızıyla işaretli tarafı düzeltin.')).toBeOnTheScreen();
  });

  test('a save that fails half way leaves nothing behind', async () => {
    const app = await paste(FORM);
    await app.services.sqlite.exec(
      "CREATE TRIGGER full BEFORE INSERT ON representatives BEGIN SELECT raise(ABORT, 'disk is full'); END",
    );
    await create(app);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Telefonda yer kalmadığı için/);
    expect(await storedRows(app)).toEqual(ONLY_THE_EXISTING_FILE);
  });
});

describe('what the review shows', () => {
  test('a line that was not read', async () => {
    await paste(withLines('Doğum Yeri: Örnekkent'));

    expect(screen.getByText('Doğum Yeri: Örnekkent')).toBeOnTheScreen();
    expect(screen.getByText('Aşağıda okunamayan 1 satır ve uyarılı 1 taraf var.')).toBeOnTheScreen();
  });

  test('a wrong check digit, which does not stop the import', async () => {
    const app = await paste(FORM.replace('10000000078', '11111111111'));
    expect(screen.getByText(/kontrol hanesi tutmuyor/)).toBeOnTheScreen();

    expect((await create(app)).parties[0].idNumber).toBe('11111111111');
  });

  test("a clerk's note on the last of sixty parties, without unfolding them", async () => {
    const others = Array.from({ length: 56 }, (_, index) => respondent(`PAYDAŞ ${index + 1}`));
    await paste(withLines(...others, respondent('HASAN HAYALİ (ÖLÜ)')));

    expect(screen.getByText('Büronun notu: ÖLÜ')).toBeOnTheScreen();
    expect(screen.getByText('Tüm tarafları göster (60)')).toBeOnTheScreen();
  });

  test('the words from which the type is proposed', async () => {
    await paste(FORM);

    expect(screen.getByText('Öneridir; formda “[İşçi Alacakları (Nispi)]” yazıyor.')).toBeOnTheScreen();
  });
});

describe('what is saved', () => {
  test('the file, every party and the lawyer', async () => {
    const { file, parties, representatives } = await create(await paste(FORM));

    expect(file).toMatchObject({
      kind: 'precondition',
      type: 'labour',
      applicationDate: '2027-01-05',
      assignmentDate: '2027-01-06',
      subject: 'Kıdem tazminatı ve yıllık izin ücreti',
    });
    expect(parties).toMatchObject([
      { role: 'applicant', name: 'İPEK IŞIKÇI', idNumber: '10000000078', phones: ['05000000011'] },
      { role: 'respondent', entityType: 'company', withholdingAgent: true },
      { role: 'respondent', name: 'ÜMİT SÖĞÜTLÜ', note: 'TC YOK' },
    ]);
    expect(representatives).toMatchObject([{ name: 'ÇAĞRI GÜNEŞLİ', partyIds: [parties[0].id] }]);
  });

  test("the other side's capacity follows the applicant's", async () => {
    const app = await paste(FORM);
    await tap('İşçi');

    expect((await create(app)).parties.map(({ capacity }) => capacity)).toEqual([
      'işçi',
      'işveren',
      'işveren',
    ]);
  });

  test('no capacity outlives a change of type', async () => {
    const app = await paste(FORM);
    await tap('İşçi');
    await select('Uyuşmazlık türü', 'Ticari');

    expect((await create(app)).parties.map(({ capacity }) => capacity)).toEqual([null, null, null]);
  });

  test('a correction to a party, however its sheet was closed', async () => {
    const app = await paste(FORM);
    await tap('ÜMİT SÖĞÜTLÜ');
    await fill('Adres', 'Defne Sok. No: 4');
    await tap('Kapat');

    expect((await create(app)).parties[2].address).toBe('Defne Sok. No: 4');
  });

  test('a lawyer of two applicants, corrected under one, as one person', async () => {
    const app = await paste(
      withLines('BAŞVURU SAHİBİ BİLGİLERİ', 'Adı Soyadı: ALİ ÖRNEK', 'Vekili: Av. ÇAĞRI GÜNEŞLİ'),
    );
    await tap('İPEK IŞIKÇI');
    await fill('Baro', 'İzmir');
    await tap('Tamam');

    const { parties, representatives } = await create(app);
    expect(representatives).toMatchObject([{ bar: 'İzmir', partyIds: [parties[0].id, parties[1].id] }]);
  });

  test('not a party that was removed', async () => {
    const app = await paste(FORM);
    await tap('ÜMİT SÖĞÜTLÜ');
    await tap('Tarafı sil');

    expect((await create(app)).parties).toHaveLength(2);
  });
});

describe('an application that has a file already', () => {
  test('opens that file instead', async () => {
    await paste(FORM, { fileNo: '2027/58', bureau: 'ÖRNEKKENT' });
    expect(screen.queryByRole('button', { name: 'Dosyayı oluştur' })).toBeNull();

    await tap('Kayıtlı dosyayı aç');
    expect(screen.getByRole('heading', { name: '2027/58' })).toBeOnTheScreen();
  });

  test("is not confused with another bureau's file of that number", async () => {
    const app = await paste(FORM, { fileNo: '2027/58', bureau: 'İzmir' });

    expect((await create(app)).parties).toHaveLength(3);
  });
});

test('going back asks before what was typed is dropped, and saves nothing', async () => {
  const app = await paste(FORM);
  await fill('Arabuluculuk dosya no', '2027/900');
  await tap('Geri');
  await tap('Aktarımı bırak');

  expect(screen.getByRole('tab', { name: 'Aktif 1' })).toBeOnTheScreen();
  expect(await storedRows(app)).toEqual(ONLY_THE_EXISTING_FILE);
});
