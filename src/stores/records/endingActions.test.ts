import { beginDraft, givenCoownersFile } from '../../../test/support/records';
import { openTestApp } from '../../../test/support/testApp';
import { files } from '../../db/files';
import { findRow } from '../../db/table';
import { runningDeadlineOf } from '../../domain/deadline';
import { generateDocument } from '../drafts/generateDocument';
import { updateFile } from '../fileActions';
import { createToastStore } from '../toastStore';
import { reopenFile } from './endingActions';

async function coownersFile() {
  const app = await openTestApp();
  const { id: fileId } = await givenCoownersFile(app, 2);
  const read = () => findRow(app.db, files, fileId);
  const draft = (outcome, answers) => beginDraft(app, { fileId, docType: 'finalRecord', outcome }, answers);

  async function end(outcome, answers) {
    await generateDocument(app, (await draft(outcome, answers)).document.id);
    return read();
  }
  const markSent = ({ ending }) => updateFile(app, fileId, { ending: { ...ending, sentToMinistry: true } });
  return { app, read, draft, end, markSent };
}

test('generating the final record ends the file on its dates', async () => {
  const { end } = await coownersFile();

  const { ending } = await end('agreement', { recordDate: '2027-01-08' });

  expect(ending).toEqual({
    outcome: 'agreement',
    day: '2027-01-07',
    recordDay: '2027-01-08',
    sentToMinistry: false,
  });
});

test('a draft with another outcome changes nothing until it is generated', async () => {
  const { end, draft, read } = await coownersFile();
  await end('noAgreement');

  await draft('agreement');

  expect((await read()).ending.outcome).toBe('noAgreement');
});

test('a later record with another outcome replaces the ending, with dates and a tick of its own', async () => {
  const { end, markSent } = await coownersFile();
  await markSent(await end('noAgreement', { recordDate: '2027-01-11', processEndDate: '2027-01-11' }));

  const { ending } = await end('agreement');

  expect(ending).toEqual({
    outcome: 'agreement',
    day: '2027-01-07',
    recordDay: '2027-01-07',
    sentToMinistry: false,
  });
});

test('the same record generated again stays sent', async () => {
  const { end, markSent } = await coownersFile();
  await markSent(await end('agreement'));

  expect((await end('agreement')).ending.sentToMinistry).toBe(true);
});

test('a reassigned file has a whole new period, without its old extension', async () => {
  const { app, end, read } = await coownersFile();
  const { id } = await end('lackOfAuthority');

  await reopenFile(app, await updateFile(app, id, { extended: true }), '2027-01-20');

  expect(runningDeadlineOf(await read())).toBe('2027-02-10');
});

test('reopening can be undone', async () => {
  const { app, end, read } = await coownersFile();
  await reopenFile(app, await end('lackOfAuthority'), '2027-01-20');

  await app.store(createToastStore).getState().toast.undo();

  expect(await read()).toMatchObject({
    assignmentDate: '2026-12-28',
    ending: { outcome: 'lackOfAuthority' },
  });
});

test('a ground that is changed in the draft alone does not change the ending', async () => {
  const { end, draft, read } = await coownersFile();
  await end('noAgreement', { preconditionGround: 'Görüşme sonuçsuz' });

  await draft('noAgreement', { preconditionGround: 'Mükerrer kayıt' });

  expect((await read()).ending.ground).toBe('talksFailed');
});

test('a record with another ground has to go to the Ministry again', async () => {
  const { end, markSent } = await coownersFile();
  await markSent(await end('noAgreement', { preconditionGround: 'Görüşme sonuçsuz' }));

  const { ending } = await end('noAgreement', { preconditionGround: 'Mükerrer kayıt' });

  expect(ending.sentToMinistry).toBe(false);
});
