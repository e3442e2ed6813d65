import { givenContact } from '../../../test/support/contacts';
import { givenFile, givenParty, openTestApp } from '../../../test/support/testApp';
import { readDossier } from '../../db/dossier';
import { contactAccounts } from './contactAccounts';

/** Kemal and Nuran Misal share a lawyer. Returns their two accounts. */
async function accountsAfter(...attempts) {
  const app = await openTestApp();
  const { id: fileId } = await givenFile(app);
  for (const name of ['Kemal Misal', 'Nuran Misal'])
    await givenParty(app, { fileId, role: 'respondent', name }, [{ id: 'lawyer', name: 'Deniz Emsal' }]);
  for (const [name, fields] of attempts) await givenContact(app, fileId, name, fields);

  const dossier = await readDossier(app.db, fileId);
  return dossier.parties.map(({ id }) => contactAccounts(dossier).get(id));
}

test('attempts are told in the order in which they were made, each with its result', async () => {
  const letter = {
    day: '2027-01-04',
    means: 'post',
    target: 'Defne Sok. No: 4',
    result: 'undelivered',
    remark: 'taşınmış',
  };

  expect(await accountsAfter(['Kemal Misal'], ['Kemal Misal', letter])).toEqual([
    '04.01.2027 saat 09:30: postayla yazı gönderildi (Defne Sok. No: 4), gönderi teslim edilemedi (taşınmış). ' +
      '07.01.2027 saat 09:30: telefonla arandı (05000000002), aramaya yanıt verilmedi.',
    undefined,
  ]);
});

test('a call to a lawyer is told under each client', async () => {
  const call = '07.01.2027 saat 09:30, vekili Av. Deniz Emsal: telefonla arandı (05000000002), görüşüldü.';

  expect(await accountsAfter(['Av. Deniz Emsal', { result: 'reached' }])).toEqual([call, call]);
});

test('an attempt that the mediator never confirmed is not told', async () => {
  expect(await accountsAfter(['Kemal Misal', { result: null }])).toEqual([undefined, undefined]);
});
