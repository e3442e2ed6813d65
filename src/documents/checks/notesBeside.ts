import { DRAFTING_NOTES, FOREIGN_CURRENCY, type DraftingNote } from '../../content/checks/draftingNotes';
import type { CaseFile } from '../../domain/caseFile';
import type { Agreement } from '../agreement/renderAgreement';
import type { RenderedClause } from '../draft/renderDraft';
import { note, type Finding } from './finding';
import { valuesInClause } from './valuesInClause';

function fitsFile({ onlyInType, onlyWith }: DraftingNote, { type, subTopics }: CaseFile): boolean {
  if (onlyInType && onlyInType !== type) return false;
  return !onlyWith || onlyWith.some((key) => subTopics.includes(key));
}

/** The template's own note, and the traps that turn on facts that the app cannot know. */
export function notesBeside(clause: RenderedClause, { dossier, values }: Agreement): Finding[] {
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
