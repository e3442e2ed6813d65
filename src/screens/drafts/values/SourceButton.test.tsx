import { screen } from '@testing-library/react-native';
import { inAgreementEditor } from '../../../../test/support/draftScreens';
import { fill, tap } from '../../../../test/support/screens';

const currentRent = { kind: 'money', amount: 1_850_000, currency: 'TRY' } as const;

test('the fee’s blank leads to the calculator, after which only its due date is left', async () => {
  await inAgreementEditor({ values: { currentRent } });
  await tap('Oluştur');
  await tap('Arabuluculuk ücreti: boş');

  await tap('Tarifeye göre hesapla');
  await tap('Dosyaya kaydet');
  await tap('Oluştur');

  expect(screen.getAllByLabelText(/^Arabuluculuk ücreti.*: boş$/)).toHaveLength(1);
  expect(screen.getByLabelText('Arabuluculuk ücretinin ödeme tarihi: boş')).toBeOnTheScreen();
});

test('the mediator’s IBAN is typed once, in the profile', async () => {
  await inAgreementEditor();
  await tap('Oluştur');
  await tap('Arabulucunun IBAN’ı: boş');

  await tap('Arabulucu bilgilerini tamamla');
  await fill('IBAN', 'TR330006100519786457841326');
  await tap('Kaydet');
  await tap('Oluştur');

  expect(screen.queryByLabelText('Arabulucunun IBAN’ı: boş')).toBeNull();
});
