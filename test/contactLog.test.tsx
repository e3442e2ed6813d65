import { saveParty } from '../src/stores/partyActions';
import { removeSession } from '../src/stores/sessionActions';
import { givenContact } from './support/contacts';
import { shownTotal } from './support/feeScreens';
import { chooseOutcome, finishDraft, openCoownersFile } from './support/recordSteps';
import { tap } from './support/screens';

/** Ends on File detail, with one call to the last of four co-owners logged. No meeting was held. */
async function callLastParty(result) {
  const { app } = await openCoownersFile({
    partyCount: 4,
    async arrange(phone, { id: fileId, partyIds, session }) {
      await removeSession(phone, session.id);
      await saveParty(phone, { id: partyIds[3], fileId, phones: ['05000000004'] }, []);
      for (const name of ['Paydaş 1', 'Paydaş 2', 'Paydaş 3'])
        await givenContact(phone, fileId, name, { result: 'reached' });
    },
  });
  await tap('İletişim: Paydaş 4');
  await tap('Ara: 05000000004');
  await tap(result);
  return app;
}

test('the final record names the party who was not reached, and how that was tried', async () => {
  const app = await callLastParty('Hat kapalı');
  await tap('Yeni belge');
  await chooseOutcome('Anlaşamama');
  await tap('Tarafa ulaşılamadı');
  await tap('Devam');
  const record = await finishDraft(app);

  expect(record).toContain('Paydaş 4 adlı tarafa ulaşılamamış');
  expect(record).toContain('Paydaş 4\n07.01.2027 saat 10:00: telefonla arandı (05000000004), hat kapalıydı.');
});

test.each([
  ['Ulaşıldı', '5.500,00 TL'],
  ['Hat kapalı', '5.250,00 TL'],
])('after "%s" the Ministry pays %s net for four parties', async (result, fee) => {
  await callLastParty(result);
  await tap('Ücret');
  await tap('Anlaşamama');

  expect(shownTotal()).toBe(fee);
});
