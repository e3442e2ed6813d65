import { readableText } from '../../../dev/samples/readableText';
import { givenAgreement, givenArchived, suggestedGroups } from '../../../test/support/archive';
import { givenDocument, givenFile, givenParty, openTestApp } from '../../../test/support/testApp';
import { sync, twoPhones } from '../../../test/sync/phones';
import { parties } from '../../db/parties';
import { lineBlocks } from '../../documents/layout/clauseBlocks';
import { createDraftStore } from '../drafts/draftStore';
import { clauseEdit } from '../drafts/edits';
import { archiveFile, trashFile } from '../fileActions';
import { addSuggestion, hideGroupOf, hideWording } from './suggestionActions';

const PAYS = 'Kiracı aidatı ödeyecektir.';
const DOES_NOT_PAY = 'Kiracı aidatı ödemeyecektir.';
const METERS = 'Sayaçlar birlikte okunur.';

const wordingsIn = async (app) => (await suggestedGroups(app)).flatMap(({ wordings }) => wordings);
const textsIn = async (app) => (await wordingsIn(app)).map(({ text }) => text);
const suggestion = async (app, text) => (await wordingsIn(app)).find((wording) => wording.text === text);

async function editorOf(app, { id: fileId }) {
  const { id } = await givenDocument(app, { fileId, docType: 'agreement' });
  const { actions, follow } = createDraftStore(app, id).getState();
  follow();
  await actions.refresh();
  return actions;
}

/** Another eviction, whose tenant is Işıl Farazi. */
async function newEditor(app) {
  const file = await givenFile(app, { subTopics: ['eviction'] });
  await givenParty(app, {
    fileId: file.id,
    role: 'respondent',
    capacity: 'kiracı',
    name: 'Işıl Farazi',
    address: 'Liman Cad. No: 9 Foça',
  });
  return editorOf(app, file);
}

async function printed(editor, originKey = null) {
  const { rendered } = await editor.refresh();
  return rendered.clauses
    .filter((clause) => clause.originKey === originKey)
    .map(({ lines }) => readableText({ blocks: lineBlocks(lines) }));
}

async function reword(editor, originKey, text) {
  await editor.edit(({ source }) =>
    clauseEdit(
      source.clauses.find((row) => row.originKey === originKey),
      { text },
    ),
  );
}

let app;
beforeEach(async () => (app = await openTestApp()));

describe('adding', () => {
  async function addFirstSuggestion(editor) {
    await addSuggestion(app, editor, (await wordingsIn(app))[0]);
    return editor;
  }

  async function givenRewordedKeysClause() {
    const file = await givenAgreement(app, []);
    await reword(await editorOf(app, file), 'eviction.keys', 'Anahtarlar kapıcıya bırakılır.');
    await archiveFile(app, file);
  }

  test('a name fills from the new file, with its suffix refitted', async () => {
    await givenArchived(app, ["Aidat ZEYNEP'in borcudur."]);

    const editor = await addFirstSuggestion(await newEditor(app));

    expect(await printed(editor)).toEqual(["Aidat Işıl Farazi'nin borcudur."]);
  });

  test('a party’s address and the file’s number fill from the new file', async () => {
    const file = await givenArchived(app, ['2026/7 sayılı dosyada adres Defne Sok. No: 4 Urla olur.'], {
      fileNo: '2026/7',
    });
    const tenant = (await (await editorOf(app, file)).latest()).source.dossier.parties[1];
    await app.db.write((transaction) =>
      transaction.update(parties, tenant.id, { address: 'Defne Sok. No:4, Urla' }),
    );

    const editor = await addFirstSuggestion(await newEditor(app));

    expect(await printed(editor)).toEqual(['2027/41 sayılı dosyada adres Liman Cad. No: 9 Foça olur.']);
  });

  test('it counts as the clause’s last use', async () => {
    await givenArchived(app, [METERS]);
    app.services.clock.advanceDays(1);
    await givenArchived(app, [PAYS]);
    app.services.clock.advanceDays(1);

    await addSuggestion(app, await newEditor(app), await suggestion(app, METERS));

    expect(await textsIn(app)).toEqual([METERS, PAYS]);
  });

  test('a reworded bundled clause takes the place of its untouched original', async () => {
    await givenRewordedKeysClause();

    const editor = await addFirstSuggestion(await newEditor(app));

    expect(await printed(editor, 'eviction.keys')).toEqual(['Anahtarlar kapıcıya bırakılır.']);
  });

  test('it never overwrites what the mediator wrote in this draft', async () => {
    await givenRewordedKeysClause();
    const editor = await newEditor(app);
    await reword(editor, 'eviction.keys', 'Anahtarlar kargoyla gönderilir.');

    await addFirstSuggestion(editor);

    expect([await printed(editor, 'eviction.keys'), await printed(editor)]).toEqual([
      ['Anahtarlar kargoyla gönderilir.'],
      ['Anahtarlar kapıcıya bırakılır.'],
    ]);
  });
});

describe('hiding', () => {
  test('one wording leaves the rest of its group', async () => {
    await givenArchived(app, [PAYS, DOES_NOT_PAY]);

    await hideWording(app, await suggestion(app, PAYS));

    expect(await textsIn(app)).toEqual([DOES_NOT_PAY]);
  });

  test('a search does not find a group by its hidden wording', async () => {
    await givenArchived(app, [PAYS, DOES_NOT_PAY]);

    await hideWording(app, await suggestion(app, DOES_NOT_PAY));

    expect(await suggestedGroups(app, 'ödemeyecek')).toEqual([]);
  });

  test('a group also hides the wordings that join it later', async () => {
    await givenArchived(app, [PAYS, METERS]);
    await hideGroupOf(app, await suggestion(app, PAYS));

    await givenArchived(app, [DOES_NOT_PAY]);

    expect(await textsIn(app)).toEqual([METERS]);
  });

  test('outlasts the file that taught the clause', async () => {
    const file = await givenArchived(app, [PAYS]);
    await hideGroupOf(app, await suggestion(app, PAYS));
    await trashFile(app, file);
    await textsIn(app);

    await givenArchived(app, [PAYS]);

    expect(await textsIn(app)).toEqual([]);
  });

  test('on one phone hides on the other', async () => {
    const { first, second } = await twoPhones();
    await givenArchived(first, [PAYS, METERS]);
    await hideGroupOf(first, await suggestion(first, PAYS));

    await sync(first, second);

    expect(await textsIn(second)).toEqual([METERS]);
  });
});
