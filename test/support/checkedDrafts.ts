import { sampleDossier } from '../../dev/samples/sampleDossier';
import { seededDraft, withClause, type SampleDraft } from '../../dev/samples/sampleDraft';
import type { SampleParty, Shorthand } from '../../dev/samples/scenario';
import { findClause } from '../../src/content/templates/catalogue';
import { renderAgreement } from '../../src/documents/agreement/renderAgreement';
import { checkAgreement } from '../../src/documents/checks/checkAgreement';
import { CAPACITIES_BY_TYPE } from '../../src/domain/capacity';
import type { DisputeType, FileKind } from '../../src/domain/caseFile';
import type { Values } from '../../src/domain/value';

interface Options {
  kind?: FileKind;
  parties?: readonly SampleParty[];
  /** The origin keys of optional clauses. */
  adding?: readonly string[];
}

/**
 * An agreement dated 2027-01-07 with only these values. Kemal has the type's first capacity (landlord, employee,
 * consumer) and Zeynep its second.
 */
export function draftOf(
  type: DisputeType,
  subTopics: string[],
  values: Record<string, Shorthand> = {},
  { kind = 'precondition', parties, adding = [] }: Options = {},
): SampleDraft {
  const [first, second] = CAPACITIES_BY_TYPE[type];
  const usualParties: SampleParty[] = [
    ['kemal', 'applicant', first],
    ['zeynep', 'respondent', second],
  ];

  let draft = seededDraft(sampleDossier({ kind, type, subTopics }, parties ?? usualParties), values);
  for (const originKey of adding) {
    const clause = findClause(originKey);
    if (!clause) throw new Error(`No clause has the key ${originKey}`);
    draft = withClause(draft, clause);
  }
  return draft;
}

export function withValues(draft: SampleDraft, values: Values): SampleDraft {
  return { ...draft, values: { ...draft.values, ...values } };
}

export function withoutClause(draft: SampleDraft, originKey: string): SampleDraft {
  return { ...draft, clauses: draft.clauses.filter((clause) => clause.originKey !== originKey) };
}

export function withText(draft: SampleDraft, originKey: string, text: string): SampleDraft {
  const clauses = draft.clauses.map((clause) =>
    clause.originKey === originKey ? { ...clause, text } : clause,
  );
  return { ...draft, clauses };
}

/** One check's warnings, each as its first sentence after the clause that a tap goes to. */
export function warnings(id: string, draft: SampleDraft): string[] {
  return checkAgreement(renderAgreement(draft))
    .filter((finding) => finding.level === 'warning' && finding.id === id)
    .map(({ message, clauseId }) => {
      const place = draft.clauses.find((clause) => clause.id === clauseId)?.originKey ?? 'no clause';
      return `${place}: ${message.slice(0, message.indexOf('. ') + 1)}`;
    });
}

/** What stands beside a clause, such as `note C05`. */
export function beside(originKey: string, draft: SampleDraft): string[] {
  const agreement = renderAgreement(draft);
  const clause = agreement.clauses.find((shown) => shown.originKey === originKey);
  if (!clause) throw new Error(`The agreement does not show ${originKey}`);
  return checkAgreement(agreement)
    .filter(({ clauseId }) => clauseId === clause.id)
    .map(({ level, id }) => `${level} ${id}`);
}
