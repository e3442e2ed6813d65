import { fireEvent, screen } from '@testing-library/react-native';
import { textValue } from '../src/domain/value';
import { inAgreementEditor } from './support/draftScreens';
import { meanwhile, tap, typeInto } from './support/screens';
import { inFileEditor } from './support/speech';

/** Too long for the room that is left in the database's pages. */
const LONG_TEXT = 'Uzun bir metin. '.repeat(1000).trim();

const fillDisk = ({ services }) => services.sqlite.exec('VACUUM; PRAGMA max_page_count = 1');
const makeRoom = ({ services }) => services.sqlite.exec('PRAGMA max_page_count = 100000');

describe('what was typed on a full disk can be saved on the next visit', () => {
  test('to a value', async () => {
    const { app, storedValues } = await inAgreementEditor({
      values: { premisesAddress: textValue('Gül Sokak') },
    });
    const openValue = () =>
      meanwhile(() => fireEvent.press(screen.getAllByRole('link', { name: 'Gül Sokak' })[0]));
    await openValue();
    await fillDisk(app);
    await typeInto('Kiralananın adresi', LONG_TEXT);
    await tap('Kapat');

    await makeRoom(app);
    await openValue();
    await tap('Kapat');

    expect(await storedValues()).toEqual({ premisesAddress: textValue(LONG_TEXT) });
  });

  test('to a clause', async () => {
    const { app, storedClauses } = await inAgreementEditor();
    const texts = async () => (await storedClauses()).map(({ text }) => text);
    for (const name of ['Konu: işlemler', /Metni düzenle/]) await tap(name);
    await fillDisk(app);
    await typeInto('Madde metni', LONG_TEXT);
    await tap('Kapat');
    expect(await texts()).not.toContain(LONG_TEXT);

    await makeRoom(app);
    for (const name of ['Konu: işlemler', /Metni düzenle/, 'Tamam']) await tap(name);

    expect(await texts()).toContain(LONG_TEXT);
  });

  test('to an editor', async () => {
    const { app, savedSubject } = await inFileEditor();
    await fillDisk(app);
    await typeInto('Uyuşmazlık konusu', LONG_TEXT);
    await tap('Geri');
    expect(await savedSubject()).toBe('');

    await makeRoom(app);
    for (const name of ['Dosyayı düzenle', 'Kaydet']) await tap(name);

    expect(await savedSubject()).toBe(LONG_TEXT);
  });
});
