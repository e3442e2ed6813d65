import { isBlank } from './readLines';
import type { Line } from './readLines';

function isName({ field, value }: Line): boolean {
  return (field === 'personName' || field === 'companyName') && !isBlank(value);
}

function isIdentity({ field }: Line): boolean {
  return field === 'nationalId' || field === 'companyNo';
}

/** Where several parties share one heading, each further name starts another. */
export function splitAtNames(lines: readonly Line[]): Line[][] {
  // An identity line between two names can be either's. The section's first and last party show which.
  const order = lines.filter((line) => isName(line) || isIdentity(line)).map(isIdentity);
  const identityLeads = order[0];
  const identityFollows = !identityLeads && order.at(-1);

  let party: Line[] = [];
  const parties = [party];
  for (const line of lines) {
    if (isName(line) && party.some(isName)) {
      const lastOther = party.findLastIndex((earlier) => !isIdentity(earlier));
      const staysWithName = identityFollows || (!identityLeads && lastOther === party.findIndex(isName));
      party = staysWithName ? [] : party.splice(lastOther + 1);
      parties.push(party);
    }
    party.push(line);
  }
  return parties;
}
