import fc from 'fast-check';
import { givenDocument, givenEvictionFile, openTestApp } from '../../../test/support/testApp';
import { sync, twoPhones } from '../../../test/sync/phones';
import { findClause } from '../../content/templates/catalogue';
import { dateValue, textValue } from '../../domain/value';
import { updateFile } from '../fileActions';
import { createToastStore } from '../toastStore';
import { createDraftStore } from './draftStore';
import { additionEdit, clauseEdit, valueEdit } from './edits';

async function editorOn(app, fileId) {
  const { id } = await givenDocument(app, { fileId, docType: 'agreement' });
  const { actions, follow } = createDraftStore(app, id).getState();
  follow();
  const clauses = async () => (await actions.refresh()).rendered.clauses;
  const clauseAt = async (index) => (await clauses())[index];
  await actions.refresh();
  return {
    ...actions,
    titles: async () => (await clauses()).map(({ title }) => title),
    removeAt: async (index) => actions.removeClause(await clauseAt(index)),
    changeAt: (index, fields) => actions.edit(({ rendered }) => clauseEdit(rendered.clauses[index], fields)),
    setValue: (key, value) => actions.edit((draft) => valueEdit(draft, key, value)),
  };
}

async function editingEviction() {
  const app = await openTestApp();
  const file = await givenEvictionFile(app);
  return { app, file, editor: await editorOn(app, file.id) };
}

test('a deleted clause does not come back when the draft is opened again', async () => {
  const { app, file, editor } = await editingEviction();
  await editor.removeAt(0);

  expect(await (await editorOn(app, file.id)).titles()).not.toContain('Konu');
});

test('an edited clause outlives its sub-topic, and the mediator is told', async () => {
  const { app, file, editor } = await editingEviction();
  await editor.changeAt(3, { title: 'Boşaltma' });
  await updateFile(app, file.id, { subTopics: ['depositReturn'] });

  expect(await editor.titles()).toContain('Boşaltma');
  expect(app.store(createToastStore).getState().toast.message).toMatch(/1 madde.*taslakta bırakıldı/);
});

test('a clause can be moved between two that share a position', async () => {
  const { editor } = await editingEviction();
  await editor.changeAt(0, { position: 0 });
  await editor.changeAt(1, { position: 0 });
  await editor.moveClause(3, 1);

  expect((await editor.titles())[1]).toBe('Tahliye ve teslim');
});

test('any run of edits is undone to the draft that it began with', async () => {
  const index = fc.nat(4);
  const anyEdit = fc.oneof(
    index.map((at) => (editor) => editor.removeAt(at)),
    index.map((at) => (editor) => editor.changeAt(at, { text: `Metin ${at}` })),
    index.map((at) => (editor) => editor.moveClause(at, 5)),
    index.map((at) => (editor) => editor.setValue('premisesAddress', textValue(`Sokak ${at}`))),
    fc.constant((editor) =>
      editor.edit((draft) => additionEdit(draft, findClause('eviction.spouseConsent'))),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyEdit, { maxLength: 6 }), async (edits) => {
      const { editor } = await editingEviction();
      const { views } = await editor.latest();
      for (const edit of edits) await edit(editor);
      for (let left = edits.length; left > 0; left -= 1) await editor.undo();
      expect((await editor.refresh()).views).toEqual(views);
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('on two phones', () => {
  async function twoPhonesWithTheFile() {
    const { first, second, file } = await twoPhones();
    return { first, second, file, onFirst: await editorOn(first, file.id) };
  }

  test('merely opening the draft later on the second undoes no edit made on the first', async () => {
    const { first, second, file, onFirst } = await twoPhonesWithTheFile();
    await onFirst.changeAt(0, { title: 'Giriş' });
    await onFirst.removeAt(1);
    second.services.clock.advanceDays(1);
    const onSecond = await editorOn(second, file.id);
    await sync(first, second, first);

    expect((await onFirst.titles()).slice(0, 2)).toEqual(['Giriş', 'Kira sözleşmesinin sona ermesi']);
    expect(await onSecond.titles()).toEqual(await onFirst.titles());
  });

  test('blanks filled on each end up in one draft', async () => {
    const { first, second, file, onFirst } = await twoPhonesWithTheFile();
    const onSecond = await editorOn(second, file.id);
    await onFirst.setValue('premisesAddress', textValue('Gül Sokak'));
    await onSecond.setValue('evictionDate', dateValue('2027-03-31'));
    await sync(first, second, first);

    expect((await onFirst.refresh()).source.values).toEqual({
      premisesAddress: textValue('Gül Sokak'),
      evictionDate: dateValue('2027-03-31'),
    });
  });
});
