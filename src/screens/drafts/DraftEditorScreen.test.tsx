import { fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import { expandValues } from '../../../dev/samples/expandValues';
import { cardHeadings, inAgreementEditor } from '../../../test/support/draftScreens';
import { meanwhile, settle, tap, typeInto } from '../../../test/support/screens';
import { givenEvictionFile } from '../../../test/support/testApp';
import { writeValue } from '../../db/draftValues';
import { dateValue } from '../../domain/value';
import { deleteForGood, updateFile } from '../../stores/fileActions';

const about =
  (...subTopics) =>
  (app) =>
    givenEvictionFile(app, { subTopics });

async function chooseInMenu(title, item) {
  await tap(`${title}: işlemler`);
  await tap(item);
}

function drop(from, to) {
  fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from, to });
}

describe('deleting a clause', () => {
  test('numbers the others again', async () => {
    await inAgreementEditor();
    await chooseInMenu('Konu', /Maddeyi sil/);

    expect(cardHeadings()[0]).toBe('1. Kira ilişkisi');
  });

  test.each(['Geri al', 'Son değişikliği geri al'])('is taken back by "%s"', async (undo) => {
    await inAgreementEditor();
    await chooseInMenu('Konu', /Maddeyi sil/);
    await tap(undo);

    expect(cardHeadings()[0]).toBe('1. Konu');
  });
});

describe('moving a clause', () => {
  test('works from its menu', async () => {
    await inAgreementEditor();
    await chooseInMenu('Konu', /Aşağı taşı/);

    expect(cardHeadings().slice(0, 2)).toEqual(['1. Kira ilişkisi', '2. Konu']);
  });

  test('shows a dropped card in its new place before the move is saved', async () => {
    await inAgreementEditor();
    drop(3, 0);

    expect(cardHeadings()[0]).toBe('1. Tahliye ve teslim');
    await settle();
  });

  test('is felt as the card is picked up', async () => {
    const { app } = await inAgreementEditor();
    const pickUp = jest.spyOn(app.services.haptics, 'pickUp');
    fireEvent(screen.getByLabelText(/^Konu: taşımak için/), 'longPress');
    await settle();

    expect(pickUp).toHaveBeenCalledTimes(1);
  });

  test('is put back, and the header says so, when the disk is full', async () => {
    const { app } = await inAgreementEditor();
    jest.spyOn(app.services.sqlite, 'run').mockRejectedValue(new Error('database or disk is full'));
    drop(3, 0);
    await settle();

    expect(cardHeadings()[0]).toBe('1. Konu');
    expect(screen.getByText('2027/41 · Son değişiklik kaydedilemedi')).toBeOnTheScreen();
  });
});

describe('adding a clause', () => {
  test('puts an offered one in its place with one tap', async () => {
    await inAgreementEditor();
    await tap('Madde ekle');
    await tap('Taşınma katkısı: ekle');
    await tap('Kapat');

    expect(cardHeadings()).toContain('7. Taşınma katkısı');
  });

  test('leaves its card in the list, marked as added', async () => {
    await inAgreementEditor();
    await tap('Madde ekle');
    await tap('Taşınma katkısı: ekle');

    expect(screen.getByText('Taşınma katkısı')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Taşınma katkısı: ekle')).toBeNull();
  });

  test('finds one of another sub-topic in the library, however its letters are typed', async () => {
    await inAgreementEditor();
    await tap('Madde ekle');
    await typeInto('Madde kitaplığında ara', 'DEPOZITONUN IADESI');
    await tap('Depozitonun iadesi: ekle');
    await tap('Kapat');

    expect(cardHeadings()).toContain('7. Depozitonun iadesi');
  });

  test('does not offer one that the draft has', async () => {
    await inAgreementEditor();
    await tap('Madde ekle');
    await typeInto('Madde kitaplığında ara', 'anahtar teslimi ve tutanak');

    expect(screen.getByText('Anahtar teslimi ve tutanak')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Anahtar teslimi ve tutanak: ekle')).toBeNull();
  });
});

describe('a change made elsewhere', () => {
  test('to a value shows at once', async () => {
    const { app, document } = await inAgreementEditor();
    await meanwhile(() =>
      app.db.write((transaction) =>
        writeValue(transaction, document, 'evictionDate', dateValue('2027-03-31')),
      ),
    );

    expect(screen.getByText(/en geç 31\.03\.2027 tarihinde tahliye/)).toBeOnTheScreen();
  });

  test('to the sub-topics brings their clauses', async () => {
    const { app, document } = await inAgreementEditor();
    await meanwhile(() => updateFile(app, document.fileId, { subTopics: ['eviction', 'depositReturn'] }));

    expect(cardHeadings()).toContain('8. Depozitonun iadesi');
  });

  test('that purges the file leaves a way back', async () => {
    const { app, document } = await inAgreementEditor();
    await meanwhile(() => deleteForGood(app, document.fileId));

    expect(screen.getByText('Kayıt bulunamadı')).toBeOnTheScreen();
  });
});

describe('advice', () => {
  test('says that two sub-topics contradict each other', async () => {
    await inAgreementEditor({ givenFile: about('eviction', 'earlySurrender') });

    expect(screen.getAllByText(/çeliş/)[0]).toHaveStyle({ color: '#B91C1C' });
  });

  test('reassures beside a new rent that is within its limit', async () => {
    const values = expandValues({
      leaseKind: 'konut',
      leaseStartDate: '2025-03-01',
      newRentDate: '2027-03-01',
      rentGround: 'yıllık artış',
      currentRent: 20_000,
      newRent: 25_000,
      cpiAverage: 30,
    });
    await inAgreementEditor({ givenFile: about('rentDetermination'), values });

    expect(screen.getByText(/TÜFE ortalaması sınırı içinde/)).toBeOnTheScreen();
  });

  test('keeps a note to one line until it is tapped', async () => {
    const note = /Bu madde doğrudan tahliye borcu kurar/;
    await inAgreementEditor();
    expect(screen.getByText(note)).toHaveProp('numberOfLines', 1);

    await tap(note);
    expect(screen.getByText(note).props.numberOfLines).toBeUndefined();
  });
});
