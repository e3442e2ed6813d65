import fc from 'fast-check';
import { writeAgreement } from '../../../dev/practice/archivedAgreements';
import { givenArchived, suggestedGroups } from '../../../test/support/archive';
import { givenFile, givenParty, openTestApp } from '../../../test/support/testApp';
import { amountInFigures, amountInFiguresAndWords, amountInWords } from '../../domain/amountInWords';
import { formatDay, formatDayMonth, plusDays } from '../../domain/day';
import { formatIban } from '../../domain/iban';
import { lettersOf } from '../../domain/similarity';
import { groupsOf } from '../../domain/suggestions/similarWordings';
import { fold, lowerTr, upperTr } from '../../domain/turkishText';
import { archiveFile, trashFile } from '../fileActions';

const oneOf = (words) => fc.constantFrom(...words.split(' '));
const digits = (count) =>
  fc.string({ unit: oneOf('0 1 2 3 4 5 6 7 8 9'), minLength: count, maxLength: count });

const person = fc.record({
  firstName: oneOf('Ahmet Işıl İlkay Çağrı Gülçin Şükrü Özgül Kâzım Zoë'),
  surname: oneOf('Yılmaz Işıkçı İnceoğlu Çağlayan Öztürk Şimşek Müller Kara-Gözlü'),
  quarter: oneOf('Kazımdirik Erzene Çamdibi Işıklar'),
  town: oneOf('Bornova Ödemiş Çiğli'),
  door: fc.integer({ min: 1, max: 400 }),
  id: digits(11),
  phone: digits(9).map((rest) => `05${rest}`),
});

function partyOf({ firstName, surname, quarter, town, door, id, phone }, isCompany = false) {
  return {
    name: isCompany ? `${surname} Tekstil Ltd. Şti.` : `${firstName} ${surname}`,
    entityType: isCompany ? 'company' : 'person',
    address: `${quarter} Mah. ${door + 1000}. Sok. No: ${door} ${town}/İzmir`,
    idNumber: id,
    phones: [phone],
    email: `${lettersOf(firstName)}.${lettersOf(surname)}@example.com`,
  };
}

/** The ways in which a mediator might type what the file knows of someone. */
function spellingsOf({ name, address, idNumber, phones: [phone], email }) {
  const [quarter, , street, , , door, place] = address.split(' ');
  return [
    name,
    ...name.split(' ').slice(0, name.endsWith('Şti.') ? 1 : 2),
    address,
    `${quarter} Mahallesi ${street} Sokak no ${door}`,
    place.split('/')[0],
    idNumber,
    idNumber.replace(/.{3}/g, '$& '),
    phone,
    phone.replace(/0(...)(...)(..)(..)/, '+90 ($1) $2 $3 $4'),
    phone.replace(/0(...)(...)(....)/, '$1-$2-$3'),
    email,
  ];
}

/** Details that the file does not hold. */
const strayDetail = fc
  .oneof(
    digits(24).map((rest) => [`TR${rest}`, formatIban(`TR${rest}`)]),
    fc
      .integer({ min: 100, max: 900_000_000 })
      .map((amount) => [
        ...[amountInFigures, amountInWords, amountInFiguresAndWords].map((spell) =>
          spell({ amount, currency: 'TRY' }),
        ),
        `${amount}₺`,
      ]),
    fc
      .nat(3000)
      .map((days) => plusDays('2022-01-01', days))
      .map((day) => [day, formatDay(day), `${formatDayMonth(day)} ${day.slice(0, 4)}`]),
    fc.nat(99_999).map((serial) => [`2026/${serial}`, `2025 / ${serial}`]),
    person.map(partyOf).map(({ idNumber, phones, email }) => [idNumber, ...phones, email]),
  )
  .chain((spellings) => fc.constantFrom(...spellings));

const FRAME_WORDS = 'hakkında tarafından için uyarınca';
const SUFFIXES = ['', "'ın", '’a', "'DEN", '’nin', ',', '.'];

