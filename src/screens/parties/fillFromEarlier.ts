import { withoutLawyerTitle, type Party, type Representative } from '../../domain/party';
import { fold } from '../../domain/turkishText';
import type { PartyForm, TypedParty, TypedRepresentative } from './partyForm';

// Each of these returns the way to put back what it wrote over.

/** A party's side, capacity, note and representatives belong to one dispute, and are left alone. */
const OWN_DETAILS = [
  'entityType',
  'name',
  'idNumber',
  'address',
  'phones',
  'email',
  'withholdingAgent',
] as const;

export function fillParty({ getValues, setValue }: PartyForm, party: Party): () => void {
  const before = { ...getValues() };
  const write = (details: Pick<TypedParty, (typeof OWN_DETAILS)[number]>) =>
    OWN_DETAILS.forEach((name) => setValue(name, details[name], { shouldValidate: true }));

  write({ ...party, phones: party.phones.join(', ') });
  return () => write(before);
}

export function fillRepresentative(
  { getValues, setValue }: PartyForm,
  index: number,
  { kind, name, bar, barNo, address, phones, email }: Representative,
  inFile: readonly TypedRepresentative[],
): () => void {
  const path = `representatives.${index}` as const;
  const before = { ...getValues(path) };
  const ownIds = getValues('representatives').map(({ id }) => id);
  // One who already acts for another party of this file stays one person, and signs once.
  const known = inFile.find(
    (other) =>
      !ownIds.includes(other.id) &&
      fold(withoutLawyerTitle(other.name)) === fold(name) &&
      (!barNo || !other.barNo || barNo === other.barNo),
  );

  const picked = known ?? {
    id: before.id,
    kind,
    name,
    bar,
    barNo,
    address,
    email,
    phones: phones.join(', '),
  };
  setValue(path, picked, { shouldValidate: true });
  return () => {
    const isStillThere = getValues('representatives')[index]?.id === picked.id;
    if (isStillThere) setValue(path, before);
  };
}
