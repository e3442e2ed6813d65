import type { Limits, Trap } from '../../content/checks/trap';
import { amountInFigures } from '../../domain/amountInWords';
import type { Kurus } from '../../domain/money';
import type { Money } from '../../domain/value';
import type { ShownClause } from '../draft/shownClauses';
import { note, passed, warning, type Finding } from './finding';

interface LimitedSum {
  trap: Trap & { outside: (limits: Limits) => string };
  clause: ShownClause | undefined;
  agreed: Money | undefined;
  /** The sum from which the statute measures the limits. */
  base: Money | undefined;
  limitsOf: (base: Kurus) => { least?: Kurus; most: Kurus };
}

/** A sum that equals a limit is within it. The app holds no exchange rate, so it cannot compare two currencies. */
export function checkLimits({ trap, clause, agreed, base, limitsOf }: LimitedSum): Finding[] {
  if (!clause || !agreed || !base || agreed.currency !== base.currency) return note(trap, clause);

  const { least = 0, most } = limitsOf(base.amount);
  if (least <= agreed.amount && agreed.amount <= most) return passed(trap, clause);

  const inFigures = (amount: Kurus) => amountInFigures({ amount, currency: base.currency });
  return warning(trap, trap.outside({ least: inFigures(least), most: inFigures(most) }), clause);
}
