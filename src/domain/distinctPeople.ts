import type { Party, Representative } from './party';
import { fold } from './turkishText';

type Details = Pick<Party, 'name' | 'address' | 'phones' | 'email'> &
  (Pick<Party, 'idNumber'> | Pick<Representative, 'barNo'>);

const numberOf = (person: Details) => ('idNumber' in person ? person.idNumber : person.barNo);

/** What can tell two people of one name apart, the surest first. */
export function tellingDetails(person: Details): string[] {
  return [numberOf(person), ...person.phones, person.email, person.address].filter(Boolean);
}

function areOnePerson(one: Details, namesake: Details): boolean {
  if (numberOf(one) && numberOf(namesake)) return numberOf(one) === numberOf(namesake);
  const details = tellingDetails(one).map(fold);
  return tellingDetails(namesake).some((detail) => details.includes(fold(detail)));
}

/** Takes entries of one name, newest first, and gives each person's newest. A bare name counts only by itself. */
export function distinctPeople<T extends Details>(namesakes: readonly T[]): T[] {
  const people: T[] = [];
  for (const entry of namesakes) {
    if (tellingDetails(entry).length > 0 && !people.some((person) => areOnePerson(person, entry)))
      people.push(entry);
  }
  return people.length > 0 ? people : namesakes.slice(0, 1);
}
