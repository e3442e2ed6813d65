import { inventedIban } from '../dev/samples/inventedIban';
import { saveProfile } from '../src/stores/profile';
import { answerFor, chooseOutcome, finishDraft, sharedText } from './support/recordSteps';
import { fill, launch, pickDay, select, tap } from './support/screens';
import { openTestApp } from './support/testApp';

// A record is finished with "Belgeyi oluştur", which is offered only while it has no blank and no warning.

async function openNewFile(kind, type, numberLabel) {
  const phone = await openTestApp();
  await saveProfile(phone, {
    name: 'Selin Timsal',
    registryNo: '12345',
    city: 'İzmir',
    address: 'Adliye Cad. No: 7',
    iban: inventedIban(1),
  });
  const app = await launch(phone.services);
  await tap('Dosya oluştur');
  await tap(kind);
  await select('Uyuşmazlık türü', type);
  await fill(numberLabel, '2027/41');
  await tap('Kaydet');
  for (const name of ['Hasan Farazi', 'Orhan Temsili']) {
    await tap('Taraf ekle');
    await fill('Adı soyadı', name);
    await tap('Kaydet');
  }
  await tap('Yeni belge');
  return app;
}

async function addSessionToday() {
  await tap(/^Oturum ekle/);
  await tap('Kaydet');
}

test('a precondition file goes from its invitations to its receipt cover letter', async () => {
  const app = await openNewFile('Dava şartı', 'İşçi–işveren', 'Büro dosya no');

  await tap(/^Davet Mektubu/);
  await fill('Arabuluculuk bürosu', 'İzmir');
  await fill('Arabuluculuk dosya no', '2027-900');
  await pickDay('Başvuru tarihi', '2027-01-04');
  await fill('Talepler', 'kıdem tazminatı\nfazla çalışma ücreti');
  await addSessionToday();
  await tap('Devam');
  await tap('2 mektubu oluştur');
  expect(await sharedText(app, 'Orhan Temsili: UDF olarak paylaş')).toMatch(
    /2027\/900.*Sayın Orhan Temsili.*7 Ocak 2027 Perşembe/s,
  );
  await tap('Geri');

  await tap(/^İlk Oturum/);
  await answerFor('Hasan Farazi: katılım', 'Kendisi');
  await answerFor('Orhan Temsili: katılım', 'Gelmedi');
  await answerFor('Orhan Temsili: katılım', 'Mazeretsiz');
  await tap('Devam');
  expect(await finishDraft(app)).toContain('Orhan Temsili, toplantıya katılmamış ve mazeret bildirmemiştir');

  await chooseOutcome('Anlaşamama');
  await tap('Taraf gelmedi');
  await fill('Orhan Temsili', 'Davet mektubu 05.01.2027 tarihinde elden verildi.');
  await tap('Devam');
  expect(await finishDraft(app)).toMatch(
    /GÖRÜŞME YAPILMADAN ANLAŞAMAMA.*elden verildi.*b\) fazla çalışma ücreti.*3\/12/s,
  );

  await tap(/^Makbuz Üst Yazısı/);
  await pickDay('Makbuz tarihi', '2027-01-07');
  await fill('Makbuz numarası', 'SMM12');
  await tap('Devam');
  expect(await finishDraft(app)).toMatch(/^İZMİR ARABULUCULUK BÜROSUNA.*“anlaşamama”.*SMM12.*6\.000,00 TL/s);
});

test('a voluntary file goes from its determination record to a partial agreement', async () => {
  const app = await openNewFile('İhtiyari', 'Diğer', 'Dosya no');

  await tap(/^Arabulucu Belirleme/);
  await fill('Talepler', 'ödünç alacağı\ngecikme faizi');
  await tap('Devam');
  expect(await finishDraft(app)).toContain('12345 numarayla kayıtlı Selin Timsal');

  await tap(/^Bilgilendirme/);
  await addSessionToday();
  await tap('Herkes katıldı');
  await tap('Müzakerelere geçildi');
  await tap('Devam');
  expect(await finishDraft(app)).toContain('07.01.2027 tarihinde başlamıştır');

  await chooseOutcome('Kısmi anlaşma');
  await answerFor('ödünç alacağı', 'Anlaşıldı');
  await answerFor('gecikme faizi', 'Anlaşılamadı');
  await tap('Devam');
  expect(await finishDraft(app)).toMatch(
    /VARILMIŞTIR:\na\) ödünç alacağı\n.*VARILAMAMIŞTIR:\na\) gecikme faizi\n/s,
  );

  await tap(/^Anlaşma Belgesi/);
  await tap('Oluştur');
  await tap('Yine de oluştur');
  expect(await sharedText(app)).toMatch(/anlaşmıştır:\na\) ödünç alacağı\n.*saklıdır:\na\) gecikme faizi\n/s);
});