const plantedAgreement = fc
  .tuple(person, person, person, fc.boolean())
  .chain(([first, second, third, isCompany]) => {
    const people = [partyOf(first, isCompany), partyOf(second), partyOf(third)];
    const planted = fc
      .tuple(
        fc.oneof(fc.constantFrom(...people.flatMap(spellingsOf)), strayDetail),
        fc.constantFrom(
          String,
          upperTr,
          lowerTr,
          fold,
          (text) => text.toUpperCase(),
          (text) => text.normalize('NFD'),
        ),
        fc.constantFrom(...SUFFIXES),
        oneOf(FRAME_WORDS),
      )
      .map(([detail, respell, suffix, word]) => `${respell(detail)}${suffix} ${word}`);
    const text = fc.array(planted, { minLength: 1, maxLength: 5 }).map((parts) => parts.join(' '));
    return fc.record({
      people: fc.constant(people),
      clauses: fc.array(fc.record({ title: planted, text }), { minLength: 4, maxLength: 8 }),
    });
  });

test('no personal detail that is planted in an archived agreement reaches a suggestion', async () => {
  const app = await openTestApp();

  await fc.assert(
    fc.asyncProperty(plantedAgreement, async ({ people: [landlord, tenant, lawyer], clauses }) => {
      const { uuid } = app.services.random;
      const file = await givenFile(app, { fileNo: uuid(), subTopics: ['eviction'] });
      await givenParty(app, { ...landlord, fileId: file.id, role: 'applicant', capacity: 'kiraya veren' });
      await givenParty(app, { ...tenant, fileId: file.id, role: 'respondent' }, [{ ...lawyer, id: uuid() }]);
      await app.db.write((transaction) => writeAgreement(transaction, file.id, clauses));
      await archiveFile(app, file);
      const suggestions = (await suggestedGroups(app)).flatMap(({ wordings }) => wordings);
      await trashFile(app, file);

      const wordsLeft = suggestions
        .map(({ title, text }) => `${title} ${text}`.replace(/\{\{[\w#]+\}\}\.?(['’]\S+)?/g, ' '))
        .flatMap((text) => text.match(/[\p{L}\d]+/gu) ?? []);
      expect(suggestions).not.toEqual([]);
      expect(wordsLeft.filter((word) => !FRAME_WORDS.split(' ').includes(word))).toEqual([]);
    }),
    { seed: 6325, numRuns: 60 },
  );
});

const SENTENCES = [
  'kiracı işleyen aidatı yönetime ödeyip makbuzunu kiraya verene verecektir',
  'teslim günü sayaç değerleri birlikte okunacak ve bir tutanağa yazılacaktır',
  'kiralanan haftada bir gün önceden haber verilerek yeni kiracı adaylarına gösterilebilir',
];

test('the index finds the groups that comparing every wording with every other would', async () => {
  const edit = fc.tuple(fc.nat(), fc.constantFrom('', 'derhal', '$& ayrıca', '$&ları', '$&n'));
  const wording = fc
    .tuple(fc.constantFrom(...SENTENCES), fc.array(edit, { maxLength: 4 }))
    .map(([sentence, edits]) => {
      const words = sentence.split(' ');
      for (const [at, replacement] of edits)
        words[at % words.length] = words[at % words.length].replace(/.*/, replacement);
      return words.filter(Boolean).join(' ');
    });
  const file = fc.record({
    texts: fc.array(wording, { minLength: 10, maxLength: 20 }),
    trashed: fc.boolean(),
  });
  const sorted = (groups) => groups.map((group) => group.map(({ text }) => text).sort()).sort();

  await fc.assert(
    fc.asyncProperty(fc.array(file, { minLength: 3, maxLength: 6 }), async (files) => {
      const app = await openTestApp();
      const stored = await Promise.all(files.map(({ texts }) => givenArchived(app, texts)));
      await suggestedGroups(app);
      for (const gone of stored.filter((_, index) => files[index].trashed)) await trashFile(app, gone);

      const texts = new Set(files.flatMap(({ texts, trashed }) => (trashed ? [] : texts)));
      const expected = groupsOf([...texts].map((text) => ({ text, letters: lettersOf(text) })));
      expect(sorted((await suggestedGroups(app)).map(({ wordings }) => wordings))).toEqual(sorted(expected));
    }),
    { seed: 11, numRuns: 12 },
  );
});
