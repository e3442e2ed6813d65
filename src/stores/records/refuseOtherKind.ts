import { belongsToKind } from '../../content/records/documentSets';
import { RECORD_WARNINGS } from '../../content/records/recordWarnings';
import type { RenderedRecord } from '../../documents/records/renderRecord';
import { Refusal } from '../describeFailure';

/** Or a file that has become voluntary could still threaten its parties with the precondition's sanction. */
export function refuseOtherKind({ type, source }: RenderedRecord): void {
  if (!belongsToKind(source.dossier.file.kind, type, source.outcome))
    throw new Refusal(RECORD_WARNINGS.otherKind);
}
