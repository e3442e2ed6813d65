import { screen } from '@testing-library/react-native';
import { files } from '../../src/db/files';
import { listParties } from '../../src/db/parties';
import { representatives } from '../../src/db/representatives';
import { updateFile } from '../../src/stores/fileActions';
import { saveParty } from '../../src/stores/partyActions';
import { fill, launch, meanwhile, tap, typeInto, wait } from '../support/screens';
import { sync, twoPhones, valuesOf } from './phones';

const SUBJECT = 'Uyuşmazlık konusu';

let phone, other, file;

beforeEach(async () => {
  const phones = await twoPhones();
  ({ second: other, file } = phones);
  phone = await launch(phones.first.services);
  await tap('2027/41');
});

async function arrives(changeOnOtherPhone) {
  other.services.clock.advanceDays(1);
  await changeOnOtherPhone();
  await sync(other);
  await meanwhile(() => sync(phone));
}

describe('while the file editor is open', () => {
  beforeEach(() => tap('Dosyayı düzenle'));

  test.each([
    ['not saved yet', 0],
    ['already autosaved', 3_000],
  ])('what arrives never overwrites a field in use that is %s', async (_state, pause) => {
    await typeInto(SUBJECT, 'Yazmakta olduğum cümle');
    await wait(pause);

    await arrives(() => updateFile(other, file.id, { subject: 'Diğer telefondan' }));
    await tap('Kaydet');

    expect(await valuesOf(phone, files, 'subject')).toEqual(['Yazmakta olduğum cümle']);
  });

  test('what arrives does not replace the input that has the keyboard', async () => {
    await typeInto(SUBJECT, 'Yazmakta olduğum cümle');
    const field = screen.getByLabelText(SUBJECT);

    await arrives(() => updateFile(other, file.id, { subject: 'Diğer telefondan', fileNo: '2027/42' }));

    expect(screen.getByLabelText(SUBJECT) === field).toBe(true);
  });

  test('a field that was left alone shows what arrives', async () => {
    await arrives(() => updateFile(other, file.id, { fileNo: '2027/42' }));

    expect(screen.getByLabelText('Büro dosya no')).toHaveDisplayValue('2027/42');
  });

  test('typing does not undo a date that was corrected on the other phone', async () => {
    await arrives(() => updateFile(other, file.id, { assignmentDate: '2027-01-04' }));

    await fill(SUBJECT, 'Tahliye');

    expect(await valuesOf(phone, files, 'assignmentDate')).toEqual(['2027-01-04']);
  });

  test('the form’s own autosave is not taken for an arrival, so a hidden field keeps its value', async () => {
    await arrives(() => updateFile(other, file.id, { bureau: 'İzmir' }));
    await tap('İhtiyari');
    await wait(3_000);

    await tap('Dava şartı');
    await tap('Kaydet');

    expect(await valuesOf(phone, files, 'bureau')).toEqual(['İzmir']);
  });
});

test('saving a party keeps the lawyer who was added on the other phone meanwhile', async () => {
  const [applicant] = await listParties(other.db, file.id);
  await tap(/^Kemal Misal/);
  await arrives(() => saveParty(other, applicant, [{ id: 'lawyer', name: 'Ece Örnek' }]));

  await tap('Kaydet');

  expect(await valuesOf(phone, representatives, 'name')).toEqual(['Ece Örnek']);
});
