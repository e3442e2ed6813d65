import { beginDraft, givenCoownersFile } from '../../../test/support/records';
import { openTestApp } from '../../../test/support/testApp';
import { generateDocument } from '../drafts/generateDocument';
import { updateFile } from '../fileActions';
import { generateInvitations } from './invitations';

async function draftInFileThatBecameVoluntary(docType, outcome) {
  const app = await openTestApp();
  const { id: fileId } = await givenCoownersFile(app, 2);
  await beginDraft(app, { fileId, docType, outcome });
  await updateFile(app, fileId, { kind: 'voluntary' });
  return { app, draft: await beginDraft(app, { fileId, docType }) };
}

test.each([
  ['firstSessionRecord', null],
  ['finalRecord', 'lackOfAuthority'],
  ['receiptCoverLetter', null],
])('a file that has become voluntary cannot generate its earlier %s', async (docType, outcome) => {
  const { app, draft } = await draftInFileThatBecameVoluntary(docType, outcome);

  await expect(generateDocument(app, draft.document.id)).rejects.toThrow('bu türde oluşturulamaz');
});

test('nor its invitation letters', async () => {
  const { app, draft } = await draftInFileThatBecameVoluntary('invitationLetter');

  await expect(generateInvitations(app, draft, [], () => {})).rejects.toThrow('bu türde oluşturulamaz');
});
