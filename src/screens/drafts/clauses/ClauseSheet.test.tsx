import { fireEvent, screen } from '@testing-library/react-native';
import { blank, cardHeadings, inAgreementEditor } from '../../../../test/support/draftScreens';
import { fill, meanwhile, tap, typeInto, wait } from '../../../../test/support/screens';
import { draftClauses } from '../../../db/draftClauses';

async function rewriting(title = 'Konu') {
  const editor = await inAgreementEditor();
  await tap(`${title}: işlemler`);
  await tap(/Metni düzenle/);
  const { id } = (await editor.storedClauses()).find((clause) => clause.title === title);
  return {
    ...editor,
    stored: async () => (await editor.storedClauses()).find((clause) => clause.id === id),
    elsewhere: (change) => meanwhile(() => editor.app.db.write((transaction) => change(transaction, id))),
  };
}

async function writingOwnClause() {
  await tap('Madde ekle');
  await tap('Kendi maddenizi yazın');
}

test('a clause is edited with Turkish labels, never keys', async () => {
  await rewriting('Tahliye ve teslim');

  expect(screen.getByLabelText('Madde metni')).toHaveDisplayValue(/en geç \[Tahliye tarihi\] tarihinde/);
});

test('a tap on its words opens it', async () => {
  await inAgreementEditor();
  fireEvent.press(screen.getByText(/^Taraflar, yukarıda gösterilen/));

  expect(await screen.findByLabelText('Başlık')).toHaveDisplayValue('Konu');
});

test('its text is saved three seconds after the last keystroke, and no sooner', async () => {
  const { stored } = await rewriting();
  await typeInto('Madde metni', 'Taraflar anlaşmıştır.');

  await wait(2900);
  expect((await stored()).rewritten).toBe(false);
  await wait(200);
  expect((await stored()).text).toBe('Taraflar anlaşmıştır.');
});

test('closing the sheet saves at once', async () => {
  await rewriting();
  await typeInto('Başlık', 'Giriş');
  await tap('Kapat');

  expect(cardHeadings()[0]).toBe('1. Giriş');
});

test('leaving the app saves at once', async () => {
  const { app, stored } = await rewriting();
  await typeInto('Madde metni', 'Yarım kalan cümle');
  await meanwhile(() => app.services.lifecycle.become('background'));

  expect((await stored()).text).toBe('Yarım kalan cümle');
});

// An element's props are a new object after every render.
test('typing in one clause, and saving it, renders no other', async () => {
  await rewriting();
  const otherTitle = () => screen.getByText('Kira ilişkisi', { includeHiddenElements: true });
  const propsBefore = otherTitle().props;
  await typeInto('Madde metni', 'Taraflar anlaşmıştır.');
  await tap('Tamam');

  expect(screen.getByText('Taraflar anlaşmıştır.')).toBeOnTheScreen();
  expect(otherTitle().props).toBe(propsBefore);
});

test('autosave does not render the field in use', async () => {
  await rewriting();
  await typeInto('Madde metni', 'Taraflar');
  await wait(1000);
  const propsBefore = screen.getByLabelText('Madde metni').props;
  await wait(3000);

  expect(screen.getByLabelText('Madde metni').props).toBe(propsBefore);
});

test('one undo takes back all that was typed in one visit', async () => {
  await rewriting();
  await fill('Başlık', 'Giriş');
  await fill('Madde metni', 'Taraflar anlaşmıştır.');
  await tap('Tamam');
  await tap('Son değişikliği geri al');

  expect(cardHeadings()[0]).toBe('1. Konu');
  expect(screen.getByText(/^Taraflar, yukarıda gösterilen/)).toBeOnTheScreen();
});

describe('when another phone', () => {
  test('changes the text in use, what is typed here stays', async () => {
    const { elsewhere } = await rewriting();
    await typeInto('Madde metni', 'Buradaki metin');
    await elsewhere((transaction, id) => transaction.update(draftClauses, id, { text: 'Oradaki metin' }));

    expect(screen.getByLabelText('Madde metni')).toHaveDisplayValue('Buradaki metin');
  });

  test('changes the title while the text is typed here, both changes stay', async () => {
    const { elsewhere, stored } = await rewriting();
    await typeInto('Madde metni', 'Buradaki metin');
    await elsewhere((transaction, id) => transaction.update(draftClauses, id, { title: 'Oradaki başlık' }));
    await tap('Tamam');

    expect(await stored()).toMatchObject({ title: 'Oradaki başlık', text: 'Buradaki metin' });
  });

  test('deletes the clause in use, what is typed here brings it back', async () => {
    const { elsewhere, stored } = await rewriting();
    await typeInto('Madde metni', 'Buradaki metin');
    await elsewhere((transaction, id) => transaction.remove(draftClauses, id));
    await tap('Tamam');

    expect((await stored()).text).toBe('Buradaki metin');
  });
});

describe('a clause of the mediator’s own', () => {
  test('goes after the last term', async () => {
    await inAgreementEditor();
    await writingOwnClause();
    await fill('Başlık', 'Boya');
    await fill('Madde metni', 'Kiracı daireyi boyatacaktır.');
    await tap('Tamam');

    expect(cardHeadings()).toContain('7. Boya');
  });

  test('takes a blank at the cursor', async () => {
    await inAgreementEditor();
    await writingOwnClause();
    await fill('Madde metni', 'Daire günü boyanır.');
    fireEvent(screen.getByLabelText('Madde metni'), 'selectionChange', {
      nativeEvent: { selection: { start: 5, end: 5 } },
    });
    await tap('Alan ekle');
    await tap('Tarih');
    expect(screen.getByLabelText('Madde metni')).toHaveDisplayValue('Daire [Tarih] günü boyanır.');

    await tap('Tamam');
    expect(blank('Tarih')).toBeOnTheScreen();
  });

  test('keeps typed braces as text', async () => {
    await inAgreementEditor();
    await writingOwnClause();
    await fill('Madde metni', 'Şifre {{tenant}} olarak kalır.');
    await tap('Tamam');

    expect(screen.getByText('Şifre {{tenant}} olarak kalır.')).toBeOnTheScreen();
  });

  test('with only a title is not added, and waits for the next visit', async () => {
    await inAgreementEditor();
    await writingOwnClause();
    await fill('Başlık', 'Boya');
    await tap('Kapat');
    expect(screen.queryByText('Boya')).toBeNull();

    await writingOwnClause();
    expect(screen.getByLabelText('Başlık')).toHaveDisplayValue('Boya');
  });
});
