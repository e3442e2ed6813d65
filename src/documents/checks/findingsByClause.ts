import { DRAFTING_NOTES, FOREIGN_CURRENCY, type DraftingNote } from '../../content/checks/draftingNotes';
import type { CaseFile } from '../../domain/caseFile';
import type { Agreement } from '../agreement/renderAgreement';
import type { RenderedClause } from '../draft/renderDraft';
import { computedFindings } from './computedFindings';
import { note, type Finding } from './finding';
import { valuesInClause } from './valuesInClause';

const LEVEL_ORDER: readonly Finding['level'][] = ['warning', 'reassurance', 'note'];

function fitsFile({ onlyInType, onlyWith }: DraftingNote, { type, subTopics }: CaseFile): boolean {
  if (onlyInType && onlyInType !== type) return false;
  return !onlyWith || onlyWith.some((key) => subTopics.includes(key));
}

function standingNotes(clause: RenderedClause, { dossier, values }: Agreement): Finding[] {
  const { template } = clause;
  const hasForeignSum = valuesInClause(clause, values).some(
    ({ value }) => 'currency' in value && value.currency !== 'TRY',
  );
  const traps = [
    ...(template?.note ? [{ id: 'template', article: '', rule: template.note }] : []),
    ...DRAFTING_NOTES.filter(
      (trap) => template && trap.beside.includes(template.originKey) && fitsFile(trap, dossier.file),
    ),
    ...(hasForeignSum ? [FOREIGN_CURRENCY] : []),
  ];
  return traps.flatMap((trap) => note(trap, clause));
}

/** What to show beside each clause, by its id: its warnings, then its reassurances, then its notes. */
export function findingsByClause(agreement: Agreement): Map<string, Finding[]> {
  const byClause = new Map(agreement.clauses.map(({ id }): [string, Finding[]] => [id, []]));
  const findings = [
    ...computedFindings(agreement),
    ...agreement.clauses.flatMap((clause) => standingNotes(clause, agreement)),
  ];

  for (const level of LEVEL_ORDER) {
    for (const finding of findings) {
      if (finding.level === level && finding.clauseId) byClause.get(finding.clauseId)?.push(finding);
    }
  }
  return byClause;
}
