import { feeCalculations } from '../../db/feeCalculations';
import { feeClauseValues, liraValue } from '../../documents/fees/feeClauseValues';
import { countValue } from '../../documents/records/recordFacts';
import type { KnownValues } from '../drafts/draftKind';
import { calculateCase } from './calculateCase';
import { readFileFee, readSavedFee } from './readFileFee';

/** An outdated fee, or one for no agreement, leaves the clause blank rather than untrue. */
export const feeInAgreement: KnownValues = {
  tables: [feeCalculations],
  async read(reader, fileId, today) {
    const saved = await readSavedFee(reader, fileId, today);
    const fits = saved && !saved.outdated && saved.calculation.input.outcome === 'agreement';
    return fits ? feeClauseValues(saved.calculation) : {};
  },
};

/**
 * With no agreement, the Ministry's two hours follow from the file alone. A consumer's share after an agreement
 * depends on how the parties divided the fee, which only a saved calculation tells.
 */
export const feeInCoverLetter: KnownValues = {
  tables: [feeCalculations],
  async read(reader, fileId, today) {
    const fileFee = await readFileFee(reader, fileId, today);
    if (fileFee?.facts.outcome !== 'noAgreement') {
      return { ministryFee: (await feeInAgreement.read(reader, fileId, today)).ministrysConsumerFee };
    }

    const calculated = calculateCase({ ...fileFee.feeCase, outcome: 'noAgreement' }, today);
    if (!calculated?.figures.ministry) return {};
    const { partyCount, unreachedCount } = calculated.input;
    return {
      ministryFee: liraValue(calculated.figures.ministry.share),
      reachedCount: fileFee.saved ? countValue(partyCount - unreachedCount) : undefined,
    };
  },
};
