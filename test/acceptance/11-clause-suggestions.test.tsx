import { screen } from '@testing-library/react-native';
import { givenAgreement } from '../support/archive';
import { goToAgreement } from '../support/draftScreens';
import { launch, tap } from '../support/screens';
import { givenEvictionFile, openTestApp } from '../support/testApp';

const IN_BOTH = 'Teslim günü sayaçlar birlikte okunur.';

async function archive(fileNo) {
  await tap(fileNo);
  await tap('Dosya işlemleri');
  await tap(/Arşivle/);
  await tap('Geri');
}

test('a clause that two archived files share ranks first in a new agreement', async () => {
  const phone = await openTestApp();
  await givenAgreement(phone, ['Aidatı kiracı öder.', IN_BOTH], { fileNo: '2026/1' });
  await givenAgreement(phone, [IN_BOTH, 'Duvarlar beyaza boyanır.'], { fileNo: '2026/2' });
  await givenEvictionFile(phone);
  await launch(phone.services);
  await archive(/2026\/1/);
  phone.services.clock.advanceDays(1);
  await archive(/2026\/2/);

  await goToAgreement();
  await tap('Öneriler');

  expect(screen.getAllByLabelText(/^Ekle: /).map(({ props }) => props.accessibilityLabel)).toEqual([
    `Ekle: ${IN_BOTH}`,
    'Ekle: Duvarlar beyaza boyanır.',
    'Ekle: Aidatı kiracı öder.',
  ]);
});
