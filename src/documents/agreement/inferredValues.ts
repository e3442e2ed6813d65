import { intervalToDuration } from 'date-fns/intervalToDuration';
import { chosenSubTopics, clausesOf } from '../../content/templates/catalogue';
import { impliedKeys } from '../../content/templates/impliedPlaceholders';
import type { Capacity } from '../../domain/capacity';
import type { CaseFile } from '../../domain/caseFile';
import { plusDays, toDate } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import { isDisputant, type Party } from '../../domain/party';
import {
  choiceValue,
  dayIn,
  optionIn,
  partyIdsIn,
  partyValue,
  textValue,
  type Values,
} from '../../domain/value';
import type { ValueOf } from '../values/valueLookup';

const idsWith = (parties: readonly Party[], ...capacities: Capacity[]) =>
  parties.filter(({ capacity }) => capacity && capacities.includes(capacity)).map(({ id }) => id);

/** The first and the last day both count. */
function serviceLength(given: ValueOf): Values {
  const first = dayIn(given('employmentStartDate'));
  const last = dayIn(given('employmentEndDate'));
  if (!first || !last || last < first) return {};

  const { years, months, days } = intervalToDuration({
    start: toDate(first),
    end: toDate(plusDays(last, 1)),
  });
  const parts = [years && `${years} yıl`, months && `${months} ay`, days && `${days} gün`];
  return { serviceLength: textValue(parts.filter(Boolean).join(' ')) };
}

/** Beside a living employee, a hak sahibi is a relative with a claim of their own. */
function employeeHeirs(parties: readonly Party[]): Values {
  if (idsWith(parties, 'işçi').length > 0) return {};
  return { employeeHeirs: partyValue(idsWith(parties, 'mirasçı', 'hak sahibi')) };
}

const RELATIONSHIPS: [Capacity, string][] = [
  ['eş', 'evli'],
  ['eski eş', 'boşanmış'],
  ['eski nişanlı', 'eski nişanlı'],
];

/** It takes two, since a lone eş may be a widow who faces the heirs. */
function relationship(parties: readonly Party[]): Values {
  const [, option] = RELATIONSHIPS.find(([capacity]) => idsWith(parties, capacity).length === 2) ?? [];
  return option ? { relationship: choiceValue(option) } : {};
}

function familyHome(given: ValueOf): Values {
  const leaseKind = optionIn(given('leaseKind'));
  return leaseKind && leaseKind !== 'konut' ? { isFamilyHome: choiceValue('hayır') } : {};
}

/** An insurer pays an indemnity, and is paid a recourse claim. */
function insurersSide(given: ValueOf): Values {
  switch (optionIn(given('insuranceDemand'))) {
    case 'sigorta tazminatı':
      return { insuranceClaimPayer: given('insurer') };
    case 'rücu alacağı':
      return { insuranceClaimPayee: given('insurer') };
    default:
      return {};
  }
}

/** In each, the second party cannot be the first. */
const OPPOSITES: [string, string][] = [
  ['affectedParty', 'responsibleParty'],
  ['jewelleryOwner', 'jewelleryHolder'],
  ['homeOwner', 'homeRecipient'],
  ['homeOwner', 'homeNoteHolder'],
];

function sidesOfPayments(file: CaseFile): [string, string][] {
  return chosenSubTopics(file)
    .flatMap(({ key }) => clausesOf(key))
    .flatMap(({ pay }) => (pay ? impliedKeys(pay) : []))
    .flatMap(({ payer, payee }): [string, string][] => [
      [payer, payee],
      [payee, payer],
    ]);
}

/** Between two disputants, naming one side names the other. */
function otherSides({ file, parties }: Dossier, given: ValueOf): Values {
  const disputantIds = parties.filter(isDisputant).map(({ id }) => id);
  if (disputantIds.length !== 2) return {};

  const sides: Values = {};
  for (const [named, opposite] of [...OPPOSITES, ...sidesOfPayments(file)]) {
    const otherIds = disputantIds.filter((id) => !partyIdsIn(given(named)).includes(id));
    if (otherIds.length === 1 && !given(opposite)) sides[opposite] = partyValue(otherIds);
  }
  return sides;
}

/**
 * Answers that follow from the parties and from earlier answers. A sum or a day that the parties bargain over is
 * never among them: it would print without the mediator having been asked.
 */
export function inferredValues(dossier: Dossier, given: ValueOf): Values {
  const facts = {
    ...serviceLength(given),
    ...employeeHeirs(dossier.parties),
    ...relationship(dossier.parties),
    ...familyHome(given),
    ...insurersSide(given),
  };
  return { ...facts, ...otherSides(dossier, (key) => given(key) ?? facts[key]) };
}
