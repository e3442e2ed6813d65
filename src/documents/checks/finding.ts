import type { Trap } from '../../content/checks/trap';
import type { ShownClause } from '../draft/shownClauses';

/** Advice to the mediator. It never blocks and is never printed. */
export interface Finding {
  level: 'warning' | 'reassurance' | 'note';
  /** The trap's id in docs/checks.md. */
  id: string;
  message: string;
  /** Empty for a template's own note, which cites its law in its text. */
  article: string;
  /** The draft clause that a tap goes to; null where the clause has been deleted. */
  clauseId: string | null;
}

type Place = Pick<ShownClause, 'id' | 'rewritten'> | undefined;

export function warning({ id, article, rule }: Trap, fault: string, clause: Place): Finding[] {
  return [{ level: 'warning', id, article, message: `${fault} ${rule}`, clauseId: clause?.id ?? null }];
}

/** The trap applies, but the app cannot tell whether the clause falls into it. */
export function note({ id, article, rule }: Trap, clause: Place): Finding[] {
  return clause ? [{ level: 'note', id, article, message: rule, clauseId: clause.id }] : [];
}

/** Good values prove nothing about a rewritten clause, since its free text may say otherwise. */
export function passed(trap: Trap, clause: Place): Finding[] {
  if (clause?.rewritten) return note(trap, clause);
  if (!clause || !trap.passed) return [];
  return [
    { level: 'reassurance', id: trap.id, article: trap.article, message: trap.passed, clauseId: clause.id },
  ];
}

/** A warning for each fault that is there, or else `otherwise`. */
export function warningsOr(
  trap: Trap,
  faults: readonly (string | false | undefined)[],
  clause: Place,
  otherwise: Finding[],
): Finding[] {
  const warnings = faults.flatMap((fault) => (fault ? warning(trap, fault, clause) : []));
  return warnings.length > 0 ? warnings : otherwise;
}
