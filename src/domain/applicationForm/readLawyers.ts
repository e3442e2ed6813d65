import { withoutLawyerTitle } from '../party';
import { fold } from '../turkishText';
import type { FormLawyer, FormRole } from './applicationForm';
import { takeContacts, trimSeparators } from './takeContacts';

/** A lawyer as named under one party. */
export type NamedLawyer = Omit<FormLawyer, 'partyIndexes'>;

/** An e-mail address can begin with `av.` too. */
const BEFORE_A_TITLE = /(?: ve| &)?[ ,;/-](?=av\.(?!\S{0,64}@)|avukat )/i;
const FURTHER_TITLE = /\b(?:arb|stj|dr)\. ?(?=av\.)/gi;
const NOBODY = /^(?:av|avukat|(?:vekili? )?(?:yok|yoktur|bilinmiyor|bulunmamaktadir)\.?)?$/;

export function readLawyers(value: string): NamedLawyer[] {
  return value
    .replace(FURTHER_TITLE, '')
    .split(BEFORE_A_TITLE)
    .flatMap((text) => {
      const { rest, phones, emails } = takeContacts(text);
      const name = trimSeparators(withoutLawyerTitle(rest));
      return NOBODY.test(fold(name))
        ? []
        : { name, bar: '', barNo: '', address: '', phones, email: emails[0] ?? '' };
    });
}

/** `İzmir Barosu - 12345` gives the bar `İzmir` and the number `12345`. */
export function readBarRegistry(value: string): Pick<FormLawyer, 'bar' | 'barNo'> | undefined {
  const [, words, barNo = ''] = /^(\D*)(\d*)$/.exec(value) ?? [];
  return words === undefined ? undefined : { bar: trimSeparators(words.replace(/barosu.*/i, '')), barNo };
}

function canBeOnePerson(a: NamedLawyer, b: NamedLawyer): boolean {
  return a.barNo === '' || b.barNo === '' || a.barNo === b.barNo;
}

/** A lawyer who is named under several parties of one side is one person. */
export function mergeLawyers(parties: readonly { role: FormRole; lawyers: NamedLawyer[] }[]): FormLawyer[] {
  const namesakesByKey = new Map<string, FormLawyer[]>();

  parties.forEach(({ role, lawyers }, partyIndex) => {
    for (const lawyer of lawyers) {
      const key = `${role} ${fold(lawyer.name)}`;
      const namesakes = namesakesByKey.get(key) ?? [];
      const known = namesakes.find((namesake) => canBeOnePerson(namesake, lawyer));
      if (known) {
        known.bar ||= lawyer.bar;
        known.barNo ||= lawyer.barNo;
        known.address ||= lawyer.address;
        known.email ||= lawyer.email;
        for (const phone of lawyer.phones) known.phones.push(phone);
        known.partyIndexes.push(partyIndex);
      } else {
        namesakes.push({ ...lawyer, partyIndexes: [partyIndex] });
        namesakesByKey.set(key, namesakes);
      }
    }
  });

  return [...namesakesByKey.values()].flat().map((lawyer) => ({
    ...lawyer,
    phones: [...new Set(lawyer.phones)],
    partyIndexes: [...new Set(lawyer.partyIndexes)],
  }));
}
