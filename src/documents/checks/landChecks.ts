import { NEW_PARCEL } from '../../content/checks/checkedKeys';
import {
  FARMING_PENALTY,
  FARMLAND_PERMISSION,
  FARMLAND_SIZE,
  MISSING_OWNER,
} from '../../content/checks/landTraps';
import { addUpToOne } from '../../domain/fraction';
import { formatQuantity } from '../../domain/quantity';
import { ofKind, optionIn } from '../../domain/value';
import { ifFilled, partiesById } from '../values/valueLookup';
import type { AgreementReader } from './agreementReader';
import { checkLimits } from './checkLimits';
import { note, passed, warning, warningsOr, type Finding } from './finding';
import { sharedAssets } from './sharedAssets';

export function checkOwners(read: AgreementReader): Finding[] {
  const trap = MISSING_OWNER;
  const clause = read.clause('commonProperty.owners') ?? read.clause('farmlandSuccession.heirs');
  const owners = read.rows('owners');
  if (owners.length === 0) return note(trap, clause);

  const parties = partiesById(read.agreement.dossier.parties);
  const faults = [
    ...sharedAssets(owners, 'asset').map(
      ({ name, shares }) => !addUpToOne(shares) && trap.sharesNotWhole(name),
    ),
    owners.some((row) => !ifFilled(row.party, parties)) && trap.notAParty,
  ];
  return warningsOr(trap, faults, clause, passed(trap, clause));
}

function checkNewParcels(read: AgreementReader, smallestM2: number): Finding[] {
  const clause = read.clauseUsing('lots');
  const areas = read
    .rows('lots')
    .filter(({ origin }) => optionIn(origin) === NEW_PARCEL)
    .map(({ area }) => ofKind('decimal', area)?.decimal);
  if (areas.length === 0) return [];

  return areas.some((area) => area !== undefined && area < smallestM2)
    ? warning(FARMLAND_SIZE, FARMLAND_SIZE.tooSmall(formatQuantity(smallestM2)), clause)
    : note(FARMLAND_SIZE, clause);
}

export function checkFarmland(read: AgreementReader): Finding[] {
  const clause = read.clauseUsing('landClass');
  const landClass = read.choice('landClass');
  if (!landClass) return note(FARMLAND_PERMISSION, clause);
  if (landClass === 'tarım dışı') return [];

  return [
    ...warning(FARMLAND_PERMISSION, FARMLAND_PERMISSION.applies, clause),
    ...checkNewParcels(read, FARMLAND_SIZE.smallestM2[landClass]),
  ];
}

export function checkFarmingPenalty(read: AgreementReader): Finding[] {
  const trap = FARMING_PENALTY;
  return checkLimits({
    trap,
    clause: read.clause('refusalPenalty.penalty'),
    agreed: read.money('refusalPenaltyAmount'),
    base: read.money('refusedValue'),
    limitsOf: (value) => ({
      least: Math.ceil((value * trap.minPercent) / 100),
      most: Math.floor((value * trap.maxPercent) / 100),
    }),
  });
}
