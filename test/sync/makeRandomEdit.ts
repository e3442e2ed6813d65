import { draftValues } from '../../src/db/draftValues';
import { files } from '../../src/db/files';
import { readEntries } from '../../src/db/ledger';
import { parties } from '../../src/db/parties';
import { profile } from '../../src/db/profile';
import { selectRows } from '../../src/db/table';
import { versionParts } from '../../src/db/versionParts';
import { deleteForGood, restoreFile, trashFile, updateFile } from '../../src/stores/fileActions';
import { saveProfile } from '../../src/stores/profile';
import { givenFile } from '../support/testApp';

const save = (phone, table, row, bytes?) =>
  phone.db.write((transaction) => transaction.save(table, row, bytes));

// Few ids and few words, so that the phones keep editing the same rows. Each edit says which row it touched.

async function editParty({ phone, file, pick }) {
  const id = `${file.id}-party-${pick([1, 2])}`;
  await save(phone, parties, { id, fileId: file.id, name: pick(['Ali', 'Işık', 'Şule', 'Zeynep']) });
  return { table: parties, id };
}

async function deleteParty({ phone, file, pick }) {
  const id = `${file.id}-party-${pick([1, 2])}`;
  await phone.db.write((transaction) => transaction.remove(parties, id));
  return { table: parties, id };
}

async function editValue({ phone, file, pick }) {
  const id = `${file.id}-value`;
  await save(phone, draftValues, { id, fileId: file.id, documentId: 'agreement', value: pick([1, 2, 3, 4]) });
  return { table: draftValues, id };
}

async function addBytes({ phone, file, serial }) {
  const id = `${file.id}-part-${serial}`;
  await save(
    phone,
    versionParts,
    { id, fileId: file.id, versionId: id, position: 0 },
    Uint8Array.of(10, serial),
  );
  return { table: versionParts, id };
}

async function editFile({ phone, file, serial }) {
  await updateFile(phone, file.id, { subject: `Konu ${serial}` });
  return { table: files, id: file.id };
}

async function trash({ phone, file }) {
  await trashFile(phone, file);
  return { table: files, id: file.id };
}

async function restore({ phone, file }) {
  await restoreFile(phone, file);
  return { table: files, id: file.id, event: 'restored' };
}

async function purge({ phone, file }) {
  await deleteForGood(phone, file.id);
  return { table: files, id: file.id, event: 'purged' };
}

async function openFile({ phone, serial }) {
  const { id } = await givenFile(phone, { id: `file${serial}`, fileNo: `2027/${serial}` });
  return { table: files, id };
}

async function editProfile({ phone, serial }) {
  const { id } = await saveProfile(phone, { registryNo: String(serial) });
  return { table: profile, id };
}

const EDITS_BY_STATUS = {
  none: [openFile],
  active: [
    editParty,
    editParty,
    editParty,
    deleteParty,
    editValue,
    addBytes,
    editFile,
    editFile,
    trash,
    openFile,
    editProfile,
  ],
  trashed: [restore, purge, openFile],
};

/** Does one thing that a mediator might, and returns the write as the phone acknowledged it. */
export async function makeRandomEdit(phone, pick, serial) {
  const file = pick(await selectRows(phone.db, files, 'ORDER BY id'));
  const edit = pick(EDITS_BY_STATUS[file?.status ?? 'none']);
  const { table, id, event } = await edit({ phone, file, pick, serial });
  const written = await readEntries(phone.db, table, [id]);
  return written.map(({ updatedAt, row, bytes }) => ({
    id,
    fileId: id.split('-')[0],
    updatedAt,
    row: bytes ? { ...row, bytes: Buffer.from(bytes).toString('hex') } : row,
    event,
  }));
}
