import { feeCalculations } from '../../db/feeCalculations';
import { feeClauseValues, liraValue, withBlankSums } from '../../documents/fees/feeClauseValues';
import { countValue } from '../../domain/value';
import type { KnownValues } from '../drafts/draftKind';
import { readSavedFee } from './readFileFee';

/** An outdated fee, or one for no agreement, leaves the clause's sums blank rather than untrue. */
export const feeInAgreement: KnownValues = {
  tables: [feeCalculations],
  async read(reader, fileId, today) {
    const saved = await readSavedFee(reader, fileId, today);
    if (saved?.calculation.input.outcome !== 'agreement') return {};

    const values = feeClauseValues(saved.calculation);
    if (!saved.outdated) return values;
    return saved.calculation.input.sharesBp ? withBlankSums(values) : { feeVatBasis: values.feeVatBasis };
  },
};

/**
 * A consumer's share after an agreement depends on how the parties divided the fee, which only a saved calculation
 * tells. After no agreement the letter works its sum out from the counts.
 */
export const feeInCoverLetter: KnownValues = {
  tables: [feeCalculations],
  async read(reader, fileId, today) {
    const saved = await readSavedFee(reader, fileId, today);
    const ministry = saved?.calculation.figures.ministry;
    if (!ministry || saved.outdated || !saved.fitsEnding) return {};

    const { outcome, partyCount, unreachedCount } = saved.calculation.input;
    return outcome === 'agreement'
      ? { ministryFee: liraValue(ministry.share) }
      : { partyCount: countValue(partyCount), reachedCount: countValue(partyCount - unreachedCount) };
  },
};
