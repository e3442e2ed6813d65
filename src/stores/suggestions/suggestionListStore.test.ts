import { givenArchived } from '../../../test/support/archive';
import { givenDocument, givenEvictionFile, openTestApp } from '../../../test/support/testApp';
import { loadDraft } from '../drafts/loadDraft';
import { catchUpOnArchive } from './learningStore';
import { createSuggestionListStore } from './suggestionListStore';

const FIFTEEN = 'aidat boya cam çatı duvar kapı kira kombi musluk perde sayaç tabela tavan vergi zemin'.split(
  ' ',
);

test('scrolling to the end lists every group once', async () => {
  const app = await openTestApp();
  await givenArchived(app, FIFTEEN);
  await catchUpOnArchive(app);
  const { id } = await givenDocument(app, {
    fileId: (await givenEvictionFile(app)).id,
    docType: 'agreement',
  });
  const list = createSuggestionListStore(app, await loadDraft(app, id));
  await list.getState().find('');

  await Promise.all([list.getState().showMore(), list.getState().showMore()]);

  expect(list.getState().groups.data.map(({ lead }) => lead.text)).toEqual(FIFTEEN);
});
