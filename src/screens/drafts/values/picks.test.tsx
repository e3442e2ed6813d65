import { inAgreementEditor, tapBlank } from '../../../../test/support/draftScreens';
import { tap } from '../../../../test/support/screens';
import { givenEvictionFile, givenParty } from '../../../../test/support/testApp';

test('the tenant’s address is offered for the premises', async () => {
  const { storedValues } = await inAgreementEditor({
    async givenFile(app) {
      const file = await givenEvictionFile(app);
      const tenant = { role: 'respondent', capacity: 'kiracı', name: 'Ali Numune' } as const;
      await givenParty(app, { ...tenant, fileId: file.id, address: 'Gül Sok. 3/7 Urla' });
      return file;
    },
  });

  await tapBlank('Kiralananın adresi');
  await tap('Gül Sok. 3/7 Urla');
  await tap('Tamam');

  expect((await storedValues()).premisesAddress).toEqual({ kind: 'text', text: 'Gül Sok. 3/7 Urla' });
});

const currentRent = { kind: 'money', amount: 1_850_000, currency: 'TRY' } as const;

test('the current rent is offered for the months until the eviction', async () => {
  const { storedValues } = await inAgreementEditor({ values: { currentRent } });

  await tap('Oluştur');
  await tap('Tahliyeye kadar aylık bedel: boş');
  await tap('18.500,00 TL · Mevcut aylık kira');
  await tap('Tamam');

  expect((await storedValues()).interimRent).toEqual({ kind: 'money', amount: 1_850_000, currency: 'TRY' });
});
