import { readFileSync } from 'node:fs';
import { INVENTED_PROFILE } from '../dev/practice/loadPractice';
import { saveProfile } from '../src/stores/profile';
import { sharedText } from './support/recordSteps';
import { fill, launch, pickDay, tap } from './support/screens';
import { openTestApp } from './support/testApp';
import { contentXml, runXml, udfOf } from './support/udfFiles';

const FORM = readFileSync(require.resolve('./fixtures/application-form.txt'), 'utf8');

/** As the bureau's system writes it: each label in a `content` run, its value in `field` and `space` runs. */
function bureausUdf(text) {
  const paragraphs = [...text.matchAll(/([^:\n]*:?)(.*\n)/g)].map(({ 1: label, 2: value, index: start }) => {
    const runs = [...value.matchAll(/(\S+)|\s+/g)].map(({ 0: piece, 1: word, index }) =>
      runXml(
        start + label.length + index,
        piece.length,
        word ? 'fieldName="deger" fieldType="1"' : '',
        word ? 'field' : 'space',
      ),
    );
    return `<paragraph>${runXml(start, label.length)}${runs.join('')}</paragraph>`;
  });
  return udfOf(contentXml(text, paragraphs.join('')));
}

test('an application form becomes a shared invitation with only the mediation number typed', async () => {
  const phone = await openTestApp();
  await saveProfile(phone, INVENTED_PROFILE);
  phone.services.fileExchange.toPick = await bureausUdf(FORM);
  const app = await launch(phone.services);

  await tap('Başvuru formundan aktar');
  await tap('UDF dosyası seç');
  await pickDay('Görevlendirme', '2027-01-06');
  await fill('Arabuluculuk dosya no', '2027/900');
  await tap('Dosyayı oluştur');

  await tap('Oturum ekle');
  await pickDay('Tarih', '2027-01-14');
  await tap('Kaydet');

  await tap('Yeni belge');
  await tap(/^Davet Mektubu/);
  await tap('Devam');
  await tap('4 mektubu oluştur');
  const letter = await sharedText(app, 'KURGU DOKUMA SAN. VE TİC. LTD. ŞTİ.: UDF olarak paylaş');

  expect(letter).toContain('FABRİKALAR CAD. NO:40 MERKEZ/ÖRNEKKENT');
  expect(letter).toContain('Büro dosya no\t: 2027/58\nArabuluculuk dosya no\t: 2027/900');
  expect(letter).toContain(
    'İPEK IŞIKÇI tarafından Örnekkent Arabuluculuk Bürosu nezdinde 05.01.2027 tarihinde',
  );
  expect(letter).toContain('06.01.2027 tarihinde görevlendirildim');
  expect(letter).toContain('14 Ocak 2027 Perşembe');
  expect(letter).not.toContain('……');
});
