import { useState } from 'react';
import type { DocumentType } from '../../domain/caseDocument';
import type { CaseFile, Outcome } from '../../domain/caseFile';
import { useApp } from '../../stores/appCore';
import type { ListedDocument } from '../../stores/documents/documentQueries';
import { likelyOutcome } from '../../stores/records/likelyOutcome';
import { useSubscriptionGate } from '../subscription/useSubscriptionGate';
import { OutcomeSheet } from './OutcomeSheet';
import { useOpenDraft } from './useOpenDraft';

/** The one way in which a new document is begun. A final record first asks for its outcome, in `outcomeSheet`. */
export function useBeginDocument(file: CaseFile, documents: readonly ListedDocument[]) {
  const app = useApp();
  const passGate = useSubscriptionGate();
  const openDraft = useOpenDraft();
  const [asking, setAsking] = useState<{ likely: Outcome | null } | null>(null);

  async function open(docType: DocumentType, outcome?: Outcome) {
    if (await passGate()) await openDraft({ fileId: file.id, docType, outcome });
  }

  async function begin(docType: DocumentType) {
    if (docType === 'finalRecord') setAsking({ likely: await likelyOutcome(app, documents) });
    else await open(docType);
  }

  const outcomeSheet = asking && (
    <OutcomeSheet
      file={file}
      initial={asking.likely}
      onChoose={(outcome) => open('finalRecord', outcome)}
      onClose={() => setAsking(null)}
    />
  );
  return { begin, outcomeSheet };
}
